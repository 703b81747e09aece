import { getPaymentPath } from '../../shared/paths/payments.js';
import { describeRefund, formatPaymentTotal, getReceiptLink } from '../../shared/payments.js';
import { queueNotification } from '../notifications/index.js';
import { queueMail, startJob } from '../platform/index.js';
import { buildRefundMail } from './mails.js';

/** Sets the final status and tells the payer. It only writes. */
export function markRefunded(tx, ctx, payment) {
  const { now } = ctx;
  tx.update(getPaymentPath(payment.id), { status: 'refunded', refundedAt: now, updatedAt: now });
  if (payment.payerEmail) queueMail(tx, ctx, buildRefundMail(payment));
  if (!payment.userId) return;
  queueNotification(tx, ctx, {
    userIds: [payment.userId],
    cause: `refund/${payment.id}`,
    kind: payment.purpose === 'ticket' ? 'ticket' : 'membership',
    title: `Refund of ${formatPaymentTotal(payment)}`,
    body: describeRefund(payment),
    link: getReceiptLink(payment.id),
  });
}

/** Refunds `payment` once `tx` commits. `refundReason` is shown to the payer. It only writes. */
export function requestRefund(tx, ctx, payment, refundReason) {
  if (payment.refundRequestedAt || payment.status === 'refunded') return;
  const paymentId = payment.id;
  tx.update(getPaymentPath(paymentId), {
    refundRequestedAt: ctx.now,
    refundReason,
    updatedAt: ctx.now,
  });

  if (payment.method === 'offline') markRefunded(tx, ctx, { ...payment, refundReason });
  else startJob(tx, ctx, { id: `refund-${paymentId}`, name: 'sendRefund', input: { paymentId } });
}

export async function sendRefund({ input: { paymentId } }, ctx) {
  const path = getPaymentPath(paymentId);
  const { status, orgId, providerRef, amount, currency } = await ctx.store.get(path);
  if (status === 'refunded') return null;

  try {
    await ctx.payments.refundPayment({ paymentId, orgId, providerRef, amount, currency });
  } catch (cause) {
    // Wrapped, so that a `permanent` flag on the provider's error cannot end the retries.
    throw new Error(`refundPayment failed for paymentId "${paymentId}".`, { cause });
  }
  await ctx.store.transaction(async (tx) => {
    const payment = await tx.get(path);
    if (payment.status !== 'refunded') markRefunded(tx, ctx, payment);
  });
  return null;
}
