import { DAY, HOUR } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import {
  addJustEndedEvents,
  buildListItems,
  buildRegisteredEvents,
  buildTagOptions,
  filterByText,
  sortUpcomingFirst,
} from '../../../src/features/events/services/listItems';
import {
  findNextRegistration,
  findRegistration,
  selectSuggestions,
} from '../../../src/features/events/services/registrations';
import { NOW, buildEvent, getIds } from './fixtures';

const buildEventAt = (id, startAt) => buildEvent({ id, startAt, endAt: startAt + 2 * HOUR });

const buildRegistration = (fields) => ({
  orgId: 'org',
  eventId: 'forum',
  status: 'confirmed',
  startAt: NOW + DAY,
  endAt: NOW + 3 * DAY,
  ...fields,
});

describe('buildListItems', () => {
  test("groups by the month in the venue's zone", () => {
    const events = [buildEvent(), buildEventAt('april-in-utc', Date.parse('2027-04-01T01:00:00Z'))];
    const groupLabels = buildListItems(events, NOW).map((item) => item.groupLabel);
    expect(groupLabels).toEqual([formatDate('2027-03-01', { style: 'month' }), null]);
  });

  test('labels an event in progress', () => {
    const [item] = buildListItems([buildEventAt('current', NOW - HOUR)], NOW);
    expect(item.groupLabel).toBe('Happening now');
  });
});

test('an ended event is listed as past before the sweep marks it', () => {
  const publishedEvents = [buildEventAt('ended', NOW - 2 * HOUR), buildEventAt('current', NOW)];
  expect(getIds(addJustEndedEvents([], publishedEvents, NOW))).toEqual(['ended']);
});

test('sortUpcomingFirst orders upcoming events ascending, then past ones descending', () => {
  const events = [-2, 2, -1, 1].map((dayOffset) => buildEventAt(dayOffset, NOW + dayOffset * DAY));
  expect(getIds(sortUpcomingFirst(events, NOW))).toEqual([1, 2, -1, -2]);
});

test('tag options list interests first, then tags by frequency', () => {
  const events = [buildEvent({ tags: ['Law', 'Parks'] }), buildEvent({ tags: ['parks', 'AI'] })];
  expect(buildTagOptions(events, ['ai']).map((option) => option.label)).toEqual([
    'AI',
    'Parks',
    'Law',
  ]);
});

test('filterByText requires every word as a prefix', () => {
  const events = [buildEvent({ id: 'match', venueName: 'Café Nord' }), buildEvent()];
  expect(getIds(filterByText(events, 'spr cafe'))).toEqual(['match']);
});

describe('buildRegisteredEvents', () => {
  test('lists an event once for several registrations', () => {
    expect(buildRegisteredEvents([buildRegistration(), buildRegistration()], [])).toHaveLength(1);
  });

  test('omits a registration that its attendee cancelled', () => {
    const registration = buildRegistration({ status: 'cancelled', endReason: 'attendee' });
    expect(buildRegisteredEvents([registration], [])).toEqual([]);
  });

  test('keeps an event that staff cancelled', () => {
    const registration = buildRegistration({ status: 'refunded', endReason: 'eventCancelled' });
    expect(buildRegisteredEvents([registration], [])).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('selectSuggestions', () => {
  test('omits an event that has started', () => {
    const events = [buildEventAt('current', NOW), buildEventAt('future', NOW + HOUR)];
    expect(getIds(selectSuggestions(events, [], NOW))).toEqual(['future']);
  });

  test('omits an event that the user has registered for', () => {
    expect(selectSuggestions([buildEvent()], [buildRegistration()], NOW)).toEqual([]);
  });
});

describe('registration lookups', () => {
  test('findRegistration prefers a live registration to a hold', () => {
    const registrations = [buildRegistration({ status: 'pendingPayment' }), buildRegistration()];
    expect(findRegistration(registrations, { orgId: 'org', eventId: 'forum' }).status).toBe(
      'confirmed',
    );
  });

  test('findNextRegistration returns an event in progress before a later one', () => {
    const registrations = [
      buildRegistration(),
      buildRegistration({ id: 'current', startAt: NOW - HOUR }),
    ];
    expect(findNextRegistration(registrations, 'org', NOW).id).toBe('current');
  });

  test.each([
    { status: 'pendingPayment' },
    { status: 'refunded' },
    { orgId: 'other' },
    { endAt: NOW },
  ])('findNextRegistration skips a registration with %j', (fields) => {
    expect(findNextRegistration([buildRegistration(fields)], 'org', NOW)).toBeNull();
  });
});
