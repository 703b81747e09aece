import { REPORTS } from '../paths/moderation.js';

export const storage = { [REPORTS]: { unindexed: ['details', 'message.text', 'message.card'] } };

export const buildMessageReportsQuery = ({ conversationId, messageId }) => ({
  path: REPORTS,
  where: [
    ['conversationId', '==', conversationId],
    ['messageId', '==', messageId],
  ],
  limit: 100,
});

export const buildReportsByUserQuery = ({ uid, limit }) => ({
  path: REPORTS,
  where: [['reporterId', '==', uid]],
  limit,
});

export const buildReportsAboutUserQuery = ({ uid, limit }) => ({
  path: REPORTS,
  where: [['message.senderId', '==', uid]],
  limit,
});
