import { MAX_SESSIONS, MAX_SPEAKERS } from '../events/agenda.js';
import { getSessionsPath, getSpeakersPath, getStarsPath } from '../paths/events.js';

export const buildSessionsQuery = ({ orgId, eventId }) => ({
  path: getSessionsPath(orgId, eventId),
  orderBy: [['startAt', 'asc']],
  limit: MAX_SESSIONS,
});

export const buildSpeakersQuery = ({ orgId, eventId }) => ({
  path: getSpeakersPath(orgId, eventId),
  limit: MAX_SPEAKERS,
});

export const buildSpeakersByPhotoQuery = ({ photoUrl }) => ({
  group: 'speakers',
  where: [['photoUrl', '==', photoUrl]],
  limit: 1,
});

export const buildEventStarsQuery = ({ uid, eventId }) => ({
  path: getStarsPath(uid),
  where: [['eventId', '==', eventId]],
  limit: 2 * MAX_SESSIONS,
});

export const buildUserStarsQuery = ({ uid }) => ({ path: getStarsPath(uid), limit: 5000 });

export const storage = {
  sessions: { unindexed: ['description'] },
  speakers: { unindexed: ['bio'] },
};
