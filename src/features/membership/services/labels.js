import { dateIn, daysBetween } from '@lapel/functions/shared/dates';
import { awaitedStep } from '@lapel/functions/shared/organization';
import { countGraceDaysLeft, RENEWAL_WINDOW_DAYS } from '@lapel/functions/shared/renewal';
import { countOf } from '@lapel/functions/shared/text';

const PENDING_BANDS = {
  approval: 'Waiting for approval',
  tier: 'Choose a tier to start',
  payment: 'Waiting for payment',
};

/** The card's bottom band as `{ text, tone }`, or null while `status` is active. */
export function getCardBand({ membership, status, timezone, now }) {
  if (status === 'expired') return { text: 'Expired', tone: 'danger' };
  if (status === 'pending')
    return { text: PENDING_BANDS[awaitedStep(membership)], tone: 'warning' };
  if (status !== 'grace') return null;

  const daysLeft = countGraceDaysLeft({ expiryDate: membership.expiryDate, timezone, now });
  const timeLeft = daysLeft > 0 ? `${countOf(daysLeft, 'day')} left` : 'last day';
  return { text: `Grace period · ${timeLeft} to renew`, tone: 'warning' };
}

/** The text beside the status badge. */
export function describeStanding({ membership: { startDate, expiryDate }, status, timezone, now }) {
  if (status === 'pending') return "Your membership hasn't started yet";
  if (status === 'expired') return 'Renew to get your benefits back';
  const daysLeft = daysBetween(dateIn(timezone, now), expiryDate);
  if (daysLeft === 0) return 'Expires today';
  if (daysLeft > 0 && daysLeft <= RENEWAL_WINDOW_DAYS)
    return `Expires in ${countOf(daysLeft, 'day')}`;
  return startDate ? `Member since ${startDate.slice(0, 4)}` : '';
}

/** Splits a tier's `benefits` into lines, without any bullet that staff typed. */
export const parseBenefits = (benefits) =>
  benefits
    .split('\n')
    .map((line) => line.trim().replace(/^[-*•]\s+/, ''))
    .filter(Boolean);
