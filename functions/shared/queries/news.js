import { MAX_IN_FILTER_VALUES } from '../collections.js';
import { MEMBERSHIPS } from '../paths/core.js';
import {
  getMailRecipientsPath,
  getPostReadsPath,
  getPostsPath,
  getReaderStatesPath,
  MAIL_RECIPIENTS,
  MAIL_SUBSCRIPTIONS,
  POST_READS,
  POSTS,
} from '../paths/news.js';

export const FEED_PAGE_SIZE = 50;
export const MAX_PINNED_POSTS = 3;

const STAFF_PAGE_SIZE = 25;

export const storage = {
  [POSTS]: { unindexed: ['title', 'body', 'excerpt'] },
  postSearch: { searchable: true },
  readerStates: { unindexed: ['readIds', 'readCursors', 'savedIds'] },
};

/** Only staff may omit `audienceKeys`. */
function buildPublishedQuery({ orgId, audienceKeys, filters, limit = FEED_PAGE_SIZE }) {
  return {
    path: getPostsPath(orgId),
    where: [
      ['status', '==', 'published'],
      ...(audienceKeys ? [['audience', 'in', audienceKeys.slice(0, MAX_IN_FILTER_VALUES)]] : []),
      ...filters,
    ],
    orderBy: [['publishedAt', 'desc']],
    limit,
  };
}

export const buildFeedQuery = ({ orgId, audienceKeys, type, limit }) =>
  buildPublishedQuery({ orgId, audienceKeys, limit, filters: type ? [['type', '==', type]] : [] });

export const buildPinnedPostsQuery = ({ orgId, audienceKeys }) =>
  buildPublishedQuery({
    orgId,
    audienceKeys,
    filters: [['pinned', '==', true]],
    limit: MAX_PINNED_POSTS,
  });

export const buildEventPostsQuery = ({ orgId, audienceKeys, eventId }) =>
  buildPublishedQuery({ orgId, audienceKeys, filters: [['eventId', '==', eventId]] });

export const buildDraftsQuery = ({ orgId }) => ({
  path: getPostsPath(orgId),
  where: [['status', '==', 'draft']],
  orderBy: [['updatedAt', 'desc']],
  limit: STAFF_PAGE_SIZE,
});

export const buildScheduledPostsQuery = ({ orgId }) => ({
  path: getPostsPath(orgId),
  where: [['status', '==', 'scheduled']],
  orderBy: [['scheduledAt', 'asc']],
  limit: STAFF_PAGE_SIZE,
});

export const buildDuePostsQuery = ({ now }) => ({
  group: POSTS,
  where: [
    ['status', '==', 'scheduled'],
    ['scheduledAt', '<=', now],
  ],
  limit: 100,
});

export const buildPostsWithImageQuery = ({ orgId, imagePath }) => ({
  path: getPostsPath(orgId),
  where: [['imagePaths', 'array-contains', imagePath]],
  limit: 1,
});

export const buildAuthorPostsQuery = ({ uid, afterPath, limit }) => ({
  group: POSTS,
  where: [['authorId', '==', uid]],
  orderBy: [['__name__', 'asc']],
  startAfter: [afterPath],
  limit,
});

export const buildEditorPostsQuery = ({ uid, limit }) => ({
  group: POSTS,
  where: [['updatedById', '==', uid]],
  limit,
});

export const buildAudienceMembershipsQuery = ({
  orgId,
  statuses,
  excludeGuests,
  tierId,
  eventId,
  afterId,
  limit,
}) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['status', 'in', statuses],
    ...(excludeGuests ? [['guest', '==', false]] : []),
    ...(tierId ? [['tierId', '==', tierId]] : []),
    ...(eventId ? [['eventIds', 'array-contains', eventId]] : []),
  ],
  orderBy: [['__name__', 'asc']],
  startAfter: [afterId],
  limit,
});

/** Least-attempted first, so that failing addresses never block the others. */
export const buildMailRecipientsQuery = ({ orgId, postId, status, limit }) => ({
  path: getMailRecipientsPath(orgId, postId),
  where: [['status', '==', status]],
  orderBy: [['attemptCount', 'asc']],
  limit,
});

export const buildUserMailRecipientsQuery = ({ uid, limit }) => ({
  group: MAIL_RECIPIENTS,
  where: [['userId', '==', uid]],
  limit,
});

export const buildSubscriptionByTokenQuery = ({ token }) => ({
  path: MAIL_SUBSCRIPTIONS,
  where: [['token', '==', token]],
  limit: 1,
});

export const buildAddressSubscriptionsQuery = ({ emailHash, limit }) => ({
  path: MAIL_SUBSCRIPTIONS,
  where: [['emailHash', '==', emailHash]],
  limit,
});

export const buildPostReadCountQuery = ({ orgId, postId }) => ({
  group: POST_READS,
  where: [
    ['orgId', '==', orgId],
    ['postId', '==', postId],
  ],
});

export const buildUserPostReadsQuery = ({ uid, limit }) => ({ path: getPostReadsPath(uid), limit });

export const buildReaderStatesQuery = ({ uid, limit }) => ({
  path: getReaderStatesPath(uid),
  limit,
});
