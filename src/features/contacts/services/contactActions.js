import { splitIntoChunks } from '@lapel/functions/shared/collections';
import { countOf } from '@lapel/functions/shared/text';
import { newId } from '../../../data';
import {
  buildAddContactChanges,
  buildDeleteContactChanges,
  buildDeleteNoteChanges,
  buildEditNoteChanges,
  buildRestoreContactChanges,
  buildRevertUpdateChanges,
  buildSetNoteChanges,
  buildUpdateContactChanges,
} from './contactChanges';

const MAX_BATCH_SIZE = 400;

/** Returns the name of a single contact, or a count such as "3 contacts". */
export const describeContacts = (contacts) =>
  contacts.length === 1 ? contacts[0].name : countOf(contacts.length, 'contact');

/** Each action is applied optimistically and resolves once the outbox has persisted it. */
export function createContactActions(data) {
  const { uid } = data;

  /** Splits `changes` into batches. `label` and `text` describe them under Unsent changes. */
  async function writeChanges(changes, { label, text }) {
    const batches = splitIntoChunks(changes, MAX_BATCH_SIZE);
    await Promise.all(batches.map((batch) => data.write(batch, { label, text })));
  }

  const writeNoteChanges = (contact, changes, text) =>
    writeChanges(changes, { label: `Note about ${contact.name}`, text });

  const setNote = (contact, note) =>
    writeNoteChanges(contact, buildSetNoteChanges(uid, contact, note), note.text);

  return {
    writeChanges,

    /**
     * Saves Connection `fields`, and `noteText` as a first note in the same batch. Resolves the
     * contact id, which is `contactUserId` if set.
     */
    async addContact(fields, { noteText } = {}) {
      const contactId = fields.contactUserId ?? newId();
      const now = Date.now();
      const changes = buildAddContactChanges(uid, contactId, fields, now);
      if (noteText) {
        const note = { id: newId(), text: noteText, notedAt: now };
        changes.push(...buildSetNoteChanges(uid, { id: contactId, name: fields.name }, note));
      }
      await writeChanges(changes, { label: `Saving ${fields.name}`, text: noteText });
      return contactId;
    },

    async updateContact(contact, fields, previous) {
      const changes = buildUpdateContactChanges(uid, contact, fields, previous);
      await writeChanges(changes, { label: `Changing ${contact.name}` });
    },

    async updateContacts(contacts, getFields) {
      const changes = contacts.flatMap((contact) =>
        buildUpdateContactChanges(uid, contact, getFields(contact)),
      );
      await writeChanges(changes, { label: `Changing ${describeContacts(contacts)}` });
    },

    /** Undoes `updateContacts`, given the same arguments. */
    async revertUpdates(contacts, getFields) {
      const changes = contacts.flatMap((contact) =>
        buildRevertUpdateChanges(uid, contact, getFields(contact)),
      );
      await writeChanges(changes, { label: `Changing ${describeContacts(contacts)}` });
    },

    async deleteContacts(contacts) {
      const changes = contacts.flatMap((contact) => buildDeleteContactChanges(uid, contact));
      await writeChanges(changes, { label: `Deleting ${describeContacts(contacts)}` });
    },

    async restoreContacts(contacts) {
      const now = Date.now();
      const changes = contacts.flatMap((contact) => buildRestoreContactChanges(uid, contact, now));
      await writeChanges(changes, { label: `Restoring ${describeContacts(contacts)}` });
    },

    addNote: (contact, fields) => setNote(contact, { notedAt: Date.now(), ...fields, id: newId() }),

    editNote: (contact, note, fields) =>
      writeNoteChanges(contact, buildEditNoteChanges(uid, contact, note, fields), fields.text),

    deleteNote: (contact, note) =>
      writeNoteChanges(contact, buildDeleteNoteChanges(uid, contact, note)),

    restoreNote: setNote,
  };
}
