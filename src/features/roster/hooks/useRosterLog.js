import { buildRosterLogQuery } from '@lapel/functions/shared/queries/roster';
import { usePagedCollection } from '../../../data';
import { useActiveOrg } from '../../organizations';

/** Log entries, newest first: those about `userId`, or all when it is undefined. */
export function useRosterLog(userId) {
  const { orgId } = useActiveOrg();
  return usePagedCollection(buildRosterLogQuery({ orgId, userId }));
}
