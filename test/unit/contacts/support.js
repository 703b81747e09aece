import { buildContact } from '../../../src/features/contacts/services/contactJoin';

/** Returns a joined contact whose id is its name. A note is a text or `{ text, notedAt }`. */
export function createContact(name, { notes = [], card = null, ...fields } = {}) {
  const noteRecords = notes.map((note, index) => ({
    id: `note-${index}`,
    notedAt: 0,
    ...(typeof note === 'string' ? { text: note } : note),
  }));
  return buildContact({ id: name, name, createdAt: 0, ...fields }, card, noteRecords);
}

export const getNames = (contacts) => contacts.map(({ name }) => name);
