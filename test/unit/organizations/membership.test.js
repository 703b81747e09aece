import { addDays } from '@lapel/functions/shared/dates';
import {
  activeEnd,
  inGoodStanding,
  isStaff,
  membershipStatus,
  renewedExpiry,
  standingEnd,
  statusOf,
} from '@lapel/functions/shared/membership';
import fc from 'fast-check';

const timezone = 'America/Los_Angeles';

describe('a membership that expires on 31 December 2027 in Los Angeles', () => {
  test.each([
    ['2028-01-01T07:59:59.999Z', 'active'],
    ['2028-01-01T08:00:00Z', 'grace'],
    ['2028-01-31T07:59:59.999Z', 'grace'],
    ['2028-01-31T08:00:00Z', 'expired'],
  ])('at %s is %s', (now, status) => {
    expect(membershipStatus({ expiryDate: '2027-12-31', timezone, now: new Date(now) })).toBe(
      status,
    );
  });
});

test('the stored instants are exactly where the status changes, in any zone', () => {
  const dates = fc.integer({ min: 0, max: 1000 }).map((days) => addDays('2026-01-01', days));
  // Santiago and Havana change their clocks at midnight.
  const zones = fc.constantFrom(
    timezone,
    'America/Santiago',
    'America/Havana',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(fc.record({ expiryDate: dates, timezone: zones }), (term) => {
      const around = (instant) =>
        [instant - 1, instant].map((now) => membershipStatus({ ...term, now }));
      expect(around(activeEnd(term))).toEqual(['active', 'grace']);
      expect(around(standingEnd(term))).toEqual(['grace', 'expired']);
    }),
  );
});

describe('renewing on 10 March 2027', () => {
  const now = new Date('2027-03-10T20:00Z');
  test.each([
    ['extends an active membership from its expiry', '2027-06-15', 12, '2028-06-15'],
    ['extends one in grace from its expiry', '2027-02-28', 12, '2028-02-28'],
    ['does so on the last day of grace too', '2027-02-08', 12, '2028-02-08'],
    ['extends an expired one from today', '2027-02-07', 12, '2028-03-10'],
    ['starts a first term today', null, 3, '2027-06-10'],
    ["clamps at the month's end", '2027-03-31', 1, '2027-04-30'],
  ])('%s', (_, expiryDate, periodMonths, expected) => {
    expect(renewedExpiry({ expiryDate, periodMonths, timezone, now })).toBe(expected);
  });
});

test('dates overrule a stale status, but not pending or cancelled', () => {
  const now = new Date('2027-06-01');
  const shown = (status) =>
    statusOf({ membership: { status, expiryDate: '2027-01-01' }, timezone, now });
  expect(['active', 'pending', 'cancelled'].map(shown)).toEqual([
    'expired',
    'pending',
    'cancelled',
  ]);
});

test('standing takes Dates and milliseconds alike', () => {
  expect(inGoodStanding({ status: 'active', standingUntil: new Date(1000) }, 999)).toBe(true);
  expect(inGoodStanding({ status: 'active', standingUntil: 1000 }, new Date(1000))).toBe(false);
  expect(inGoodStanding({ status: 'pending', standingUntil: null }, 0)).toBe(false);
  expect(inGoodStanding(null, 0)).toBe(false);
});

test('staff stay staff until cancelled', () => {
  expect(isStaff({ role: 'staff', status: 'expired' })).toBe(true);
  expect(isStaff({ role: 'staff', status: 'cancelled' })).toBe(false);
  expect(isStaff({ role: 'member', status: 'active' })).toBe(false);
  expect(isStaff(null)).toBe(false);
});
