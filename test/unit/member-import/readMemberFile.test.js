import fc from 'fast-check';
import { writeCsv } from '../../../functions/shared/csv';
import { assignTiers } from '../../../functions/shared/member-import/assignTiers';
import { readMemberFile } from '../../../functions/shared/member-import/readMemberFile';
import { runTask } from '../../../functions/shared/tasks';
import { anyDate, forAll } from '../shared/property';

const readText = (text, options) => runTask(readMemberFile(Buffer.from(text), options));

function readColumn(header, cells, options) {
  const rows = cells.map((cell, index) => `Ada,m${index}@h.example,"${cell}"`);
  return readText([`Name,Email,${header}`, ...rows].join('\n'), options);
}

const readDates = (cells, options) =>
  readColumn('Expiry', cells, options).members.map(({ expiryDate }) => expiryDate);

const ADA = {
  name: 'Ada Okafor',
  email: 'ada@h.example',
  memberNumber: '00123',
  tier: 'Student',
  expiryDate: '2027-03-04',
};

test.each([
  ['Name,Email,Member #,Tier,Expires', 'Ada Okafor, ADA@h.example ,00123,Student,2027-03-04'],
  [
    'User ID,First name,Last name,Work email,Email,Member ID,Membership level,Member since,Renewal due',
    '9,Ada,Okafor,w@h.example,ada@h.example,00123,Student,2020-01-01,2027-03-04',
  ],
  [
    'Vorname;Name;E-Mail;Mitgliedsnummer;Mitgliedsart;Gültig bis',
    'Ada;Okafor;ada@h.example;00123;Student;4. März 2027',
  ],
])('the header %s is recognized', (header, row) => {
  expect(readText(`${header}\n${row}`)).toMatchObject({ members: [ADA], problems: [] });
});

test('a file from writeCsv is read without its escaping', () => {
  const text = writeCsv([
    ['Name', 'Email', 'Member number'],
    ['=1+1', 'a@h.example', '00123'],
  ]);
  expect(readText(text).members).toMatchObject([{ name: '=1+1', memberNumber: '00123' }]);
});

test.each([
  ["'00123", '00123'],
  ['=""00123""', '00123'],
  ['1,234', '1234'],
  ['1 234', '1234'],
  ['1234.00', '1234'],
  ['1.234E+03', '1234'],
  ['A-17/b', 'A-17/b'],
])('the member number %s is read as %s', (cell, expectedNumber) => {
  expect(readColumn('Member number', [cell]).members[0].memberNumber).toBe(expectedNumber);
});

describe('expiry dates', () => {
  test.each([
    ...['2027-01-31', '2027/1/31', '20270131', '2027-01-31T23:00:00-08:00', '2027年1月31日'],
    ...['31/01/2027', '1/31/27', '31.01.2027', '1/31/2027 12:00:00 AM', '46418'],
    ...['31 Jan 2027', '31-Jan-27', 'Sunday, January 31st, 2027', '31 de enero de 2027'],
  ])('%s is 31 January 2027', (cell) => {
    expect(readDates([cell])).toEqual(['2027-01-31']);
  });

  test('one unambiguous cell settles the order of the column', () => {
    expect(readDates(['03/04/2027', '25/12/2027'])).toEqual(['2027-04-03', '2027-12-25']);
  });

  test.each([[['03/04/2027']], [['03/04/2027', '25/12/2027', '12/25/2027']]])(
    'the column %j is reported as ambiguous',
    (cells) => {
      expect(readColumn('Expiry', cells).dateAmbiguity).toEqual({
        text: '03/04/2027',
        dayFirst: '2027-04-03',
        monthFirst: '2027-03-04',
      });
    },
  );

  test('dateOrder resolves an ambiguous column', () => {
    expect(readDates(['03/04/2027'], { dateOrder: 'monthFirst' })).toEqual(['2027-03-04']);
  });

  test('a date in either order is read correctly or withheld', () => {
    const anyTemplate = fc.constantFrom('$3/$2/$1', '$2/$3/$1');
    forAll(fc.array(anyDate, { minLength: 1, maxLength: 3 }), anyTemplate, (dates, template) => {
      const cells = dates.map((date) => date.replace(/(\d+)-(\d+)-(\d+)/, template));
      for (const { rowNumber, expiryDate } of readColumn('Expiry', cells).members) {
        expect(expiryDate).toBe(dates[rowNumber - 2]);
      }
    });
  });

  test('a life membership gets the latest supported date', () => {
    expect(readDates(['Never', '9999-12-31'])).toEqual(['2199-12-31', '2199-12-31']);
  });
});

test.each([
  ['Bea,,2,', 'it has no email address'],
  ['Bea,bea@,2,', `"bea@" isn't an email address`],
  ['Bea,ADA@h.example,2,', 'row 2 has the same email address'],
  ['Bea,b@h.example,1,', 'row 2 has the same member number'],
  ['Bea,b@h.example,1.2E+11,', 'a spreadsheet turned its member number into 1.2E+11'],
  ['Bea,b@h.example,2,30/02/2027', `the expiry "30/02/2027" isn't a full date`],
  ['Bea,b@h.example,2,Mar-27', `the expiry "Mar-27" isn't a full date`],
])('the bad row %s is named and the rest are read', (badRow, expectedReason) => {
  expect(readText(`Name,Email,Number,Expiry\nAda,ada@h.example,1,\n${badRow}`)).toMatchObject({
    members: [{ name: 'Ada' }],
    problems: [`Row 3 (Bea) was left out: ${expectedReason}.`],
  });
});

test('a file without emails says so', () => {
  expect(readText('Name,Tier\nAda,Student').problems).toEqual([
    expect.stringContaining('No column holds email'),
  ]);
});

test.each([
  ['STUDENT.', {}, 'student'],
  ['', {}, 'free'],
  ['Gold', {}, undefined],
  ['Gold', { gold: 'student' }, 'student'],
])('the tier %j with choices %j is assigned %s', (tier, choices, expectedTierId) => {
  const orgTiers = [
    { id: 'free', name: 'Friend' },
    { id: 'student', name: 'Student' },
  ];
  const { members } = assignTiers([{ tier }], { orgTiers, defaultTierId: 'free', choices });
  expect(members[0].orgTier?.id).toBe(expectedTierId);
});
