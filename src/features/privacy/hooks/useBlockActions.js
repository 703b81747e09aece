import { blockPath } from '@lapel/functions/shared/paths/core';
import { toast, useDialogs } from '../../../components';
import { removeChange, SERVER_TIME, setChange, useData } from '../../../data';

/** `blockPerson` asks for confirmation. Both actions resolve true once the change is queued. */
export function useBlockActions() {
  const data = useData();
  const { confirm } = useDialogs();

  async function saveChange(change, { label, successMessage }) {
    try {
      await data.write([change], { label });
      toast.show(successMessage);
      return true;
    } catch (error) {
      toast.error(error);
      return false;
    }
  }

  async function blockPerson({ userId, name }) {
    const isConfirmed = await confirm({
      title: `Block ${name}?`,
      message:
        "You won't see each other in the directory or in messages, and card sharing between you stops. They won't be notified.",
      action: 'Block',
      danger: true,
    });
    if (!isConfirmed) return false;
    return saveChange(setChange(blockPath(data.uid, userId), { name, createdAt: SERVER_TIME }), {
      label: `Block ${name}`,
      successMessage: `${name} is blocked.`,
    });
  }

  function unblockPerson({ userId, name }) {
    return saveChange(removeChange(blockPath(data.uid, userId)), {
      label: `Unblock ${name}`,
      successMessage: `${name} is unblocked.`,
    });
  }

  return { blockPerson, unblockPerson };
}
