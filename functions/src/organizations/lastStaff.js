import { isStaff } from '../../shared/membership.js';
import { orgPath } from '../../shared/paths/core.js';
import { buildStaffQuery, membershipsOf } from '../../shared/queries/organizations.js';
import { refuse } from '../../shared/refusal.js';

/** Refuses when `membership` is its organization's only staff. `reader` may be a transaction. */
export async function assertNotLastStaff(reader, membership) {
  if (!isStaff(membership)) return;
  const { orgId } = membership;
  const staffPaths = await reader.findPaths(buildStaffQuery({ orgId }));
  if (staffPaths.length > 1) return;

  const org = await reader.get(orgPath(orgId));
  refuse(
    'lastStaff',
    `You're the only staff member of ${org.name}. Make someone else staff, or close the organization.`,
    { orgId },
  );
}

/** Refuses when deleting the account `uid` would leave an organization with no staff. */
export async function assertNotLastStaffAnywhere(reader, uid) {
  const memberships = await reader.find(membershipsOf({ uid }));
  for (const membership of memberships) await assertNotLastStaff(reader, membership);
}
