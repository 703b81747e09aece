import { getDeliveryPath } from '@lapel/functions/shared/paths/news';
import { useIsFocused } from '@react-navigation/native';
import { useCommandQuery, useDocument } from '../../../data';

const REFETCH_INTERVAL_MS = 30_000;

/** Staff's view of a post's reach. `readCount` is undefined until it has loaded. */
export function useDelivery({ orgId, postId }) {
  const isFocused = useIsFocused();
  const delivery = useDocument(getDeliveryPath(orgId, postId));
  const reads = useCommandQuery(
    'countPostReads',
    { orgId, postId },
    { mirror: true, refetchInterval: isFocused && REFETCH_INTERVAL_MS },
  );
  return { delivery, readCount: reads.data?.count, refetchReadCount: reads.refetch };
}
