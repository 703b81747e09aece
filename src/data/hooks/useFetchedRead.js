import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useData, useServices } from '../context';
import { isRefusal } from '../errors';
import { useReadState } from './useReadState';

function useFetchedRead(queryKey, fetch, { mirror: isMirrored, keep, keepPrevious, ...options }) {
  const { mirror } = useData().parts;
  const isWanted = Boolean(queryKey);
  const mirrorKey = `fetched:${hashKey(queryKey)}`;

  async function fetchAndMirror() {
    try {
      const value = await fetch();
      if (isMirrored) mirror.put(mirrorKey, value, { keep });
      return value;
    } catch (error) {
      if (isRefusal(error)) mirror.remove(mirrorKey);
      throw error;
    }
  }

  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: queryKey ?? ['unwanted'],
    queryFn: fetchAndMirror,
    enabled: isWanted,
    initialData: () => mirror.get(mirrorKey),
    initialDataUpdatedAt: 0,
    placeholderData: keepPrevious && isWanted ? keepPreviousData : undefined,
    ...options,
  });
  return useReadState({
    isWanted,
    data: isRefusal(error) ? undefined : data,
    error,
    isFresh: dataUpdatedAt > 0,
    refetch,
  });
}

/**
 * The answer of a command that only reads; a null input waits. Beside `mirror`, `keep` and
 * `keepPrevious` (for search as one types), options are react-query's.
 */
export function useCommandQuery(name, input, options = {}) {
  const { backend } = useServices();
  const queryKey = name && input ? ['command', name, input] : null;
  return useFetchedRead(queryKey, () => backend.call(name, input), options);
}

export function useCount(query, options = {}) {
  const { backend } = useServices();
  const queryKey = query ? ['count', query] : null;
  return useFetchedRead(queryKey, () => backend.count(query), { mirror: true, ...options });
}
