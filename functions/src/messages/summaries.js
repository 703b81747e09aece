import { applyMessageToSummary } from '../../shared/messages/index.js';
import { userPath } from '../../shared/paths/core.js';
import { getConversationPath, getMessagePath } from '../../shared/paths/messages.js';
import { createBatchQueue, hasFieldValues } from '../platform/index.js';
import { hasPreviewFrom, pickMemberProfile } from './conversationStore.js';

const BATCH_SIZE = 100;

/** Returns a direct chat's `members`, with the profile of each whose first message `summary` adds. */
async function revealFirstSenders(tx, conversation, summary) {
  const senderIds = conversation.memberIds.filter(
    (uid) => hasPreviewFrom(summary, uid) && !hasPreviewFrom(conversation, uid),
  );
  const senders = await tx.getAll(senderIds.map(userPath));
  const members = { ...conversation.members };
  for (const sender of senders.filter(Boolean)) {
    const profile = pickMemberProfile(sender, { ...conversation, ...summary });
    members[sender.id] = { ...members[sender.id], ...profile };
  }
  return members;
}

async function applyMessages(tx, conversationId, messageIds) {
  const conversationPath = getConversationPath(conversationId);
  const messagePaths = messageIds.map((messageId) => getMessagePath(conversationId, messageId));
  const [conversation, ...messages] = await tx.getAll([conversationPath, ...messagePaths]);
  if (!conversation) return messages.map(() => null);

  let changes = { previews: conversation.previews, recentSendTimes: conversation.recentSendTimes };
  for (const message of messages.filter(Boolean)) changes = applyMessageToSummary(changes, message);
  if (conversation.kind === 'direct') {
    changes.members = await revealFirstSenders(tx, conversation, changes);
  }
  if (!hasFieldValues(conversation, changes)) tx.update(conversationPath, changes);
  return messages.map((message) => message && { conversation, message });
}

// In a busy room, a transaction for each message would time out on the conversation's lock.
const enqueueUpdate = createBatchQueue({
  batchSize: BATCH_SIZE,
  processBatch(requests) {
    const [{ store, conversationId }] = requests;
    const messageIds = requests.map(({ messageId }) => messageId);
    return store.transaction((tx) => applyMessages(tx, conversationId, messageIds));
  },
});

/**
 * Applies the current state of `messageId` to its conversation. Returns
 * `{ conversation, message }`, or null if either is gone.
 */
export const updateSummary = (store, { conversationId, messageId }) =>
  enqueueUpdate(conversationId, { store, conversationId, messageId });
