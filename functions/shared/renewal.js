import { addDays, addMonths, dateIn, daysBetween, instantAt } from './dates.js';
import { formatDate } from './format.js';
import { GRACE_DAYS } from './membership.js';

export const MEMBERSHIP_LINK = '/membership';

/** Days before expiry from which a membership is expiring soon, and a free tier can be renewed. */
export const RENEWAL_WINDOW_DAYS = 30;

const MONTHLY_REMINDER_DAYS = 7;
const REMINDER_TIME = '09:00';
const MAX_PREPAID_MONTHS = 24;

/** A 30-day lead would remind a one-month member on the day that they pay. */
export const getReminderLeadDays = (periodMonths) =>
  periodMonths === 1 ? MONTHLY_REMINDER_DAYS : RENEWAL_WINDOW_DAYS;

export function getExpiryReminderTime({ expiryDate, periodMonths, timezone }) {
  const date = addDays(expiryDate, -getReminderLeadDays(periodMonths));
  return instantAt({ date, time: REMINDER_TIME, timezone });
}

export const getGraceReminderTime = ({ expiryDate, timezone }) =>
  instantAt({ date: addDays(expiryDate, 1), time: REMINDER_TIME, timezone });

export const getLastGraceDate = (expiryDate) => addDays(expiryDate, GRACE_DAYS);

/** Returns 0 on the last day of the grace period. */
export const countGraceDaysLeft = ({ expiryDate, timezone, now }) =>
  daysBetween(dateIn(timezone, now), getLastGraceDate(expiryDate));

/** The tiers that `membership` may choose. A joiner who owes a first payment gets no free one. */
export function listRenewalTiers({ tiers, membership }) {
  if (!membership.approved || membership.status === 'cancelled') return [];
  const appliedTier = tiers.find(({ id }) => id === membership.tierId);
  const requiresPayment = membership.status === 'pending' && appliedTier?.price > 0;
  return tiers.filter((tier) => tier.selectable && (tier.price > 0 || !requiresPayment));
}

/**
 * Returns why it is too early to renew into `tier`, or null. Renewals extend from the old expiry,
 * so unlimited free ones could be accumulated and then upgraded for a single period's price.
 */
export function getEarlyRenewalMessage({ expiryDate, tier, timezone, now }) {
  if (!expiryDate) return null;
  const firstDate =
    tier.price === 0
      ? addDays(expiryDate, -RENEWAL_WINDOW_DAYS)
      : addMonths(expiryDate, -MAX_PREPAID_MONTHS);
  if (dateIn(timezone, now) >= firstDate) return null;
  return `You can choose this from ${formatDate(firstDate)}.`;
}
