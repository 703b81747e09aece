import { GroupLabel, QueryList, Screen } from '../../../components';
import { useNow } from '../../../data';
import { useMyRegistrations } from '../../events';
import TicketRow from '../components/TicketRow';
import { buildTicketList } from '../services/ticketList';

const EMPTY_STATE = {
  icon: 'ticket-outline',
  title: 'No tickets yet',
  hint: 'Register for an event and your ticket appears here, ready for the door.',
};

export default function MyTicketsScreen() {
  const registrations = useMyRegistrations();
  const now = useNow();
  const tickets = registrations.data && buildTicketList(registrations.data, now);
  return (
    <Screen title="My tickets" offlineNote="Your tickets still work.">
      <QueryList
        query={{ ...registrations, data: tickets }}
        row={GroupedTicketRow}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
}

function GroupedTicketRow({ item }) {
  return (
    <>
      {item.groupLabel && <GroupLabel>{item.groupLabel}</GroupLabel>}
      <TicketRow item={item} />
    </>
  );
}
