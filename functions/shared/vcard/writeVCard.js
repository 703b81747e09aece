import { formatNotes } from '../contact-files/noteText.js';
import {
  formatRelationshipField,
  RELATIONSHIP_FIELDS,
} from '../contact-files/relationshipFields.js';
import { escapeValue } from './escaping.js';

export const VCARD_MIME_TYPE = 'text/vcard';

const MAX_LINE_BYTES = 75;

function countUtf8Bytes(character) {
  const codePoint = character.codePointAt(0);
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds at MAX_LINE_BYTES (RFC 2425, section 5.8.1), never inside a character. */
function foldLine(line) {
  const segments = [];
  let start = 0;
  let end = 0;
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = countUtf8Bytes(character);
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      segments.push(line.slice(start, end));
      start = end;
      byteCount = 1;
    }
    byteCount += characterBytes;
    end += character.length;
  }
  segments.push(line.slice(start));
  return segments.join('\r\n ');
}

/** Address books display N rather than FN. The last word is taken as the family name. */
function formatStructuredName(name) {
  const givenNames = name.trim().split(/\s+/);
  const familyName = givenNames.length > 1 ? givenNames.pop() : '';
  return `${escapeValue(familyName)};${escapeValue(givenNames.join(' '))};;;`;
}

/** Returns one line for each non-empty value. */
const formatLines = (property, values) =>
  (values ?? []).filter(Boolean).map((value) => `${property}:${escapeValue(value)}`);

function formatRelationshipLines(contact) {
  const lines = RELATIONSHIP_FIELDS.flatMap((field) =>
    formatLines(field.property, [formatRelationshipField(field, contact)]),
  );
  if (contact.tags?.length > 0) lines.push(`CATEGORIES:${contact.tags.map(escapeValue).join(',')}`);
  return lines;
}

/**
 * Returns one vCard 3.0 for `{ name, company, jobTitle, emails, phones, urls, photoBase64 }`, of
 * which only `name` is required. The owner's private data is omitted unless requested:
 * `includeNotes` adds `notes`, and `includeRelationship` adds tags, stage and follow-up fields.
 */
export function writeVCard(contact, { includeNotes = false, includeRelationship = false } = {}) {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${formatStructuredName(contact.name)}`,
    `FN:${escapeValue(contact.name)}`,
    ...formatLines('ORG', [contact.company]),
    ...formatLines('TITLE', [contact.jobTitle]),
    ...formatLines('EMAIL;TYPE=INTERNET', contact.emails),
    ...formatLines('TEL', contact.phones),
    ...formatLines('URL', contact.urls),
    ...formatLines('PHOTO;ENCODING=b;TYPE=JPEG', [contact.photoBase64]),
  ];
  if (includeRelationship) lines.push(...formatRelationshipLines(contact));
  if (includeNotes) lines.push(...formatLines('NOTE', [formatNotes(contact.notes ?? [])]));
  lines.push('END:VCARD');
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}
