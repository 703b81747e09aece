import fc from 'fast-check';
import { planImport } from '../../../functions/shared/contact-files/planImport';
import { runTask } from '../../../functions/shared/tasks';
import { forAll } from '../shared/property';
import { createContact, listNoteTexts } from './support';

const BLANK_RECORD = {
  company: '',
  jobTitle: '',
  emails: [],
  phones: [],
  urls: [],
  tags: [],
  notes: [],
};
const EMAILS = ['alvaro@metro.example'];

const createRecord = (fields) => ({ ...BLANK_RECORD, ...fields });
const createNote = (text) => ({ text, kind: 'note', notedAt: null });
const planRecords = (records, contacts) => runTask(planImport(records, contacts, { region: 'US' }));

/** Returns the contacts as they are after importing `records`. */
function importRecords(records, contacts = []) {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  for (const { contact, fields, notes } of planRecords(records, contacts)) {
    contactsById.set(contact.id, { ...contact, ...fields, notes: [...contact.notes, ...notes] });
  }
  return [...contactsById.values()];
}

describe('a record', () => {
  const saved = createContact({
    name: 'Álvaro Núñez',
    emails: EMAILS,
    phones: ['+1 202 555 0142'],
  });

  test.each([
    [
      'updated',
      'the email in another case',
      { name: 'A. Nunez', emails: ['Alvaro@Metro.example'] },
    ],
    ['updated', 'the phone in national format', { name: 'Álvaro', phones: ['(202) 555-0142'] }],
    ['new', 'only the name', { name: 'Álvaro Núñez' }],
    ['new', 'the phone and another name', { name: 'Mei Tanaka', phones: saved.phones }],
    ['new', 'the email and another name', { name: 'Rosa Núñez', emails: EMAILS }],
  ])('is %s if it has %s', (expectedStatus, _description, fields) => {
    const [entry] = planRecords([createRecord({ company: 'Metro', ...fields })], [saved]);
    expect(entry.status).toBe(expectedStatus);
  });
});

test('an import fills blanks and overwrites nothing', () => {
  const saved = createContact({ name: 'Álvaro', company: 'Metro', emails: EMAILS });
  const record = createRecord({
    name: 'Alvaro',
    company: 'Old',
    jobTitle: 'Chair',
    emails: EMAILS,
  });
  expect(planRecords([record], [saved])[0].fields).toEqual({ jobTitle: 'Chair' });
});

test('an exactly repeated record is imported once', () => {
  const record = createRecord({ name: 'Dee' });
  expect(importRecords([record, { ...record }])).toHaveLength(1);
});

test('identical parts of a split note are all kept', () => {
  const [{ notes }] = importRecords([
    createRecord({ name: 'Dee', notes: ['x', 'x'].map(createNote) }),
  ]);
  expect(new Set(notes.map(({ id }) => id)).size).toBe(2);
});

test('a second import does not restore details that the user edited', () => {
  const record = createRecord({ name: 'Álvaro', emails: EMAILS });
  const [imported] = importRecords([record]);
  const edited = { ...imported, name: 'Al', emails: ['al@home.example'] };
  expect(importRecords([record], [edited])).toEqual([edited]);
});

test('a second import does not restore a note that the user edited', () => {
  const record = createRecord({ name: 'Álvaro', notes: [createNote('Nigth bus')] });
  const [imported] = importRecords([record]);
  const notes = [{ id: 'revision', originId: imported.notes[0].id, text: 'Night bus' }];
  expect(listNoteTexts(importRecords([record], [{ ...imported, notes }])[0])).toEqual([
    'Night bus',
  ]);
});

test('importing any records twice changes nothing', () => {
  const anyRecord = fc.record({
    name: fc.constantFrom('Ada Okafor', 'A. Okafor', 'Ada', 'Mei', 'a@h.example'),
    company: fc.constantFrom('', 'Harbor', 'Metro'),
    emails: fc.subarray(['a@h.example', 'b@h.example']),
    phones: fc.subarray(['202 555 0101', '+12025550101', '202 555 0102']),
    tags: fc.subarray(['transit', 'Transit', 'donor']),
    notes: fc.subarray(['First', 'Second'].map(createNote)),
  });
  const anyRecords = fc.array(anyRecord.map(createRecord));

  forAll(anyRecords, anyRecords, (savedRecords, records) => {
    const contacts = importRecords(records, savedRecords.map(createContact));
    expect(importRecords(records, contacts)).toEqual(contacts);
  });
});
