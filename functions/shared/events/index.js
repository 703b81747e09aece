// Seat counts, time status and visibility of an event record.
export { countSeatsLeft } from './seats.js';
export {
  canViewEvent,
  hasEnded,
  hasTimeOrVenueChanged,
  isLiveRegistration,
  isPublicEvent,
  isUpcoming,
} from './status.js';
