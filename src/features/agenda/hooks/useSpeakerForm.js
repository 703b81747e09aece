import { speakerSchema } from '@lapel/functions/shared/events/agenda';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { newId, useCommand } from '../../../data';
import { getSpeakerFormValues } from '../services/formValues';

/** `speaker` is undefined for a new one, whose id the session editor may supply as `speakerId`. */
export function useSpeakerForm({ orgId, eventId, speakerId, speaker }) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saveCommand = useCommand('saveSpeaker');
  const deleteCommand = useCommand('deleteSpeaker');
  const [ids] = useState(() => ({ orgId, eventId, speakerId: speakerId ?? newId() }));
  const form = useSchemaForm({
    schema: speakerSchema,
    defaultValues: getSpeakerFormValues(speaker),
    draftKey: `speaker:${eventId}:${speaker?.id ?? 'new'}`,
  });

  const saveSpeaker = form.submit(async (values) => {
    await saveCommand.run({ ...values, ...ids });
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
    await deleteCommand.run(ids);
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
