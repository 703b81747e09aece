import { eventPath, ticketTypePath } from '../../shared/paths/core.js';
import { getEventSearchEntryPath } from '../../shared/paths/events.js';
import {
  buildSessionsQuery,
  buildSpeakersByPhotoQuery,
  buildSpeakersQuery,
} from '../../shared/queries/agenda.js';
import { buildEventsByCoverQuery, buildTicketTypesQuery } from '../../shared/queries/events.js';
import { refuse } from '../../shared/refusal.js';
import { deleteImage } from '../images/index.js';
import { pathOf, prefixMap } from '../platform/index.js';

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

export function assertNotCancelled(event) {
  if (event.status === 'cancelled') refuse('cancelled', "A canceled event can't be changed.");
}

export async function readChildRecords(reader, ids) {
  const [ticketTypes, sessions, speakers] = await Promise.all([
    reader.find(buildTicketTypesQuery(ids)),
    reader.find(buildSessionsQuery(ids)),
    reader.find(buildSpeakersQuery(ids)),
  ]);
  return { ticketTypes, sessions, speakers };
}

/** Replaces the record and its search entry. `event` must have been read in `tx`, to keep `sold`. */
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

/** Replaces `storedTypes` with `ticketTypes`, keeping the `sold` of each type that remains. */
export function writeTicketTypes(tx, { orgId, eventId }, ticketTypes, storedTypes = []) {
  for (const storedType of storedTypes) {
    if (!ticketTypes.some((type) => type.id === storedType.id)) tx.remove(pathOf(storedType));
  }
  for (const { id, ...type } of ticketTypes) {
    const sold = storedTypes.find((storedType) => storedType.id === id)?.sold ?? 0;
    tx.set(ticketTypePath(orgId, eventId, id), { ...type, orgId, eventId, sold });
  }
}

// A duplicated event shares its original's images, so each is deleted with its last reference.

export async function releaseCover(ctx, { orgId, coverUrl }) {
  if (!coverUrl) return;
  const referenceCount = await ctx.store.count(buildEventsByCoverQuery({ orgId, coverUrl }));
  if (referenceCount === 0) await deleteImage(ctx, { path: coverUrl, orgId, use: 'cover' });
}

export async function releaseSpeakerPhoto(ctx, { orgId, photoUrl }) {
  if (!photoUrl) return;
  const referenceCount = await ctx.store.count(buildSpeakersByPhotoQuery({ orgId, photoUrl }));
  if (referenceCount === 0) await deleteImage(ctx, { path: photoUrl, orgId, use: 'speaker' });
}
