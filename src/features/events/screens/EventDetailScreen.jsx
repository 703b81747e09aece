import { isLiveRegistration, isUpcoming } from '@lapel/functions/shared/events/status';
import { IconButton, QueryView, Screen, Skeleton } from '../../../components';
import { isRefusal, useNow } from '../../../data';
import DraftActions from '../components/DraftActions';
import EventOverview from '../components/EventOverview';
import EventShortcuts from '../components/EventShortcuts';
import EventTickets from '../components/EventTickets';
import RegisterButton from '../components/RegisterButton';
import StaffMenu from '../components/StaffMenu';
import { useEvent, useKeepEventOffline, usePublicView } from '../hooks/useEvent';
import { useEventAccess } from '../hooks/useEventAccess';
import { useOpenRegistration } from '../hooks/useOpenRegistration';
import { useMyRegistrations } from '../hooks/useRegistrations';
import { useShareEvent } from '../hooks/useShareEvent';
import { EVENT_UNAVAILABLE } from '../services/emptyStates';
import { filterByEvent, findRegistration } from '../services/registrations';

export default function EventDetailScreen({ route }) {
  const ids = { orgId: route.params.orgId, eventId: route.params.eventId };
  const now = useNow();
  const query = useEvent(ids);
  const host = usePublicView(ids, 'org');
  const { isStaff } = useEventAccess(ids.orgId);
  const { data: registrations = [] } = useMyRegistrations();
  const { openRegistration, isJoining } = useOpenRegistration(ids);
  const shareEvent = useShareEvent();

  const event = query.data;
  const liveRegistrations = filterByEvent(registrations, ids).filter(isLiveRegistration);
  const hasTicket = liveRegistrations.length > 0;
  useKeepEventOffline(ids, hasTicket);

  if (!event) {
    // The rules deny a missing event and a hidden one alike, and a retry changes neither.
    const fallbackQuery = isRefusal(query.error) ? { data: null } : query;
    return (
      <Screen scroll>
        <QueryView
          query={fallbackQuery}
          empty={EVENT_UNAVAILABLE}
          skeleton={<Skeleton shape="card" count={2} />}
        />
      </Screen>
    );
  }

  function renderFooter() {
    if (event.status === 'draft') return <DraftActions event={event} />;
    if (!isUpcoming(event, now)) return null;
    return (
      <RegisterButton
        event={event}
        registration={findRegistration(registrations, ids)}
        now={now}
        isBusy={isJoining}
        onRegister={openRegistration}
      />
    );
  }

  return (
    <Screen
      scroll
      actions={
        <>
          {event.status !== 'draft' && (
            <IconButton icon="share-outline" label="Share" onPress={() => shareEvent(event)} />
          )}
          {isStaff && <StaffMenu event={event} />}
        </>
      }
      footer={renderFooter()}
    >
      <EventOverview event={event} hostName={host?.data?.name} now={now}>
        <EventShortcuts event={event} hasTicket={hasTicket} />
      </EventOverview>
      <EventTickets
        event={event}
        registrations={liveRegistrations}
        now={now}
        onRegister={openRegistration}
      />
    </Screen>
  );
}
