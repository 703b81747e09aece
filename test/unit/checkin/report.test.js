import { DAY, MINUTE, timeIn } from '@lapel/functions/shared/dates';
import fc from 'fast-check';
import Papa from 'papaparse';
import { writeAttendeeCsv } from '../../../src/features/checkin/services/attendeeCsv';
import {
  buildArrivalBuckets,
  buildSalesBuckets,
  summarizeSeats,
} from '../../../src/features/checkin/services/report';
import { forAll } from '../shared/property';
import { buildSeat, EVENT } from './fixtures';

const sumField = (buckets, field) => buckets.reduce((total, bucket) => total + bucket[field], 0);

function exportRow(seat, event = EVENT) {
  const csv = writeAttendeeCsv([seat], event);
  return Papa.parse(csv, { header: true, delimiter: ',' }).data[0];
}

test('totals exclude refunded and cancelled seats', () => {
  const seats = [
    buildSeat({ price: 4000, checkedInAt: EVENT.startAt }),
    buildSeat({ price: 4500, source: 'door' }),
    buildSeat({ source: 'complimentary' }),
    buildSeat({ price: 1999, status: 'refunded', checkedInAt: EVENT.startAt }),
    buildSeat({ status: 'cancelled' }),
  ];
  expect(summarizeSeats(seats)).toEqual({
    soldCount: 3,
    arrivedCount: 1,
    complimentaryCount: 1,
    revenue: 8500,
    doorRevenue: 4500,
    refundedAmount: 1999,
  });
});

test("a sale counts on its date in the venue's zone", () => {
  const buckets = buildSalesBuckets([buildSeat({ price: 4000 })], EVENT.timezone);
  expect(buckets.at(-1)).toMatchObject({ startDate: '2027-03-02', soldCount: 1, revenue: 4000 });
});

test("hourly arrival buckets start on the hour in the venue's zone", () => {
  const seats = [10, 20 * 60].map((minutes) =>
    buildSeat({ checkedInAt: EVENT.startAt + minutes * MINUTE }),
  );
  const [{ startAt, endAt }] = buildArrivalBuckets(seats, EVENT.timezone);
  expect([timeIn(EVENT.timezone, startAt), timeIn(EVENT.timezone, endAt)]).toEqual([
    '09:00',
    '10:00',
  ]);
});

test('each chart has at most 30 buckets, which add up to the totals', () => {
  const anyInstant = fc
    .nat((400 * DAY) / MINUTE)
    .map((minutes) => EVENT.startAt - minutes * MINUTE);
  const anySeat = fc.record({
    price: fc.nat(100_000),
    status: fc.constantFrom('confirmed', 'refunded', 'cancelled'),
    confirmedAt: anyInstant,
    checkedInAt: fc.option(anyInstant),
  });
  const anyGuestList = fc.record({
    seats: fc.array(anySeat.map(buildSeat)),
    timezone: fc.constantFrom('Asia/Kathmandu', 'America/Los_Angeles', 'Pacific/Auckland'),
  });

  forAll(anyGuestList, ({ seats, timezone }) => {
    const salesBuckets = buildSalesBuckets(seats, timezone);
    const arrivalBuckets = buildArrivalBuckets(seats, timezone);
    expect(Math.max(salesBuckets.length, arrivalBuckets.length)).toBeLessThanOrEqual(30);
    expect(summarizeSeats(seats)).toMatchObject({
      soldCount: sumField(salesBuckets, 'soldCount'),
      revenue: sumField(salesBuckets, 'revenue'),
      arrivedCount: sumField(arrivalBuckets, 'arrivedCount'),
    });
  });
});

test("the CSV has times in the venue's zone", () => {
  expect(exportRow(buildSeat({ checkedInAt: EVENT.startAt }))).toMatchObject({
    Status: 'Checked in',
    'Registered (Asia/Kolkata)': '2027-03-02 01:30',
    'Checked in (Asia/Kolkata)': '2027-03-18 09:00',
  });
});

test.each([
  ['USD', '19.99'],
  ['JPY', '1999'],
])('the CSV writes a price of 1999 in %s as %s', (currency, expectedPrice) => {
  const row = exportRow(buildSeat({ price: 1999 }), { ...EVENT, currency });
  expect(row[`Price (${currency})`]).toBe(expectedPrice);
});

test('the CSV escapes a name that is a formula', () => {
  expect(exportRow(buildSeat({ attendeeName: '=1+1' })).Name).toMatch(/^[^=]+=1\+1$/);
});
