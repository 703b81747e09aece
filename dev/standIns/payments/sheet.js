import { formatMoney } from '@lapel/functions/shared/money';

/** Implements `PaymentSheet`. `showPaymentDialog` resolves 'approve', 'decline' or null. */
export const createLocalPaymentSheet = ({ standInUrl, showPaymentDialog }) => ({
  async present({ paymentId, amount, currency, description }) {
    const decision = await showPaymentDialog({
      total: formatMoney(amount, currency, { exact: true }),
      description,
    });
    if (!decision) return 'cancelled';

    const url = `${standInUrl}/payments/${paymentId}/${decision}`;
    const response = await fetch(url, { method: 'POST' });
    if (!response.ok) throw new Error(`POST ${url} returned HTTP status ${response.status}.`);
    return 'submitted';
  },
});
