import { getConversationStatesPath } from '@lapel/functions/shared/paths/messages';
import { useMemo } from 'react';
import { useSyncedCollection, useUid } from '../../../data';

/** Returns a Map from conversation id to `{ readThrough, muted }`, or undefined while loading. */
export function useConversationStates() {
  const uid = useUid();
  const states = useSyncedCollection(getConversationStatesPath(uid)).data;
  return useMemo(() => states && new Map(states.map((state) => [state.id, state])), [states]);
}
