import { joinLabels } from '@lapel/functions/shared/text';
import { Avatar, LinkedText, QueryView, Screen, Section, Stack, Text } from '../../../components';
import { useNow } from '../../../data';
import SessionRow from '../components/SessionRow';
import { useSpeaker } from '../hooks/useAgenda';
import { useAgendaNavigation } from '../hooks/useAgendaNavigation';
import { useStars } from '../hooks/useStars';
import { buildAgendaItems } from '../services/agendaItems';

const NOT_FOUND = {
  icon: 'mic-outline',
  tone: 'neutral',
  title: 'This speaker is no longer on the program',
};

export default function SpeakerScreen({ route }) {
  const query = useSpeaker(route.params);
  const stars = useStars(route.params);
  const agendaNavigation = useAgendaNavigation(route.params);
  const now = useNow();

  const editAction = {
    icon: 'create-outline',
    label: 'Edit speaker',
    onPress: () => agendaNavigation.openSpeakerEditor(route.params.speakerId),
  };

  function renderSpeaker({ event, speaker, sessions }) {
    const position = joinLabels(speaker.jobTitle, speaker.company);
    return (
      <>
        <Stack align="center">
          <Avatar id={speaker.id} name={speaker.name} photoUrl={speaker.photoUrl} size={104} />
          <Stack gap={2}>
            <Text role="heading" variant="title" align="center">
              {speaker.name}
            </Text>
            {position ? (
              <Text tone="secondary" align="center">
                {position}
              </Text>
            ) : null}
          </Stack>
        </Stack>
        {speaker.bio ? <LinkedText selectable text={speaker.bio} /> : null}
        {sessions.length > 0 && (
          <Section title="Sessions">
            {buildAgendaItems(sessions, event.timezone).map((item) => (
              <SessionRow
                key={item.id}
                item={item}
                event={event}
                now={now}
                stars={stars}
                agendaNavigation={agendaNavigation}
              />
            ))}
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen scroll actions={[agendaNavigation.canEdit && query.data && editAction]}>
      <QueryView query={query} empty={NOT_FOUND}>
        {renderSpeaker}
      </QueryView>
    </Screen>
  );
}
