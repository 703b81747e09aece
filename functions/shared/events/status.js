import { isAffiliated, isStaff } from '../membership.js';

const TIME_AND_VENUE_FIELDS = ['startAt', 'endAt', 'venueName', 'address'];
const SCHEDULE_FIELDS = ['startAt', 'endAt', 'timezone'];

// These compare `endAt` with `now`, because the sweep sets `status: 'ended'` up to a minute late.
export const isUpcoming = (event, now) => event.status === 'published' && now < event.endAt;

export const hasEnded = (event, now) =>
  event.status === 'ended' || (event.status === 'published' && now >= event.endAt);

/** Accepts any record with `startAt` and `endAt`: an event, a session or a registration. */
export const isInProgress = ({ startAt, endAt }, now) => startAt <= now && now < endAt;

export const isLiveRegistration = ({ status }) => status === 'confirmed' || status === 'checkedIn';

/** Mirrors the read rule in rules/events.rules. */
export function canViewEvent(membership, event) {
  if (isStaff(membership)) return true;
  if (!isAffiliated(membership) || event.status === 'draft') return false;
  return !membership.guest || event.openToGuests || membership.eventIds.includes(event.id);
}

/** Whether anyone with the link may read `event`, which may be null. */
export const isPublicEvent = (event) => Boolean(event?.openToGuests) && event.status !== 'draft';

// `valueOf` compares Dates by their instant and leaves numbers and strings unchanged.
const hasAnyFieldChanged = (before, after, fields) =>
  fields.some((field) => before[field].valueOf() !== after[field].valueOf());

/** Whether registrants must be notified of the change from `before` to `after`. */
export const hasTimeOrVenueChanged = (before, after) =>
  hasAnyFieldChanged(before, after, TIME_AND_VENUE_FIELDS);

export const hasScheduleChanged = (before, after) =>
  hasAnyFieldChanged(before, after, SCHEDULE_FIELDS);
