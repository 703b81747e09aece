import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { formatDateTime } from '@lapel/functions/shared/format';
import { countOf } from '@lapel/functions/shared/text';
import { getTicketLink, isHold } from '@lapel/functions/shared/tickets/registration';
import { useEffect, useEffectEvent } from 'react';
import { Button, EmptyState, Notice, QueryView, Screen, Section } from '../../../components';
import { useNow } from '../../../data';
import { useAddToCalendar } from '../../events';
import { useAskForPush, useQuietLink } from '../../notifications';
import SeatPager from '../components/SeatPager';
import TicketCard from '../components/TicketCard';
import TicketRow from '../components/TicketRow';
import { useTicket } from '../hooks/useTicket';
import { useTicketMenu } from '../hooks/useTicketMenu';
import { describeEndReason } from '../services/labels';

const PUSH_REASON = "We'll remind you before the event starts, and tell you if it moves.";

export default function TicketScreen({ route, navigation }) {
  const { registrationId, isNew } = route.params;
  const { registration, otherTickets } = useTicket(registrationId);
  const ticket = registration.data;
  const openMenu = useTicketMenu(ticket);
  const addToCalendar = useAddToCalendar();
  const now = useNow();
  useQuietLink(getTicketLink(registrationId));

  const askForPush = useEffectEvent(useAskForPush());
  useEffect(() => {
    if (isNew) askForPush(PUSH_REASON);
  }, [isNew]);

  const isUsable = ticket && isLiveRegistration(ticket) && now < ticket.endAt;
  const openRegister = () =>
    navigation.replace('Register', { orgId: ticket.orgId, eventId: ticket.eventId });

  return (
    <Screen
      title="Ticket"
      scroll
      actions={[
        ticket && { icon: 'ellipsis-vertical', label: 'Ticket options', onPress: openMenu },
      ]}
      offlineNote={isUsable ? 'Your ticket still works.' : undefined}
      footer={
        isUsable && (
          <Button
            title="Add event to calendar"
            icon="calendar-outline"
            kind="tinted"
            onPress={() => addToCalendar({ ...ticket, title: ticket.eventTitle })}
          />
        )
      }
    >
      <QueryView query={registration}>
        {() => (
          <>
            {isUsable && ticket.movedFrom ? <MovedNotice ticket={ticket} /> : null}
            {isLiveRegistration(ticket) ? (
              <SeatPager registration={ticket} />
            ) : (
              <InactiveTicket registration={ticket} onResume={openRegister} />
            )}
            {otherTickets.length > 0 && (
              <Section title="Your other tickets">
                {otherTickets.map((other) => (
                  <TicketRow key={other.id} item={other} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MovedNotice({ ticket: { movedFrom, timezone } }) {
  const previousStart = formatDateTime(movedFrom, { timezone });
  return (
    <Notice tone="warning" message={`Moved from ${previousStart}. Your ticket is still valid.`} />
  );
}

function InactiveTicket({ registration, onResume }) {
  const explanation = isHold(registration)
    ? {
        icon: 'hourglass-outline',
        tone: 'warning',
        title: 'Waiting for payment',
        action: { title: 'Continue to payment', onPress: onResume },
      }
    : {
        icon: 'close-circle-outline',
        tone: 'neutral',
        title: 'This ticket is no longer valid',
        hint: describeEndReason(registration),
      };
  return (
    <TicketCard
      registration={registration}
      seatLabel={countOf(registration.quantity, 'ticket')}
      status={registration.status}
    >
      <EmptyState {...explanation} />
    </TicketCard>
  );
}
