import { useData } from '../../../data';
import { useProfile } from '../../profile';
import { enqueueDirectChat, sendMessage } from '../services/messageWrites';

/** Returns a function that queues a message with `content`, and resolves once it is on disk. */
export function useSendMessage(conversation) {
  const data = useData();
  const sender = useProfile().data;

  return async (content) => {
    const isNewDirectChat = conversation.kind === 'direct' && !conversation.record;
    // Both calls join the outbox synchronously, so a later message cannot overtake this one.
    await Promise.all([
      isNewDirectChat && enqueueDirectChat(data, conversation.identity),
      sendMessage(data, { conversationId: conversation.id, sender, content }),
    ]);
  };
}
