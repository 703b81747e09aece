import { buildNotificationsFromUserQuery } from '../../shared/queries/notifications.js';

const PAGE_SIZE = 400;

/** The kinds that never pass between two users when either blocks the other. */
export const BLOCKABLE_KINDS = ['message', 'card'];

async function removeNotifications(store, { uid, aboutUserId }) {
  const query = buildNotificationsFromUserQuery({
    uid,
    aboutUserId,
    kinds: BLOCKABLE_KINDS,
    limit: PAGE_SIZE,
  });
  let paths;
  do {
    paths = await store.findPaths(query);
    await store.batch((writer) => paths.forEach((path) => writer.remove(path)));
  } while (paths.length === PAGE_SIZE);
}

/** A remaining notification would show each later edit of the blocked user's message. */
export async function removeBlockedNotifications(store, uid, otherUid) {
  await removeNotifications(store, { uid, aboutUserId: otherUid });
  await removeNotifications(store, { uid: otherUid, aboutUserId: uid });
}
