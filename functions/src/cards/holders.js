// A holder's `status` is 'active', 'stopped' by the card's owner, or 'paused' during a block.
import { z } from 'zod';
import { getHolderPath } from '../../shared/paths/cards.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { command, signedIn } from '../platform/index.js';
import { isBlocked } from '../privacy/index.js';
import { clearHeldCard, readCard, writeHeldCard } from './cardStore.js';
import { writeNewToken } from './links.js';

async function requireHolder(tx, ownerId, holderId) {
  const holder = await tx.get(getHolderPath(ownerId, holderId));
  if (!holder) refuse('notFound', "That person doesn't have your card.");
  return holder;
}

function deactivateHolder(tx, { ownerId, holderId }, status) {
  tx.update(getHolderPath(ownerId, holderId), { status });
  clearHeldCard(tx, { ownerId, holderId });
}

function activateHolder(tx, { ownerId, holderId }, card) {
  tx.update(getHolderPath(ownerId, holderId), { status: 'active' });
  writeHeldCard(tx, { ownerId, holderId, card });
}

/** Also resets the link, which would otherwise still show the holder the card's web page. */
export const stopSharingCard = command({
  input: z.object({ holderId: id }),
  allow: signedIn,
  run: ({ holderId }, { store, uid, now }) =>
    store.transaction(async (tx) => {
      const holder = await requireHolder(tx, uid, holderId);
      if (holder.status === 'stopped') return;
      deactivateHolder(tx, holder, 'stopped');
      writeNewToken(tx, uid, now);
    }),
});

export const resumeSharingCard = command({
  input: z.object({ holderId: id }),
  allow: signedIn,
  run: ({ holderId }, { store, uid }) =>
    store.transaction(async (tx) => {
      const holder = await requireHolder(tx, uid, holderId);
      if (holder.status !== 'stopped') return;
      if (await isBlocked(tx, uid, holderId)) {
        refuse('blocked', "Your card can't be shared with this person.");
      }
      const { card } = await readCard(tx, uid);
      activateHolder(tx, holder, card);
    }),
});

/** Empties both people's held cards while either blocks the other, and restores them afterwards. */
export function pauseSharingDuringBlock({ params: { uid, otherUid } }, { store }) {
  return store.transaction(async (tx) => {
    const holders = await tx.getAll([getHolderPath(uid, otherUid), getHolderPath(otherUid, uid)]);
    const filterByStatus = (status) => holders.filter((holder) => holder?.status === status);

    if (await isBlocked(tx, uid, otherUid)) {
      for (const holder of filterByStatus('active')) deactivateHolder(tx, holder, 'paused');
      return;
    }
    const pausedHolders = filterByStatus('paused');
    const owners = await Promise.all(pausedHolders.map(({ ownerId }) => readCard(tx, ownerId)));
    for (const [index, owner] of owners.entries()) {
      if (owner) activateHolder(tx, pausedHolders[index], owner.card);
    }
  });
}
