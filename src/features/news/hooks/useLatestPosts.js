import { buildFeedQuery } from '@lapel/functions/shared/queries/news';
import { usePagedCollection } from '../../../data';
import { resolveScopedResult, useFeedScope } from './useFeedScope';

/** The active organization's posts, newest first. The first page of 50 is kept for offline use. */
export function useLatestPosts() {
  const scope = useFeedScope();
  const posts = usePagedCollection(scope && buildFeedQuery(scope), { key: 'latest', keep: true });
  return resolveScopedResult(scope, posts);
}
