import fc from 'fast-check';
import { splitByLinks } from '../../../src/components/textLinks';

test.each([
  ['See https://harbor.example/plan.', ['https://harbor.example/plan']],
  ['(https://harbor.example/a_(b))', ['https://harbor.example/a_(b)']],
  ['www.example.com or ada@example.com', ['https://www.example.com', 'mailto:ada@example.com']],
  ['javascript:alert(1) lapel://home tel:5550134', []],
  ['Version 2.5 at 10.30', []],
])('the links in "%s" are %j', (text, expectedUrls) => {
  expect(splitByLinks(text).flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
});

test('the segments concatenate to the original text', () => {
  const fragments = fc.array(
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.emailAddress()),
  );
  fc.assert(
    fc.property(fragments, (parts) => {
      const text = parts.join(' ');
      const segmentTexts = splitByLinks(text).map((segment) => segment.text);
      expect(segmentTexts.join('')).toBe(text);
    }),
  );
});
