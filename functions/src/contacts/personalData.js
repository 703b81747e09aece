import { isDeepStrictEqual } from 'node:util';
import { BLANK_CONNECTION } from '../../shared/contacts/connection.js';
import {
  buildConnectionsPageQuery,
  buildConnectionsToUserQuery,
  buildHeldCardsPageQuery,
  buildLatestNoteQuery,
  buildNotesPageQuery,
} from '../../shared/queries/contacts.js';
import { pathOf, serverTime } from '../platform/index.js';
import { getOwnerId } from './reminders.js';

const COLLECT_PAGE_SIZE = 1000;
const ERASE_BATCH_SIZE = 400;
const UNLINK_BATCH_SIZE = 100;
const EXCHANGE_FIELDS = [
  'contactUserId',
  'name',
  'photoUrl',
  'metAt',
  'metAtEventId',
  'metOn',
  'cardSeenAt',
];

async function readLiveRecords(store, buildQuery, uid) {
  const records = [];
  let page;
  do {
    const afterId = records.at(-1)?.id;
    page = await store.find(buildQuery({ uid, afterId, limit: COLLECT_PAGE_SIZE }));
    records.push(...page);
  } while (page.length === COLLECT_PAGE_SIZE);
  return records.filter((record) => !record.deleted);
}

async function collectContacts(uid, { store }) {
  const [contacts, notes, heldCards] = await Promise.all([
    readLiveRecords(store, buildConnectionsPageQuery, uid),
    readLiveRecords(store, buildNotesPageQuery, uid),
    readLiveRecords(store, buildHeldCardsPageQuery, uid),
  ]);
  return { contacts, notes, heldCards };
}

/** False when `connection` holds only what a card exchange wrote. */
function hasOwnerContent(connection) {
  const hasTypedMeeting = Boolean(connection.metAt) && !connection.metAtEventId;
  const hasEditedField = Object.entries(BLANK_CONNECTION)
    .filter(([field]) => field in connection && !EXCHANGE_FIELDS.includes(field))
    .some(([field, blankValue]) => !isDeepStrictEqual(connection[field], blankValue));
  return hasTypedMeeting || hasEditedField;
}

/**
 * Another user's Connection to `uid` is kept, unlinked, if they added a note or a detail. Otherwise
 * it is only a copy of the name, and becomes a tombstone. Returns the size of the batch.
 */
async function unlinkConnections(tx, uid) {
  const connections = await tx.find(buildConnectionsToUserQuery({ uid, limit: UNLINK_BATCH_SIZE }));
  const latestNotes = await Promise.all(
    connections.map((connection) =>
      tx.findPaths(buildLatestNoteQuery({ uid: getOwnerId(connection), contactId: connection.id })),
    ),
  );
  for (const [index, connection] of connections.entries()) {
    const path = pathOf(connection);
    if (latestNotes[index].length > 0 || hasOwnerContent(connection)) {
      tx.update(path, { contactUserId: null, photoUrl: null, updatedAt: serverTime() });
    } else {
      tx.set(path, { deleted: true, updatedAt: serverTime() });
    }
  }
  return connections.length;
}

async function eraseContacts({ uid }, { store }) {
  const unlinkedCount = await store.transaction((tx) => unlinkConnections(tx, uid));
  if (unlinkedCount === UNLINK_BATCH_SIZE) return false;

  const pageOptions = { uid, limit: ERASE_BATCH_SIZE };
  const pages = await Promise.all([
    store.findPaths(buildConnectionsPageQuery(pageOptions)),
    store.findPaths(buildNotesPageQuery(pageOptions)),
  ]);
  await store.batch((writer) => {
    for (const path of pages.flat()) writer.remove(path);
  });
  return pages.every((page) => page.length < ERASE_BATCH_SIZE);
}

export const personalData = { collect: collectContacts, erase: eraseContacts };
