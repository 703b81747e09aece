import {
  escapeMarkdown,
  extractPlainText,
  listEventCards,
  listFigures,
  parseBody,
} from '@lapel/functions/shared/news/markdown';
import { summarizeBody } from '@lapel/functions/shared/news/post';
import { searchLocalPosts } from '@lapel/functions/shared/news/search';
import fc from 'fast-check';
import { forAll } from '../shared/property';

const IMAGE_PATH = '/i/aaaaaaaaaaaaaaaaaaaa';

function listLinks(body) {
  return parseBody(body)
    .flatMap(({ children }) => children ?? [])
    .filter(({ type }) => type === 'link_open')
    .map((token) => token.attrGet('href'));
}

test.each([
  'https://example.org/a',
  'mailto:ada@example.org',
  'tel:+12025550100',
  'lapel://news',
  '/p/org/post',
])('%s is a link', (url) => {
  expect(listLinks(`See [this](${url}).`)).toEqual([url]);
});

test.each([
  'http://example.org',
  'javascript:alert(1)',
  'JaVaScRiPt&#58;alert(1)',
  'data:text/html,hello',
  'file:///notes.txt',
  'intent://scan',
  'sms:+12025550100',
  '//example.org',
])('%s stays text', (url) => {
  expect(listLinks(`[this](${url}) <${url}> ${url}`)).toEqual([]);
});

test.each([
  ['Go to www.example.org/map.', ['https://www.example.org/map']],
  ['Write to ada@example.org.', ['mailto:ada@example.org']],
  ['Write to ada@harbor.example.', ['mailto:ada@harbor.example']],
  ['We are done.It is in notes.md', []],
])('bare addresses in "%s"', (body, expected) => {
  expect(listLinks(body)).toEqual(expected);
});

test('raw HTML stays text', () => {
  expect(extractPlainText('<b onclick="x">Hi</b>')).toBe('<b onclick="x">Hi</b>');
});

test('a line that looks like a link reference is not hidden', () => {
  expect(extractPlainText('[1]: https://example.org')).toBe('[1]: https://example.org');
});

test('only an uploaded image is a figure', () => {
  const body = `Intro\n![A [map]](${IMAGE_PATH})\n![Tracker](https://example.org/pixel.gif)`;
  expect(listFigures(body)).toEqual([{ caption: 'A [map]', path: IMAGE_PATH }]);
});

test.each([
  ['[Gala](/e/org/gala)', 1],
  ['[Gala [2027]](/e/org/gala)', 1],
  ['Come to the [Gala](/e/org/gala)', 0],
  ['[Tickets](https://example.org) are on sale for the [Gala](/e/org/gala)', 0],
])('"%s" has %i event cards', (body, expectedCount) => {
  expect(listEventCards(body)).toHaveLength(expectedCount);
});

test('escaped text renders as itself', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'ab*_`~[]()<>&\\!#;') });
  forAll(anyText, (text) => {
    expect(extractPlainText(`x${escapeMarkdown(text)}`)).toBe(`x${text}`);
  });
});

test('an excerpt is the paragraphs without markup', () => {
  const { excerpt } = summarizeBody(
    `## Heading\nBe **early**.\n![Map](${IMAGE_PATH})\nBring a coat.`,
  );
  expect(excerpt).toBe('Be early. Bring a coat.');
});

test('a long excerpt ends at a word boundary', () => {
  expect(summarizeBody('planning '.repeat(50)).excerpt).toMatch(/^(planning ){19}planning…$/);
});

test.each([
  ['one word', 'Hi', 1],
  ['1,380 words', 'word '.repeat(1380), 6],
  ['2,300 Chinese characters', '城'.repeat(2300), 5],
])('reading time of %s', (_name, body, expectedMinutes) => {
  expect(summarizeBody(body).readingMinutes).toBe(expectedMinutes);
});

test('the offline search needs every word, ignoring case and accents', () => {
  const posts = [
    { id: 'match', title: 'Repair café', body: 'Bring a **toaster**.' },
    { id: 'other', title: 'Café hours', body: 'Closed today.' },
  ];
  expect(searchLocalPosts(posts, 'CAFE toast').map(({ id }) => id)).toEqual(['match']);
});
