import ICAL from 'ical.js';
import { readMeCard, writeVCard } from '../../../functions/shared/vcard';
import { buildVCard, listNames, listNoteTexts, readFile, readFirstContact } from './support';

const readCard = (lines, version) => readFirstContact(buildVCard(lines, version));

describe('reading a name', () => {
  test.each([
    ['an escaped comma', ['FN:Okafor\\, Ada'], 'Okafor, Ada'],
    ['an unescaped comma', ['FN:Ada Okafor, PhD'], 'Ada Okafor, PhD'],
    ['a folded line', ['FN:Ada Oka', ' for'], 'Ada Okafor'],
    ['a lower-case property', ['fn:Ada Okafor'], 'Ada Okafor'],
    ['a colon in a quoted parameter', ['FN;X-SOURCE="crm:7":Ada Okafor'], 'Ada Okafor'],
    ['N when FN is empty', ['FN:', 'N:Okafor;Ada;N.;Dr.;'], 'Ada N. Okafor'],
    ['the company when unnamed', ['ORG:Harbor;Design', 'EMAIL:a@h.example'], 'Harbor'],
    ['the email when there is no company', ['TEL:555 0101', 'EMAIL:a@h.example'], 'a@h.example'],
    ['the phone as the last fallback', ['TEL:555 0101'], '555 0101'],
  ])('handles %s', (_description, lines, expectedName) => {
    expect(readCard(lines).name).toBe(expectedName);
  });
});

describe('quoted-printable', () => {
  const HEADER = 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:';

  test.each([
    ['a soft break inside a character', [`${HEADER}S=C3=`, '=B8ren'], 'Søren'],
    ['a continuation that starts with a space', [`${HEADER}Mei=`, ' Tanaka'], 'Mei Tanaka'],
    ['padding after a soft break', [`${HEADER}Me=  `, 'i'], 'Mei'],
    ['a final soft break and an empty line', [`${HEADER}Mei=`, '', 'TITLE:Planner'], 'Mei'],
    ['a soft break before the end of the card', [`${HEADER}Mei=`], 'Mei'],
    ['a declared code page', ['FN;CHARSET=windows-1250;QUOTED-PRINTABLE:=A3ukasz'], 'Łukasz'],
    ['undeclared UTF-8', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB'], 'Zoë'],
    ['undeclared Windows-1252', ['FN;ENCODING=QUOTED-PRINTABLE:N=FA=F1ez'], 'Núñez'],
  ])('decodes %s', (_description, lines, expectedName) => {
    expect(readCard(lines, '2.1').name).toBe(expectedName);
  });
});

test('groups, bare parameters and URI schemes are removed from values', () => {
  const lines = [
    'FN:Ada',
    'item1.EMAIL;INTERNET;PREF:a@h.example',
    'TEL;VALUE=uri:tel:+1-555-0101',
  ];
  expect(readCard(lines)).toMatchObject({ emails: ['a@h.example'], phones: ['+1-555-0101'] });
});

test('base64 padding is not a soft break', () => {
  const lines = ['PHOTO;ENCODING=BASE64;JPEG:', ' QUJD', ' RA==', 'FN:Ada'];
  expect(readCard(lines, '2.1').name).toBe('Ada');
});

test('a backslash in a version 2.1 note is literal', () => {
  expect(listNoteTexts(readCard(['FN:Ada', 'NOTE:C:\\new'], '2.1'))).toEqual(['C:\\new']);
});

test('a note with unescaped line breaks keeps every line', () => {
  const contact = readCard(['FN:Ada', 'NOTE:Night bus', 'Call: Monday', 'BDAY:1990-01-01']);
  expect(listNoteTexts(contact)).toEqual(['Night bus\nCall: Monday']);
});

test("Google's built-in groups are not tags", () => {
  const contact = readCard(['FN:Ada', 'CATEGORIES:myContacts,starred,Transit']);
  expect(contact).toMatchObject({ tags: ['Transit'], favorite: true });
});

test("an agent's nested card is not merged into its owner", () => {
  const agent = ['AGENT:', 'BEGIN:VCARD', 'FN:Assistant', 'TEL:1', 'END:VCARD'];
  const { contacts } = readFile(buildVCard([...agent, 'FN:Ada', 'TEL:2'], '2.1'));
  expect(contacts).toMatchObject([{ name: 'Ada', phones: ['2'] }]);
});

test('files concatenated without a line break yield both cards', () => {
  const text = buildVCard(['FN:Ada']).trim() + buildVCard(['FN:Mei']);
  expect(listNames(readFile(text))).toEqual(['Ada', 'Mei']);
});

test('an indented card is read', () => {
  expect(listNames(readFile('  BEGIN:VCARD\n  FN:Ada\n  END:VCARD\n'))).toEqual(['Ada']);
});

test.each([
  [buildVCard(['NOTE:x']), 'Card 1 was left out: it has no name, company, email or phone.'],
  [
    buildVCard(['KIND:group', 'FN:Board']),
    'Card 1 (Board) was left out: it is a group, not a person.',
  ],
  ['FN:Ada\r\nEND:VCARD\r\n', 'Card 1 was left out: its first line is missing.'],
])('bad card %# is named and the next is read', (badCard, expectedProblem) => {
  const result = readFile(badCard + buildVCard(['FN:Mei']));
  expect(result).toMatchObject({ contacts: [{ name: 'Mei' }], problems: [expectedProblem] });
});

test('a truncated card is kept and reported', () => {
  expect(readFile('BEGIN:VCARD\nFN:Ada\n')).toMatchObject({
    contacts: [{ name: 'Ada' }],
    problems: ['Card 1 (Ada) is cut short, so details may be missing.'],
  });
});

test('a long note is split into parts that concatenate to it', () => {
  const text = 'Bus lanes 🚌 '.repeat(500).trim();
  const parts = listNoteTexts(readCard(['FN:Ada', `NOTE:${text}`]));
  expect(parts.join('')).toBe(text);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(2000);
});

test('values past the limits of a contact are kept in a note', () => {
  const emailLines = Array.from({ length: 21 }, (_, index) => `EMAIL:a${index}@h.example`);
  expect(listNoteTexts(readCard(['FN:Ada', ...emailLines]))).toEqual(['Email: a20@h.example']);
});

describe('writing', () => {
  test('an independent parser reads escaped and folded values back', () => {
    const name = 'Núñez; Álvaro, \\ 王'.repeat(4);
    const card = new ICAL.Component(ICAL.parse(writeVCard({ name })));
    expect(card.getFirstPropertyValue('fn').replaceAll('\\;', ';')).toBe(name);
  });

  test('no line exceeds 75 bytes', () => {
    const lines = writeVCard({ name: '王🚌'.repeat(25) }).split('\r\n');
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  test('a line break in a value cannot start a property', () => {
    expect(readFirstContact(writeVCard({ name: 'Ada\r\nTEL:900' })).phones).toEqual([]);
  });

  test('notes, tags and stage are omitted by default', () => {
    const contact = { name: 'Ada', tags: ['donor'], stage: 'closed', notes: [{ text: 'Private' }] };
    expect(writeVCard(contact)).toBe(writeVCard({ name: 'Ada' }));
  });
});

describe('MECARD', () => {
  test('fields are unescaped and the name is reordered', () => {
    const text = 'MECARD:N:Okafor,Ada;ORG:A\\;B;TEL:5550101;URL:https\\://h.example;;';
    expect(readMeCard(text)).toMatchObject({
      name: 'Ada Okafor',
      company: 'A;B',
      phones: ['5550101'],
      urls: ['https://h.example'],
    });
  });

  test.each(['https://h.example', 'MECARD:;;'])('%s is not a contact', (text) => {
    expect(readMeCard(text)).toBeNull();
  });
});
