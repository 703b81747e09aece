import { isInProgress } from '@lapel/functions/shared/events/status';
import { View } from 'react-native';
import {
  ActionTiles,
  IconTile,
  LinkedText,
  Pill,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components';
import { useNow } from '../../../data';
import { ScheduleRow, useAddToCalendar } from '../../events';
import SpeakerRow from '../components/SpeakerRow';
import { useAgendaSession } from '../hooks/useAgenda';
import { useAgendaNavigation } from '../hooks/useAgendaNavigation';
import { useStars } from '../hooks/useStars';

const NOT_FOUND = {
  icon: 'list-outline',
  tone: 'neutral',
  title: 'This session is no longer on the agenda',
};

export default function SessionScreen({ route }) {
  const query = useAgendaSession(route.params);
  const { isStarred, toggleStar } = useStars(route.params);
  const { canEdit, openPresentation, openSessionEditor, openSpeaker } = useAgendaNavigation(
    route.params,
  );
  const addToCalendar = useAddToCalendar();
  const now = useNow();

  const editAction = {
    icon: 'create-outline',
    label: 'Edit session',
    onPress: () => openSessionEditor(route.params.sessionId),
  };

  function renderSession({ event, session }) {
    const { timezone, address } = event;
    const schedule = { startAt: session.startAt, endAt: session.endAt, timezone };
    const isScheduled = event.status === 'published' && now < session.endAt;
    const venueName = [session.room, event.venueName].filter(Boolean).join(', ');
    const actions = [
      {
        icon: isStarred(session) ? 'star' : 'star-outline',
        title: isStarred(session) ? 'On my agenda' : 'Add to my agenda',
        onPress: () => toggleStar(session),
      },
      isScheduled && {
        icon: 'calendar-outline',
        title: 'Add to calendar',
        onPress: () => addToCalendar({ ...session, timezone, venueName, address }),
      },
      session.presentationUrl && {
        icon: 'easel-outline',
        title: 'Presentation',
        onPress: () => openPresentation(session),
      },
    ];

    return (
      <>
        <Stack gap="sm">
          <Text variant="label" tone="accent">
            {event.title}
          </Text>
          <Text role="heading" variant="hero">
            {session.title}
          </Text>
          {isScheduled && isInProgress(session, now) && <Pill label="Happening now" />}
        </Stack>
        <View>
          <ScheduleRow schedule={schedule} now={now} />
          {session.room ? (
            <Row
              leading={<IconTile icon="location" />}
              title={session.room}
              subtitle={event.venueName}
              lines={3}
            />
          ) : null}
        </View>
        <ActionTiles actions={actions} />
        {session.description ? <LinkedText selectable text={session.description} /> : null}
        {session.speakers.length > 0 && (
          <Section title={session.speakers.length === 1 ? 'Speaker' : 'Speakers'}>
            {session.speakers.map((speaker) => (
              <SpeakerRow key={speaker.id} item={speaker} onOpen={openSpeaker} />
            ))}
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen scroll actions={[canEdit && query.data && editAction]}>
      <QueryView query={query} empty={NOT_FOUND}>
        {renderSession}
      </QueryView>
    </Screen>
  );
}
