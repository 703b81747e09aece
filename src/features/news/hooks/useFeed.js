import { buildFeedQuery } from '@lapel/functions/shared/queries/news';
import { useEffect } from 'react';
import { usePagedCollection } from '../../../data';
import { FEED_FILTERS } from '../services/feedFilters';
import { resolveScopedResult, useFeedScope } from './useFeedScope';
import { useLatestPosts, useLatestPostsFallback } from './useLatestPosts';

const TYPE_PAGE_SIZE = 20;
const MIN_UNREAD_ROWS = 10;

function usePostsOfType(type) {
  const scope = useFeedScope();
  const query = scope && type ? buildFeedQuery({ ...scope, type, limit: TYPE_PAGE_SIZE }) : null;
  const posts = resolveScopedResult(scope, usePagedCollection(query, { key: type }));
  return useLatestPostsFallback(posts, (post) => post.type === type);
}

/** Filters `latestPosts`, loading pages until the list is long enough to scroll or none can be unread. */
function useUnreadPosts(latestPosts, { isUnread, unreadCutoff }, isEnabled) {
  const { data: posts, isFresh, isLoadingMore, loadMore } = latestPosts;
  const unreadPosts = posts?.filter(isUnread);
  const hasMore = Boolean(latestPosts.hasMore) && posts?.at(-1)?.publishedAt > unreadCutoff;
  const needsNextPage =
    isEnabled && isFresh && hasMore && !isLoadingMore && unreadPosts.length < MIN_UNREAD_ROWS;

  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return { ...latestPosts, data: unreadPosts, hasMore };
}

/** Returns the paged posts for `filter`, a key of `FEED_FILTERS` other than "saved". */
export function useFeed(filter, readerState) {
  const { postType } = FEED_FILTERS[filter];
  const latestPosts = useLatestPosts();
  const postsOfType = usePostsOfType(postType);
  const unreadPosts = useUnreadPosts(latestPosts, readerState, filter === 'unread');
  if (postType) return postsOfType;
  return filter === 'unread' ? unreadPosts : latestPosts;
}
