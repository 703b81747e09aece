import { z } from 'zod';
import { addDays } from './dates.js';
import { RENEWAL_WINDOW_DAYS } from './renewal.js';
import { amount, boundedDate, id, text } from './schemas.js';

export const MAX_REFERENCE_LENGTH = 60;

export const PAYMENT_METHOD_LABELS = { cheque: 'Check', cash: 'Cash', transfer: 'Bank transfer' };

export const ROSTER_FILTERS = {
  all: { label: 'All', statuses: ['pending', 'active', 'grace', 'expired'] },
  pending: { label: 'Pending', statuses: ['pending'] },
  active: { label: 'Active', statuses: ['active'] },
  expiring: { label: 'Expiring soon', statuses: ['active'], isExpiring: true },
  grace: { label: 'Grace period', statuses: ['grace'] },
  expired: { label: 'Expired', statuses: ['expired'] },
  cancelled: { label: 'Canceled', statuses: ['cancelled'] },
  guest: { label: 'Guests', statuses: ['pending', 'cancelled'], isGuest: true },
};

/** The arguments of the roster queries for `filter`, a key of `ROSTER_FILTERS`. */
export function getRosterCriteria({ orgId, filter, tierId, today }) {
  const { statuses, isGuest = false, isExpiring } = ROSTER_FILTERS[filter];
  const expiresBy = isExpiring ? addDays(today, RENEWAL_WINDOW_DAYS) : null;
  return { orgId, statuses, isGuest, tierId, expiresBy };
}

export const getRosterMemberLink = (userId) => `/roster/members/${userId}`;

const tierId = z.string('Choose a tier.').pipe(id);

export const membershipTermSchema = z.object({ tierId, expiryDate: boundedDate });

export const offlinePaymentSchema = z.object({
  tierId,
  amount: amount.refine((value) => value > 0, 'Enter the amount that was paid.'),
  method: z.enum(Object.keys(PAYMENT_METHOD_LABELS)),
  reference: text(MAX_REFERENCE_LENGTH),
});
