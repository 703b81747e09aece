import { orgPath, userPath } from '../../shared/paths/core.js';
import { membershipsOf, membershipsWithStaleStatus } from '../../shared/queries/organizations.js';
import { hasChangedFields, pathOf } from '../platform/index.js';
import { buildProfileFields, standingFields } from './membershipFields.js';

/** Copies the profile as it is now, since triggers repeat and arrive out of order. */
export async function copyProfileToMemberships({ params: { uid }, before, after }, { store }) {
  if (!after || !hasChangedFields(before, after, ['name', 'photoUrl'])) return;
  await store.transaction(async (tx) => {
    const user = await tx.get(userPath(uid));
    const memberships = user ? await tx.find(membershipsOf({ uid })) : [];
    for (const membership of memberships) tx.update(pathOf(membership), buildProfileFields(user));
  });
}

/** Access never waits for this. The stored status serves rosters, counts and triggers. */
export const refreshStatuses = ({ store, now }) =>
  store.transaction(async (tx) => {
    const stale = await tx.find(membershipsWithStaleStatus({ now }));
    const orgs = await tx.getAll([...new Set(stale.map(({ orgId }) => orgPath(orgId)))]);
    const zones = new Map(orgs.map(({ id, timezone }) => [id, timezone]));

    for (const membership of stale) {
      const { expiryDate, orgId } = membership;
      tx.update(
        pathOf(membership),
        standingFields({ expiryDate, timezone: zones.get(orgId), now }),
      );
    }
  });
