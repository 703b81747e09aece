import iconv from 'iconv-lite';
import { readContactFile } from '../../../functions/shared/contact-files/readContactFile';
import { MAX_FILE_BYTES } from '../../../functions/shared/contact-files/readText';
import { MAX_IMPORTED_CONTACTS } from '../../../functions/shared/contact-files/record';
import { buildVCard, listNames, readFile, readFirstContact } from './support';

const NAME = 'Søren Müller';
const FILES = {
  vCard: buildVCard([`FN:${NAME}`, 'EMAIL:soren@h.example']),
  CSV: `Full name,Email address\r\n${NAME},soren@h.example\r\n`,
};

describe.each(Object.entries(FILES))('%s', (_format, text) => {
  const expected = { contacts: [{ name: NAME, emails: ['soren@h.example'] }], problems: [] };

  test.each([
    ['utf8', true],
    ['utf16le', true],
    ['utf16le', false],
    ['utf16be', true],
    ['windows-1252', false],
  ])('is read from %s (byte order mark: %s)', (encoding, addBOM) => {
    expect(readFile(iconv.encode(text, encoding, { addBOM }))).toMatchObject(expected);
  });

  test.each(['\n', '\r', '\r\r\n'])('is read with %j line breaks', (lineBreak) => {
    expect(readFile(text.replaceAll('\r\n', lineBreak))).toMatchObject(expected);
  });
});

test('one accent among English prose is read as UTF-8', () => {
  const note = 'He said that the council is going to meet in the spring. '.repeat(20);
  expect(readFirstContact(buildVCard(['FN:José', `NOTE:${note}`])).name).toBe('José');
});

test('an accent after a long ASCII beginning is decoded', () => {
  const text = buildVCard(['FN:Ada']).repeat(3000) + buildVCard(['FN:Zoë']);
  expect(listNames(readFile(text)).at(-1)).toBe('Zoë');
});

test('a fold inside a UTF-8 character is joined', () => {
  const bytes = Buffer.from(buildVCard(['FN:Zo\xc3', ' \xab']), 'latin1');
  expect(readFirstContact(bytes).name).toBe('Zoë');
});

test.each(['windows-1251', 'utf8'])(
  'a card that declares a code page is read from %s',
  (encoding) => {
    const text = buildVCard(['FN;CHARSET=windows-1251:Мария'], '2.1');
    expect(readFirstContact(iconv.encode(text, encoding)).name).toBe('Мария');
  },
);

test('the encoding option overrides detection', () => {
  const bytes = iconv.encode('Name,Email\nŁukasz,l@h.example\n', 'windows-1250');
  expect(readFirstContact(bytes, { encoding: 'windows-1250' }).name).toBe('Łukasz');
});

test.each([
  ['an empty file', ' \r\n', /empty/],
  ['a workbook', 'PK\x03\x04sheet', /Save it as CSV/],
  ['a PDF', '%PDF-1.7', /can't read that kind of file/],
  ['binary data', '\x01\x02\x03\x04'.repeat(50), /doesn't hold text/],
  ['too many cards', buildVCard(['FN:A']).repeat(MAX_IMPORTED_CONTACTS + 1), /more than/],
  ['too many rows', `Name\n${'A\n'.repeat(MAX_IMPORTED_CONTACTS + 1)}`, /more than/],
])('%s is refused', (_description, content, expectedMessage) => {
  expect(() => readFile(content)).toThrow(expectedMessage);
});

test('an oversized file is refused before any decoding', () => {
  const task = readContactFile(new Uint8Array(MAX_FILE_BYTES + 1));
  expect(() => task.next()).toThrow(/larger than 50 MB/);
});
