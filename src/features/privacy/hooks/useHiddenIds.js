import { useMemo } from 'react';
import { useAccount } from '../../auth';
import { useBlocks } from './useBlocks';

/**
 * Returns the Set of uids blocked in either direction. The user's blocks are merged into the
 * server's `hiddenIds`, so that a new block applies immediately, offline too.
 */
export function useHiddenIds() {
  const serverHiddenIds = useAccount().data?.hiddenIds;
  const blocks = useBlocks().data;

  return useMemo(() => {
    const blockedIds = (blocks ?? []).map((block) => block.id);
    return new Set([...(serverHiddenIds ?? []), ...blockedIds]);
  }, [serverHiddenIds, blocks]);
}
