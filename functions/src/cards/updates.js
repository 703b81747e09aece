import { isDeepStrictEqual } from 'node:util';
import { buildCard, canShowBadge } from '../../shared/cards/card.js';
import { getCardSettingsPath } from '../../shared/paths/cards.js';
import { getHeldCardPath } from '../../shared/paths/contacts.js';
import { buildBadgeSettingsQuery, buildHolderPageQuery } from '../../shared/queries/cards.js';
import { getNextCursor, randomToken, startJob } from '../platform/index.js';
import { readCard, writeHeldCard } from './cardStore.js';

const PAGE_SIZE = 200;

// Both jobs write the current state and skip what is up to date, so a repeated run is harmless.
const startRepeatableJob = (ctx, name, input) =>
  startJob(ctx.store, ctx, { id: `${name}-${randomToken()}`, name, input });

async function scheduleHeldCardUpdate(ctx, ownerId) {
  const [holderPath] = await ctx.store.findPaths(buildHolderPageQuery({ ownerId, limit: 1 }));
  if (holderPath) await startRepeatableJob(ctx, 'updateHeldCards', { ownerId });
}

/** One transaction a page, so a slow step can't overwrite a newer edit or a "Stop sharing". */
export function updateHeldCards({ input: { ownerId }, cursor }, { store, now }) {
  return store.transaction(async (tx) => {
    const owner = await readCard(tx, ownerId);
    if (!owner) return null;

    const page = await tx.find(
      buildHolderPageQuery({ ownerId, afterId: cursor, limit: PAGE_SIZE }),
    );
    const holderIds = page.filter(({ status }) => status === 'active').map(({ id }) => id);
    const heldCards = await tx.getAll(
      holderIds.map((holderId) => getHeldCardPath(holderId, ownerId)),
    );
    for (const [index, holderId] of holderIds.entries()) {
      writeHeldCard(tx, { holderId, ownerId, card: owner.card, heldCard: heldCards[index], now });
    }
    return getNextCursor(page, PAGE_SIZE);
  });
}

export async function updateBadges({ input: { orgId }, cursor }, ctx) {
  const page = await ctx.store.find(
    buildBadgeSettingsQuery({ orgId, afterId: cursor, limit: PAGE_SIZE }),
  );
  await Promise.all(page.map((settings) => scheduleHeldCardUpdate(ctx, settings.id)));
  return getNextCursor(page, PAGE_SIZE);
}

export async function handleProfileChange({ params, before, after }, ctx) {
  if (!before?.name || !after) return;
  if (isDeepStrictEqual(buildCard({ user: before }), buildCard({ user: after }))) return;
  await scheduleHeldCardUpdate(ctx, params.uid);
}

export async function handleSettingsChange({ params, after }, ctx) {
  if (after) await scheduleHeldCardUpdate(ctx, params.uid);
}

export async function handleMembershipChange({ before, after }, ctx) {
  if (canShowBadge(before) === canShowBadge(after)) return;
  const { orgId, userId } = after ?? before;
  const settings = await ctx.store.get(getCardSettingsPath(userId));
  if (settings?.badgeOrgId === orgId) await scheduleHeldCardUpdate(ctx, userId);
}

export async function handleOrganizationChange({ params: { orgId }, before, after }, ctx) {
  if (!before || (before.name === after?.name && before.logoUrl === after?.logoUrl)) return;
  await startRepeatableJob(ctx, 'updateBadges', { orgId });
}
