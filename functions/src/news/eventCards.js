import { formatDateTime } from '../../shared/format.js';
import { formatEventCard, listEventCards } from '../../shared/news/markdown.js';
import { getTrailingEventId } from '../../shared/news/post.js';
import { eventPath } from '../../shared/paths/core.js';

const MAX_LOADED_EVENTS = 30;

/**
 * Loads the events that `post` references and that pass `isVisible`. Returns them by id, with the
 * post's body plus a closing card for its linked event.
 */
export async function loadPostEvents(store, post, isVisible) {
  const { orgId } = post;
  const trailingEventId = getTrailingEventId(post);
  const cardEventIds = listEventCards(post.body)
    .filter((card) => card.orgId === orgId)
    .map((card) => card.eventId);
  const eventIds = [...new Set([trailingEventId, ...cardEventIds].filter(Boolean))];

  const events = await store.getAll(
    eventIds.slice(0, MAX_LOADED_EVENTS).map((eventId) => eventPath(orgId, eventId)),
  );
  const visibleEvents = events.filter((event) => event && isVisible(event));
  const eventsById = new Map(visibleEvents.map((event) => [event.id, event]));

  const trailingEvent = eventsById.get(trailingEventId);
  if (!trailingEvent) return { body: post.body, eventsById };
  const card = formatEventCard({ title: trailingEvent.title, orgId, eventId: trailingEventId });
  return { body: `${post.body}\n\n${card}`, eventsById };
}

export function formatEventSummary({ status, startAt, timezone, venueName, movedFrom }) {
  if (status === 'cancelled') return 'Canceled';
  const startTime = formatDateTime(startAt, { timezone, withZone: true });
  return [movedFrom ? `Moved to ${startTime}` : startTime, venueName].filter(Boolean).join(' · ');
}
