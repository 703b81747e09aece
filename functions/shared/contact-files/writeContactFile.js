import { CSV_MIME_TYPE, writeCsv, writeCsvRow } from '../csv/index.js';
import { VCARD_MIME_TYPE, writeVCard } from '../vcard/index.js';
import { formatNotes } from './noteText.js';
import { LIST_FIELDS, TEXT_FIELDS } from './record.js';
import { formatRelationshipField, RELATIONSHIP_FIELDS } from './relationshipFields.js';

/** An Excel cell holds 32,767 characters, which is 15 full notes with their headings. */
const NOTES_PER_CELL = 15;

const findLongestList = (contacts, key) =>
  contacts.reduce((longest, contact) => Math.max(longest, contact[key].length), 1);

/** Returns `{ header, getCell }` columns. Each list item has its own, so none needs a separator. */
function buildColumns(contacts, includeNotes) {
  const textColumns = TEXT_FIELDS.map(({ key, label }) => ({
    header: label,
    getCell: (contact) => contact[key],
  }));
  const listColumns = LIST_FIELDS.flatMap(({ key, label }) =>
    Array.from({ length: findLongestList(contacts, key) }, (_, index) => ({
      header: `${label} ${index + 1}`,
      getCell: (contact) => contact[key][index],
    })),
  );
  const relationshipColumns = RELATIONSHIP_FIELDS.filter(({ key }) =>
    contacts.some((contact) => contact[key]),
  ).map((field) => ({
    header: field.label,
    getCell: (contact) => formatRelationshipField(field, contact),
  }));

  const noteCount = includeNotes ? findLongestList(contacts, 'notes') : 0;
  const noteColumns = Array.from({ length: Math.ceil(noteCount / NOTES_PER_CELL) }, (_, index) => ({
    header: index === 0 ? 'Notes' : `Notes ${index + 1}`,
    getCell: ({ notes }) =>
      formatNotes(notes.slice(index * NOTES_PER_CELL, (index + 1) * NOTES_PER_CELL)),
  }));
  return [...textColumns, ...listColumns, ...relationshipColumns, ...noteColumns];
}

function createCsvWriter(contacts, includeNotes) {
  const columns = buildColumns(contacts, includeNotes);
  return {
    header: writeCsv([columns.map(({ header }) => header)]),
    writeContact: (contact) => writeCsvRow(columns.map(({ getCell }) => getCell(contact))),
  };
}

const createVCardWriter = (_contacts, includeNotes) => ({
  header: '',
  writeContact: (contact) => writeVCard(contact, { includeNotes, includeRelationship: true }),
});

const FORMATS = {
  csv: { extension: 'csv', mimeType: CSV_MIME_TYPE, createWriter: createCsvWriter },
  vcard: { extension: 'vcf', mimeType: VCARD_MIME_TYPE, createWriter: createVCardWriter },
};

/** A task that returns `{ text, extension, mimeType }`. `format` is 'vcard' or 'csv'. */
export function* writeContactFile(contacts, { format, includeNotes = false }) {
  const { extension, mimeType, createWriter } = FORMATS[format];
  const { header, writeContact } = createWriter(contacts, includeNotes);
  const chunks = [];
  for (const contact of contacts) {
    chunks.push(writeContact(contact));
    yield chunks.length / contacts.length;
  }
  return { text: header + chunks.join(''), extension, mimeType };
}
