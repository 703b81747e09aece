import { orgPath } from '@lapel/functions/shared/paths/core';
import { deliver } from './deliver';
import { openDisk } from './disk';
import { openDrafts } from './drafts';
import { createListeners } from './listeners';
import { createLiveReads } from './liveReads';
import { openMirror } from './mirror';
import { openOutbox } from './outbox';
import { expectedChanges } from './overlay';
import { trackPendingChanges } from './pendingChanges';
import { openQueuedImages } from './queuedImages';
import { createSyncedCollections } from './syncedCollections';

/** Everything that the phone holds for one person. It works from disk until `run` is called. */
export async function openUserData({ uid, backend, device, cache }) {
  const disk = await openDisk(device.storage, uid);
  const [mirror, drafts, outbox] = await Promise.all([
    openMirror(disk),
    openDrafts(disk),
    openOutbox({
      disk,
      deliver: (operation) => deliver(operation, { backend, device, isOpen: disk.isOpen }),
    }),
  ]);
  const images = await openQueuedImages({ outbox, files: device.files });
  const listeners = createListeners();
  const live = createLiveReads({ backend, cache, mirror, listeners });
  const synced = createSyncedCollections({ backend, cache, disk, listeners });
  const pending = trackPendingChanges(outbox);

  outbox.onDelivered((operation, { isWritten }) => {
    if (!isWritten) return;
    for (const [collection, changes] of expectedChanges(operation)) {
      live.absorb(collection, changes);
      synced.absorb(collection, changes);
    }
  });

  return {
    uid,
    write: (changes, about) => outbox.add({ ...about, changes }),
    enqueue: (command, input, { preview = [], ...about } = {}) =>
      outbox.add({ ...about, command, input, changes: preview }),
    uploadImage: images.upload,
    purgeOrganization: (orgId) => Promise.all([live.purge(orgId), synced.purge(orgPath(orgId))]),

    // For this folder's hooks.
    parts: { drafts, images, listeners, live, mirror, outbox, pending, synced },

    run() {
      listeners.run();
      outbox.run();
      mirror.retryFailedSaves();
    },

    close() {
      [listeners, outbox, pending].forEach((part) => part.stop());
      return disk.close();
    },
  };
}
