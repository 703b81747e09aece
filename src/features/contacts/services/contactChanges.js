import { createConnection, MAX_TAGS } from '@lapel/functions/shared/contacts/connection';
import { createNote } from '@lapel/functions/shared/contacts/note';
import { getConnectionPath, getNotePath } from '@lapel/functions/shared/paths/contacts';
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

/** A `remindAt` of now makes the server's sweep recompute the contact's next reminder. */
const RESCHEDULE_REMINDER = { remindAt: SERVER_TIME };
const REMINDER_FIELDS = ['followUpAt', 'followedUpOn', 'keepInTouchDays'];

const addTimestamp = (fields) => ({ ...fields, updatedAt: SERVER_TIME });

const subtractItems = (items, excluded) => items.filter((item) => !excluded.includes(item));

const hasFields = (fields) => Object.keys(fields).length > 0;

/** If another device deleted `contact`, the merge clears the tombstone and `knownAs` names it. */
function buildMergeChange(uid, contact, fields) {
  const identity = { knownAs: fields.name ?? contact.name, deleted: DELETE_FIELD };
  if (contact.contactUserId) identity.contactUserId = contact.contactUserId;
  return mergeChange(getConnectionPath(uid, contact.id), addTimestamp({ ...fields, ...identity }));
}

/**
 * Writes only the `fields` that differ from `previous`, and lists item by item, so concurrent edits
 * from two devices both apply.
 */
export function buildUpdateContactChanges(uid, contact, fields, previous = contact) {
  if (fields.tags?.length > Math.max(MAX_TAGS, contact.tags.length)) {
    refuse('tooManyTags', `${contact.name} can have at most ${MAX_TAGS} tags.`);
  }
  // One merge can't both add to and remove from a list, so removals are a separate change.
  const removals = {};
  const updates = {};
  for (const [field, value] of Object.entries(fields)) {
    if (Array.isArray(value)) {
      const removedItems = subtractItems(previous[field], value);
      const addedItems = subtractItems(value, previous[field]);
      if (removedItems.length > 0) removals[field] = removeFromList(removedItems);
      if (addedItems.length > 0) updates[field] = addToList(addedItems);
    } else if (value !== previous[field]) {
      updates[field] = value;
      if (REMINDER_FIELDS.includes(field)) Object.assign(updates, RESCHEDULE_REMINDER);
    }
  }
  return [removals, updates]
    .filter(hasFields)
    .map((changedFields) => buildMergeChange(uid, contact, changedFields));
}

/** Restores the values that `contact` had before `appliedFields` were written to it. */
export function buildRevertUpdateChanges(uid, contact, appliedFields) {
  const previousEntries = Object.keys(appliedFields).map((field) => [field, contact[field]]);
  return buildUpdateContactChanges(
    uid,
    contact,
    Object.fromEntries(previousEntries),
    appliedFields,
  );
}

export function buildAddContactChanges(uid, contactId, fields, now) {
  const connection = createConnection({ ...fields, ownerId: uid, now });
  if (!connection.contactUserId) {
    return [setChange(getConnectionPath(uid, contactId), addTimestamp(connection))];
  }
  // An exchange or another device may have saved this user already, so defaults are not written.
  const defaults = createConnection({ now });
  return buildUpdateContactChanges(uid, { ...connection, id: contactId }, connection, defaults);
}

function buildNoteChange(uid, contact, { id, kind, text, notedAt, originId }) {
  const note = createNote({ contact, kind, text, now: notedAt });
  return setChange(getNotePath(uid, id), addTimestamp({ ...note, originId }));
}

/** `keepInTouchDays` counts from the last note, so any note change can move the reminder. */
const buildRescheduleChanges = (uid, contact) =>
  contact.keepInTouchDays ? [buildMergeChange(uid, contact, RESCHEDULE_REMINDER)] : [];

/** `note` is `{ id, kind, text, notedAt }`. */
export const buildSetNoteChanges = (uid, contact, note) => [
  buildNoteChange(uid, contact, note),
  ...buildRescheduleChanges(uid, contact),
];

export const buildDeleteNoteChanges = (uid, contact, note) => [
  tombstoneChange(getNotePath(uid, note.id)),
  ...buildRescheduleChanges(uid, contact),
];

/** Replaces `note` with a new document, so a concurrent edit or deletion can't overwrite the text. */
export function buildEditNoteChanges(uid, contact, note, fields) {
  const revision = { ...note, ...fields, id: newId(), originId: note.originId ?? note.id };
  return [
    tombstoneChange(getNotePath(uid, note.id)),
    ...buildSetNoteChanges(uid, contact, revision),
  ];
}

export const buildDeleteContactChanges = (uid, contact) => [
  ...contact.notes.map((note) => tombstoneChange(getNotePath(uid, note.id))),
  tombstoneChange(getConnectionPath(uid, contact.id)),
];

export function buildRestoreContactChanges(uid, contact, now) {
  const { id, name, connection, createdAt = now, notes } = contact;
  const restored = createConnection({ name, ...connection, ownerId: uid, now: createdAt });
  return [
    setChange(getConnectionPath(uid, id), addTimestamp(restored)),
    ...notes.map((note) => buildNoteChange(uid, contact, note)),
  ];
}
