import { appUrl, cardLink, eventLink, linkIn } from '@lapel/functions/shared/links';

const PUBLIC_URL = 'https://lapel.example';

test.each([
  ['https://lapel.example/c/abc#n=Ada', '/c/abc#n=Ada'],
  ['lapel://e/org/gala?from=mail', '/e/org/gala?from=mail'],
  ['lapel:///j/ABC234', '/j/ABC234'],
  ['/p/org/post', '/p/org/post'],
  [' Https://Lapel.example/c/AbC\n', '/c/AbC'],
])('%p opens %s', (url, link) => {
  expect(linkIn(url, PUBLIC_URL)).toBe(link);
});

test.each([
  'https://lapel.example.other.example/c/abc',
  'https://lapel.example@other.example/c/abc',
  '//other.example/c/abc',
  'evt:gala:token',
  '',
])("%p isn't ours", (url) => {
  expect(linkIn(url, PUBLIC_URL)).toBeNull();
});

test("the app's own scheme leads back to the same link", () => {
  expect(appUrl(cardLink('abc'))).toBe('lapel://c/abc');
  expect(linkIn(appUrl(eventLink('org', 'gala')), PUBLIC_URL)).toBe('/e/org/gala');
});
