import { useBlockActions } from './useBlockActions';
import { useBlocks } from './useBlocks';

/** `useBlockActions` bound to one person. `isBlocked` covers only the signed-in user's block. */
export function useBlockPerson({ userId, name }) {
  const actions = useBlockActions();
  const blocks = useBlocks().data ?? [];
  return {
    isBlocked: blocks.some((block) => block.id === userId),
    blockPerson: () => actions.blockPerson({ userId, name }),
    unblockPerson: () => actions.unblockPerson({ userId, name }),
  };
}
