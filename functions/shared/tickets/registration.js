import { isLiveRegistration } from '../events/status.js';

const TICKET_CODE_PATTERN = /^evt:([A-Za-z0-9-]{1,128}):([A-Za-z0-9]{32})$/;

export const SOURCE_LABELS = {
  app: 'Registered in Lapel',
  complimentary: 'Complimentary',
  door: 'Sold at the door',
};

export const getTicketLink = (registrationId) => `/tickets/${registrationId}`;

/** The text of a seat's QR code. */
export const formatTicketCode = (eventId, token) => `evt:${eventId}:${token}`;

/** Returns `{ eventId, token }`, or null when `code` is not in the format of `formatTicketCode`. */
export function parseTicketCode(code) {
  const match = TICKET_CODE_PATTERN.exec(code.trim());
  return match && { eventId: match[1], token: match[2] };
}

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
