import { HOLD_DURATION_MS } from '../../shared/tickets/limits.js';
import { hashOf, randomToken, serverTime } from '../platform/index.js';

/** The event fields that a ticket shows, copied so that it stays readable without the event. */
export const buildEventCopy = (event) => ({
  eventTitle: event.title,
  coverUrl: event.coverUrl,
  startAt: event.startAt,
  endAt: event.endAt,
  timezone: event.timezone,
  venueName: event.venueName,
  address: event.address,
  movedFrom: event.movedFrom,
});

/** Every registration starts as a hold. `source` is 'app', 'complimentary' or 'door'. */
export function buildHold({ id, event, ticketType, userId, source = 'app', ...order }, now) {
  const amount = source === 'complimentary' ? 0 : ticketType.price * order.quantity;
  return {
    id,
    orgId: event.orgId,
    eventId: event.id,
    ...buildEventCopy(event),
    userId,
    attendeeName: order.attendeeName,
    attendeeEmail: order.attendeeEmail,
    ticketTypeId: ticketType.id,
    ticketTypeName: ticketType.name,
    quantity: order.quantity,
    source,
    amount,
    currency: ticketType.currency,
    // One payment for each registration, so that every attempt to pay reuses one charge.
    paymentId: amount > 0 ? randomToken() : null,
    status: 'pendingPayment',
    holdExpiresAt: new Date(Number(now) + HOLD_DURATION_MS),
    endReason: null,
    qrToken: null,
    seats: [],
    confirmedAt: null,
    checkedInAt: null,
    checkedInBy: null,
    createdAt: now,
  };
}

export function buildTicket(hold, now) {
  const seats = Array.from({ length: hold.quantity }, () => ({
    token: randomToken(),
    checkedInAt: null,
  }));
  return {
    ...hold,
    status: 'confirmed',
    holdExpiresAt: null,
    endReason: null,
    qrToken: seats[0].token,
    seats,
    confirmedAt: now,
  };
}

/** The staff-readable record of one seat. It holds the token's hash, never the token. */
export const buildSeatRecord = (ticket, seatIndex) => ({
  registrationId: ticket.id,
  seatIndex,
  seatCount: ticket.quantity,
  tokenHash: hashOf(ticket.seats[seatIndex].token),
  userId: ticket.userId,
  attendeeName: ticket.attendeeName,
  attendeeEmail: ticket.attendeeEmail,
  ticketTypeId: ticket.ticketTypeId,
  ticketTypeName: ticket.ticketTypeName,
  source: ticket.source,
  price: ticket.amount / ticket.quantity,
  status: 'confirmed',
  confirmedAt: ticket.confirmedAt,
  voidedAt: null,
  checkedInAt: null,
  checkedInBy: null,
  scanId: null,
  undoneScanIds: [],
  updatedAt: serverTime(),
});
