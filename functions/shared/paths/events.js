import { eventPath, orgPath, userPath } from './core.js';

export const getSessionsPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/sessions`;
export const getSessionPath = (orgId, eventId, sessionId) =>
  `${getSessionsPath(orgId, eventId)}/${sessionId}`;

export const getSpeakersPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/speakers`;
export const getSpeakerPath = (orgId, eventId, speakerId) =>
  `${getSpeakersPath(orgId, eventId)}/${speakerId}`;

export const getEventSearchPath = (orgId) => `${orgPath(orgId)}/eventSearch`;
export const getEventSearchEntryPath = (orgId, eventId) =>
  `${getEventSearchPath(orgId)}/${eventId}`;

export const getStarsPath = (uid) => `${userPath(uid)}/starredSessions`;
export const getStarPath = (uid, eventId, sessionId) =>
  `${getStarsPath(uid)}/${eventId}_${sessionId}`;
