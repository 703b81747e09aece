import {
  buildConnectionsPageQuery,
  buildConnectionsToUserQuery,
  buildNotesPageQuery,
} from '../../shared/queries/contacts.js';
import { serverTime } from '../platform/index.js';

const COLLECT_PAGE_SIZE = 1000;
const ERASE_BATCH_SIZE = 400;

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
  const [contacts, notes] = await Promise.all([
    readLiveRecords(store, buildConnectionsPageQuery, uid),
    readLiveRecords(store, buildNotesPageQuery, uid),
  ]);
  return { contacts, notes };
}

/** Other users keep their Connection to `uid` and their notes, unlinked from the account. */
async function eraseContacts({ uid }, { store }) {
  const pageOptions = { uid, limit: ERASE_BATCH_SIZE };
  const pages = await Promise.all([
    store.findPaths(buildConnectionsToUserQuery(pageOptions)),
    store.findPaths(buildConnectionsPageQuery(pageOptions)),
    store.findPaths(buildNotesPageQuery(pageOptions)),
  ]);
  const [linkedPaths, connectionPaths, notePaths] = pages;

  await store.batch((writer) => {
    for (const path of linkedPaths) {
      writer.update(path, { contactUserId: null, photoUrl: null, updatedAt: serverTime() });
    }
    for (const path of [...connectionPaths, ...notePaths]) writer.remove(path);
  });
  return pages.every((page) => page.length < ERASE_BATCH_SIZE);
}

export const personalData = { collect: collectContacts, erase: eraseContacts };
