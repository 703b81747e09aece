import { buildAnonymousFields } from '../../shared/messages/anonymize.js';
import { applyMessageToSummary, getPeerId } from '../../shared/messages/index.js';
import { getConversationPath, getMessagePath } from '../../shared/paths/messages.js';
import {
  buildConversationStatesQuery,
  buildQuotingMessagesQuery,
  buildSentMessagesQuery,
  buildUserConversationsQuery,
} from '../../shared/queries/messages.js';
import { removeMember } from './conversationStore.js';
import { saveQuote } from './quotes.js';

const MAX_COLLECTED_CONVERSATIONS = 2000;
const MAX_COLLECTED_MESSAGES = 20_000;
const ERASE_BATCH_SIZE = 100;

async function collect(uid, { store, settings }) {
  const [conversations, messages] = await Promise.all([
    store.find(buildUserConversationsQuery({ uid, limit: MAX_COLLECTED_CONVERSATIONS })),
    store.find(buildSentMessagesQuery({ uid, limit: MAX_COLLECTED_MESSAGES })),
  ]);
  return {
    conversations: conversations.map(({ id, kind, name, members }) => ({
      id,
      kind,
      name: name ?? members[getPeerId(id, uid)]?.name ?? null,
    })),
    messages: messages
      .filter((message) => !message.deleted)
      .map(({ conversationId, text, imageUrl, card, sentAt, editedAt }) => ({
        conversationId,
        text,
        imageUrl: imageUrl && settings.publicUrl + imageUrl,
        card,
        sentAt,
        editedAt,
      })),
  };
}

/** One transaction covers the messages and their previews, so an interruption strands no name. */
function anonymizeInConversation(store, { uid, conversationId, messageIds }) {
  return store.transaction(async (tx) => {
    const conversation = await tx.get(getConversationPath(conversationId));
    const messages = await tx.getAll(messageIds.map((id) => getMessagePath(conversationId, id)));
    const { [uid]: _erasedSendTimes, ...recentSendTimes } = conversation.recentSendTimes;

    let summary = { previews: conversation.previews, recentSendTimes };
    for (const message of messages.filter(Boolean)) {
      const fields = buildAnonymousFields(message);
      tx.update(getMessagePath(conversationId, message.id), fields);
      summary = applyMessageToSummary(summary, { ...message, ...fields });
    }
    tx.update(getConversationPath(conversationId), summary);
  });
}

// Each step handles one batch and returns the number of records in it.

async function anonymizeMessages(uid, { store }) {
  const messages = await store.find(buildSentMessagesQuery({ uid, limit: ERASE_BATCH_SIZE }));
  for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
    const messageIds = messages
      .filter((message) => message.conversationId === conversationId)
      .map((message) => message.id);
    await anonymizeInConversation(store, { uid, conversationId, messageIds });
  }
  return messages.length;
}

async function anonymizeQuotes(uid, { store }) {
  const replies = await store.find(buildQuotingMessagesQuery({ uid, limit: ERASE_BATCH_SIZE }));
  for (const { conversationId, id: messageId } of replies) {
    await saveQuote(store, { conversationId, messageId });
  }
  return replies.length;
}

function leaveConversations(uid, ctx) {
  return ctx.store.transaction(async (tx) => {
    const query = buildUserConversationsQuery({ uid, limit: ERASE_BATCH_SIZE });
    const conversations = await tx.find(query);
    for (const conversation of conversations) removeMember(tx, ctx, { conversation, uid });
    return conversations.length;
  });
}

async function deleteConversationStates(uid, { store }) {
  const query = buildConversationStatesQuery({ uid, limit: ERASE_BATCH_SIZE });
  const paths = await store.findPaths(query);
  await store.batch((writer) => {
    for (const path of paths) writer.remove(path);
  });
  return paths.length;
}

// Quotes are rebuilt from their sources, so the messages must be anonymous first.
const ERASE_STEPS = [
  anonymizeMessages,
  anonymizeQuotes,
  leaveConversations,
  deleteConversationStates,
];

async function erase({ uid }, ctx) {
  for (const runStep of ERASE_STEPS) {
    const recordCount = await runStep(uid, ctx);
    if (recordCount === ERASE_BATCH_SIZE) return false;
  }
  return true;
}

export const personalData = { collect, erase };
