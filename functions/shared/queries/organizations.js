import { MAX_MEMBERSHIPS } from '../organization.js';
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

export const tiersOf = ({ orgId }) => ({
  path: tiersPath(orgId),
  orderBy: [['price', 'asc']],
  limit: 50,
});
