import fc from 'fast-check';
import { cleanLine, cleanMultilineText } from '../../../functions/shared/contact-files/cleanText';
import { writeContactFile } from '../../../functions/shared/contact-files/writeContactFile';
import {
  BLANK_CONNECTION,
  connectionSchema,
  STAGES,
} from '../../../functions/shared/contacts/connection';
import { NOTE_KINDS, noteSchema } from '../../../functions/shared/contacts/note';
import { readMemberFile } from '../../../functions/shared/member-import/readMemberFile';
import { Refusal } from '../../../functions/shared/refusal';
import { runTask } from '../../../functions/shared/tasks';
import { anyDate, anyInstant, forAll } from '../shared/property';
import { createContact, readFile } from './support';

const SYNTAX_FRAGMENTS = [
  ...'"\',;:\\=+-@# \n\t',
  ...['\\n', '=1+1', '007', '="1"', 'starred', 'END:VCARD', '\nBEGIN:VCARD\n', '=C3'],
  '\n[call 2027-03-02T10:15:00.000Z]\n',
];

const joinParts = (parts) => parts.join('');
const anyFragment = fc.oneof(
  fc.constantFrom(...SYNTAX_FRAGMENTS),
  fc.string({ unit: 'grapheme', maxLength: 3 }),
);
const anyText = fc.array(anyFragment, { maxLength: 8 }).map(joinParts);
const anyLine = anyText.map(cleanLine).filter((text) => text.length <= 40);
const anyNote = fc.record({
  text: anyText.map(cleanMultilineText).filter(Boolean),
  kind: fc.constantFrom(...NOTE_KINDS),
  notedAt: anyInstant,
});
const anyContact = fc.record({
  name: anyLine.filter(Boolean),
  company: anyLine,
  jobTitle: anyLine,
  emails: fc.array(fc.stringMatching(/^[a-z'=+-]{1,8}@[a-z]{1,8}\.example$/), { maxLength: 3 }),
  phones: fc.array(fc.stringMatching(/^\+?\d{1,12}([ ,.-]\d{1,10})?$/), { maxLength: 3 }),
  urls: fc.array(fc.stringMatching(/^https:\/\/h\.example\/[a-z,;=?:]{0,90}$/), { maxLength: 2 }),
  tags: fc.array(anyLine.filter(Boolean), { maxLength: 3 }),
  notes: fc.array(anyNote, { maxLength: 3 }),
  stage: fc.constantFrom(...STAGES),
  favorite: fc.boolean(),
  followUpAt: fc.option(anyDate),
  followedUpOn: fc.option(anyDate),
  keepInTouchDays: fc.option(fc.integer({ min: 1, max: 366 })),
  metAt: anyLine,
  metOn: fc.option(anyDate),
  metAtEventId: fc.option(fc.uuid()),
});

const addDefaults = (contact) => ({ ...BLANK_CONNECTION, ...contact });
const exportText = (contacts, options) => runTask(writeContactFile(contacts, options)).text;

describe.each(['vcard', 'csv'])('%s export', (format) => {
  test('followed by import is the identity', () => {
    forAll(fc.array(anyContact, { minLength: 1, maxLength: 2 }), (contacts) => {
      const result = readFile(exportText(contacts, { format, includeNotes: true }));
      expect(result.contacts.map(addDefaults)).toEqual(contacts.map(addDefaults));
    });
  });

  test('keeps more notes than one spreadsheet cell holds', () => {
    const notes = Array.from({ length: 40 }, (_, index) => ({
      text: `Call ${index}`,
      kind: 'call',
      notedAt: Date.UTC(2027, 0, index),
    }));
    const text = exportText([createContact({ name: 'Ada', notes })], {
      format,
      includeNotes: true,
    });
    expect(readFile(text).contacts[0].notes).toEqual(notes);
  });

  test('omits notes unless asked', () => {
    const contact = createContact({ name: 'Ada', notes: [{ text: 'Private', notedAt: 1 }] });
    expect(exportText([contact], { format })).not.toContain('Private');
  });
});

const FILE_FRAGMENTS = [
  ...SYNTAX_FRAGMENTS,
  ...['BEGIN:VCARD\n', '\nFN:', '\nNOTE:', '\nAGENT:\n', '\nN;QUOTED-PRINTABLE', ';CHARSET='],
  ...['hex', 'utf-16', 'constructor', 'a@h.example', '31/01/2027', '\r', '\xff\xfe', '\0'],
];
const anyByteString = fc.uint8Array().map((bytes) => Buffer.from(bytes).toString('latin1'));
const anyFile = fc
  .tuple(
    fc.constantFrom('', 'BEGIN:VCARD\n', 'Name,Email,Notes,Expiry,Met on\n'),
    fc.array(fc.oneof(fc.constantFrom(...FILE_FRAGMENTS), anyByteString), { size: 'medium' }),
  )
  .map(([head, parts]) => Buffer.from(head + joinParts(parts), 'latin1'));

/** Returns null for a Refusal, and rethrows anything else. */
function catchRefusal(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

test('any bytes yield storable contacts or a refusal', () => {
  forAll(anyFile, (bytes) => {
    for (const contact of catchRefusal(() => readFile(bytes))?.contacts ?? []) {
      expect(connectionSchema.safeParse(addDefaults(contact)).error).toBeUndefined();
      expect(noteSchema.array().safeParse(contact.notes).error).toBeUndefined();
    }
  });
});

test('any bytes yield members or a refusal', () => {
  forAll(anyFile, (bytes) => {
    expect(() => catchRefusal(() => runTask(readMemberFile(bytes)))).not.toThrow();
  });
});
