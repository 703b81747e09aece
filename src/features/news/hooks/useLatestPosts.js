import { buildFeedQuery, buildPinnedPostsQuery } from '@lapel/functions/shared/queries/news';
import { useCollection, usePagedCollection } from '../../../data';
import { resolveScopedResult, useFeedScope } from './useFeedScope';

/** The active organization's posts, newest first. The first page of 50 is kept for offline use. */
export function useLatestPosts() {
  const scope = useFeedScope();
  const posts = usePagedCollection(scope && buildFeedQuery(scope), { key: 'latest', keep: true });
  return resolveScopedResult(scope, posts);
}

export function usePinnedPosts() {
  const scope = useFeedScope();
  const posts = useCollection(scope && buildPinnedPostsQuery(scope), { key: 'pinned', keep: true });
  return resolveScopedResult(scope, posts);
}

/** While `result` has no data, as when offline, substitutes the latest posts that pass `isMatch`. */
export function useLatestPostsFallback(result, isMatch) {
  const matches = useLatestPosts().data?.filter(isMatch) ?? [];
  if (result.data || matches.length === 0) return result;
  return { ...result, data: matches, isLoading: false, error: null };
}
