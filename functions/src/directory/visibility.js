import { isListedInDirectory } from '../../shared/directory.js';
import { inGoodStanding } from '../../shared/membership.js';
import { membershipPath, userPath } from '../../shared/paths/core.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { isBlocked } from '../privacy/index.js';

/**
 * Whether `viewerId` may see `userId` in any organization's directory. Reads the profile and the
 * memberships, not the entries, so the result never waits for a trigger or the sweep.
 */
export async function canViewInDirectory({ store, now }, { viewerId, userId }) {
  const user = await store.get(userPath(userId));
  if (!user?.directoryVisible || (await isBlocked(store, viewerId, userId))) return false;

  const viewerMemberships = await store.find(membershipsOf({ uid: viewerId }));
  const membershipPaths = viewerMemberships
    .filter((membership) => inGoodStanding(membership, now))
    .map(({ orgId }) => membershipPath(orgId, userId));
  const memberships = await store.getAll(membershipPaths);
  return memberships.some((membership) => isListedInDirectory({ user, membership, now }));
}
