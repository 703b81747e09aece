import { DAY, dateIn } from '../dates.js';
import { formatDate, formatDateTime, formatTime } from '../format.js';

// The rules of the door. The phone applies them to its guest list, and the server applies them again.

const CHECK_IN_LEAD_MS = DAY;
const NO_BREAK_SPACE = '\u00a0';

/** Returns `{ reason, message }` when `event` admits nobody at `instant`, else null. */
export function findWindowError(event, instant) {
  if (event.status === 'draft') return { reason: 'draft', message: "This event isn't published" };
  if (event.status === 'cancelled') {
    return { reason: 'eventCancelled', message: 'This event was canceled' };
  }
  const opensAt = event.startAt - CHECK_IN_LEAD_MS;
  if (instant < opensAt) {
    const openingTime = formatDateTime(opensAt, { timezone: event.timezone });
    return { reason: 'notOpen', message: `Check-in opens ${openingTime}` };
  }
  if (instant >= event.endAt) return { reason: 'closed', message: 'Check-in has closed' };
  return null;
}

export const isCheckInOpen = (event, instant) => findWindowError(event, instant) === null;

/** "at 9:12" in `timezone`, followed by the date when that is not the date of `now`. */
export function formatArrivalTime(checkedInAt, { timezone, now }) {
  const time = formatTime(checkedInAt, { timezone }).replace(/\s/g, NO_BREAK_SPACE);
  if (dateIn(timezone, checkedInAt) === dateIn(timezone, now)) return `at ${time}`;
  return `at ${time} on ${formatDate(checkedInAt, { timezone, style: 'withWeekday' })}`;
}

export const buildDuplicateError = (checkedInAt, { timezone, now }) => ({
  reason: 'alreadyCheckedIn',
  message: `Already checked in ${formatArrivalTime(checkedInAt, { timezone, now })}`,
});

/** Returns `{ reason, message }` when the seat record `seat` is not admitted, else null. */
export function findCheckInError({ event, seat, scannedAt }) {
  const windowError = findWindowError(event, scannedAt);
  if (windowError) return windowError;
  if (seat.status === 'cancelled') return { reason: 'cancelled', message: 'Ticket canceled' };
  if (seat.status === 'refunded') return { reason: 'refunded', message: 'Ticket refunded' };
  if (!seat.checkedInAt) return null;
  return buildDuplicateError(seat.checkedInAt, { timezone: event.timezone, now: scannedAt });
}
