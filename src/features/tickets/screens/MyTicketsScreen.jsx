import { isHold } from '@lapel/functions/shared/tickets/registration';
import { QueryList, Screen } from '../../../components';
import { useMyRegistrations } from '../../events';
import TicketRow from '../components/TicketRow';

const EMPTY_STATE = {
  icon: 'ticket-outline',
  title: 'No tickets yet',
  hint: 'Register for an event and your ticket appears here, ready for the door.',
};

export default function MyTicketsScreen() {
  const registrations = useMyRegistrations();
  // A hold that ended unpaid was never a ticket.
  const tickets = registrations.data?.filter((record) => record.confirmedAt || isHold(record));
  return (
    <Screen title="My tickets" offlineNote="Your tickets still work.">
      <QueryList query={{ ...registrations, data: tickets }} row={TicketRow} empty={EMPTY_STATE} />
    </Screen>
  );
}
