import { buildTiersQuery } from '@lapel/functions/shared/queries/organizations';
import { useCollection } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

/** The active organization's tiers, cheapest first. */
export function useTiers() {
  const { orgId } = useActiveOrg();
  return useCollection(orgId ? buildTiersQuery({ orgId }) : null, { keep: true });
}
