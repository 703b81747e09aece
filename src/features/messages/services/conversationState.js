import { getConversationStatePath } from '@lapel/functions/shared/paths/messages';
import { toast } from '../../../components';
import { mergeChange, SERVER_TIME } from '../../../data';

/** Merges `fields` (`readThrough`, `muted` or `activeAt`) into the user's state of a conversation. */
export function saveConversationState(data, conversationId, fields) {
  const path = getConversationStatePath(data.uid, conversationId);
  const change = mergeChange(path, { ...fields, updatedAt: SERVER_TIME });
  return data.write([change], { label: 'Conversation', quiet: true }).catch(toast.error);
}

export const markConversationRead = (data, conversation) =>
  saveConversationState(data, conversation.id, { readThrough: conversation.lastActivityAt });

export function buildMuteOption(isMuted) {
  return isMuted
    ? { value: 'toggleMute', label: 'Unmute', icon: 'notifications-outline' }
    : { value: 'toggleMute', label: 'Mute', icon: 'notifications-off-outline' };
}
