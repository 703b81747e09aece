import { hasSameItems } from '@lapel/functions/shared/collections';
import { isStaff } from '@lapel/functions/shared/membership';
import { useEffect } from 'react';
import { useData, useDraft } from '../../../data';
import { useMemberships } from './useMemberships';

const NO_ORG_IDS = [];

/** Purges the phone's copy of each organization in which the user is no longer staff. */
export function useStaffDataPurge() {
  const { purgeOrganization } = useData();
  const { data: memberships, isFresh } = useMemberships();
  const [storedOrgIds, setStoredOrgIds] = useDraft('staff-org-ids', NO_ORG_IDS);

  useEffect(() => {
    const staffOrgIds = (memberships ?? []).filter(isStaff).map(({ orgId }) => orgId);
    // Only the server's answer removes an id, so that an offline door keeps its guest list.
    const nextOrgIds = isFresh ? staffOrgIds : [...new Set([...storedOrgIds, ...staffOrgIds])];
    if (hasSameItems(nextOrgIds, storedOrgIds)) return;

    // The ids are stored last, so that an interrupted purge is repeated at the next launch.
    const removedOrgIds = storedOrgIds.filter((orgId) => !nextOrgIds.includes(orgId));
    Promise.all(removedOrgIds.map(purgeOrganization)).then(() => setStoredOrgIds(nextOrgIds));
  }, [isFresh, memberships, purgeOrganization, setStoredOrgIds, storedOrgIds]);
}
