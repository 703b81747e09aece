import { REGISTRATIONS } from '../paths/core.js';
import { getSeatsPath } from '../paths/tickets.js';

export const buildSeatByTokenQuery = ({ orgId, eventId, tokenHash }) => ({
  path: getSeatsPath(orgId, eventId),
  where: [['tokenHash', '==', tokenHash]],
  limit: 1,
});

export const buildSeatsCheckedInByQuery = ({ uid, limit }) => ({
  group: 'seats',
  where: [['checkedInBy', '==', uid]],
  limit,
});

export const buildRegistrationsCheckedInByQuery = ({ uid, limit }) => ({
  path: REGISTRATIONS,
  where: [['checkedInBy', '==', uid]],
  limit,
});
