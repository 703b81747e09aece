import {
  amount,
  calendarDate,
  clockTime,
  currency,
  email,
  httpsUrl,
  id,
  imagePath,
  instant,
  personName,
  tags,
  timeZone,
} from '@lapel/functions/shared/schemas';
import fc from 'fast-check';
import { forAll } from './property';

const complaint = (schema, value) => schema.safeParse(value).error?.issues[0].message;
const accepted = (schema, values) => values.filter((value) => schema.safeParse(value).success);

test('a name is 1 to 80 characters once trimmed', () => {
  expect(personName.parse(` ${'a'.repeat(80)} `)).toHaveLength(80);
  expect(complaint(personName, '  ')).toBe('Enter a name.');
  expect(complaint(personName, 'a'.repeat(81))).toBe('Use at most 80 characters.');
});

test('an address is trimmed and compared without case', () => {
  expect(email.parse(" Ada.O'Neil+x@Lapel.Example ")).toBe("ada.o'neil+x@lapel.example");
  const wrong = ['ada', 'ada@lapel', 'a b@lapel.example', 'a@lapel.example, b@lapel.example'];
  expect(accepted(email, wrong)).toEqual([]);
});

test('an address has one spelling, with no quoting or hidden characters', () => {
  const wrong = ['"ada"@lapel.example', '"<b@x.example>"@lapel.example', 'a\0@lapel.example'];
  expect(accepted(email, [...wrong, 'ada\u200b@lapel.example'])).toEqual([]);
  const right = ['zoë@lapel.example', 'a=b@lapel.xn--p1ai'];
  expect(accepted(email, right)).toEqual(right);
});

describe('links', () => {
  test.each([
    ['linkedin.example/in/x', 'https://linkedin.example/in/x'],
    [' HTTPS://lapel.example ', 'https://lapel.example'],
    ['lapel.example:8443/a?b#c', 'https://lapel.example:8443/a?b#c'],
    ['video.example/@ada', 'https://video.example/@ada'],
  ])('%p becomes %s', (typed, expected) => {
    expect(httpsUrl.parse(typed)).toBe(expected);
  });

  test.each([
    'http://lapel.example',
    'javascript:alert(1)',
    'ada@lapel.example',
    'https://lapel.example@other.example',
    'https://other.example\\.lapel.example',
    '<b>.example',
    'two words.example',
    'lapel',
    '',
  ])('%p is refused', (typed) => {
    expect(complaint(httpsUrl, typed)).toBe('Enter a link that starts with https://');
  });

  test('what the form accepted, the server accepts unchanged', () => {
    forAll(fc.webUrl({ validSchemes: ['https'], withQueryParameters: true }), (url) => {
      expect(httpsUrl.parse(httpsUrl.parse(url.replace('https://', '')))).toBe(url);
    });
  });
});

test('ids and image paths stay one path segment', () => {
  expect(accepted(id, ['a-1', 'a/b', 'a_b', '..', ''])).toEqual(['a-1']);
  const path = `/i/${'a'.repeat(20)}`;
  expect(accepted(imagePath, [path, `${path}/..`, `https://x.example${path}`])).toEqual([path]);
});

test('dates and times must exist', () => {
  expect(accepted(calendarDate, ['2028-02-29', '2027-02-29', '1/2/2027'])).toEqual(['2028-02-29']);
  expect(accepted(clockTime, ['23:59', '24:00', '9:00', '09:00:00'])).toEqual(['23:59']);
  expect(instant.parse(1000)).toEqual(new Date(1000));
  expect(accepted(instant, [-1, 1.5, 9e15, '2027'])).toEqual([]);
});

test.each([
  ['Pick a date.', calendarDate, 'soon'],
  ['Pick a time.', clockTime, 'noon'],
  ['Pick a time zone.', timeZone, 'Mars/Olympus'],
  ['Pick a currency.', currency, 'usd'],
  ['Enter an amount.', amount, 19.99],
])('%p answers a missing or wrong value', (message, schema, wrong) => {
  expect([complaint(schema, null), complaint(schema, wrong)]).toEqual([message, message]);
});

test('tags are capped and "AI" equals "ai"', () => {
  expect(tags(3).parse([' AI ', 'ai', 'Housing'])).toEqual(['AI', 'Housing']);
  expect(complaint(tags(1), ['AI', 'Housing'])).toBe('Choose at most 1.');
});
