import {
  describeArrivals,
  formatCountdown,
  getSeatStatus,
} from '../../../src/features/tickets/services/labels';

const ARRIVED = { checkedInAt: Date.parse('2027-02-08T17:12:00Z') };
const NOT_ARRIVED = { checkedInAt: null };

test.each([
  [900_000, '15:00'],
  [64_001, '1:05'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formatCountdown(%i) is %s', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test('each seat of a party has its own status', () => {
  const registration = { status: 'checkedIn', endReason: null };
  expect(getSeatStatus(registration, ARRIVED)).toBe('checkedIn');
  expect(getSeatStatus(registration, NOT_ARRIVED)).toBe('confirmed');
});

test("describeArrivals gives one seat's time in the venue's zone", () => {
  expect(describeArrivals({ seats: [ARRIVED], timezone: 'America/Los_Angeles' })).toMatch(/9:12/);
});

test('describeArrivals counts the seats of a party', () => {
  expect(describeArrivals({ seats: [ARRIVED, NOT_ARRIVED], timezone: 'UTC' })).toBe('1 of 2');
});
