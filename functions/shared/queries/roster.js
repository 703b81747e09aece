import { MEMBERSHIPS } from '../paths/core.js';
import { getRosterLogPath, ROSTER_LOG } from '../paths/roster.js';

export const storage = { rosterSearch: { searchable: true } };

/** Takes the result of `getRosterCriteria`. It keeps `orderBy` to share the list's indexes. */
export const buildRosterCountQuery = ({ orgId, isGuest, statuses, tierId, expiresBy }) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['guest', '==', isGuest],
    ['status', 'in', statuses],
    ...(tierId ? [['tierId', '==', tierId]] : []),
    ...(expiresBy ? [['expiryDate', '<=', expiresBy]] : []),
  ],
  orderBy: [[expiresBy ? 'expiryDate' : 'sortName', 'asc']],
});

export const buildRosterQuery = (criteria) => ({ ...buildRosterCountQuery(criteria), limit: 40 });

/** `criteria.cursor` holds the sort field's value and the id of the previous page's last record. */
export function buildRosterExportQuery(criteria) {
  const query = buildRosterCountQuery(criteria);
  const orderBy = [...query.orderBy, ['__name__', 'asc']];
  return { ...query, orderBy, startAfter: criteria.cursor, limit: 500 };
}

export const buildRosterLogQuery = ({ orgId, userId }) => ({
  path: getRosterLogPath(orgId),
  where: userId ? [['userId', '==', userId]] : [],
  orderBy: [['createdAt', 'desc']],
  limit: 30,
});

export const buildLogByMemberQuery = ({ uid, limit }) => ({
  group: ROSTER_LOG,
  where: [['userId', '==', uid]],
  limit,
});

export const buildLogByActorQuery = ({ uid, limit }) => ({
  group: ROSTER_LOG,
  where: [['actorId', '==', uid]],
  limit,
});
