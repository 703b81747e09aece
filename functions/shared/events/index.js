// Seat counts, time status and visibility of an event record.
export { countEventSeatsLeft, countSeatsLeft } from './seats.js';
export {
  canViewEvent,
  hasEnded,
  hasTimeOrVenueChanged,
  isInProgress,
  isLiveRegistration,
  isPublicEvent,
  isUpcoming,
} from './status.js';
