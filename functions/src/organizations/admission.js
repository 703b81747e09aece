import { addMonths, dateIn } from '../../shared/dates.js';
import { isAffiliated } from '../../shared/membership.js';
import { MAX_MEMBERSHIPS } from '../../shared/organization.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { refuse } from '../../shared/refusal.js';
import {
  buildGuestMembership,
  buildMembershipFields,
  buildProfileFields,
  getStoredTerm,
} from './membershipFields.js';

export const hasJoined = (membership) => isAffiliated(membership) && !membership.guest;

export const isBarred = (membership) =>
  membership?.status === 'cancelled' && membership.cancelledBy !== 'self';

export function refuseIfBarred(membership, org) {
  if (!isBarred(membership)) return;
  const message = `Your membership of ${org.name} was canceled. Only its staff can restore it.`;
  refuse('cancelled', message, { field: 'code' });
}

function getJoiningTerm({ org, tier, existing, now }) {
  const approved = Boolean(existing?.approved) || !org.requiresApproval;

  // Someone who left comes back to the tier and dates they had, so leaving never renews.
  if (existing?.expiryDate) return { ...getStoredTerm(existing), approved };
  if (!approved || tier?.price !== 0) return { tier, approved };

  const startDate = dateIn(org.timezone, now);
  return { tier, startDate, expiryDate: addMonths(startDate, tier.periodMonths) };
}

/** The record that joining leads to. `existing` is a guest's or a leaver's, if there is one. */
export function membershipOnJoining({ org, tier, user, existing, now }) {
  const { id, ...kept } = existing ?? buildGuestMembership({ orgId: org.id, user, now });
  const term = getJoiningTerm({ org, tier, existing, now });
  return {
    ...kept,
    ...buildProfileFields(user),
    ...buildMembershipFields({ ...term, timezone: org.timezone, now }),
  };
}

export async function refuseIfAtMembershipLimit({ store, uid }) {
  if ((await store.count(membershipsOf({ uid }))) < MAX_MEMBERSHIPS) return;
  refuse('tooMany', `You can join at most ${MAX_MEMBERSHIPS} organizations.`);
}
