import { z } from 'zod';
import { countSeatsLeft } from '../../shared/events/seats.js';
import { isLiveRegistration } from '../../shared/events/status.js';
import { isAffiliated } from '../../shared/membership.js';
import {
  eventPath,
  membershipPath,
  orgPath,
  registrationPath,
  ticketTypePath,
} from '../../shared/paths/core.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { findEventError } from '../../shared/tickets/eligibility.js';
import { countSeats, formatOrder, isHold } from '../../shared/tickets/registration.js';
import { startPayment } from '../payments/index.js';
import { command, signedIn } from '../platform/index.js';
import { queueConfirmationMail, queueConfirmationNotice } from './notices.js';
import { buildEventCopy } from './records.js';
import {
  confirmHold,
  endHolds,
  findBuyerRegistrations,
  refuseOnError,
  requireRegistration,
  takeSeats,
  voidTickets,
} from './registrationStore.js';

/** The fields of a registration's payment, online or at the door. */
export const buildTicketOrder = (registration, org) => ({
  paymentId: registration.paymentId,
  org,
  purpose: 'ticket',
  refId: registration.id,
  details: { eventId: registration.eventId },
  description: `${registration.eventTitle}: ${formatOrder(registration)}`,
  amount: registration.amount,
  currency: registration.currency,
  payerName: registration.attendeeName,
});

export const startTicketPayment = command({
  input: z.object({ registrationId: id }),
  allow: signedIn,
  async run({ registrationId }, ctx) {
    const { store, uid, now } = ctx;
    const registration = await requireRegistration(store, registrationId, 'userId', uid);
    const { orgId, eventId, paymentId } = registration;
    if (!paymentId) refuse('free', "This ticket is free, so there's nothing to pay.");
    if (registration.confirmedAt) return { paymentId, checkout: null };

    const [org, event] = await store.getAll([orgPath(orgId), eventPath(orgId, eventId)]);
    refuseOnError(findEventError(event, now));
    if (!isHold(registration) || now >= registration.holdExpiresAt) {
      refuse('holdEnded', 'Your seats are no longer held. Start again to register.');
    }
    return startPayment(ctx, buildTicketOrder(registration, org));
  },
});

/**
 * Takes the seats of an expired `hold` again, or refuses. A buyer who has since started over with
 * the same ticket type gets one ticket: a newer hold is replaced, and a newer ticket stands.
 */
async function reinstateHold(tx, hold, now) {
  const { orgId, eventId, ticketTypeId, userId } = hold;
  const [event, ticketType] = await tx.getAll([
    eventPath(orgId, eventId),
    ticketTypePath(orgId, eventId, ticketTypeId),
  ]);
  refuseOnError(findEventError(event, now));

  const registrations = await findBuyerRegistrations(tx, hold, [userId]);
  const sameType = registrations.filter((other) => other.ticketTypeId === ticketTypeId);
  if (sameType.some((other) => isLiveRegistration(other) && other.confirmedAt > hold.createdAt)) {
    refuse('duplicate', 'You had already paid for this ticket.');
  }

  const newerHolds = sameType.filter(isHold);
  if (!ticketType || countSeatsLeft(event, ticketType) + countSeats(newerHolds) < hold.quantity) {
    refuse('soldOut', 'Your payment arrived after your hold ran out, and the seats had gone.');
  }
  endHolds(tx, newerHolds, 'replaced', now);
  takeSeats(tx, [hold]);
  return { ...hold, ...buildEventCopy(event) };
}

const REFUND_MESSAGES = {
  released: 'You gave up your seats before your payment arrived.',
  replaced: 'You had already paid for this ticket.',
  eventCancelled: 'This event was canceled.',
};

// A live hold already has its seats, so this path leaves the contended event document unread. If
// the event was just cancelled, `cancelEventRegistrations` refunds the ticket.
async function fulfill(tx, ctx, payment) {
  let hold = await tx.get(registrationPath(payment.refId));
  const membership = hold.userId && (await tx.get(membershipPath(hold.orgId, hold.userId)));

  if (hold.endReason === 'expired' && isAffiliated(membership)) {
    hold = await reinstateHold(tx, hold, ctx.now);
    queueConfirmationNotice(tx, ctx, hold);
  } else if (!isHold(hold)) {
    refuse('holdEnded', REFUND_MESSAGES[hold.endReason] ?? 'Your seats were no longer held.');
  }
  queueConfirmationMail(tx, ctx, confirmHold(tx, hold, membership, ctx.now));
}

/** Follows a refund that was made in the provider's own dashboard. */
async function revoke(tx, ctx, payment) {
  const registration = await tx.get(registrationPath(payment.refId));
  if (isLiveRegistration(registration)) await voidTickets(tx, [registration], 'staff', ctx.now);
}

export const ticketPurpose = { fulfill, revoke };
