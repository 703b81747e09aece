import { useState } from 'react';
import { toast, useDialogs } from '../../../components';
import { useCommand } from '../../../data';

const MUTE_AND_REMOVE = {
  value: 'muteAndRemove',
  label: 'Mute and remove the message',
  icon: 'trash-outline',
  danger: true,
};
const MUTE_ONLY = {
  value: 'mute',
  label: 'Mute in this room',
  hint: "They can read along, but can't post until you unmute them",
  icon: 'mic-off-outline',
};

/** `pendingAction` is 'remove', 'mute' or 'dismiss' while its command runs, and otherwise null. */
export function useReportActions(report) {
  const { confirm, choose } = useDialogs();
  const resolveCommand = useCommand('resolveReport');
  const [pendingAction, setPendingAction] = useState(null);
  const { senderName } = report.message;

  async function resolveReport(action, { successMessage, ...input }) {
    setPendingAction(action);
    try {
      await resolveCommand.run({ orgId: report.orgId, reportId: report.id, ...input });
      toast.show(successMessage);
    } catch (error) {
      toast.error(error);
    } finally {
      setPendingAction(null);
    }
  }

  async function removeMessage() {
    const isConfirmed = await confirm({
      title: 'Remove this message?',
      message: `Everyone will see "Message deleted" in its place. This can't be undone.`,
      action: 'Remove message',
      danger: true,
    });
    if (!isConfirmed) return;
    await resolveReport('remove', { removeMessage: true, successMessage: 'Message removed.' });
  }

  async function muteSender() {
    const options = report.isMessageRemoved ? [MUTE_ONLY] : [MUTE_ONLY, MUTE_AND_REMOVE];
    const choice = await choose({ title: `Mute ${senderName}?`, options });
    if (!choice) return;
    await resolveReport('mute', {
      muteSender: true,
      removeMessage: choice === MUTE_AND_REMOVE.value,
      successMessage: `${senderName} is muted in ${report.conversationName}.`,
    });
  }

  function dismissReport() {
    return resolveReport('dismiss', {
      successMessage: "Dismissed. You'll find it under Resolved.",
    });
  }

  return { pendingAction, removeMessage, muteSender, dismissReport };
}
