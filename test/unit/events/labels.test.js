import {
  describeAvailability,
  formatPriceRange,
  formatVenueTime,
} from '@lapel/functions/shared/events/labels';
import { formatDate } from '@lapel/functions/shared/format';
import { formatMoney } from '@lapel/functions/shared/money';
import {
  formatDateRange,
  formatLocalHours,
  formatRecommendationReason,
  getEventBadge,
} from '../../../src/features/events/services/labels';
import { NOW, buildEvent } from './fixtures';

describe('times', () => {
  test('the venue time uses the offset in force on the day of the event', () => {
    expect(formatVenueTime(buildEvent(), NOW)).toMatch(/10:00.*12:00.*MDT$/);
  });

  test('the venue time includes a year other than the current one', () => {
    expect(formatVenueTime(buildEvent(), Date.parse('2028-06-01'))).toContain('2027');
  });

  test('the date range names both days of a two-day event', () => {
    const event = buildEvent({ endAt: Date.parse('2027-03-21T18:00:00Z') });
    expect(formatDateRange(event, NOW)).toMatch(/20.* – .*21/);
  });

  test('the local time is null in a zone with the same offset', () => {
    expect(formatLocalHours(buildEvent(), 'America/Edmonton')).toBeNull();
  });

  test("the local time omits a day equal to the venue's", () => {
    expect(formatLocalHours(buildEvent(), 'America/New_York')).toMatch(/^12:00.*EDT, your time$/);
  });

  test("the local time includes a day that differs from the venue's", () => {
    const weekday = formatDate('2027-03-21', { style: 'weekdayShort' });
    expect(formatLocalHours(buildEvent(), 'Asia/Tokyo')).toContain(`${weekday}, 1:00`);
  });
});

test.each([
  [null, null, ''],
  [0, 0, 'Free'],
  [6500, 6500, formatMoney(6500, 'USD')],
  [6500, 9000, `From ${formatMoney(6500, 'USD')}`],
  [0, 9000, `Free–${formatMoney(9000, 'USD')}`],
])('formatPriceRange of %p to %p is %p', (lowestPrice, highestPrice, expected) => {
  expect(formatPriceRange(buildEvent({ lowestPrice, highestPrice }))).toBe(expected);
});

test.each([
  ['84 left', {}, { sold: 16 }],
  ['Members only · 100 left', {}, { membersOnly: true }],
  ['Only 2 left', {}, { sold: 98 }],
  ['Only 3 left', { capacity: 50, sold: 47 }, {}],
  ['Sold out', {}, { sold: 100 }],
  ['Sales ended', {}, { salesEndAt: NOW }],
])(
  'describeAvailability gives %p for event %j and ticket type %j',
  (expected, eventFields, typeFields) => {
    const event = buildEvent(eventFields);
    const ticketType = { quantity: 100, sold: 0, salesEndAt: event.endAt, ...typeFields };
    expect(describeAvailability(event, ticketType, NOW).label).toBe(expected);
  },
);

test.each([
  ['Free', {}, null],
  ['12 left', { sold: 88 }, null],
  ['Sold out', { sold: 100 }, null],
  ['Sales ended', { salesEndAt: NOW }, null],
  ['Going', { sold: 100 }, { status: 'confirmed' }],
  ['Payment due', {}, { status: 'pendingPayment' }],
  ['Canceled', { status: 'cancelled' }, { status: 'confirmed' }],
  ['Ended', { endAt: NOW }, { status: 'confirmed' }],
  ['Attended', { status: 'ended' }, { status: 'checkedIn' }],
])('getEventBadge gives %p for event %j and registration %j', (expected, fields, registration) => {
  expect(getEventBadge(buildEvent(fields), registration, NOW).label).toBe(expected);
});

test.each([
  [['AI'], 'Because you like AI'],
  [['AI', 'Law'], 'Because you like AI and Law'],
  [['AI', 'Law', 'Arts'], 'Because you like AI, Law and 1 more'],
])('formatRecommendationReason of %j is %p', (matchingTags, expected) => {
  expect(formatRecommendationReason({ matchingTags })).toBe(expected);
});
