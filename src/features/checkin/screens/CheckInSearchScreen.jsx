import { formatArrivalTime } from '@lapel/functions/shared/checkin/admission';
import { isUpcoming } from '@lapel/functions/shared/events/status';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, QueryList, Screen, SearchBar, useDialogs } from '../../../components';
import { useNow } from '../../../data';
import CheckInRow from '../components/CheckInRow';
import DoorFrame from '../components/DoorFrame';
import DoorStatus from '../components/DoorStatus';
import VerdictBanner from '../components/VerdictBanner';
import { useCheckIn } from '../hooks/useCheckIn';
import { useSortedGuestList } from '../hooks/useGuestList';
import { NO_ATTENDEES, NOT_ON_LIST } from '../services/emptyStates';
import { searchSeats } from '../services/seats';

const TITLE = 'Search by name';

export default function CheckInSearchScreen() {
  return <DoorFrame title={TITLE}>{(event) => <GuestSearch event={event} />}</DoorFrame>;
}

function GuestSearch({ event }) {
  const { orgId, id: eventId, timezone } = event;
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const now = useNow();
  const [text, setText] = useState('');
  const guestList = useSortedGuestList(event);
  const seats = guestList.data;
  const matchingSeats = useMemo(() => seats && searchSeats(seats, text), [seats, text]);
  const { verdict, checkInSeat, undoSeat, undoVerdict, clearVerdict } = useCheckIn(event, seats);

  function handleCheckIn(seat) {
    Keyboard.dismiss();
    checkInSeat(seat);
  }

  async function handleUndo(seat) {
    const arrivalTime = formatArrivalTime(seat.checkedInAt, { timezone, now });
    const isConfirmed = await confirm({
      title: 'Undo this check-in?',
      message: `${seat.attendeeName} was checked in ${arrivalTime}. The ticket will work again.`,
      action: 'Undo check-in',
    });
    if (isConfirmed) undoSeat(seat);
  }

  const emptyState = {
    ...(text ? NOT_ON_LIST : NO_ATTENDEES),
    action: isUpcoming(event, now) && {
      title: 'Issue a ticket',
      icon: 'ticket-outline',
      onPress: () => navigation.navigate('IssueTicket', { orgId, eventId }),
    },
  };

  return (
    <Screen
      title={TITLE}
      offlineNote="Check-ins sync later."
      top={
        <>
          <DoorStatus event={event} guestList={guestList} />
          <SearchBar
            autoFocus
            selectTextOnFocus
            placeholder="Name or email"
            value={text}
            onChange={setText}
            onFocus={clearVerdict}
          />
        </>
      }
      footer={
        <>
          {verdict && (
            <VerdictBanner verdict={verdict} onUndo={undoVerdict} onDismiss={clearVerdict} />
          )}
          <Button
            kind="tinted"
            icon="scan-outline"
            title="Scan tickets"
            onPress={() => navigation.popTo('CheckIn', { orgId, eventId })}
          />
        </>
      }
    >
      <QueryList
        query={{ ...guestList, data: matchingSeats }}
        row={CheckInRow}
        rowProps={{ timezone, now, onCheckIn: handleCheckIn, onUndo: handleUndo }}
        empty={emptyState}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
