import { buildBlocksQuery } from '@lapel/functions/shared/queries/privacy';
import { useCollection, useUid } from '../../../data';

/** The signed-in user's blocks, as `{ id, name, createdAt }` where `id` is the blocked uid. */
export function useBlocks() {
  const uid = useUid();
  return useCollection(buildBlocksQuery({ uid }), { keep: true });
}
