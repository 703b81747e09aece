import { useEffect, useEffectEvent } from 'react';
import { useData } from '../../../data';
import { useIsScreenVisible } from '../../notifications';
import { saveConversationState } from '../services/conversationState';
import { useConversationStates } from './useConversationStates';

/** While the thread is visible, moves the read marker to the newest incoming message of `query`. */
export function useReadMarker(conversation, query) {
  const data = useData();
  const states = useConversationStates();
  const isActive = useIsScreenVisible() && Boolean(states);
  const readThrough = states?.get(conversation.id)?.readThrough ?? 0;
  const newestSentAt = query.data?.find(({ senderId }) => senderId !== data.uid)?.sentAt ?? 0;
  const isRoom = conversation.kind === 'eventRoom';

  const saveMarker = useEffectEvent(() => {
    if (newestSentAt <= readThrough) return;
    saveConversationState(data, conversation.id, { readThrough: newestSentAt });
  });

  useEffect(() => {
    if (isActive && !isRoom) saveMarker();
  }, [isActive, isRoom, newestSentAt]);

  // A room saves on entering and on leaving. Otherwise each message would cost a write per reader.
  useEffect(() => {
    if (!isActive || !isRoom) return undefined;
    saveMarker();
    return () => saveMarker();
  }, [isActive, isRoom, query.isFresh]);
}
