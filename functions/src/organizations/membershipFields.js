import { getSortName } from '../../shared/directory.js';
import { activeEnd, membershipStatus, standingEnd } from '../../shared/membership.js';
import { getExpiryReminderTime } from '../../shared/renewal.js';
import { randomToken } from '../platform/tokens.js';

const NO_STANDING = { standingUntil: null, statusUntil: null, remindAt: null };

/** `statusUntil` tells the sweep when the stored status next needs changing. */
export function standingFields({ expiryDate, timezone, now }) {
  const status = membershipStatus({ expiryDate, timezone, now });
  const standingUntil = standingEnd({ expiryDate, timezone });
  const ends = { active: activeEnd({ expiryDate, timezone }), grace: standingUntil, expired: null };
  return { status, standingUntil, statusUntil: ends[status] };
}

/**
 * The fields derived from `tier` and the dates. Every change of tier, dates or approval uses it.
 * The status is pending unless `approved` and `expiryDate` are both set.
 */
export function buildMembershipFields({
  tier,
  startDate = null,
  expiryDate = null,
  approved = true,
  timezone,
  now,
}) {
  const fields = {
    tierId: tier?.id ?? null,
    tier: tier?.name ?? '',
    startDate,
    expiryDate,
    approved,
    guest: false,
    cancelledBy: null,
  };
  if (!approved || !expiryDate) return { ...fields, status: 'pending', ...NO_STANDING };
  return {
    ...fields,
    ...standingFields({ expiryDate, timezone, now }),
    remindAt: getExpiryReminderTime({ expiryDate, periodMonths: tier?.periodMonths, timezone }),
  };
}

/** The tier and dates of `membership`, as `buildMembershipFields` takes them. */
export const getStoredTerm = ({ tierId, tier, startDate, expiryDate }) => ({
  tier: { id: tierId, name: tier },
  startDate,
  expiryDate,
});

/** `by` is 'self' for someone who left, who may rejoin, or 'staff'. Tier and dates are kept. */
export const cancellationFields = (by) => ({
  status: 'cancelled',
  cancelledBy: by,
  role: 'member',
  ...NO_STANDING,
});

export const buildProfileFields = (user) => ({
  name: user.name,
  sortName: getSortName(user.name ?? ''),
  photoUrl: user.photoUrl ?? null,
});

/** A complete record with no `tierId` or `memberNumber`, which is also the base of a member's. */
export const buildGuestMembership = ({ orgId, user, now }) => ({
  orgId,
  userId: user.id,
  ...buildProfileFields(user),
  ...buildMembershipFields({ approved: false }),
  guest: true,
  role: 'member',
  memberNumber: null,
  cardToken: randomToken(),
  email: null,
  autoReminder: true,
  eventIds: [],
  createdAt: now,
});
