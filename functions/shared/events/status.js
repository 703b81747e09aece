import { isAffiliated, isStaff } from '../membership.js';

// These go by the clock, since the sweep marks an event ended up to a minute late.
export const isUpcoming = (event, now) => event.status === 'published' && now < event.endAt;

export const hasEnded = (event, now) =>
  event.status === 'ended' || (event.status === 'published' && now >= event.endAt);

/** For anything with a start and an end: an event, a session or a registration. */
export const isInProgress = ({ startAt, endAt }, now) => startAt <= now && now < endAt;

export const isLiveRegistration = ({ status }) => status === 'confirmed' || status === 'checkedIn';

/** The same answer as rules/events.rules. */
export function canViewEvent(membership, event) {
  if (isStaff(membership)) return true;
  if (!isAffiliated(membership) || event.status === 'draft') return false;
  return !membership.guest || event.openToGuests || membership.eventIds.includes(event.id);
}

/** Anyone with its link may read it. */
export const isPublicEvent = (event) => Boolean(event?.openToGuests) && event.status !== 'draft';

const TIME_AND_VENUE_FIELDS = ['startAt', 'endAt', 'venueName', 'address'];

/** Whether registrants would need to be told. */
export const hasTimeOrVenueChanged = (before, after) =>
  TIME_AND_VENUE_FIELDS.some((field) => before[field].valueOf() !== after[field].valueOf());
