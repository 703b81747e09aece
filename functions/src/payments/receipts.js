import { getPaymentPath, getReceiptCounterPath } from '../../shared/paths/payments.js';
import { createBatchQueue, queueMail, startJob } from '../platform/index.js';
import { buildReceiptMail } from './mails.js';

export const formatReceiptNumber = (sequence) => `R-${String(sequence).padStart(5, '0')}`;

/** Numbering is a job, so that concurrent webhooks do not contend for the organization's counter. */
export const queueReceipt = (tx, ctx, { paymentId, orgId }) =>
  startJob(tx, ctx, {
    id: `receipt-${paymentId}`,
    name: 'issueReceipt',
    input: { paymentId, orgId },
  });

async function numberReceipts(requests) {
  const [{ ctx, orgId }] = requests;
  const paymentPaths = new Set(requests.map(({ paymentId }) => getPaymentPath(paymentId)));

  await ctx.store.transaction(async (tx) => {
    const [counter, ...payments] = await tx.getAll([getReceiptCounterPath(orgId), ...paymentPaths]);
    let lastSequence = counter?.lastSequence ?? 0;

    for (const payment of payments.filter(({ receiptNumber }) => !receiptNumber)) {
      lastSequence += 1;
      const receiptNumber = formatReceiptNumber(lastSequence);
      tx.update(getPaymentPath(payment.id), { receiptNumber, updatedAt: ctx.now });
      if (payment.payerEmail) queueMail(tx, ctx, buildReceiptMail({ ...payment, receiptNumber }));
    }
    tx.set(getReceiptCounterPath(orgId), { lastSequence });
  });
  return requests.map(() => null);
}

const enqueueReceipt = createBatchQueue({ batchSize: 100, processBatch: numberReceipts });

export const issueReceipt = ({ input }, ctx) => enqueueReceipt(input.orgId, { ...input, ctx });
