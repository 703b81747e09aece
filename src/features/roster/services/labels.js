import { formatDate } from '@lapel/functions/shared/format';
import { formatMoney } from '@lapel/functions/shared/money';
import { awaitedStep } from '@lapel/functions/shared/organization';
import { PAYMENT_METHOD_LABELS } from '@lapel/functions/shared/roster';

const PENDING_LABELS = {
  approval: 'Waiting for approval',
  tier: 'No tier chosen yet',
  payment: 'Waiting for payment',
};

/** The subtitle of a roster row. */
export function describeMember(member) {
  if (member.status === 'cancelled') {
    return member.cancelledBy === 'self' ? 'Left the organization' : 'Canceled by staff';
  }
  if (member.guest) return 'Came through an open event';
  if (member.status === 'pending') return PENDING_LABELS[awaitedStep(member)];
  const term = `${member.tier} until ${formatDate(member.expiryDate)}`;
  return member.role === 'staff' ? `Staff · ${term}` : term;
}

function describeValueChange(label, previous, next) {
  if (previous === next) return null;
  return previous ? `${label} changed from ${previous} to ${next}` : `${label} set to ${next}`;
}

function describeTermChange({ previousTier, tier, previousExpiryDate, expiryDate }) {
  const previousExpiry = previousExpiryDate && formatDate(previousExpiryDate);
  const changes = [
    describeValueChange('Tier', previousTier, tier),
    describeValueChange('Expiry', previousExpiry, formatDate(expiryDate)),
  ];
  return changes.filter(Boolean).join('. ');
}

function describePayment({ amount, currency, method, reference, tier, expiryDate }) {
  const source = [PAYMENT_METHOD_LABELS[method], reference].filter(Boolean).join(' ');
  return `${formatMoney(amount, currency)} received (${source}). ${tier} until ${formatDate(expiryDate)}`;
}

/** Returns `{ icon, tone, text }` for a roster log entry. */
export function describeLogEntry({ action, details }) {
  switch (action) {
    case 'approve':
      return { icon: 'checkmark-outline', text: 'Approved' };
    case 'decline':
      return { icon: 'close-outline', tone: 'danger', text: 'Request declined' };
    case 'cancel':
      return { icon: 'close-outline', tone: 'danger', text: 'Membership canceled' };
    case 'restore':
      return { icon: 'refresh-outline', text: 'Membership restored' };
    case 'setRole':
      return {
        icon: 'shield-outline',
        text: details.role === 'staff' ? 'Made staff' : 'Removed from staff',
      };
    case 'changeTerm':
      return { icon: 'create-outline', text: describeTermChange(details) };
    case 'recordPayment':
      return { icon: 'cash-outline', text: describePayment(details) };
    default:
      return { icon: 'create-outline', text: 'Membership changed' };
  }
}
