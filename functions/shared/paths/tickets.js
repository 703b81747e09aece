import { eventPath } from './core.js';

export const getSeatId = (registrationId, seatIndex) => `${registrationId}_${seatIndex}`;

export const getSeatsPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/seats`;
export const getSeatPath = (orgId, eventId, seatId) => `${getSeatsPath(orgId, eventId)}/${seatId}`;
