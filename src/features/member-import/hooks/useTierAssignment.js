import { assignTiers } from '@lapel/functions/shared/member-import/assignTiers';
import { useMemo, useState } from 'react';
import { useDialogs } from '../../../components';
import { buildTierOptions, useActiveOrg, useTiers } from '../../organizations';

/** Matches the tiers named in `fileMembers` to the active organization's. */
export function useTierAssignment(fileMembers) {
  const { org } = useActiveOrg();
  const { choose } = useDialogs();
  const tiersQuery = useTiers();
  const [choices, setChoices] = useState({});
  const orgTiers = tiersQuery.data;
  const defaultTierId = org.joinTierId;

  const assignment = useMemo(
    () => orgTiers && assignTiers(fileMembers, { orgTiers, defaultTierId, choices }),
    [fileMembers, orgTiers, defaultTierId, choices],
  );

  async function chooseTier({ key, name, tier }) {
    const tierId = await choose({
      title: name ? `Tier for "${name}"` : 'Tier for people without one',
      options: buildTierOptions(orgTiers, org.currency),
      value: tier?.id ?? null,
    });
    if (tierId) setChoices((previous) => ({ ...previous, [key]: tierId }));
  }

  return {
    membersQuery: { ...tiersQuery, data: assignment?.members },
    tierGroups: assignment?.tierGroups ?? [],
    chooseTier,
  };
}
