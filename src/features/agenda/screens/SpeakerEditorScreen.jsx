import { MAX_BIO_LENGTH } from '@lapel/functions/shared/events/agenda';
import {
  FallbackScreen,
  FormField,
  PhotoField,
  Screen,
  Stack,
  SubmitButton,
} from '../../../components';
import { DiscardButton, useSpeakers } from '../../events';
import { useSpeakerForm } from '../hooks/useSpeakerForm';

function SpeakerForm({ orgId, eventId, speakerId, speaker }) {
  const { form, saveSpeaker, deleteSpeaker, isDeleting } = useSpeakerForm({
    orgId,
    eventId,
    speakerId,
    speaker,
  });
  return (
    <Screen
      scroll
      title={speaker ? 'Edit speaker' : 'New speaker'}
      actions={[
        speaker && {
          icon: 'trash-outline',
          label: 'Remove speaker',
          disabled: isDeleting,
          onPress: deleteSpeaker,
        },
      ]}
      footer={<SubmitButton form={form} title="Save speaker" onPress={saveSpeaker} />}
    >
      <Stack gap="xl">
        <FormField
          form={form}
          name="photoUrl"
          as={PhotoField}
          label="Photo"
          use="speaker"
          orgId={orgId}
        />
        <FormField
          form={form}
          name="name"
          label="Name"
          maxLength={80}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="jobTitle"
          label="Job title"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="company"
          label="Company"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="bio"
          label="Biography"
          placeholder="A few lines about their work"
          maxLength={MAX_BIO_LENGTH}
          multiline
          minLines={3}
        />
        <DiscardButton form={form} />
      </Stack>
    </Screen>
  );
}

export default function SpeakerEditorScreen({ route }) {
  const { orgId, eventId, speakerId } = route.params;
  const speakers = useSpeakers({ orgId, eventId });
  if (!speakers.data) {
    return <FallbackScreen title="Speaker" query={speakers} />;
  }
  const speaker = speakers.data.find(({ id }) => id === speakerId);
  return <SpeakerForm orgId={orgId} eventId={eventId} speakerId={speakerId} speaker={speaker} />;
}
