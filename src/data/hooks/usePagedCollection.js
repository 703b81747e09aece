import { useCallback, useMemo, useState } from 'react';
import { useOnline } from '../../store';
import { useCollection } from './useLiveRead';

/**
 * A live list of `query.limit` records that doubles at each `loadMore`. A larger limit reads the
 * list from its start, so a constant step would make the total reads quadratic.
 * The first page has a separate listener and mirror entry, so reopening the list reads one page.
 */
export function usePagedCollection(query, options = {}) {
  const name = options.key ?? JSON.stringify(query);
  const list = `${query?.path}?${name}`;
  const [grown, setGrown] = useState(null);
  const pages = grown?.list === list ? grown.pages : 1;
  const limit = query?.limit * pages;
  const isOnline = useOnline();

  const first = useCollection(query, options);
  const longer = useCollection(pages > 1 && query && { ...query, limit }, { key: `${name}+` });
  // The longer list's last answer may be out of date, which shows in how it begins.
  const agrees = longer.data && longer.data[0]?.id === first.data?.[0]?.id;
  const shown = longer.isFresh || agrees ? longer : first;

  const isWaiting = pages > 1 && !longer.isFresh && !(shown.data?.length >= limit);
  const hasMore = isWaiting || shown.data?.length >= limit;
  const isLoadingMore = isWaiting && isOnline && !longer.isStalled;
  const retry = longer.refetch;
  const loadMore = useCallback(() => {
    if (isWaiting) retry();
    else if (hasMore) setGrown({ list, pages: 2 * pages });
  }, [hasMore, isWaiting, retry, list, pages]);

  const pageSize = query?.limit;
  const loadAtLeast = useCallback(
    (recordCount) => {
      const pageCount = Math.ceil(recordCount / pageSize);
      if (pageCount > pages) setGrown({ list, pages: pageCount });
    },
    [list, pages, pageSize],
  );

  return useMemo(
    () => ({ ...shown, hasMore, isLoadingMore, loadMore, loadAtLeast }),
    [shown, hasMore, isLoadingMore, loadMore, loadAtLeast],
  );
}
