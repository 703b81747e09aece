import {
  addDays,
  DAY,
  dateIn,
  daysBetween,
  HOUR,
  MINUTE,
  zoneOffset,
} from '@lapel/functions/shared/dates';
import { countAttendance, filterSeatsByStatus, isLiveSeat } from './seats';

const MIN_BUCKET_COUNT = 7;
const MAX_BUCKET_COUNT = 30;
const ARRIVAL_INTERVALS_MS = [15 * MINUTE, 30 * MINUTE, HOUR, 3 * HOUR, 6 * HOUR, 12 * HOUR];

const sumPrices = (seats) => seats.reduce((total, { price }) => total + price, 0);

function getRange(instants) {
  const sortedInstants = [...instants].sort((a, b) => a - b);
  return [sortedInstants[0], sortedInstants.at(-1)];
}

/** Amounts are in minor units, and `revenue` is net of refunds. */
export function summarizeSeats(seats) {
  const liveSeats = seats.filter(isLiveSeat);
  return {
    ...countAttendance(seats),
    complimentaryCount: liveSeats.filter(({ source }) => source === 'complimentary').length,
    revenue: sumPrices(liveSeats),
    doorRevenue: sumPrices(liveSeats.filter(({ source }) => source === 'door')),
    refundedAmount: sumPrices(filterSeatsByStatus(seats, 'refunded')),
  };
}

/** Live seats by the date of sale in `timezone`, as `{ startDate, endDate, soldCount, revenue }`. */
export function buildSalesBuckets(seats, timezone) {
  const liveSeats = seats.filter(isLiveSeat);
  if (liveSeats.length === 0) return [];

  const [firstSoldAt, lastSoldAt] = getRange(liveSeats.map(({ confirmedAt }) => confirmedAt));
  const lastDate = dateIn(timezone, lastSoldAt);
  const dayCount = daysBetween(dateIn(timezone, firstSoldAt), lastDate) + 1;
  const daysPerBucket = Math.ceil(dayCount / MAX_BUCKET_COUNT);
  const bucketCount = Math.max(MIN_BUCKET_COUNT, Math.ceil(dayCount / daysPerBucket));
  const firstDate = addDays(lastDate, 1 - bucketCount * daysPerBucket);

  const buckets = Array.from({ length: bucketCount }, (_, index) => {
    const startDate = addDays(firstDate, index * daysPerBucket);
    return { startDate, endDate: addDays(startDate, daysPerBucket - 1), soldCount: 0, revenue: 0 };
  });
  for (const { confirmedAt, price } of liveSeats) {
    const dayIndex = daysBetween(firstDate, dateIn(timezone, confirmedAt));
    const bucket = buckets[Math.floor(dayIndex / daysPerBucket)];
    bucket.soldCount += 1;
    bucket.revenue += price;
  }
  return buckets;
}

function chooseArrivalInterval(durationMs) {
  // Aligning the first bucket to the clock can add one bucket at each end.
  const minimumMs = durationMs / (MAX_BUCKET_COUNT - 2);
  const intervalMs = ARRIVAL_INTERVALS_MS.find((candidateMs) => candidateMs >= minimumMs);
  return intervalMs ?? Math.ceil(minimumMs / DAY) * DAY;
}

/** Arrivals in equal intervals of the clock in `timezone`, as `{ startAt, endAt, arrivedCount }`. */
export function buildArrivalBuckets(seats, timezone) {
  const arrivalTimes = filterSeatsByStatus(seats, 'checkedIn').map((seat) => seat.checkedInAt);
  if (arrivalTimes.length === 0) return [];

  const [firstArrivalAt, lastArrivalAt] = getRange(arrivalTimes);
  const intervalMs = chooseArrivalInterval(lastArrivalAt - firstArrivalAt);
  const offsetMs = zoneOffset(timezone, firstArrivalAt) * MINUTE;
  const firstStartAt = firstArrivalAt - ((firstArrivalAt + offsetMs) % intervalMs);
  const getBucketIndex = (instant) => Math.floor((instant - firstStartAt) / intervalMs);
  const bucketCount = Math.max(MIN_BUCKET_COUNT, getBucketIndex(lastArrivalAt) + 1);

  const buckets = Array.from({ length: bucketCount }, (_, index) => {
    const startAt = firstStartAt + index * intervalMs;
    return { startAt, endAt: startAt + intervalMs, arrivedCount: 0 };
  });
  for (const instant of arrivalTimes) buckets[getBucketIndex(instant)].arrivedCount += 1;
  return buckets;
}
