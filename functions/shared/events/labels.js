import { dateIn } from '../dates.js';
import { formatTimeRange } from '../format.js';
import { formatMoney } from '../money.js';
import { formatCount, joinLabels } from '../text.js';
import { countSeatsLeft } from './seats.js';
import { isUpcoming } from './status.js';

// Text shared by the app's screens and the event's public page.

export const LOW_SEAT_COUNT = 20;

export const formatTicketPrice = ({ price, currency }) =>
  price === 0 ? 'Free' : formatMoney(price, currency);

/** "Free", "$65", "From $120" or "Free–$160". Returns '' for an event with no ticket types. */
export function formatPriceRange({ lowestPrice, highestPrice, currency }) {
  if (lowestPrice === null) return '';
  const lowest = formatTicketPrice({ price: lowestPrice, currency });
  if (lowestPrice === highestPrice) return lowest;
  return lowestPrice === 0 ? `Free–${formatMoney(highestPrice, currency)}` : `From ${lowest}`;
}

/** Returns `{ label, isLow }`, such as "Members only · 84 left" or "Only 2 left". */
export function describeAvailability(event, ticketType, now) {
  const seatCount = countSeatsLeft(event, ticketType);
  const isOnSale =
    (isUpcoming(event, now) || event.status === 'draft') && now < ticketType.salesEndAt;
  const restriction = ticketType.membersOnly && 'Members only';

  if (!isOnSale) return { label: joinLabels(restriction, 'Sales ended'), isLow: false };
  if (seatCount === 0) return { label: joinLabels(restriction, 'Sold out'), isLow: false };
  if (seatCount <= LOW_SEAT_COUNT) {
    return { label: joinLabels(restriction, `Only ${seatCount} left`), isLow: true };
  }
  return { label: joinLabels(restriction, `${formatCount(seatCount)} left`), isLow: false };
}

/** The `formatDate` style: the year replaces the weekday when it differs from that of `now`. */
export function getDateStyle({ startAt, timezone }, now) {
  const getYear = (instant) => dateIn(timezone, instant).slice(0, 4);
  return getYear(startAt) === getYear(now) ? 'withWeekday' : 'medium';
}

/** "Thu 18 Mar, 9:00–17:00 PDT". */
export function formatVenueTime({ startAt, endAt, timezone }, now) {
  const style = getDateStyle({ startAt, timezone }, now);
  return formatTimeRange(startAt, endAt, { timezone, style, withDate: true, withZone: true });
}
