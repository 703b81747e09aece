import { findMatchingTags, recommendEvents } from '@lapel/functions/shared/events/recommendations';
import { buildEvent, getIds } from './fixtures';

const INTERESTS = ['Housing', 'Transport'];

test('tags match interests without case or accents', () => {
  const event = buildEvent({ tags: ['AI', 'Cafés', 'Law'] });
  expect(findMatchingTags(event, ['ai', 'cafes'])).toEqual(['AI', 'Cafés']);
});

test('a larger overlap ranks above an earlier date', () => {
  const events = [
    buildEvent({ id: 'earlier', startAt: 1, tags: ['Housing'] }),
    buildEvent({ id: 'larger', startAt: 2, tags: ['Housing', 'Transport'] }),
  ];
  expect(getIds(recommendEvents(events, INTERESTS))).toEqual(['larger', 'earlier']);
});

test('equal overlaps are ordered by date', () => {
  const events = [
    buildEvent({ id: 'later', startAt: 2, tags: ['Housing'] }),
    buildEvent({ id: 'earlier', startAt: 1, tags: ['Transport'] }),
  ];
  expect(getIds(recommendEvents(events, INTERESTS))).toEqual(['earlier', 'later']);
});

test('an event with no overlap is excluded', () => {
  expect(recommendEvents([buildEvent({ tags: ['Law'] })], INTERESTS)).toEqual([]);
});

test('at most 5 events are recommended', () => {
  const events = Array.from({ length: 6 }, () => buildEvent({ tags: ['Housing'] }));
  expect(recommendEvents(events, INTERESTS)).toHaveLength(5);
});
