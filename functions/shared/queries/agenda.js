import { MAX_SESSIONS, MAX_SPEAKERS } from '../events/agenda.js';
import { sessionsPath, speakersPath, starsPath } from '../paths/events.js';

export const sessionsOf = ({ orgId, eventId }) => ({
  path: sessionsPath(orgId, eventId),
  orderBy: [['startAt', 'asc']],
  limit: MAX_SESSIONS,
});

export const speakersOf = ({ orgId, eventId }) => ({
  path: speakersPath(orgId, eventId),
  limit: MAX_SPEAKERS,
});

export const speakersWithPhoto = ({ photoUrl }) => ({
  group: 'speakers',
  where: [['photoUrl', '==', photoUrl]],
  limit: 1,
});

export const starsAt = ({ uid, eventId }) => ({
  path: starsPath(uid),
  where: [['eventId', '==', eventId]],
  limit: 2 * MAX_SESSIONS,
});

export const allStarsOf = ({ uid }) => ({ path: starsPath(uid), limit: 5000 });

export const storage = {
  sessions: { unindexed: ['description'] },
  speakers: { unindexed: ['bio'] },
};
