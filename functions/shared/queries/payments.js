import { PAYMENTS } from '../paths/payments.js';

/** Payments for which money moved. `orgId` is optional. */
export const buildReceiptsQuery = ({ uid, orgId }) => ({
  path: PAYMENTS,
  where: [
    ['userId', '==', uid],
    ['status', 'in', ['paid', 'refunded']],
    ...(orgId ? [['orgId', '==', orgId]] : []),
  ],
  orderBy: [['paidAt', 'desc']],
  limit: 30,
});

export const buildUserPaymentsQuery = ({ uid, limit }) => ({
  path: PAYMENTS,
  where: [['userId', '==', uid]],
  limit,
});
