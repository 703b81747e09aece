import { randomUUID } from 'node:crypto';
import { createConnection } from '../../functions/shared/contacts/connection.js';
import { createNote } from '../../functions/shared/contacts/note.js';
import { getConnectionPath, getNotePath } from '../../functions/shared/paths/contacts.js';
import { serverTime } from '../../functions/src/platform/index.js';

/**
 * Writes `contacts` for `owner` and returns their ids. Each holds Connection fields, plus optional
 * `notes` of `{ text, kind, notedAt }`.
 */
export async function saveContacts(world, owner, contacts) {
  const { now } = world;
  const contactIds = [];
  await world.store.batch((writer) => {
    for (const { notes = [], createdAt = now, ...fields } of contacts) {
      const contact = { id: fields.contactUserId ?? randomUUID(), name: fields.name };
      const connection = createConnection({ ...fields, ownerId: owner.uid, now: createdAt });
      writer.set(getConnectionPath(owner.uid, contact.id), {
        ...connection,
        updatedAt: serverTime(),
      });
      for (const { text, kind, notedAt = now } of notes) {
        const note = createNote({ contact, kind, text, now: notedAt });
        writer.set(getNotePath(owner.uid, randomUUID()), { ...note, updatedAt: serverTime() });
      }
      contactIds.push(contact.id);
    }
  });
  return contactIds;
}
