import { isStaff } from '@lapel/functions/shared/membership';
import { useMemo } from 'react';
import { useActiveOrgId } from '../../../store';
import { activeMembership } from '../services/memberships';
import { useMemberships } from './useMemberships';
import { useMembershipStatus } from './useMembershipStatus';
import { useOrganization } from './useOrganization';

const NONE = {
  orgId: null,
  org: null,
  membership: null,
  status: null,
  isStaff: false,
  inStanding: false,
};

export function useActiveOrgQueries() {
  const [chosenOrgId] = useActiveOrgId();
  const memberships = useMemberships();
  const membership = activeMembership(memberships.data ?? [], chosenOrgId);
  return { memberships, membership, organization: useOrganization(membership?.orgId) };
}

/** `orgId`, `org`, `membership` and `status` are all set or all null. */
export function useActiveOrg() {
  const { memberships, membership, organization } = useActiveOrgQueries();
  const org = organization.data;
  const status = useMembershipStatus(membership, org);
  const isLoading = memberships.isLoading || organization.isLoading;

  return useMemo(() => {
    if (!status) return { ...NONE, isLoading };
    const inStanding = status === 'active' || status === 'grace';
    return {
      orgId: org.id,
      org,
      membership,
      status,
      isStaff: isStaff(membership),
      inStanding,
      isLoading,
    };
  }, [org, membership, status, isLoading]);
}
