import { orgPath } from './core.js';

export const PAYMENTS = 'payments';
export const getPaymentPath = (paymentId) => `${PAYMENTS}/${paymentId}`;

export const getReceiptCounterPath = (orgId) => `${orgPath(orgId)}/private/receiptCounter`;
