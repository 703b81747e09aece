import { dateIn } from '@lapel/functions/shared/dates';
import { hasEnded, isInProgress, isUpcoming } from '@lapel/functions/shared/events/status';
import { formatDate } from '@lapel/functions/shared/format';
import { fold, matchesPrefixes, words } from '@lapel/functions/shared/text';
import { occupiesSeats } from '@lapel/functions/shared/tickets/registration';

/** Keeps the first event of each id. */
export const removeDuplicateEvents = (events) =>
  events.filter((event, index) => events.findIndex(({ id }) => id === event.id) === index);

export const filterByTag = (events, tagKey) =>
  tagKey ? events.filter((event) => event.tagKeys.includes(tagKey)) : events;

/** Matches as the server's search does: each word of `text` must start a word of the event. */
export function filterByText(events, text) {
  const prefixes = words(text);
  return events.filter(({ title, tags, venueName, address, description }) => {
    const eventWords = words([title, ...tags, venueName, address, description].join(' '));
    return matchesPrefixes(eventWords, prefixes);
  });
}

/** Events that have not ended at `now`, earliest first, followed by the rest, latest first. */
export function sortUpcomingFirst(events, now) {
  const upcoming = events.filter((event) => now < event.endAt);
  const past = events.filter((event) => now >= event.endAt);
  return [
    ...upcoming.sort((a, b) => a.startAt - b.startAt),
    ...past.sort((a, b) => b.startAt - a.startAt),
  ];
}

/** Adds to `pastEvents` the `publishedEvents` that have ended and await the sweep. */
export function addJustEndedEvents(pastEvents, publishedEvents, now) {
  const justEnded = publishedEvents.filter((event) => hasEnded(event, now));
  return removeDuplicateEvents([...pastEvents, ...justEnded]).sort((a, b) => b.startAt - a.startAt);
}

/** Chip options for the tags of `events`: those among `interests` first, then the most frequent. */
export function buildTagOptions(events, interests) {
  const interestKeys = interests.map(fold);
  const optionsByKey = new Map();
  for (const tag of events.flatMap((event) => event.tags)) {
    const value = fold(tag);
    if (!optionsByKey.has(value)) {
      optionsByKey.set(value, {
        value,
        label: tag,
        isInterest: interestKeys.includes(value),
        eventCount: 0,
      });
    }
    optionsByKey.get(value).eventCount += 1;
  }
  return [...optionsByKey.values()].sort(
    (a, b) => Number(b.isInterest) - Number(a.isInterest) || b.eventCount - a.eventCount,
  );
}

const isEventCancelled = (registration) => registration.endReason === 'eventCancelled';

const isListed = (registration) => occupiesSeats(registration) || isEventCancelled(registration);

/** One event summary per event, from the registrations' own copies. `knownEvents` supply the tags. */
export function buildRegisteredEvents(registrations, knownEvents) {
  const events = registrations.filter(isListed).map((registration) => {
    const { orgId, eventId, eventTitle, startAt, endAt, timezone, venueName } = registration;
    const { tags = [], tagKeys = [] } = knownEvents.find((event) => event.id === eventId) ?? {};
    const status = isEventCancelled(registration) ? 'cancelled' : 'published';
    return {
      id: eventId,
      orgId,
      title: eventTitle,
      status,
      startAt,
      endAt,
      timezone,
      venueName,
      tags,
      tagKeys,
    };
  });
  return removeDuplicateEvents(events);
}

function getGroupLabel(event, now) {
  if (isUpcoming(event, now) && isInProgress(event, now)) return 'Happening now';
  const date = dateIn(event.timezone, event.startAt);
  const isCurrentYear = date.slice(0, 4) === dateIn(event.timezone, now).slice(0, 4);
  return formatDate(date, { style: isCurrentYear ? 'month' : 'monthYear' });
}

/** List items `{ id, event, groupLabel }`. Only the first item of each month has a `groupLabel`. */
export function buildListItems(events, now) {
  const labels = events.map((event) => getGroupLabel(event, now));
  return events.map((event, index) => ({
    id: event.id,
    event,
    groupLabel: labels[index] === labels[index - 1] ? null : labels[index],
  }));
}
