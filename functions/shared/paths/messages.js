import { userPath } from './core.js';

export const CONVERSATIONS = 'conversations';
export const getConversationPath = (conversationId) => `${CONVERSATIONS}/${conversationId}`;

export const MESSAGES = 'messages';
export const getMessagesPath = (conversationId) =>
  `${getConversationPath(conversationId)}/${MESSAGES}`;
export const getMessagePath = (conversationId, messageId) =>
  `${getMessagesPath(conversationId)}/${messageId}`;

export const MUTED_SENDERS = 'mutedSenders';
/** While this server-written document exists, `uid` cannot post in the event room. */
export const getMutedSenderPath = (conversationId, uid) =>
  `${getConversationPath(conversationId)}/${MUTED_SENDERS}/${uid}`;

export const getConversationStatesPath = (uid) => `${userPath(uid)}/conversationStates`;
export const getConversationStatePath = (uid, conversationId) =>
  `${getConversationStatesPath(uid)}/${conversationId}`;
