import { toast, useDialogs } from '../../../components';
import { useCommand } from '../../../data';

const RESET_WARNING = 'Links you have sent and codes you have printed will stop working.';

/** These commands run online only: the user must know that access has really ended. */
export function useSharingControls() {
  const { confirm } = useDialogs();
  const resetCommand = useCommand('resetCardLink');
  const stopCommand = useCommand('stopSharingCard');
  const resumeCommand = useCommand('resumeSharingCard');

  async function resetLink(token) {
    const isConfirmed = await confirm({
      title: "Reset your card's link?",
      message: `${RESET_WARNING} People who have your card in Lapel keep it.`,
      action: 'Reset link',
      danger: true,
    });
    if (!isConfirmed) return;
    await resetCommand.run({ token });
    toast.show('Your new link and code are ready.');
  }

  async function stopSharing({ holderId, name }) {
    const isConfirmed = await confirm({
      title: `Stop sharing with ${name}?`,
      message: `They lose your details and can't scan your card again. Your link is reset too. ${RESET_WARNING}`,
      action: 'Stop sharing',
      danger: true,
    });
    if (!isConfirmed) return;
    await stopCommand.run({ holderId });
    toast.show(`${name} no longer has your card.`);
  }

  async function resumeSharing({ holderId, name }) {
    const isConfirmed = await confirm({
      title: `Share with ${name} again?`,
      message: 'They get your card as it is now, and its updates.',
      action: 'Share again',
    });
    if (!isConfirmed) return;
    await resumeCommand.run({ holderId });
    toast.show(`${name} has your card again.`);
  }

  return {
    isBusy: resetCommand.isBusy || stopCommand.isBusy || resumeCommand.isBusy,
    resetLink: (token) => resetLink(token).catch(toast.error),
    stopSharing: (holder) => stopSharing(holder).catch(toast.error),
    resumeSharing: (holder) => resumeSharing(holder).catch(toast.error),
  };
}
