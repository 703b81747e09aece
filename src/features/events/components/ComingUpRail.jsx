import { useNow } from '../../../data';
import { useUpcomingEvents } from '../hooks/useEventLists';
import { useMyRegistrations } from '../hooks/useRegistrations';
import { formatOffer } from '../services/labels';
import { findRegistration, selectSuggestions } from '../services/registrations';
import EventRail from './EventRail';

const MAX_TILES = 8;

/**
 * The active organization's next events. Renders nothing when there are none. With
 * `prefersSuggestions`, started and registered events are shown only when there are no others.
 */
export default function ComingUpRail({ prefersSuggestions }) {
  const { data: upcomingEvents = [] } = useUpcomingEvents();
  const { data: registrations = [] } = useMyRegistrations();
  const now = useNow();
  if (upcomingEvents.length === 0) return null;

  const suggestions = selectSuggestions(upcomingEvents, registrations, now);
  const events = prefersSuggestions && suggestions.length > 0 ? suggestions : upcomingEvents;

  function getCaption(event) {
    const registration = findRegistration(registrations, { orgId: event.orgId, eventId: event.id });
    return formatOffer(event, registration, now);
  }

  return (
    <EventRail title="Coming up" events={events.slice(0, MAX_TILES)} getCaption={getCaption} />
  );
}
