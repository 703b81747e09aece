import { addDays, addMonths, dateIn } from '../functions/shared/dates.js';
import {
  cancellationFields,
  buildGuestMembership,
  buildMembershipFields,
} from '../functions/src/organizations/membershipFields.js';

const DAYS_TO_EXPIRY = { active: 200, cancelled: 200, grace: -10, expired: -90 };

/** A record that is active, grace, expired, pending, cancelled (by staff) or guest at `now`. */
export function buildTestMembership(status, { org, user, tier, memberNumber, now }) {
  const guest = buildGuestMembership({ orgId: org.id, user, now });
  if (status === 'guest') return guest;

  const member = { ...guest, memberNumber };
  if (status === 'pending')
    return { ...member, ...buildMembershipFields({ tier, approved: false }) };

  const { timezone } = org;
  const expiryDate = addDays(dateIn(timezone, now), DAYS_TO_EXPIRY[status]);
  const startDate = addMonths(expiryDate, -12);
  return {
    ...member,
    ...buildMembershipFields({ tier, startDate, expiryDate, timezone, now }),
    // Keeps renewal reminders out of tests that run the sweep for another purpose.
    remindAt: null,
    ...(status === 'cancelled' && cancellationFields('staff')),
  };
}
