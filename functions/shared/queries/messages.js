import { MAX_IN_FILTER_VALUES } from '../collections.js';
import {
  CONVERSATIONS,
  getConversationStatesPath,
  getMessagesPath,
  MESSAGES,
} from '../paths/messages.js';

const CONVERSATION_PAGE_SIZE = 100;
const MESSAGE_PAGE_SIZE = 40;
const BY_LATEST_ACTIVITY = [['lastActivityAt', 'desc']];
const BY_ID = [['__name__', 'asc']];

export const storage = {
  [CONVERSATIONS]: { unindexed: ['members', 'previews', 'recentSendTimes'] },
  [MESSAGES]: { unindexed: ['text', 'card'] },
};

export const buildDirectChatsQuery = ({ uid }) => ({
  path: CONVERSATIONS,
  where: [
    ['kind', '==', 'direct'],
    ['memberIds', 'array-contains', uid],
  ],
  orderBy: BY_LATEST_ACTIVITY,
  limit: CONVERSATION_PAGE_SIZE,
});

export const buildGroupsQuery = ({ uid, orgId }) => ({
  path: CONVERSATIONS,
  where: [
    ['kind', '==', 'group'],
    ['memberIds', 'array-contains', uid],
    ...(orgId ? [['orgId', '==', orgId]] : []),
  ],
  orderBy: BY_LATEST_ACTIVITY,
  limit: CONVERSATION_PAGE_SIZE,
});

/** The rules require `eventIds` from everyone but staff. Only its last 30 values are used. */
export const buildRoomsQuery = ({ orgId, eventIds }) => ({
  path: CONVERSATIONS,
  where: [
    ['kind', '==', 'eventRoom'],
    ['orgId', '==', orgId],
    ...(eventIds ? [['eventId', 'in', eventIds.slice(-MAX_IN_FILTER_VALUES)]] : []),
  ],
  orderBy: BY_LATEST_ACTIVITY,
  limit: MAX_IN_FILTER_VALUES,
});

export const buildUserConversationsQuery = ({ uid, afterId, limit }) => ({
  path: CONVERSATIONS,
  where: [['memberIds', 'array-contains', uid]],
  orderBy: BY_ID,
  startAfter: [afterId],
  limit,
});

export const buildLatestMessagesQuery = ({ conversationId }) => ({
  path: getMessagesPath(conversationId),
  orderBy: [['sentAt', 'desc']],
  limit: MESSAGE_PAGE_SIZE,
});

export const buildRepliesQuery = ({ conversationId, messageId, afterId, limit }) => ({
  path: getMessagesPath(conversationId),
  where: [['replyToId', '==', messageId]],
  orderBy: BY_ID,
  startAfter: [afterId],
  limit,
});

/** Only the last 30 values of `conversationIds` are used. */
export const buildSentMessagesQuery = ({ uid, conversationIds, limit }) => ({
  group: MESSAGES,
  where: [
    ['senderId', '==', uid],
    ...(conversationIds
      ? [['conversationId', 'in', conversationIds.slice(-MAX_IN_FILTER_VALUES)]]
      : []),
  ],
  orderBy: [['sentAt', 'desc']],
  limit,
});

export const buildQuotingMessagesQuery = ({ uid, limit }) => ({
  group: MESSAGES,
  where: [['quote.senderId', '==', uid]],
  limit,
});

export const buildConversationStatesQuery = ({ uid, limit }) => ({
  path: getConversationStatesPath(uid),
  limit,
});

export const buildGroupsByPhotoQuery = ({ photoUrl }) => ({
  path: CONVERSATIONS,
  where: [['photoUrl', '==', photoUrl]],
  limit: 1,
});

export const buildMessagesByImageQuery = ({ imageUrl }) => ({
  group: MESSAGES,
  where: [['imageUrl', '==', imageUrl]],
  limit: 1,
});
