import { isLiveRegistration } from '@lapel/functions/shared/events/status';

export const isHold = (registration) => registration.status === 'pendingPayment';

/** The registration that represents the user at an event: a live one, else a hold, else null. */
export function findRegistration(registrations, { orgId, eventId }) {
  const matches = registrations.filter(
    (registration) => registration.orgId === orgId && registration.eventId === eventId,
  );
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
