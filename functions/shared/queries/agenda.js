import { MAX_SESSIONS, MAX_SPEAKERS } from '../events/agenda.js';
import { getSessionsPath, getSpeakersPath, getStarsPath } from '../paths/events.js';

export const buildSessionsQuery = ({ orgId, eventId }) => ({
  path: getSessionsPath(orgId, eventId),
  orderBy: [['startAt', 'asc']],
  limit: MAX_SESSIONS,
});

export const buildSpeakerSessionsQuery = ({ orgId, eventId, speakerId }) => ({
  path: getSessionsPath(orgId, eventId),
  where: [['speakerIds', 'array-contains', speakerId]],
  limit: MAX_SESSIONS,
});

export const buildSpeakersQuery = ({ orgId, eventId }) => ({
  path: getSpeakersPath(orgId, eventId),
  limit: MAX_SPEAKERS,
});

export const buildSpeakersByPhotoQuery = ({ orgId, photoUrl }) => ({
  group: 'speakers',
  where: [
    ['orgId', '==', orgId],
    ['photoUrl', '==', photoUrl],
  ],
  limit: 1,
});

export const buildEventStarsQuery = ({ uid, eventId }) => ({
  path: getStarsPath(uid),
  where: [['eventId', '==', eventId]],
  limit: 2 * MAX_SESSIONS,
});

export const buildUserStarsQuery = ({ uid, limit }) => ({ path: getStarsPath(uid), limit });

export const storage = {
  sessions: { unindexed: ['description'] },
  speakers: { unindexed: ['bio'] },
};
