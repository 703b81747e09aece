import { isAffiliated, isStaff } from '@lapel/functions/shared/membership';
import { useMemberships } from '../../organizations';

/**
 * The user's relation to `orgId`, which need not be the active organization.
 * All three flags are false until the memberships have loaded.
 */
export function useEventAccess(orgId) {
  const { data: memberships } = useMemberships();
  const membership = memberships?.find((record) => record.orgId === orgId);
  return {
    isAffiliated: isAffiliated(membership),
    isOutsider: Boolean(memberships) && !isAffiliated(membership),
    isStaff: isStaff(membership),
  };
}
