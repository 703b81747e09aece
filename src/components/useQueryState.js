import { useOnline } from '../data';
import { queryState } from './queryState';
import { useSkeleton } from './useSkeleton';

export function useQueryState(query) {
  const state = queryState(query, useOnline());
  return useSkeleton(state === 'waiting') ? 'skeleton' : state;
}
