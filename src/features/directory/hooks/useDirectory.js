import { buildDirectoryQuery } from '@lapel/functions/shared/queries/directory';
import { useEffect } from 'react';
import {
  useDebouncedValue,
  useNow,
  useOnline,
  usePagedCollection,
  usePagedCommand,
} from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useHiddenIds } from '../../privacy';
import { matchesSearchText } from '../services/entries';

/**
 * The active organization's directory entries, A–Z. Offline, `searchText` filters the mirrored
 * entries instead of calling the server.
 */
export function useDirectory({ searchText = '', interestKeys = null, excludedIds = [] } = {}) {
  const { orgId, inStanding } = useActiveOrg();
  const hiddenIds = useHiddenIds();
  const isOnline = useOnline();
  const now = useNow();
  const text = useDebouncedValue(searchText.trim());
  const isServerSearch = inStanding && isOnline && text !== '';

  const list = usePagedCollection(inStanding ? buildDirectoryQuery({ orgId, interestKeys }) : null);
  const search = usePagedCommand(
    'searchDirectory',
    isServerSearch ? { orgId, text, interestKeys } : null,
  );
  const query = isServerSearch ? search : list;

  const entries = query.data
    ?.filter(({ id }) => !hiddenIds.has(id) && !excludedIds.includes(id))
    .filter(({ standingUntil }) => now < standingUntil)
    .filter((entry) => isServerSearch || matchesSearchText(entry, text));

  // A list with no rows never reaches its end, so a fully filtered page must load the next one.
  const { hasMore, isLoadingMore, isStalled, loadMore } = query;
  const needsNextPage = entries?.length === 0 && hasMore && isOnline && !isLoadingMore;
  useEffect(() => {
    if (needsNextPage && !isStalled) loadMore();
  }, [needsNextPage, isStalled, loadMore]);

  return { ...query, data: entries, isSearching: text !== '' };
}
