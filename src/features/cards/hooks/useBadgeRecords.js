import { canShowBadge } from '@lapel/functions/shared/cards/card';
import { useMemberships, useOrganization } from '../../organizations';

/** Returns the `membership` and `org` that `buildCard` needs to show the badge of `orgId`. */
export function useBadgeRecords(orgId) {
  const membership = useMemberships().data?.find((record) => record.orgId === orgId);
  const org = useOrganization(canShowBadge(membership) ? orgId : null).data;
  return { membership, org };
}
