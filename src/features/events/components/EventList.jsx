import { QueryList } from '../../../components';
import { useNow } from '../../../data';
import { buildListItems } from '../services/listItems';
import EventRow from './EventRow';

/** Lists `events` (a read result) by month. Other props go to `QueryList`. */
export default function EventList({ events, showsTickets, ...listProps }) {
  const now = useNow();
  return (
    <QueryList
      query={{ ...events, data: events.data && buildListItems(events.data, now) }}
      row={EventRow}
      rowProps={{ now, showsTicket: showsTickets }}
      {...listProps}
    />
  );
}
