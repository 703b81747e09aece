import { accountPath, blockPath } from '../../shared/paths/core.js';
import { removeBlockedNotifications } from '../notifications/index.js';
import { arrayRemove, arrayUnion } from '../platform/index.js';

/** Whether either person blocks the other. `reader` is the store or a transaction. */
export async function isBlocked(reader, uid, otherUid) {
  const blocks = await reader.getAll([blockPath(uid, otherUid), blockPath(otherUid, uid)]);
  return blocks.some(Boolean);
}

/** Reads both blocks afresh, since triggers repeat and arrive out of order. */
const syncHiddenIds = (store, uid, otherUid) =>
  store.transaction(async (tx) => {
    const hasBlock = await isBlocked(tx, uid, otherUid);
    const accounts = await tx.getAll([accountPath(uid), accountPath(otherUid)]);
    const isEitherDeleted = accounts.includes(null);
    // A block queued offline must not restore the name of an account deleted since.
    if (hasBlock && isEitherDeleted) {
      tx.remove(blockPath(uid, otherUid));
      tx.remove(blockPath(otherUid, uid));
    }

    const change = hasBlock && !isEitherDeleted ? arrayUnion : arrayRemove;
    for (const { id } of accounts.filter(Boolean)) {
      tx.update(accountPath(id), { hiddenIds: change(id === uid ? otherUid : uid) });
    }
    return hasBlock;
  });

/** `hiddenIds` is updated first, so that no new notification follows the removal. */
export async function handleBlockChange({ params: { uid, otherUid } }, { store }) {
  const hasBlock = await syncHiddenIds(store, uid, otherUid);
  if (hasBlock) await removeBlockedNotifications(store, uid, otherUid);
}
