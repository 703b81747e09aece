import { isCheckInOpen } from '@lapel/functions/shared/checkin/admission';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, MenuRow, QueryView, Screen, Skeleton } from '../../../components';
import { useNow } from '../../../data';
import { EventSummary } from '../../tickets';
import ArrivalsSection from '../components/ArrivalsSection';
import EventLoader from '../components/EventLoader';
import ReportTotals from '../components/ReportTotals';
import SalesSection from '../components/SalesSection';
import TicketTypesSection from '../components/TicketTypesSection';
import { useAttendeeExport } from '../hooks/useAttendeeExport';
import { useSortedGuestList } from '../hooks/useGuestList';
import { NO_TICKETS } from '../services/emptyStates';

const TITLE = 'Sales and attendees';

export default function EventReportScreen({ route }) {
  return (
    <EventLoader title={TITLE} ids={route.params}>
      {(event) => <EventReport event={event} />}
    </EventLoader>
  );
}

function EventReport({ event }) {
  const ids = { orgId: event.orgId, eventId: event.id };
  const navigation = useNavigation();
  const now = useNow();
  const guestList = useSortedGuestList(event);
  const exportSeats = useAttendeeExport(event, guestList);

  return (
    <Screen
      title={TITLE}
      scroll
      offlineNote="These figures may be out of date."
      footer={
        isCheckInOpen(event, now) && (
          <Button
            icon="scan-outline"
            title="Scan tickets"
            onPress={() => navigation.navigate('CheckIn', ids)}
          />
        )
      }
    >
      <EventSummary event={event} />
      <QueryView
        query={guestList}
        empty={NO_TICKETS}
        skeleton={<Skeleton shape="card" count={2} />}
      >
        {(seats) => (
          <>
            <ReportTotals event={event} seats={seats} />
            <Card divided>
              <MenuRow
                icon="people-outline"
                title="Attendees"
                hint="Find, refund or cancel a ticket"
                onPress={() => navigation.navigate('Attendees', ids)}
              />
              <MenuRow
                icon="share-outline"
                title="Export as CSV"
                hint="Every ticket, with its price and check-in"
                onPress={() => exportSeats(seats)}
              />
            </Card>
            <ArrivalsSection event={event} seats={seats} />
            <SalesSection event={event} seats={seats} />
            <TicketTypesSection event={event} seats={seats} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
