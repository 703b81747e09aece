import { buildCard, listUpdatedFields } from '../../shared/cards/card.js';
import { resolveCardSettings } from '../../shared/cards/settings.js';
import { getCardSettingsPath } from '../../shared/paths/cards.js';
import { getHeldCardPath } from '../../shared/paths/contacts.js';
import { membershipPath, orgPath, userPath } from '../../shared/paths/core.js';
import { buildCardLinkQuery } from '../../shared/queries/cards.js';
import { hasFieldValues, serverTime } from '../platform/index.js';

/** False for a missing record and for a synced collection's tombstone. */
export const isLiveRecord = (record) => Boolean(record) && !record.deleted;

/**
 * Returns `{ ownerId, card, settings }`, or null if `ownerId` has no profile. The card is built on
 * every read, so a detail that was just switched off is never handed out.
 */
export async function readCard(reader, ownerId) {
  const [user, storedSettings] = await reader.getAll([
    userPath(ownerId),
    getCardSettingsPath(ownerId),
  ]);
  if (!user?.name) return null;

  const settings = resolveCardSettings(storedSettings);
  const { badgeOrgId } = settings;
  const badgePaths = badgeOrgId ? [membershipPath(badgeOrgId, ownerId), orgPath(badgeOrgId)] : [];
  const [membership, org] = await reader.getAll(badgePaths);
  return { ownerId, card: buildCard({ user, settings, membership, org }), settings };
}

/** As `readCard`. Returns null when `token` was reset or never existed. */
export async function findCardByToken(reader, token) {
  const [link] = await reader.find(buildCardLinkQuery({ token }));
  return link ? readCard(reader, link.id) : null;
}

/** Writes `card` as the holder's copy, unless `heldCard`, the stored copy, already equals it. */
export function writeHeldCard(writer, { holderId, ownerId, card, heldCard, now }) {
  const path = getHeldCardPath(holderId, ownerId);
  if (!isLiveRecord(heldCard)) {
    writer.set(path, { ...card, changedAt: null, changedFields: [], updatedAt: serverTime() });
    return;
  }
  if (hasFieldValues(heldCard, card)) return;

  const changedFields = listUpdatedFields(heldCard, card);
  const updateMark = changedFields.length > 0 ? { changedAt: now, changedFields } : {};
  writer.update(path, { ...card, ...updateMark, updatedAt: serverTime() });
}

/** Leaves a tombstone, so that the holder's phones delete their copies at the next sync. */
export function clearHeldCard(writer, { holderId, ownerId }) {
  writer.set(getHeldCardPath(holderId, ownerId), { deleted: true, updatedAt: serverTime() });
}
