import { html } from '../../shared/html.js';
import {
  buildReceiptRows,
  describeRefund,
  formatPaymentTotal,
  formatReceiptText,
} from '../../shared/payments.js';
import { mailLayout } from '../platform/index.js';

const renderRow = ({ label, value }) =>
  html`<tr>
    <td valign="top" style="padding:6px 16px 6px 0;white-space:nowrap;">${label}</td>
    <td align="right" style="padding:6px 0;font-weight:600;">${value}</td>
  </tr>`;

export function buildReceiptMail(payment) {
  const rows = buildReceiptRows(payment);
  return {
    id: `receipt-${payment.id}`,
    userId: payment.userId,
    to: payment.payerEmail,
    subject: `Receipt ${payment.receiptNumber} from ${payment.orgName}`,
    text: formatReceiptText(payment),
    html: mailLayout({
      title: 'Your receipt',
      preview: payment.description,
      sender: payment.orgName,
      body: html`<table width="100%" cellpadding="0" cellspacing="0">
        ${rows.map(renderRow)}
      </table>`,
    }),
  };
}

export function buildRefundMail(payment) {
  const title = `Refund of ${formatPaymentTotal(payment)}`;
  const paragraphs = [payment.description, describeRefund(payment)];
  return {
    id: `refund-${payment.id}`,
    userId: payment.userId,
    to: payment.payerEmail,
    subject: `${title} from ${payment.orgName}`,
    text: paragraphs.join('\n\n'),
    html: mailLayout({
      title,
      sender: payment.orgName,
      body: paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
    }),
  };
}
