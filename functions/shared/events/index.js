// What an event's record means: its seats, its place in time and who may see it.
export { eventSeatsLeft, seatsLeft } from './seats.js';
export { hasEnded, isLiveRegistration, isUnderWay, isUpcoming, seesEvent } from './status.js';
