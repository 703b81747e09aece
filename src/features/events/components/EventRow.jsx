import { isLiveRegistration, isUpcoming } from '@lapel/functions/shared/events/status';
import { joinLabels } from '@lapel/functions/shared/text';
import { DateTile, GroupLabel, Pill, Row } from '../../../components';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { useEventRegistration } from '../hooks/useRegistrations';
import { formatStartTime, getEventBadge } from '../services/labels';
import TicketButton from './TicketButton';

export default function EventRow({ item: { event, groupLabel }, now, showsTicket }) {
  const openEvent = useOpenEvent();
  const registration = useEventRegistration({ orgId: event.orgId, eventId: event.id });
  const hasTicket = registration && isLiveRegistration(registration) && isUpcoming(event, now);

  return (
    <>
      {groupLabel && <GroupLabel>{groupLabel}</GroupLabel>}
      <Row
        leading={<DateTile date={event.startAt} timezone={event.timezone} caption="weekday" />}
        title={event.title}
        subtitle={joinLabels(formatStartTime(event), event.venueName)}
        lines={2}
        trailing={
          showsTicket && hasTicket ? (
            <TicketButton registration={registration} />
          ) : (
            <Pill {...getEventBadge(event, registration, now)} />
          )
        }
        onPress={() => openEvent(event)}
      />
    </>
  );
}
