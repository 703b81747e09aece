import { formatMoney } from '@lapel/functions/shared/money';
import { awaitedStep } from '@lapel/functions/shared/organization';
import { countOf } from '@lapel/functions/shared/text';

const STEPS = {
  approval: {
    waiting: 'Waiting for approval',
    promise: 'Staff approve new members. Until then you can see events and general news.',
  },
  tier: {
    waiting: 'No tier chosen yet',
    promise: 'Your membership starts once you choose a tier. Nothing is charged now.',
  },
  payment: {
    waiting: 'Waiting for payment',
    promise: 'Your membership starts once it is paid for. Nothing is charged now.',
  },
};

/** "Staff · Professional" */
export function membershipLine(membership) {
  if (membership.guest) return 'Open events and your tickets';
  if (membership.status === 'pending') return STEPS[awaitedStep(membership)].waiting;
  return membership.role === 'staff' ? `Staff · ${membership.tier}` : membership.tier;
}

/** "$95 for 12 months" */
export const tierTerms = ({ price, periodMonths }, currency) =>
  `${price === 0 ? 'Free' : formatMoney(price, currency)} for ${countOf(periodMonths, 'month')}`;

/** What accepting an invitation will do. */
export function joinPromise({ joined, status, awaits, tier }) {
  if (joined)
    return awaits === 'approval' ? "You've already asked to join." : "You've already joined.";
  if (awaits) return STEPS[awaits].promise;
  if (status === 'expired')
    return 'Your earlier membership has expired. You can renew it once you are back.';
  return tier
    ? 'Your membership starts right away.'
    : 'Your earlier membership carries on, with the same expiry date.';
}

export function joinedMessage({ name, awaits }) {
  if (awaits === 'approval') return `You've asked to join ${name}.`;
  return awaits ? `Finish joining ${name} under Membership.` : `Welcome to ${name}.`;
}
