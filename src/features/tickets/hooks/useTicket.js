import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { registrationPath } from '@lapel/functions/shared/paths/core';
import { useDocument } from '../../../data';
import { useMyRegistrations } from '../../events';

/**
 * Prefers the mirrored list, so a ticket that was never opened still works offline. `otherTickets`
 * are the person's other live registrations for the same event.
 */
export function useTicket(registrationId) {
  const list = useMyRegistrations();
  const registrations = list.data ?? [];
  const listed = registrations.find(({ id }) => id === registrationId);
  const document = useDocument(listed ? null : registrationPath(registrationId), { keep: true });
  const registration = listed ? { ...list, data: listed } : document;

  const { orgId, eventId } = registration.data ?? {};
  const otherTickets = registrations
    .filter((other) => other.orgId === orgId && other.eventId === eventId)
    .filter((other) => other.id !== registrationId && isLiveRegistration(other));

  return { registration, otherTickets };
}
