import { fold } from '../text.js';

const MAX_RECOMMENDATIONS = 5;

/** The tags of `event` that are among `interests`, ignoring case and accents. */
export function findMatchingTags(event, interests) {
  const interestKeys = interests.map(fold);
  return event.tags.filter((tag) => interestKeys.includes(fold(tag)));
}

const compareByOverlapThenDate = (a, b) =>
  b.matchingTags.length - a.matchingTags.length || a.startAt - b.startAt;

/** The events that overlap `interests`, each with its `matchingTags`, best match first. */
export function recommendEvents(events, interests) {
  return events
    .map((event) => ({ ...event, matchingTags: findMatchingTags(event, interests) }))
    .filter((event) => event.matchingTags.length > 0)
    .sort(compareByOverlapThenDate)
    .slice(0, MAX_RECOMMENDATIONS);
}
