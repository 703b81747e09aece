import { REGISTRATIONS } from '../paths/core.js';
import { MAX_REGISTRATIONS_PER_PERSON } from '../tickets/limits.js';

const buildEventFilters = (orgId, eventId) => [
  ['orgId', '==', orgId],
  ['eventId', '==', eventId],
];

/** `userIds` holds at most 30 values, which is Firestore's limit for `in`. */
export const buildBuyerRegistrationsQuery = ({ orgId, eventId, userIds }) => ({
  path: REGISTRATIONS,
  where: [...buildEventFilters(orgId, eventId), ['userId', 'in', userIds]],
  limit: userIds.length * MAX_REGISTRATIONS_PER_PERSON,
});

export const buildEventRegistrationsQuery = ({ orgId, eventId, afterId, limit }) => ({
  path: REGISTRATIONS,
  where: buildEventFilters(orgId, eventId),
  orderBy: [['__name__', 'asc']],
  startAfter: [afterId],
  limit,
});

/** `holdExpiresAt` is null unless the status is pendingPayment. `event` narrows the query. */
export const buildExpiredHoldsQuery = ({ now, event }) => ({
  path: REGISTRATIONS,
  where: [
    ...(event ? buildEventFilters(event.orgId, event.eventId) : []),
    ['holdExpiresAt', '<=', now],
  ],
  limit: 400,
});

export const buildRegistrationsByUserQuery = ({ uid, limit }) => ({
  path: REGISTRATIONS,
  where: [['userId', '==', uid]],
  limit,
});

export const storage = { registrations: { unindexed: ['seats', 'qrToken'] } };
