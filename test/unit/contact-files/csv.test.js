import { writeCsv } from '../../../functions/shared/csv';
import { listNames, listNoteTexts, readFile, readFirstContact } from './support';

const ADA = {
  name: 'Ada Okafor',
  company: 'Harbor',
  jobTitle: 'Planner',
  emails: ['a@h.example'],
  phones: ['555 0101'],
};

test.each([
  [
    'Google, current',
    'First Name,Last Name,Phonetic Last Name,Organization Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
    'Ada,Okafor,Oh,Harbor,Planner,* Work,a@h.example,Mobile,555 0101',
  ],
  [
    'Google, old',
    'Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name,Organization 1 - Title',
    'Ada Okafor,Ada,Okafor,Work,a@h.example,Main,555 0101,Harbor,Planner',
  ],
  [
    'Outlook',
    "Title,First Name,Last Name,Company,Job Title,Assistant's Phone,Business Phone,E-mail Address,E-mail Type,E-mail Display Name",
    'Dr.,Ada,Okafor,Harbor,Planner,555 0199,555 0101,a@h.example,SMTP,Ada (a@h.example)',
  ],
  [
    'Outlook in German',
    'Anrede;Vorname;Nachname;Firma;Position;Telefon Assistent;Mobiltelefon;E-Mail-Adresse;E-Mail-Typ;E-Mail: Angezeigter Name',
    'Frau;Ada;Okafor;Harbor;Planner;555 0199;555 0101;a@h.example;SMTP;Ada',
  ],
  [
    'Outlook in French',
    "Titre,Prénom,Nom,Société ,Titre,Téléphone (bureau),Adresse de messagerie,Nom complet de l'adresse de messagerie",
    'Mme,Ada,Okafor,Harbor,Planner,555 0101,a@h.example,Ada',
  ],
  [
    'Thunderbird',
    'First Name,Last Name,Display Name,Primary Email,Screen Name,Mobile Number,Job Title,Organisation,',
    'A.,O.,Ada Okafor,a@h.example,ada7,555 0101,Planner,Harbor,',
  ],
  [
    'LinkedIn',
    'Notes:\n"Some addresses, by choice, are missing."\n\nFirst Name,Last Name,Email Address,Company,Position,Phone',
    'Ada,Okafor,a@h.example,Harbor,Planner,555 0101',
  ],
  [
    'a spreadsheet',
    'fullName,Employer,Title,Work e-mail,Cell #',
    'Ada Okafor,Harbor,Planner,a@h.example,555 0101',
  ],
  [
    'a Spanish spreadsheet',
    'Nombre,Apellidos,Empresa,Cargo,Correo,Móvil',
    'Ada,Okafor,Harbor,Planner,a@h.example,555 0101',
  ],
])('the headers of %s are recognized', (_source, header, row) => {
  expect(readFile(`${header}\n${row}\n`)).toMatchObject({ contacts: [ADA], problems: [] });
});

describe('a re-saved file reads like the original', () => {
  const TEXT = 'Email,Name\na@h.example,"Okafor, Ada"\nm@h.example,Mei\n';
  const replaceDelimiter = (delimiter) => TEXT.replace(/,(?! )/g, delimiter);

  test.each([
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a space after each delimiter', replaceDelimiter(', ')],
    ['a sep= line', `sep=;\n${replaceDelimiter(';')}`],
    ['title rows', `Phone list,\nExported,2027-01-09\n,\n${TEXT}`],
    ['empty rows', `${TEXT},\n  \n`],
    ['a code fence', `\`\`\`csv\n${TEXT}\`\`\`\n`],
    ['a repeated header', `${TEXT}Email,Name\n`],
  ])('with %s', (_description, text) => {
    expect(readFile(text)).toMatchObject({ contacts: readFile(TEXT).contacts, problems: [] });
  });
});

test.each([
  ['a@h.example ::: b@h.example'],
  ['a@h.example; b@h.example'],
  ['Okafor, Ada <a@h.example>; Bea <b@h.example>'],
])('the email cell %s holds two addresses', (cell) => {
  expect(readFirstContact(`Name,Email\nAda,"${cell}"`).emails).toEqual([
    'a@h.example',
    'b@h.example',
  ]);
});

test('a slash inside one phone number does not split it', () => {
  expect(readFirstContact('Name,Phone\nAda,030 / 901820').phones).toEqual(['030 / 901820']);
});

test('columns without a header are recognized by content', () => {
  const { contacts } = readFile('555 0101,Ada Okafor,a@h.example\n555 0102,Mei,m@h.example');
  expect(contacts).toMatchObject([
    { name: 'Ada Okafor', emails: ['a@h.example'], phones: ['555 0101'] },
    { name: 'Mei' },
  ]);
});

test('prose yields no contacts', () => {
  expect(readFile('Dear all,\nThe meeting is moved.\nBest, Ada').contacts).toEqual([]);
});

test('a column mapped to a note keeps its header', () => {
  const contact = readFirstContact('Name,City\nAda,Leeds', { mapping: ['name', 'note'] });
  expect(listNoteTexts(contact)).toEqual(['City: Leeds']);
});

test('quoted line breaks survive across parsing windows', () => {
  const note = `${'first '.repeat(40)}\nsecond`;
  const { contacts } = readFile(`Name,Notes\n${`Ada,"${note}"\n`.repeat(500)}`);
  expect(contacts.flatMap(listNoteTexts)).toEqual(Array(500).fill(note));
});

test.each([
  ['"Ada,a@h.example', 'Row 2 (Ada) was left out: it has a stray quotation mark.'],
  [
    'Okafor, Ada,a@h.example',
    'Row 2 (Okafor) was left out: it has more cells than there are columns.',
  ],
])('the bad row %s is named and the next is read', (badRow, expectedProblem) => {
  const result = readFile(`Name,Email\n${badRow}\nMei,m@h.example\n`);
  expect([listNames(result), result.problems]).toEqual([['Mei'], [expectedProblem]]);
});

test('a phone that a spreadsheet rounded is reported and omitted', () => {
  expect(readFile('Name,Phone\nAda,4.42079E+11')).toMatchObject({
    contacts: [{ phones: [] }],
    problems: [expect.stringContaining('Row 2 (Ada): a spreadsheet turned a phone number into')],
  });
});

test('an ambiguous follow-up date is read in the requested order', () => {
  const contact = readFirstContact('Name,Follow up\nAda,03/04/2027', { dateOrder: 'dayFirst' });
  expect(contact.followUpAt).toBe('2027-04-03');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+cmd|x', "'+cmd|x"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['00123', '"\t00123"'],
  ['+1 202 555 0101', '"\t+1 202 555 0101"'],
  ['2027-03-04', '2027-03-04'],
  [-5, '-5'],
])('the value %j is written as %j after a byte order mark', (value, expectedCell) => {
  expect(writeCsv([[value]])).toBe(`\ufeff${expectedCell}\r\n`);
});
