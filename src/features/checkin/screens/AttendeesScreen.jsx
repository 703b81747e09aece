import { isUpcoming } from '@lapel/functions/shared/events/status';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ChipBar, QueryList, Screen, SearchBar } from '../../../components';
import { useNow } from '../../../data';
import AttendeeRow from '../components/AttendeeRow';
import EventLoader from '../components/EventLoader';
import { useAttendeeExport } from '../hooks/useAttendeeExport';
import { useSortedGuestList } from '../hooks/useGuestList';
import { NO_ATTENDEES, NO_MATCHES } from '../services/emptyStates';
import { filterSeatsByStatus, searchSeats } from '../services/seats';

const TITLE = 'Attendees';
const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'checkedIn', label: 'Checked in' },
  { value: 'confirmed', label: 'Not checked in' },
  { value: 'refunded', label: 'Refunded' },
  { value: 'cancelled', label: 'Canceled' },
];

export default function AttendeesScreen({ route }) {
  return (
    <EventLoader title={TITLE} ids={route.params}>
      {(event) => <AttendeeList event={event} />}
    </EventLoader>
  );
}

function AttendeeList({ event }) {
  const { orgId, id: eventId } = event;
  const navigation = useNavigation();
  const now = useNow();
  const [text, setText] = useState('');
  const [status, setStatus] = useState(null);
  const guestList = useSortedGuestList(event);
  const exportSeats = useAttendeeExport(event, guestList);

  const seats = guestList.data;
  const matchingSeats = useMemo(() => {
    if (!seats) return undefined;
    return searchSeats(status ? filterSeatsByStatus(seats, status) : seats, text);
  }, [seats, status, text]);

  const openRegistration = ({ registrationId }) =>
    navigation.navigate('ManageRegistration', { orgId, registrationId });

  return (
    <Screen
      title={TITLE}
      actions={[
        {
          icon: 'share-outline',
          label: 'Export this list',
          disabled: !matchingSeats?.length,
          onPress: () => exportSeats(matchingSeats),
        },
      ]}
      top={
        <>
          <SearchBar placeholder="Search attendees" value={text} onChange={setText} />
          <ChipBar label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      fab={
        isUpcoming(event, now) && {
          icon: 'add',
          label: 'Issue a ticket',
          onPress: () => navigation.navigate('IssueTicket', { orgId, eventId }),
        }
      }
    >
      <QueryList
        query={{ ...guestList, data: matchingSeats }}
        row={AttendeeRow}
        rowProps={{ onPress: openRegistration }}
        empty={seats?.length ? NO_MATCHES : NO_ATTENDEES}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
