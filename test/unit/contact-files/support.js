import { readContactFile } from '../../../functions/shared/contact-files/readContactFile';
import { BLANK_CONNECTION } from '../../../functions/shared/contacts/connection';
import { runTask } from '../../../functions/shared/tasks';

/** `content` is bytes, or text to encode as UTF-8. */
export const readFile = (content, options) =>
  runTask(readContactFile(Uint8Array.from(Buffer.from(content)), options));

export const readFirstContact = (content, options) => readFile(content, options).contacts[0];

export const listNames = ({ contacts }) => contacts.map(({ name }) => name);

export const listNoteTexts = ({ notes }) => notes.map(({ text }) => text);

export const buildVCard = (lines, version = '3.0') =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

let contactCount = 0;

export function createContact(fields) {
  contactCount += 1;
  const id = `contact-${contactCount}`;
  return { ...BLANK_CONNECTION, id, createdAt: contactCount, card: null, notes: [], ...fields };
}
