import { useData } from '../../../data';
import { saveConversationState } from '../services/conversationState';
import { useConversationStates } from './useConversationStates';

export function useMute(conversationId) {
  const data = useData();
  const isMuted = Boolean(useConversationStates()?.get(conversationId)?.muted);
  const toggleMute = () => saveConversationState(data, conversationId, { muted: !isMuted });
  return { isMuted, toggleMute };
}
