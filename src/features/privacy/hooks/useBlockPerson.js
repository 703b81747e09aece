import { blockPath } from '@lapel/functions/shared/paths/core';
import { toast, useDialogs } from '../../../components';
import { removeChange, SERVER_TIME, setChange, useData } from '../../../data';
import { useBlocks } from './useBlocks';

/** `blockPerson` asks for confirmation. Both actions resolve true once the change is queued. */
export function useBlockPerson({ userId, name }) {
  const data = useData();
  const blocks = useBlocks().data ?? [];
  const { confirm } = useDialogs();
  const path = blockPath(data.uid, userId);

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

  async function blockPerson() {
    const isConfirmed = await confirm({
      title: `Block ${name}?`,
      message:
        "You won't see each other in the directory or in messages, and card sharing between you stops. They won't be notified.",
      action: 'Block',
      danger: true,
    });
    if (!isConfirmed) return false;
    return saveChange(setChange(path, { name, createdAt: SERVER_TIME }), {
      label: `Block ${name}`,
      successMessage: `${name} is blocked.`,
    });
  }

  function unblockPerson() {
    return saveChange(removeChange(path), {
      label: `Unblock ${name}`,
      successMessage: `${name} is unblocked.`,
    });
  }

  return { isBlocked: blocks.some((block) => block.id === userId), blockPerson, unblockPerson };
}
