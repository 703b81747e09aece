/**
 * The phone's half of the payment interface, passed to `createApp({ paymentSheet })`. The server's
 * half is in functions/src/payments/paymentService.js. Without it, paid flows say that online
 * payment isn't set up.
 *
 * @typedef {object} PaymentSheet
 * @property {(checkout: object) => Promise<'submitted' | 'cancelled'>} present
 *   Collects payment for the `checkout` that `createPayment` returned. 'submitted' means only that
 *   an attempt was made: its outcome arrives through the webhook. Rejects if the sheet failed.
 */

export const PAYMENT_SHEET_RESULT = Object.freeze({
  submitted: 'submitted',
  cancelled: 'cancelled',
});
