import { accountPath } from '../../shared/paths/core.js';
import {
  buildAddressSubscriptionsQuery,
  buildAuthorPostsQuery,
  buildEditorPostsQuery,
  buildReaderStatesQuery,
  buildUserMailRecipientsQuery,
  buildUserPostReadsQuery,
} from '../../shared/queries/news.js';
import { hashOf } from '../platform/index.js';

const COLLECT_LIMIT = 5000;
const ERASE_BATCH_SIZE = 200;
const ANONYMOUS_AUTHOR = { authorId: null, authorName: 'Former staff', authorPhotoUrl: null };

async function collectNewsData(uid, { store }) {
  const limit = COLLECT_LIMIT;
  const { email } = await store.get(accountPath(uid));
  const [readerStates, reads, subscriptions, posts] = await Promise.all([
    store.find(buildReaderStatesQuery({ uid, limit })),
    store.find(buildUserPostReadsQuery({ uid, limit })),
    store.find(buildAddressSubscriptionsQuery({ emailHash: hashOf(email), limit })),
    store.find(buildAuthorPostsQuery({ uid, limit })),
  ]);
  return {
    savedPosts: readerStates.flatMap(({ id: orgId, savedIds = [] }) =>
      savedIds.map((postId) => ({ orgId, postId })),
    ),
    readPosts: reads.map(({ orgId, postId }) => ({ orgId, postId })),
    mailSubscriptions: subscriptions.map(({ orgId, isSubscribed }) => ({ orgId, isSubscribed })),
    // A former staff member may no longer read the organization's drafts.
    authoredPosts: posts
      .filter(({ status }) => status === 'published')
      .map(({ orgId, id, title, publishedAt }) => ({ orgId, postId: id, title, publishedAt })),
  };
}

/** Posts belong to the organization, so they are anonymized and kept. */
async function eraseNewsData({ uid, email }, { store }) {
  const limit = ERASE_BATCH_SIZE;
  const pages = await Promise.all([
    store.findPaths(buildAuthorPostsQuery({ uid, limit })),
    store.findPaths(buildEditorPostsQuery({ uid, limit })),
    store.findPaths(buildReaderStatesQuery({ uid, limit })),
    store.findPaths(buildUserPostReadsQuery({ uid, limit })),
    store.findPaths(buildUserMailRecipientsQuery({ uid, limit })),
    store.findPaths(buildAddressSubscriptionsQuery({ emailHash: hashOf(email), limit })),
  ]);
  const [authoredPaths, editedPaths, ...personalPages] = pages;
  await store.batch((writer) => {
    for (const path of authoredPaths) writer.update(path, ANONYMOUS_AUTHOR);
    for (const path of editedPaths) writer.update(path, { updatedById: null });
    for (const path of personalPages.flat()) writer.remove(path);
  });
  return pages.every((page) => page.length < limit);
}

export const personalData = { collect: collectNewsData, erase: eraseNewsData };
