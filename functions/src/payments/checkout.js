import { HOUR } from '../../shared/dates.js';
import { getPaymentPath } from '../../shared/paths/payments.js';
import { isCharged, PAYMENTS_UNAVAILABLE_MESSAGE } from '../../shared/payments.js';
import { refuse } from '../../shared/refusal.js';
import { limit } from '../platform/index.js';
import { queueReceipt } from './receipts.js';

const MAX_CHECKOUTS_PER_HOUR = 60;
const IDENTITY_FIELDS = ['userId', 'orgId', 'purpose', 'refId', 'amount', 'currency'];

export function assertPaymentsAvailable({ payments }) {
  if (!payments) refuse('paymentsUnavailable', PAYMENTS_UNAVAILABLE_MESSAGE);
}

export const buildPayment = ({ org, ...order }, now) => ({
  userId: order.userId,
  orgId: org.id,
  orgName: org.name,
  timezone: org.timezone,
  purpose: order.purpose,
  refId: order.refId,
  details: order.details ?? {},
  description: order.description,
  amount: order.amount,
  currency: order.currency ?? org.currency,
  payerName: order.payerName,
  payerEmail: order.payerEmail ?? null,
  method: 'online',
  status: 'created',
  providerRef: null,
  webhookEventIds: [],
  receiptNumber: null,
  paidAt: null,
  refundRequestedAt: null,
  refundReason: null,
  refundedAt: null,
  createdAt: now,
  updatedAt: now,
});

function assertSameOrder(stored, payment) {
  if (!stored || IDENTITY_FIELDS.every((field) => stored[field] === payment[field])) return;
  refuse('paymentChanged', 'The price has changed. Go back and start again.');
}

async function createProviderPayment({ payments, log }, paymentId, payment) {
  const { orgId, amount, currency, description, payerEmail } = payment;
  const request = { paymentId, orgId, amount, currency, description, payerEmail };
  try {
    return await payments.createPayment(request);
  } catch (error) {
    log.error(`createPayment failed for paymentId "${paymentId}".`, error);
    return refuse('providerUnavailable', "We couldn't start the payment. Try again in a moment.");
  }
}

/**
 * Opens the caller's payment and returns what `usePayment` needs. A retry passes the same
 * `paymentId` and so reuses the provider's charge. `checkout` is null when there is nothing to pay.
 */
export async function startPayment(ctx, { paymentId, ...order }) {
  assertPaymentsAvailable(ctx);
  const { store, uid, account, now } = ctx;
  const path = getPaymentPath(paymentId);
  const payment = buildPayment({ ...order, userId: uid, payerEmail: account.email }, now);

  await limit(ctx, { key: `checkout/${uid}`, max: MAX_CHECKOUTS_PER_HOUR, per: HOUR });
  assertSameOrder(await store.get(path), payment);
  const { providerRef, checkout } = await createProviderPayment(ctx, paymentId, payment);

  return store.transaction(async (tx) => {
    const stored = await tx.get(path);
    assertSameOrder(stored, payment);
    if (stored && (isCharged(stored) || stored.status === 'authorised')) {
      return { paymentId, checkout: null };
    }
    // A provider's idempotency key can expire, and one payment must never have two open charges.
    if (stored && stored.providerRef !== providerRef) {
      refuse('paymentExpired', 'This payment has timed out. Go back and start again.');
    }
    if (stored) tx.update(path, { status: 'created', updatedAt: now });
    else tx.create(path, { ...payment, providerRef });
    return { paymentId, checkout, webhookEventCount: stored?.webhookEventIds.length ?? 0 };
  });
}

/** Records money that staff received outside the app. It only writes, and fulfils nothing. */
export function recordOfflinePayment(tx, ctx, { paymentId, ...order }) {
  const payment = buildPayment(order, ctx.now);
  tx.set(getPaymentPath(paymentId), {
    ...payment,
    method: 'offline',
    status: 'paid',
    paidAt: ctx.now,
  });
  queueReceipt(tx, ctx, { paymentId, orgId: payment.orgId });
}
