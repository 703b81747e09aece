import { countOf } from '@lapel/functions/shared/text';
import { newId } from '../../../data';
import * as changes from './contactChanges';

const CHANGES_PER_WRITE = 400;

export const nameOrCount = (contacts) =>
  contacts.length === 1 ? contacts[0].name : countOf(contacts.length, 'contact');

/** Each action shows at once and resolves when it is on disk. */
export function contactActions(data) {
  const { uid } = data;

  function write(all, label, text) {
    const writes = [];
    for (let start = 0; start < all.length; start += CHANGES_PER_WRITE) {
      writes.push(data.write(all.slice(start, start + CHANGES_PER_WRITE), { label, text }));
    }
    return Promise.all(writes);
  }

  const writeEach = (contacts, verb, changesOf) =>
    write(contacts.flatMap(changesOf), `${verb} ${nameOrCount(contacts)}`);
  const writeNote = (contact, all, text) => write(all, `Note about ${contact.name}`, text);
  const putNote = (contact, note) =>
    writeNote(contact, changes.putNote(uid, contact, note), note.text);

  return {
    /** Takes a Connection's fields and resolves its id: the uid of someone with an account. */
    async add(fields) {
      const id = fields.contactUserId ?? newId();
      await write(changes.addContact(uid, id, fields, Date.now()), `Saving ${fields.name}`);
      return id;
    },
    update: (contact, fields, before) =>
      writeEach([contact], 'Changing', () => changes.updateContact(uid, contact, fields, before)),
    updateEach: (contacts, fieldsOf) =>
      writeEach(contacts, 'Changing', (it) => changes.updateContact(uid, it, fieldsOf(it))),
    remove: (contacts) => writeEach(contacts, 'Deleting', (it) => changes.removeContact(uid, it)),
    restore: (contacts) =>
      writeEach(contacts, 'Restoring', (it) => changes.restoreContact(uid, it, Date.now())),

    addNote: (contact, note) => putNote(contact, { ...note, id: newId(), notedAt: Date.now() }),
    editNote: (contact, note, fields) =>
      writeNote(contact, changes.editNote(uid, contact, note, fields), fields.text),
    removeNote: (contact, note) => writeNote(contact, changes.removeNote(uid, contact, note)),
    restoreNote: putNote,
  };
}
