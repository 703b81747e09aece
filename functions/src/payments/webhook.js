import { getPaymentPath } from '../../shared/paths/payments.js';
import { isCharged } from '../../shared/payments.js';
import { Refusal } from '../../shared/refusal.js';
import { paymentEventSchema } from './paymentService.js';
import { queueReceipt } from './receipts.js';
import { markRefunded, requestRefund } from './refunds.js';

// A webhook only moves a payment rightwards, so the result is independent of delivery order.
const STATUS_ORDER = ['created', 'authorised', 'failed', 'paid', 'refunded'];
const MATCHED_FIELDS = ['providerRef', 'amount', 'currency'];

const isStale = (event, payment) =>
  payment.webhookEventIds.includes(event.id) ||
  STATUS_ORDER.indexOf(event.status) <= STATUS_ORDER.indexOf(payment.status);

/** A purpose refuses, before it writes, when it cannot deliver. The payment is then refunded. */
async function applyPaid(tx, ctx, payment) {
  try {
    await ctx.paymentPurposes.get(payment.purpose).fulfill(tx, ctx, payment);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    requestRefund(tx, ctx, payment, error.message);
  }
}

async function applyRefunded(tx, ctx, payment) {
  const isFulfilled = payment.status === 'paid' && !payment.refundRequestedAt;
  if (isFulfilled) await ctx.paymentPurposes.get(payment.purpose).revoke?.(tx, ctx, payment);
  markRefunded(tx, ctx, payment);
}

/** Returns the HTTP status for the provider. */
async function applyEvent(tx, ctx, event) {
  const path = getPaymentPath(event.paymentId);
  const payment = await tx.get(path);
  if (!payment) return 404;

  const mismatchedField = MATCHED_FIELDS.find((field) => event[field] !== payment[field]);
  if (mismatchedField) {
    const values = `expected ${payment[mismatchedField]}, received ${event[mismatchedField]}`;
    ctx.log.error(
      `Webhook for paymentId "${payment.id}" has a wrong ${mismatchedField}: ${values}.`,
    );
    return 422;
  }
  if (isStale(event, payment)) return 200;

  if (event.status === 'paid') await applyPaid(tx, ctx, payment);
  if (event.status === 'refunded') await applyRefunded(tx, ctx, payment);

  const isNewCharge = isCharged(event) && !isCharged(payment);
  if (isNewCharge) queueReceipt(tx, ctx, { paymentId: payment.id, orgId: payment.orgId });
  tx.update(path, {
    status: event.status,
    paidAt: isNewCharge ? ctx.now : payment.paidAt,
    webhookEventIds: [...payment.webhookEventIds, event.id],
    updatedAt: ctx.now,
  });
  return 200;
}

export async function handlePaymentWebhook({ rawBody, headers }, ctx) {
  if (!ctx.payments) return { status: 404 };

  let verifiedEvent;
  try {
    verifiedEvent = await ctx.payments.verifyWebhook({ rawBody, headers });
  } catch (error) {
    ctx.log.warn(`Payment webhook verification failed: ${error.message}`);
    return { status: 400 };
  }
  if (!verifiedEvent) return { status: 200 };

  const event = paymentEventSchema.parse(verifiedEvent);
  return { status: await ctx.store.transaction((tx) => applyEvent(tx, ctx, event)) };
}
