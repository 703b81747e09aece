import { sessionSchema } from '@lapel/functions/shared/events/agenda';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { newId, useCommand } from '../../../data';
import { buildNewSessionValues, getSessionFormValues } from '../services/formValues';

/** `session` is undefined for a new one. */
export function useSessionForm({ event, sessions, session }) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saveCommand = useCommand('saveSession');
  const deleteCommand = useCommand('deleteSession');
  const [sessionId] = useState(() => session?.id ?? newId());
  const ids = { orgId: event.orgId, eventId: event.id, sessionId };
  const form = useSchemaForm({
    schema: sessionSchema,
    defaultValues: session
      ? getSessionFormValues(session, event.timezone)
      : buildNewSessionValues(event, sessions),
    draftKey: `session:${event.id}:${session?.id ?? 'new'}`,
  });

  const saveSession = form.submit(async (values) => {
    await saveCommand.run({ ...values, ...ids });
    navigation.goBack();
    toast.show('Session saved.');
  });

  async function deleteSession() {
    const isConfirmed = await confirm({
      title: 'Delete this session?',
      message: "It also leaves everyone's personal agenda.",
      action: 'Delete',
      danger: true,
    });
    if (!isConfirmed) return;
    await deleteCommand.run(ids);
    form.discard();
    navigation.popTo('Agenda', { orgId: event.orgId, eventId: event.id });
    toast.show('Session deleted.');
  }

  return {
    form,
    saveSession,
    deleteSession: () => deleteSession().catch(toast.error),
    isDeleting: deleteCommand.isBusy,
  };
}
