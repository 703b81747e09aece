import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useOnline } from '../../store';
import { useData } from '../context';
import { OFFLINE } from '../errors';

const NOTHING = {};

/** What a listener has put in the cache under `key`, and the way to ask it again. */
export function useCached(key, options) {
  const { listeners } = useData().parts;
  const cache = useQueryClient();
  const { data } = useQuery({ queryKey: [key], queryFn: skipToken, ...options });
  const refetch = useCallback(async () => {
    if (!cache.getQueryData([key])?.error) return;
    cache.setQueryData([key], (state) => ({ ...state, error: null }));
    listeners.reopen(key);
  }, [cache, listeners, key]);
  return [data ?? NOTHING, refetch];
}

export function usePendingChanges(collection) {
  const { pending } = useData().parts;
  return useSyncExternalStore(pending.subscribe, () => pending.in(collection));
}

/**
 * The shape that every read hook returns. A failure is an `error` only when there is nothing to
 * show instead; otherwise it is just `isStalled`. `isFresh` tells the server's answer from the mirror's.
 */
export function useReadState({ isWanted, data, error: failure, isFresh, refetch, isLocal }) {
  const isOnline = useOnline();
  const isMissing = isWanted && data === undefined;
  const error = (isMissing && (failure ?? (!isOnline && !isLocal && OFFLINE))) || null;
  const isStalled = Boolean(failure);
  return useMemo(
    () => ({ data, isLoading: isMissing && !error, error, isFresh, isStalled, refetch }),
    [data, isMissing, error, isFresh, isStalled, refetch],
  );
}
