import { DAY } from '../dates.js';
import { countSeatsLeft } from '../events/seats.js';
import { hasEnded } from '../events/status.js';
import { inGoodStanding } from '../membership.js';
import {
  MAX_REGISTRATIONS_PER_PERSON,
  MAX_SEATS_PER_PERSON,
  MAX_UNPAID_HOLDS_PER_DAY,
} from './limits.js';
import { countSeats, isHold, occupiesSeats } from './registration.js';

// Each check returns `{ reason, message }`, or null when it passes. The form and the server share them.

const buildError = (reason, message) => ({ reason, message });

export function findEventError(event, now) {
  if (!event) return buildError('notFound', 'That event no longer exists.');
  if (event.status === 'draft') return buildError('draft', "This event isn't published yet.");
  if (event.status === 'cancelled') return buildError('cancelled', 'This event was canceled.');
  if (hasEnded(event, now)) return buildError('ended', 'This event has ended.');
  return null;
}

export function findStockError({ event, ticketType, quantity }) {
  if (!ticketType) return buildError('notFound', 'That ticket is no longer offered.');
  const seatsLeft = countSeatsLeft(event, ticketType);
  if (seatsLeft === 0) return buildError('soldOut', 'Sold out');
  if (seatsLeft < quantity) return buildError('tooFewLeft', `Only ${seatsLeft} left`);
  return null;
}

export function findTicketTypeError({ event, ticketType, quantity, membership, now }) {
  if (ticketType && now >= ticketType.salesEndAt) {
    return buildError('salesEnded', 'Sales have ended');
  }
  if (ticketType?.membersOnly && !inGoodStanding(membership, now)) {
    return buildError('membersOnly', 'Needs an active membership');
  }
  return findStockError({ event, ticketType, quantity });
}

const isUnpaidHold = ({ endReason }) => endReason === 'expired' || endReason === 'released';

/** `registrations` are all of one person's registrations for one event. */
export function findBuyerLimitError({ registrations, quantity, now }) {
  if (registrations.some(isHold)) {
    return buildError(
      'holdExists',
      'You already have seats on hold. Pay for them or give them up.',
    );
  }
  const seatCount = countSeats(registrations.filter(occupiesSeats));
  if (seatCount + quantity > MAX_SEATS_PER_PERSON) {
    const message = `One person can have ${MAX_SEATS_PER_PERSON} tickets for an event, and you have ${seatCount}.`;
    return buildError('tooManySeats', message);
  }
  const recentHolds = registrations
    .filter(isUnpaidHold)
    .filter(({ createdAt }) => now - createdAt < DAY);
  if (recentHolds.length >= MAX_UNPAID_HOLDS_PER_DAY) {
    const message =
      "You've held seats several times without paying. Try again tomorrow, or ask the organizers.";
    return buildError('tooManyHolds', message);
  }
  if (registrations.length >= MAX_REGISTRATIONS_PER_PERSON) {
    const message = "You've registered for this event too many times. Ask the organizers for help.";
    return buildError('tooManyRegistrations', message);
  }
  return null;
}
