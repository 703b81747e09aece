import { toast, useCopyText, useDialogs } from '../../../components';
import { useOutbox } from '../../../data';

export function useRefusedChange({ id, text }) {
  const copyText = useCopyText();
  const dialogs = useDialogs();
  const outbox = useOutbox();

  async function discard() {
    const isSure = await dialogs.confirm({
      title: 'Discard this change?',
      message: "It exists only on this phone, so it can't be brought back.",
      action: 'Discard change',
      danger: true,
    });
    if (isSure) await outbox.discard(id);
  }

  return { copy: () => copyText(text), discard, retry: () => outbox.retry(id).catch(toast.error) };
}
