import { hasSeatsOnSale } from '@lapel/functions/shared/events/seats';
import { isUpcoming } from '@lapel/functions/shared/events/status';
import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow, QueryView, Section } from '../../../components';
import { useTicketTypes } from '../hooks/useEvent';
import TicketTypeList from './TicketTypeList';

const NO_TICKET_TYPES = {
  icon: 'ticket-outline',
  title: 'No ticket types yet',
  hint: 'Edit the event to add one, free or paid.',
};

/** The user's live `registrations` for `event`, and the ticket types on offer. */
export default function EventTickets({ event, registrations, now, onRegister }) {
  const navigation = useNavigation();
  const isOffered = isUpcoming(event, now) || event.status === 'draft';
  const ticketTypes = useTicketTypes({ orgId: event.orgId, eventId: isOffered ? event.id : null });
  const canBuyMore = registrations.length > 0 && hasSeatsOnSale(event, now);

  return (
    <>
      {registrations.length > 0 && (
        <Section title="Your tickets">
          <Card divided>
            {registrations.map(({ id, ticketTypeName, quantity, attendeeName }) => (
              <MenuRow
                key={id}
                icon="ticket-outline"
                title={ticketTypeName}
                hint={`${countOf(quantity, 'seat')} · ${attendeeName}`}
                onPress={() => navigation.navigate('Ticket', { registrationId: id })}
              />
            ))}
          </Card>
        </Section>
      )}
      {isOffered && (
        <Section
          title="Tickets"
          action={
            canBuyMore && { title: 'Get more', label: 'Get more tickets', onPress: onRegister }
          }
        >
          <QueryView compact query={ticketTypes} empty={NO_TICKET_TYPES}>
            {(types) => <TicketTypeList event={event} ticketTypes={types} now={now} />}
          </QueryView>
        </Section>
      )}
    </>
  );
}
