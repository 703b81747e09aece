import { useCommandQuery } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

/** For staff: the number of memberships for each key of `ROSTER_FILTERS`. */
export function useRosterCounts({ tierId = null } = {}) {
  const { orgId } = useActiveOrg();
  return useCommandQuery('countRoster', { orgId, tierId }, { mirror: true });
}
