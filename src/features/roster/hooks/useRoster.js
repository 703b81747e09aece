import { buildRosterQuery } from '@lapel/functions/shared/queries/roster';
import { getRosterCriteria, ROSTER_FILTERS } from '@lapel/functions/shared/roster';
import { useEffect, useState } from 'react';
import { useDebouncedValue, usePagedCollection, usePagedCommand, useToday } from '../../../data';
import { useActiveOrg, useRosterCounts } from '../../organizations';

/** A search covers every status and tier, so `filter` and `tierId` apply only to the plain list. */
export function useRoster(initialFilter) {
  const { orgId, org } = useActiveOrg();
  const today = useToday(org.timezone);
  const [filter, setFilter] = useState(
    Object.hasOwn(ROSTER_FILTERS, initialFilter) ? initialFilter : 'all',
  );
  const [tierId, setTierId] = useState(null);
  const [searchText, setSearchText] = useState('');
  const text = useDebouncedValue(searchText.trim());
  const isSearching = text !== '';

  const criteria = getRosterCriteria({ orgId, filter, tierId, today });
  const list = usePagedCollection(buildRosterQuery(criteria));
  const search = usePagedCommand('searchRoster', isSearching ? { orgId, text } : null);
  const { data: counts, refetch: refetchCounts } = useRosterCounts({ tierId });

  // Counts are fetched once, so a change in the live list is the signal to refresh them.
  useEffect(() => {
    refetchCounts({ cancelRefetch: false });
  }, [list.data, refetchCounts]);

  return {
    members: isSearching ? search : list,
    counts,
    filter,
    setFilter,
    tierId,
    setTierId,
    searchText,
    setSearchText,
    isSearching,
  };
}
