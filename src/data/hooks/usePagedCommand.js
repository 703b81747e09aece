import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context';
import { isRefusal } from '../errors';
import { useReadState } from './useReadState';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * Pages through a read-only command that takes `cursor` and returns `{ items, nextCursor }`.
 * A null `input` disables it. Results are neither mirrored nor cached after `input` changes.
 */
export function usePagedCommand(name, input) {
  const { backend } = useServices();
  const isEnabled = Boolean(input);
  const query = useInfiniteQuery({
    queryKey: ['command', name, input, 'paged'],
    queryFn: ({ pageParam }) => backend.call(name, { ...input, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
  const readState = useReadState({
    isWanted: isEnabled,
    data: isRefusal(query.error) ? undefined : query.data,
    error: query.error,
    isFresh: query.dataUpdatedAt > 0,
    refetch: query.refetch,
  });
  return {
    ...readState,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: query.fetchNextPage,
  };
}
