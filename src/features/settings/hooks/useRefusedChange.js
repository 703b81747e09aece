import { toast, useDialogs } from '../../../components';
import { useDevice, useOutbox } from '../../../data';

export function useRefusedChange({ id, text }) {
  const { clipboard } = useDevice();
  const dialogs = useDialogs();
  const outbox = useOutbox();

  async function copy() {
    await clipboard.copy(text);
    toast.show('Copied.');
  }

  async function discard() {
    const isSure = await dialogs.confirm({
      title: 'Discard this change?',
      message: "It exists only on this phone, so it can't be brought back.",
      action: 'Discard change',
      danger: true,
    });
    if (isSure) await outbox.discard(id);
  }

  return { copy, discard, retry: () => outbox.retry(id).catch(toast.error) };
}
