import { dateIn, daysBetween, zoneOffset } from '@lapel/functions/shared/dates';
import {
  LOW_SEAT_COUNT,
  formatPriceRange,
  getDateStyle,
} from '@lapel/functions/shared/events/labels';
import { countEventSeatsLeft } from '@lapel/functions/shared/events/seats';
import { hasEnded, isInProgress } from '@lapel/functions/shared/events/status';
import { formatDate, formatDay, formatTime, formatTimeRange } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { isHold } from '@lapel/functions/shared/tickets/registration';

const MAX_NAMED_TAGS = 2;

/** The venue's start time, with its zone when the phone's clock differs. */
export function formatStartTime({ startAt, timezone }) {
  const withZone = zoneOffset(timezone, startAt) !== zoneOffset(undefined, startAt);
  return formatTime(startAt, { timezone, withZone });
}

/** "Happening now", "Tomorrow · 9:00" or "Thu 18 Mar · 9:00". `style` is that of `formatDate`. */
export function formatStart(event, now, style = 'withWeekday') {
  if (isInProgress(event, now)) return 'Happening now';
  const { startAt, timezone } = event;
  const dayCount = daysBetween(dateIn(timezone, now), dateIn(timezone, startAt));
  // "Today" would be ambiguous while the venue and the phone are on different dates.
  const isSameDate = dateIn(timezone, now) === dateIn(undefined, now);
  const day =
    isSameDate && Math.abs(dayCount) <= 1
      ? formatDay(startAt, now, { timezone })
      : formatDate(startAt, { timezone, style });
  return joinLabels(day, formatStartTime(event));
}

/** "Thu 18 Mar" or "Thu 18 Mar – Fri 19 Mar", in the venue's zone. */
export function formatDateRange({ startAt, endAt, timezone }, now) {
  const options = { timezone, style: getDateStyle({ startAt, timezone }, now) };
  const startDate = formatDate(startAt, options);
  const endDate = formatDate(endAt, options);
  return startDate === endDate ? startDate : `${startDate} – ${endDate}`;
}

/** "9:00–17:00 PDT", or "Thu, 9:00 – Fri, 17:00 PDT" over several days. */
export const formatVenueHours = ({ startAt, endAt, timezone }) =>
  formatTimeRange(startAt, endAt, { timezone, style: 'weekdayShort', withZone: true });

/**
 * "12:00–20:00 EDT, your time". Returns null when `localZone` shows the venue's clock.
 * Without `localZone`, it uses the device's offset and names no zone.
 */
export function formatLocalHours({ startAt, endAt, timezone }, localZone) {
  const hasSameOffset = (instant) =>
    zoneOffset(timezone, instant) === zoneOffset(localZone, instant);
  if (hasSameOffset(startAt) && hasSameOffset(endAt)) return null;
  const withDate = dateIn(timezone, startAt) !== dateIn(localZone, startAt);
  const options = {
    timezone: localZone,
    style: 'weekdayShort',
    withDate,
    withZone: Boolean(localZone),
  };
  return `${formatTimeRange(startAt, endAt, options)}, your time`;
}

export function formatRecommendationReason({ matchingTags }) {
  const namedTags = matchingTags.slice(0, MAX_NAMED_TAGS);
  const otherCount = matchingTags.length - namedTags.length;
  if (otherCount > 0) return `Because you like ${namedTags.join(', ')} and ${otherCount} more`;
  return `Because you like ${namedTags.join(' and ')}`;
}

function getRegistrationBadge(registration) {
  return isHold(registration)
    ? { label: 'Payment due', tone: 'warning' }
    : { label: 'Going', tone: 'accent' };
}

/** Returns null while more than `LOW_SEAT_COUNT` seats are on sale. */
function getAvailabilityBadge(event, now) {
  const seatCount = countEventSeatsLeft(event);
  if (seatCount === 0) return { label: 'Sold out', tone: 'neutral' };
  if (now >= event.salesEndAt) return { label: 'Sales ended', tone: 'neutral' };
  if (seatCount <= LOW_SEAT_COUNT) return { label: `${seatCount} left`, tone: 'warning' };
  return null;
}

/** The props of the one `Pill` that summarizes `event`. `registration` may be null. */
export function getEventBadge(event, registration, now) {
  if (event.status === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (event.status === 'cancelled') return { label: 'Canceled', tone: 'danger' };
  if (hasEnded(event, now)) {
    return registration?.status === 'checkedIn'
      ? { label: 'Attended', tone: 'accent' }
      : { label: 'Ended', tone: 'neutral' };
  }
  if (registration) return getRegistrationBadge(registration);
  return getAvailabilityBadge(event, now) ?? { label: formatPriceRange(event), tone: 'neutral' };
}

/** "You're going" or "Free · 12 left", for an upcoming `event`. */
export function formatOffer(event, registration, now) {
  if (registration) return isHold(registration) ? 'Payment due' : "You're going";
  return joinLabels(formatPriceRange(event), getAvailabilityBadge(event, now)?.label);
}
