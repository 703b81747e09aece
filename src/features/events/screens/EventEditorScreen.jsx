import { getEventFormValues } from '@lapel/functions/shared/events/records';
import { useState } from 'react';
import { FallbackScreen } from '../../../components';
import { useActiveOrg } from '../../organizations';
import EventForm from '../components/editor/EventForm';
import { useEvent, useTicketTypes } from '../hooks/useEvent';
import { buildNewEventValues } from '../services/editorValues';
import { EVENT_UNAVAILABLE } from '../services/emptyStates';

function NewEventForm() {
  const { org } = useActiveOrg();
  const [defaultValues] = useState(() => buildNewEventValues(org.timezone, Date.now()));
  return <EventForm stored={null} defaultValues={defaultValues} />;
}

/** Remounting the form on newer values keeps the user's edited fields, which are in its draft. */
function StoredEventForm({ event, ticketTypes }) {
  const latestValues = getEventFormValues(event, ticketTypes);
  const [baseValues, setBaseValues] = useState(latestValues);
  const baseKey = JSON.stringify(baseValues);
  return (
    <EventForm
      key={baseKey}
      stored={{ event, ticketTypes }}
      defaultValues={baseValues}
      isOutdated={baseKey !== JSON.stringify(latestValues)}
      onReload={() => setBaseValues(latestValues)}
    />
  );
}

export default function EventEditorScreen({ route }) {
  const { orgId } = useActiveOrg();
  const eventId = route.params?.eventId;
  const event = useEvent({ orgId, eventId });
  const ticketTypes = useTicketTypes({ orgId, eventId });

  if (!eventId) return <NewEventForm />;
  if (event.data && ticketTypes.data) {
    return <StoredEventForm key={eventId} event={event.data} ticketTypes={ticketTypes.data} />;
  }
  return (
    <FallbackScreen
      title="Edit event"
      query={event.data ? ticketTypes : event}
      empty={EVENT_UNAVAILABLE}
    />
  );
}
