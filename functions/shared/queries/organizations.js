import { MAX_MEMBERSHIPS, MAX_TIERS } from '../organization.js';
import { MEMBERSHIPS, tiersPath } from '../paths/core.js';

export const membershipsOf = ({ uid }) => ({
  path: MEMBERSHIPS,
  where: [['userId', '==', uid]],
  limit: MAX_MEMBERSHIPS,
});

export const membershipsWithStaleStatus = ({ now }) => ({
  path: MEMBERSHIPS,
  where: [['statusUntil', '<=', now]],
  limit: 400,
});

export const buildTiersQuery = ({ orgId }) => ({
  path: tiersPath(orgId),
  orderBy: [['price', 'asc']],
  limit: MAX_TIERS,
});

export const buildStaffQuery = ({ orgId }) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['role', '==', 'staff'],
  ],
  limit: 200,
});

export const buildMembershipPageQuery = ({ orgId, afterId }) => ({
  path: MEMBERSHIPS,
  where: [['orgId', '==', orgId]],
  orderBy: [['__name__', 'asc']],
  startAfter: [afterId],
  limit: 200,
});
