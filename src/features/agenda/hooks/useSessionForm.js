import { sessionSchema } from '@lapel/functions/shared/events/agenda';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { buildNewSessionValues, getSessionFormValues } from '../services/formValues';

/** `session` is undefined for a new one. */
export function useSessionForm({ event, sessions, session }) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saveCommand = useCommand('saveSession');
  const deleteCommand = useCommand('deleteSession');
  const ids = { orgId: event.orgId, eventId: event.id };
  const form = useSchemaForm({
    schema: sessionSchema,
    defaultValues: session
      ? getSessionFormValues(session, event.timezone)
      : buildNewSessionValues(event, sessions),
    draftKey: `session:${event.id}:${session?.id ?? 'new'}`,
  });

  const saveSession = form.submit(async (values) => {
    const sessionId = session?.id ?? form.getRequestId(values);
    await saveCommand.run({ ...values, ...ids, sessionId });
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
    await deleteCommand.run({ ...ids, sessionId: session.id });
    form.discard();
    navigation.popTo('Agenda', ids);
    toast.show('Session deleted.');
  }

  return {
    form,
    saveSession,
    deleteSession: () => deleteSession().catch(toast.error),
    isDeleting: deleteCommand.isBusy,
  };
}
