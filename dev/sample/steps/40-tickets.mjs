import { DAY } from '../../../functions/shared/dates.js';
import { eventPath, membershipPath, orgPath } from '../../../functions/shared/paths/core.js';
import { getPaymentPath, getReceiptCounterPath } from '../../../functions/shared/paths/payments.js';
import { buildTicketTypesQuery } from '../../../functions/shared/queries/events.js';
import { occupiesSeats } from '../../../functions/shared/tickets/registration.js';
import { buildPayment } from '../../../functions/src/payments/checkout.js';
import { formatReceiptNumber } from '../../../functions/src/payments/receipts.js';
import { buildHold } from '../../../functions/src/tickets/records.js';
import {
  confirmHold,
  saveRegistration,
  takeSeats,
  updateRegistration,
  updateSeatRecords,
} from '../../../functions/src/tickets/registrationStore.js';
import { buildTicketOrder } from '../../../functions/src/tickets/ticketPayments.js';
import { person } from '../people.mjs';
import { getSampleRegistrationId, sampleOrders } from '../tickets.mjs';

const SALES_PERIOD_MS = 21 * DAY;

function buildSampleHold({ uid, ticketTypeId = 'standard', quantity = 1, source }, sale) {
  const { event, ticketTypes, createdAt } = sale;
  const id = getSampleRegistrationId(event.id, uid);
  const ticketType = ticketTypes.find((type) => type.id === ticketTypeId);
  const attendee = {
    userId: uid,
    attendeeName: person(uid).name,
    attendeeEmail: person(uid).email,
  };
  const hold = buildHold({ id, event, ticketType, quantity, source, ...attendee }, createdAt);
  return { ...hold, paymentId: hold.paymentId && id };
}

function addPayment(writer, ticket, { org, counter, createdAt }) {
  const payer = { userId: ticket.userId, payerEmail: ticket.attendeeEmail };
  counter.lastSequence += 1;
  writer.set(getPaymentPath(ticket.paymentId), {
    ...buildPayment({ ...buildTicketOrder(ticket, org), ...payer }, createdAt),
    status: 'paid',
    providerRef: `local-${ticket.paymentId}`,
    receiptNumber: formatReceiptNumber(counter.lastSequence),
    paidAt: createdAt,
  });
}

function addRefund(writer, ticket, refundedAt) {
  const status = 'refunded';
  updateRegistration(writer, ticket, { status, endReason: 'staff' }, refundedAt);
  updateSeatRecords(writer, ticket, { status });
  writer.update(getPaymentPath(ticket.paymentId), {
    status,
    refundRequestedAt: refundedAt,
    refundedAt,
  });
  return { ...ticket, status };
}

function addOrder(writer, order, sale) {
  const { createdAt, membership, now } = sale;
  if (order.outcome === 'held') {
    const hold = buildSampleHold(order, { ...sale, createdAt: now });
    saveRegistration(writer, hold, now);
    return hold;
  }
  const isRefunded = order.outcome === 'refunded';
  const ticket = confirmHold(
    writer,
    buildSampleHold(order, sale),
    isRefunded ? null : membership,
    createdAt,
  );
  if (ticket.paymentId) addPayment(writer, ticket, sale);
  return isRefunded ? addRefund(writer, ticket, new Date(Number(createdAt) + DAY)) : ticket;
}

async function addEventOrders({ store, now }, { org, counter, eventId, orders }) {
  const [event, ticketTypes, memberships] = await Promise.all([
    store.get(eventPath(org.id, eventId)),
    store.find(buildTicketTypesQuery({ orgId: org.id, eventId })),
    store.getAll(orders.map(({ uid }) => membershipPath(org.id, uid))),
  ]);
  const salesStart = Math.min(event.startAt, now) - SALES_PERIOD_MS;

  await store.batch((writer) => {
    const registrations = orders.map((order, index) => {
      const createdAt = new Date(salesStart + (SALES_PERIOD_MS * index) / orders.length);
      const membership = memberships[index];
      return addOrder(writer, order, {
        org,
        counter,
        event,
        ticketTypes,
        membership,
        createdAt,
        now,
      });
    });
    takeSeats(writer, registrations.filter(occupiesSeats));
  });
}

export default async function addTickets({ quietStore: store, now }) {
  for (const [orgId, ordersByEvent] of Object.entries(sampleOrders)) {
    const org = await store.get(orgPath(orgId));
    const counter = { lastSequence: 0 };
    for (const [eventId, orders] of Object.entries(ordersByEvent)) {
      await addEventOrders({ store, now }, { org, counter, eventId, orders });
    }
    await store.set(getReceiptCounterPath(orgId), counter);
  }
}
