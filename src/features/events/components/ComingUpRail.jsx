import { useUpcomingEvents } from '../hooks/useEventLists';
import { useMyRegistrations } from '../hooks/useRegistrations';
import { formatOffer } from '../services/labels';
import { findRegistration } from '../services/registrations';
import EventRail from './EventRail';

const MAX_TILES = 8;

/** The active organization's next events. Renders nothing when there are none. */
export default function ComingUpRail() {
  const { data: events = [] } = useUpcomingEvents();
  const { data: registrations = [] } = useMyRegistrations();
  if (events.length === 0) return null;

  function getCaption(event, now) {
    const registration = findRegistration(registrations, { orgId: event.orgId, eventId: event.id });
    return formatOffer(event, registration, now);
  }

  return (
    <EventRail title="Coming up" events={events.slice(0, MAX_TILES)} getCaption={getCaption} />
  );
}
