import { DAY, addDays, addMonths, dateIn } from '../../../functions/shared/dates.js';
import { membershipPath, orgPath, tierPath } from '../../../functions/shared/paths/core.js';
import { FIRST_SETTINGS } from '../../../functions/src/organizations/create.js';
import {
  cancellationFields,
  buildGuestMembership,
  buildMembershipFields,
  openNumbering,
} from '../../../functions/src/organizations/index.js';
import { saveInviteCode } from '../../../functions/src/organizations/invites.js';
import { makers, northshore } from '../organizations.mjs';
import { person } from '../people.mjs';

/** A member's place in the list spreads out their number, expiry and years of membership. */
function membershipFor(member, place, { id: orgId, timezone, tiers }, now) {
  const {
    uid,
    tierId,
    approved,
    cancelledBy,
    role = 'member',
    years = 1 + ((place + 2) % 5),
    expiresIn = 45 + ((place * 37) % 310),
    memberNumber = String(3 + place * 13).padStart(5, '0'),
  } = member;
  const guest = buildGuestMembership({ orgId, user: { id: uid, name: person(uid).name }, now });
  if (member.guest) return guest;

  const expiryDate = expiresIn === null ? null : addDays(dateIn(timezone, now), expiresIn);
  const startDate = expiryDate && addMonths(expiryDate, -12 * years);
  const tier = { id: tierId, ...tiers[tierId] };
  return {
    ...guest,
    role,
    memberNumber,
    createdAt: startDate ? new Date(startDate) : now,
    ...buildMembershipFields({ tier, startDate, expiryDate, approved, timezone, now }),
    ...(cancelledBy && cancellationFields(cancelledBy)),
  };
}

async function addOrganization(tx, org, now) {
  const { id: orgId, inviteCode, tiers, members, ...details } = org;
  const memberships = members.map((member, place) => membershipFor(member, place, org, now));

  const numbering = await openNumbering(tx, orgId);
  numbering.reserve(memberships.map(({ memberNumber }) => memberNumber));
  numbering.save();

  tx.set(orgPath(orgId), { ...details, ...FIRST_SETTINGS, createdAt: new Date(now - 2000 * DAY) });
  saveInviteCode(tx, orgId, inviteCode);
  for (const [id, tier] of Object.entries(tiers)) tx.set(tierPath(orgId, id), { orgId, ...tier });
  for (const record of memberships) tx.set(membershipPath(orgId, record.userId), record);
}

export default async function addOrganizations({ store, now }) {
  for (const org of [northshore, makers]) {
    await store.transaction((tx) => addOrganization(tx, org, now));
  }
}
