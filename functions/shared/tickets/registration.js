import { isLiveRegistration } from '../events/status.js';

export const getTicketLink = (registrationId) => `/tickets/${registrationId}`;

/** The text of a seat's QR code. */
export const formatTicketCode = (eventId, token) => `evt:${eventId}:${token}`;

export const isHold = ({ status }) => status === 'pendingPayment';

/** Whether the registration counts towards `sold`. */
export const occupiesSeats = (registration) =>
  isHold(registration) || isLiveRegistration(registration);

export const countSeats = (registrations) =>
  registrations.reduce((seatCount, { quantity }) => seatCount + quantity, 0);

/** For example, "2 × Standard". */
export const formatOrder = ({ quantity, ticketTypeName }) => `${quantity} × ${ticketTypeName}`;

/** Returns `{ reason, message }` when the attendee cannot cancel this live ticket, else null. */
export function findCancellationError(registration, now) {
  if (registration.amount > 0) {
    return {
      reason: 'paid',
      message: 'This ticket was paid for. Ask the organizers for a refund.',
    };
  }
  if (registration.seats.some((seat) => seat.checkedInAt)) {
    return { reason: 'checkedIn', message: 'This ticket has already been used.' };
  }
  if (now >= registration.endAt) return { reason: 'ended', message: 'This event has ended.' };
  return null;
}
