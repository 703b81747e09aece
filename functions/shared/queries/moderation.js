import { MUTED_SENDERS } from '../paths/messages.js';
import { REPORTS } from '../paths/moderation.js';

const OPEN_PAGE_SIZE = 100;
const PAGE_SIZE = 30;

export const storage = { [REPORTS]: { unindexed: ['details', 'message.text', 'message.card'] } };

export const buildMessageReportsQuery = ({ conversationId, messageId, status }) => ({
  path: REPORTS,
  where: [
    ['conversationId', '==', conversationId],
    ['messageId', '==', messageId],
    ...(status ? [['status', '==', status]] : []),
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

export const buildReportsResolvedByUserQuery = ({ uid, limit }) => ({
  path: REPORTS,
  where: [['resolverId', '==', uid]],
  limit,
});

export const buildReportsByImageQuery = ({ imageUrl }) => ({
  path: REPORTS,
  where: [['message.imageUrl', '==', imageUrl]],
  limit: 1,
});

/** The rules deny a list that could hold a report about `viewerId`. */
export const buildOpenReportsQuery = ({ orgId, viewerId }) => ({
  path: REPORTS,
  where: [
    ['orgId', '==', orgId],
    ['status', '==', 'open'],
    ['message.senderId', '!=', viewerId],
  ],
  orderBy: [['createdAt', 'desc']],
  limit: OPEN_PAGE_SIZE,
});

export const buildResolvedReportsQuery = ({ orgId, viewerId }) => ({
  path: REPORTS,
  where: [
    ['orgId', '==', orgId],
    ['status', '==', 'resolved'],
    ['message.senderId', '!=', viewerId],
  ],
  orderBy: [['resolvedAt', 'desc']],
  limit: PAGE_SIZE,
});

export const buildOrgMutesQuery = ({ orgId }) => ({
  group: MUTED_SENDERS,
  where: [['orgId', '==', orgId]],
  orderBy: [['mutedAt', 'desc']],
  limit: PAGE_SIZE,
});

export const buildUserMutesQuery = ({ uid, limit }) => ({
  group: MUTED_SENDERS,
  where: [['userId', '==', uid]],
  limit,
});
