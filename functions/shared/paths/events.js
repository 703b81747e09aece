import { eventPath, orgPath, userPath } from './core.js';

export const sessionsPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/sessions`;
export const sessionPath = (orgId, eventId, sessionId) =>
  `${sessionsPath(orgId, eventId)}/${sessionId}`;

export const speakersPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/speakers`;
export const speakerPath = (orgId, eventId, speakerId) =>
  `${speakersPath(orgId, eventId)}/${speakerId}`;

export const eventSearchPath = (orgId) => `${orgPath(orgId)}/eventSearch`;
export const eventSearchEntryPath = (orgId, eventId) => `${eventSearchPath(orgId)}/${eventId}`;

export const starsPath = (uid) => `${userPath(uid)}/starredSessions`;
export const starPath = (uid, eventId, sessionId) => `${starsPath(uid)}/${eventId}_${sessionId}`;
