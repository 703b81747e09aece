import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { isHold } from '@lapel/functions/shared/tickets/registration';

export const filterByEvent = (registrations, { orgId, eventId }) =>
  registrations.filter(
    (registration) => registration.orgId === orgId && registration.eventId === eventId,
  );

/** The registration that represents the user at an event: a live one, else a hold, else null. */
export function findRegistration(registrations, ids) {
  const matches = filterByEvent(registrations, ids);
  return matches.find(isLiveRegistration) ?? matches.find(isHold) ?? null;
}

/** The live registration in `orgId` that starts first among those not ended at `now`, or null. */
export function findNextRegistration(registrations, orgId, now) {
  const candidates = registrations
    .filter(isLiveRegistration)
    .filter((registration) => registration.orgId === orgId && now < registration.endAt)
    .sort((a, b) => a.startAt - b.startAt);
  return candidates[0] ?? null;
}

/** The `events` worth suggesting: not started at `now`, and with no registration or hold. */
export function selectSuggestions(events, registrations, now) {
  return events
    .filter((event) => now < event.startAt)
    .filter((event) => !findRegistration(registrations, { orgId: event.orgId, eventId: event.id }));
}
