import { MAX_TAGS, newConnection } from '@lapel/functions/shared/contacts/connection';
import { newNote } from '@lapel/functions/shared/contacts/note';
import { connectionPath, notePath } from '@lapel/functions/shared/paths/contacts';
import { refuse } from '@lapel/functions/shared/refusal';
import {
  addToList,
  DELETE_FIELD,
  mergeChange,
  newId,
  removeFromList,
  SERVER_TIME,
  setChange,
  tombstoneChange,
} from '../../../data';

const stamped = (fields) => ({ ...fields, updatedAt: SERVER_TIME });
const without = (items, others) => items.filter((item) => !others.includes(item));
const hasAny = (fields) => Object.keys(fields).length > 0;

// Should another phone have deleted the contact, this brings it back under its name.
const edit = (uid, { id, name, contactUserId }, fields) =>
  mergeChange(
    connectionPath(uid, id),
    stamped({
      ...fields,
      ...(contactUserId && { contactUserId }),
      knownAs: fields.name ?? name,
      deleted: DELETE_FIELD,
    }),
  );

/** Asks the server's sweep to work out this contact's next reminder. */
const REVIEW_REMINDER = { remindAt: SERVER_TIME };
const MOVES_REMINDER = ['followUpAt', 'followedUpOn', 'keepInTouchDays'];

/** Writes only what differs from `before`, and lists item by item, so two phones' edits both hold. */
export function updateContact(uid, contact, fields, before = contact) {
  if (fields.tags?.length > Math.max(MAX_TAGS, contact.tags?.length ?? 0)) {
    refuse('tooManyTags', `${contact.name} can have at most ${MAX_TAGS} tags.`);
  }
  const [removed, written] = [{}, {}];
  for (const [field, value] of Object.entries(fields)) {
    if (Array.isArray(value)) {
      const [gone, added] = [without(before[field], value), without(value, before[field])];
      if (gone.length > 0) removed[field] = removeFromList(gone);
      if (added.length > 0) written[field] = addToList(added);
    } else if (value !== before[field]) {
      written[field] = value;
      if (MOVES_REMINDER.includes(field)) Object.assign(written, REVIEW_REMINDER);
    }
  }
  return [removed, written].filter(hasAny).map((changed) => edit(uid, contact, changed));
}

export function addContact(uid, id, fields, now) {
  const connection = newConnection({ ...fields, ownerId: uid, now });
  if (!connection.contactUserId) return [setChange(connectionPath(uid, id), stamped(connection))];
  // A scan or another phone may have saved this person already, so blanks are left unwritten.
  return updateContact(uid, { ...connection, id }, connection, newConnection({ now }));
}

const noteChange = (uid, contact, { id, kind, text, notedAt, originId }) =>
  setChange(
    notePath(uid, id),
    stamped({ ...newNote({ contact, kind, text, now: notedAt }), originId }),
  );

const afterNoting = (uid, contact) =>
  contact.keepInTouchDays ? [edit(uid, contact, REVIEW_REMINDER)] : [];

export const putNote = (uid, contact, note) => [
  noteChange(uid, contact, note),
  ...afterNoting(uid, contact),
];

export const removeNote = (uid, contact, note) => [
  tombstoneChange(notePath(uid, note.id)),
  ...afterNoting(uid, contact),
];

/** An edit is a new note in the old one's place, so no other edit or deletion can overwrite it. */
export const editNote = (uid, contact, note, fields) => [
  tombstoneChange(notePath(uid, note.id)),
  ...putNote(uid, contact, { ...note, ...fields, id: newId(), originId: note.originId ?? note.id }),
];

export const removeContact = (uid, { id, notes }) => [
  ...notes.map((note) => tombstoneChange(notePath(uid, note.id))),
  tombstoneChange(connectionPath(uid, id)),
];

export function restoreContact(uid, contact, now) {
  const { id, name, connection, createdAt = now, notes } = contact;
  const restored = newConnection({ name, ...connection, ownerId: uid, now: createdAt });
  return [
    setChange(connectionPath(uid, id), stamped(restored)),
    ...notes.map((note) => noteChange(uid, contact, note)),
  ];
}
