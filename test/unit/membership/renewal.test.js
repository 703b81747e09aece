import { addDays, dateIn } from '@lapel/functions/shared/dates';
import { membershipStatus } from '@lapel/functions/shared/membership';
import {
  countGraceDaysLeft,
  getEarlyRenewalMessage,
  getExpiryReminderTime,
  getGraceReminderTime,
} from '@lapel/functions/shared/renewal';
import fc from 'fast-check';
import { getCardBand, parseBenefits } from '../../../src/features/membership/services/labels';
import { anyDate, anyInstant, forAll } from '../shared/property';

const anyTimezone = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'America/Santiago',
);
const timezone = 'America/Los_Angeles';
const now = new Date('2027-02-01T12:00Z');

describe('reminder times', () => {
  test('the expiry reminder is due while the membership is active', () => {
    forAll(fc.record({ expiryDate: anyDate, timezone: anyTimezone }), (term) => {
      expect(membershipStatus({ ...term, now: getExpiryReminderTime(term) })).toBe('active');
    });
  });

  test('the grace reminder is due while the membership is in grace', () => {
    forAll(fc.record({ expiryDate: anyDate, timezone: anyTimezone }), (term) => {
      expect(membershipStatus({ ...term, now: getGraceReminderTime(term) })).toBe('grace');
    });
  });

  test('a one-month tier is reminded 7 days before expiry', () => {
    const time = getExpiryReminderTime({ expiryDate: '2027-03-01', periodMonths: 1, timezone });
    expect(time).toEqual(new Date('2027-02-22T17:00Z'));
  });
});

test('20 grace days remain 10 days after expiry, at any hour in any zone', () => {
  forAll(anyInstant, anyTimezone, (instant, zone) => {
    const expiryDate = addDays(dateIn(zone, instant), -10);
    expect(countGraceDaysLeft({ expiryDate, timezone: zone, now: instant })).toBe(20);
  });
});

test.each([
  { price: 0, expiryDate: null, isAllowed: true },
  { price: 0, expiryDate: '2027-03-03', isAllowed: true },
  { price: 0, expiryDate: '2027-03-04', isAllowed: false },
  { price: 9500, expiryDate: '2029-02-01', isAllowed: true },
  { price: 9500, expiryDate: '2029-02-02', isAllowed: false },
])(
  'renewal at price $price with expiry $expiryDate is allowed: $isAllowed',
  ({ price, expiryDate, isAllowed }) => {
    const message = getEarlyRenewalMessage({ expiryDate, tier: { price }, timezone, now });
    expect(message === null).toBe(isAllowed);
  },
);

test.each([
  ['2027-02-01', null],
  ['2027-01-03', { text: 'Grace period · 1 day left to renew', tone: 'warning' }],
  ['2027-01-02', { text: 'Grace period · last day to renew', tone: 'warning' }],
  ['2027-01-01', { text: 'Expired', tone: 'danger' }],
])('getCardBand for expiry %s returns %j', (expiryDate, expectedBand) => {
  const status = membershipStatus({ expiryDate, timezone, now });
  expect(getCardBand({ membership: { expiryDate }, status, timezone, now })).toEqual(expectedBand);
});

test('parseBenefits drops bullets and blank lines', () => {
  expect(parseBenefits('- A vote\r\n\n• Events\n-10% on books')).toEqual([
    'A vote',
    'Events',
    '-10% on books',
  ]);
});
