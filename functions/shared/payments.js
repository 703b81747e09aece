import { formatDate } from './format.js';
import { formatMoney } from './money.js';

export const PAYMENTS_UNAVAILABLE_MESSAGE =
  "Online payment isn't set up. Ask the organization's staff how to pay.";

export const getReceiptLink = (paymentId) => `/receipts/${paymentId}`;

export const isCharged = ({ status }) => status === 'paid' || status === 'refunded';

export const isRefundPending = ({ status, refundRequestedAt }) =>
  status === 'paid' && Boolean(refundRequestedAt);

export const formatPaymentTotal = ({ amount, currency }) =>
  formatMoney(amount, currency, { exact: true });

/** A receipt's `{ label, value }` rows, for the app and the mail. Dates use the organization's zone. */
export function buildReceiptRows(payment) {
  const dateOptions = { timezone: payment.timezone, style: 'long' };
  const rows = [
    { label: 'Receipt number', value: payment.receiptNumber },
    { label: 'Date', value: formatDate(payment.paidAt, dateOptions) },
    { label: 'Paid to', value: payment.orgName },
    { label: 'Paid by', value: payment.payerName },
    { label: 'For', value: payment.description },
    { label: 'Method', value: payment.method === 'online' ? 'Paid in Lapel' : 'Paid to staff' },
    { label: 'Total', value: `${formatPaymentTotal(payment)} ${payment.currency}` },
    { label: 'Refunded', value: payment.refundedAt && formatDate(payment.refundedAt, dateOptions) },
  ];
  return rows.filter(({ value }) => value);
}

export const formatReceiptText = (payment) =>
  buildReceiptRows(payment)
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');

export function describeRefund({ refundReason, method, orgName }) {
  const delivery =
    method === 'online'
      ? 'The money is on its way back to you, and can take a few days to show.'
      : `You paid ${orgName} directly, so its staff will return the money.`;
  return refundReason ? `${refundReason} ${delivery}` : delivery;
}
