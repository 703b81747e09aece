import { eventPath } from '../../shared/paths/core.js';
import { getEventSearchEntryPath } from '../../shared/paths/events.js';
import { buildEventsByCoverQuery } from '../../shared/queries/events.js';
import { refuse } from '../../shared/refusal.js';
import { deleteImage } from '../images/index.js';
import { prefixMap } from '../platform/index.js';

const MAX_PREFIXES = 600;

export const buildDraftFields = (orgId, now) => ({
  orgId,
  status: 'draft',
  sold: 0,
  revision: 0,
  movedFrom: null,
  publishedAt: null,
  cancelledAt: null,
  cancelReason: '',
  createdAt: now,
});

export async function requireEvent(reader, { orgId, eventId }) {
  const event = await reader.get(eventPath(orgId, eventId));
  return event ?? refuse('notFound', 'That event no longer exists.');
}

/** Writes a whole record and its search entry. Read it in the same transaction, for its `sold`. */
export function writeEvent(tx, { id, ...event }, now) {
  const { orgId, title, tags, venueName, address, description } = event;
  const revision = event.revision + 1;
  tx.set(eventPath(orgId, id), { ...event, revision, updatedAt: now });
  tx.set(getEventSearchEntryPath(orgId, id), {
    isDraft: event.status === 'draft',
    openToGuests: event.openToGuests,
    prefixes: prefixMap([title, ...tags, venueName, address, description], { max: MAX_PREFIXES }),
  });
  return { eventId: id, status: event.status, revision };
}

/** A duplicate shares its original's cover, so the image goes with the last event to show it. */
export async function releaseCover(ctx, { orgId, coverUrl }) {
  if (!coverUrl || (await ctx.store.count(buildEventsByCoverQuery({ orgId, coverUrl }))) > 0)
    return;
  await deleteImage(ctx, { path: coverUrl, orgId, use: 'cover' });
}
