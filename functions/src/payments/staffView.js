/** The fields of `payment` that staff may read. `payerEmail` is the payer's sign-in address. */
export const pickStaffPaymentFields = (payment) => ({
  id: payment.id,
  description: payment.description,
  amount: payment.amount,
  currency: payment.currency,
  method: payment.method,
  status: payment.status,
  receiptNumber: payment.receiptNumber,
  paidAt: payment.paidAt,
  refundRequestedAt: payment.refundRequestedAt,
});
