import { MEMBERSHIPS } from '../paths/core.js';
import { getMemberOffersPath, MEMBER_OFFERS } from '../paths/member-import.js';

export const OFFER_PAGE_SIZE = 30;

export const storage = { [MEMBER_OFFERS]: { searchable: true } };

export const buildOffersByEmailQuery = ({ email, status }) => ({
  group: MEMBER_OFFERS,
  where: [['email', '==', email], ...(status ? [['status', '==', status]] : [])],
  limit: 100,
});

export const buildOrgOffersQuery = ({ orgId, status, cursor }) => ({
  path: getMemberOffersPath(orgId),
  where: [['status', '==', status]],
  orderBy: [['sortKey', 'asc']],
  startAfter: [cursor],
  limit: OFFER_PAGE_SIZE,
});

export const buildNumberRangeQuery = ({ orgId, min, max }) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['memberNumber', '>=', min],
    ['memberNumber', '<=', max],
  ],
  limit: 100,
});

/** `memberNumbers` holds at most 30 values. */
export const buildNumberHoldersQuery = ({ orgId, memberNumbers }) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['memberNumber', 'in', memberNumbers],
  ],
  limit: 60,
});
