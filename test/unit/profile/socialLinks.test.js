import { linkKindOf, shortUrl, socialLinks } from '@lapel/functions/shared/socialLinks';
import fc from 'fast-check';

const parse = (...urls) => socialLinks.safeParse(urls.map((url) => ({ url })));

it('completes a typed link, and drops blank and repeated rows', () => {
  expect(parse(' linkedin.com/in/x ', '', 'https://linkedin.com/in/x').data).toEqual([
    { kind: 'linkedin', url: 'https://linkedin.com/in/x' },
  ]);
});

it.each(['http://example.com', 'javascript:alert(1)', '@ada', 'two words.com'])(
  'refuses %s beside its own row',
  (url) => {
    expect(parse('', url).error.issues).toMatchObject([
      { path: [1, 'url'], message: 'Enter a link that starts with https://' },
    ]);
  },
);

it.each([
  ['https://uk.LinkedIn.com/in/ada', 'linkedin'],
  ['www.twitter.com/ada', 'x'],
  ['youtu.be?v=1', 'youtube'],
  ['https://netflix.com', 'website'],
  ['https://linkedin.com.example.org', 'website'],
  ['https://example.org/linkedin.com', 'website'],
  ['https://example.org\\.linkedin.com', 'website'],
  ['', 'website'],
])('takes %j for %s', (url, kind) => {
  expect(linkKindOf(url)).toBe(kind);
});

it('shortens a link to what people say', () => {
  expect(shortUrl('https://www.linkedin.com/in/ada/')).toBe('linkedin.com/in/ada');
});

it('gives only https links, which a second save leaves alone', () => {
  const typed = fc.oneof(fc.webUrl(), fc.domain(), fc.string());
  fc.assert(
    fc.property(typed, (url) => {
      const { data: links = [] } = parse(url);
      expect(links.every((link) => link.url.startsWith('https://'))).toBe(true);
      expect(socialLinks.parse(links)).toEqual(links);
    }),
    { seed: 7, numRuns: 200 },
  );
});
