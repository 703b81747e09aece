import { DAY, MINUTE } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { judgeCode } from '../../../src/features/checkin/services/judgeCode';
import { buildSeat, EVENT, TOKEN } from './fixtures';

const judgeScan = (overrides) =>
  judgeCode({
    code: `evt:forum:${TOKEN}`,
    event: EVENT,
    seats: [buildSeat()],
    queuedOperations: [],
    scannedAt: EVENT.startAt,
    ...overrides,
  });

test('a code whose token hash is on the list is admitted', () => {
  expect(judgeScan()).toEqual({ seat: buildSeat(), token: TOKEN });
});

test('a code missing from the list is left to the server', () => {
  expect(judgeScan({ seats: [] })).toEqual({ token: TOKEN });
});

test.each([
  ['notTicket', { code: 'https://lapel.example/c/abc' }],
  ['notTicket', { code: `evt:forum:${TOKEN}0` }],
  ['otherEvent', { code: `evt:gala:${TOKEN}` }],
  ['cancelled', { seats: [buildSeat({ status: 'cancelled' })] }],
  ['refunded', { seats: [buildSeat({ status: 'refunded', checkedInAt: EVENT.startAt })] }],
  ['eventCancelled', { event: { ...EVENT, status: 'cancelled' } }],
  ['notOpen', { scannedAt: EVENT.startAt - DAY - 1 }],
  ['closed', { scannedAt: EVENT.endAt }],
  ['closed', { scannedAt: EVENT.endAt, seats: [] }],
])('refuses with %s (case %#)', (expectedReason, overrides) => {
  expect(judgeScan(overrides).error.reason).toBe(expectedReason);
});

test.each([EVENT.startAt - DAY, EVENT.endAt - 1])('the window includes %d', (scannedAt) => {
  expect(judgeScan({ scannedAt }).error).toBeUndefined();
});

test("a duplicate names the first scan's time in the venue's zone", () => {
  const seats = [buildSeat({ checkedInAt: EVENT.startAt - 18 * MINUTE })];
  expect(judgeScan({ seats }).error.message).toMatch(/^Already checked in at 0?8:42/);
});

test('a duplicate from another day also names the date', () => {
  const seats = [buildSeat({ checkedInAt: EVENT.startAt - DAY })];
  const expectedDate = formatDate('2027-03-17', { style: 'withWeekday' });
  expect(judgeScan({ seats }).error.message).toContain(` on ${expectedDate}`);
});

describe('with a queued scan of a code that is missing from the list', () => {
  const input = { scanId: 'scan', token: TOKEN, scannedAt: EVENT.startAt };
  const checkIn = { command: 'checkInSeat', input };

  test('a second scan is a duplicate', () => {
    const { error } = judgeScan({ seats: [], queuedOperations: [checkIn] });
    expect(error.reason).toBe('alreadyCheckedIn');
  });

  test('a queued undo allows a second scan', () => {
    const queuedOperations = [checkIn, { command: 'undoCheckIn', input }];
    expect(judgeScan({ seats: [], queuedOperations })).toEqual({ token: TOKEN });
  });
});
