import { formatDate } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';

const VERDICTS = {
  active: { tone: 'success', title: 'Active member' },
  grace: { tone: 'warning', title: 'Valid, in the grace period' },
  expired: { tone: 'danger', title: 'Membership expired' },
  pending: { tone: 'danger', title: "Membership hasn't started" },
  cancelled: { tone: 'danger', title: 'Membership canceled' },
};

/** `member` is the result of the `verifyMembershipCard` command. */
export function buildVerdict(member) {
  const { status, tier, memberNumber, expiryDate } = member;
  const details = [tier, `No. ${memberNumber}`, expiryDate && `Expiry ${formatDate(expiryDate)}`];
  return { ...VERDICTS[status], detail: joinLabels(...details), member };
}
