import { speakerSchema } from '@lapel/functions/shared/events/agenda';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { getSpeakerFormValues } from '../services/formValues';

/** `speaker` is undefined for a new one, whose id the session editor may supply as `speakerId`. */
export function useSpeakerForm({ orgId, eventId, speakerId, speaker }) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saveCommand = useCommand('saveSpeaker');
  const deleteCommand = useCommand('deleteSpeaker');
  const form = useSchemaForm({
    schema: speakerSchema,
    defaultValues: getSpeakerFormValues(speaker),
    draftKey: `speaker:${eventId}:${speaker?.id ?? 'new'}`,
  });

  const saveSpeaker = form.submit(async (values) => {
    const savedId = speakerId ?? form.getRequestId(values);
    await saveCommand.run({ ...values, orgId, eventId, speakerId: savedId });
    navigation.goBack();
    toast.show('Speaker saved.');
  });

  async function deleteSpeaker() {
    const isConfirmed = await confirm({
      title: `Remove ${speaker.name}?`,
      message: 'Their sessions stay on the agenda.',
      action: 'Remove',
      danger: true,
    });
    if (!isConfirmed) return;
    await deleteCommand.run({ orgId, eventId, speakerId });
    form.discard();
    navigation.popTo('Speakers', { orgId, eventId });
    toast.show('Speaker removed.');
  }

  return {
    form,
    saveSpeaker,
    deleteSpeaker: () => deleteSpeaker().catch(toast.error),
    isDeleting: deleteCommand.isBusy,
  };
}
