import {
  MAX_SESSION_DESCRIPTION_LENGTH,
  MAX_SESSION_TITLE_LENGTH,
} from '@lapel/functions/shared/events/agenda';
import { getScheduleFields } from '@lapel/functions/shared/events/schema';
import { useWatch } from 'react-hook-form';
import {
  Columns,
  DateField,
  FallbackScreen,
  FormField,
  Screen,
  Stack,
  SubmitButton,
  TimeField,
} from '../../../components';
import { DiscardButton } from '../../events';
import SpeakersField from '../components/SpeakersField';
import { useAgenda } from '../hooks/useAgenda';
import { useAgendaNavigation } from '../hooks/useAgendaNavigation';
import { useSessionForm } from '../hooks/useSessionForm';
import { shiftEndTime } from '../services/formValues';

function SessionForm({ event, sessions, speakers, session }) {
  const { form, saveSession, deleteSession, isDeleting } = useSessionForm({
    event,
    sessions,
    session,
  });
  const { openSpeakerEditor } = useAgendaNavigation({ orgId: event.orgId, eventId: event.id });
  const [startTime, endTime] = useWatch({ control: form.control, name: ['startTime', 'endTime'] });
  const { startDate, endDate, timezone } = getScheduleFields(event);

  function handleStartChange(nextStartTime) {
    const nextEndTime = shiftEndTime({ startTime, endTime }, nextStartTime);
    form.setValue('endTime', nextEndTime, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      scroll
      title={session ? 'Edit session' : 'New session'}
      actions={[
        session && {
          icon: 'trash-outline',
          label: 'Delete session',
          disabled: isDeleting,
          onPress: deleteSession,
        },
      ]}
      footer={<SubmitButton form={form} title="Save session" onPress={saveSession} />}
    >
      <Stack gap="xl">
        <FormField
          form={form}
          name="title"
          label="Title"
          placeholder="A talk, a workshop or a break"
          maxLength={MAX_SESSION_TITLE_LENGTH}
        />
        <FormField
          form={form}
          name="date"
          as={DateField}
          label="Day"
          hint="Days and times are the venue's."
          min={startDate}
          max={endDate}
          timezone={timezone}
        />
        <Columns gap="lg">
          <FormField
            form={form}
            name="startTime"
            as={TimeField}
            label="Start time"
            onChange={handleStartChange}
          />
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label="End time"
            onChange={() => form.trigger('endTime')}
          />
        </Columns>
        <FormField form={form} name="room" label="Room" placeholder="Optional" />
        <FormField
          form={form}
          name="speakerIds"
          as={SpeakersField}
          label="Speakers"
          speakers={speakers}
          onCreate={openSpeakerEditor}
        />
        <FormField
          form={form}
          name="description"
          label="Description"
          placeholder="Optional"
          maxLength={MAX_SESSION_DESCRIPTION_LENGTH}
          multiline
        />
        <FormField
          form={form}
          name="presentationUrl"
          label="Presentation link"
          placeholder="https://"
          hint="Slides or a PDF. It isn't shown on the event's public page."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DiscardButton form={form} />
      </Stack>
    </Screen>
  );
}

export default function SessionEditorScreen({ route }) {
  const agenda = useAgenda(route.params);
  if (!agenda.data) {
    return <FallbackScreen title="Session" query={agenda} />;
  }
  const session = agenda.data.sessions.find(({ id }) => id === route.params.sessionId);
  return <SessionForm {...agenda.data} session={session} />;
}
