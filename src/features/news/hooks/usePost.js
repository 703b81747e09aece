import { getPostPath } from '@lapel/functions/shared/paths/news';
import { isRefusal, useCommandQuery, useDocument } from '../../../data';
import { useLatestPosts, usePinnedPosts } from './useLatestPosts';

/**
 * A live post; `data` is null if it is missing or not readable. Until the server confirms the
 * document, the feed's mirrored copy is used if it is newer.
 */
export function usePost({ orgId, postId }) {
  const document = useDocument(getPostPath(orgId, postId));
  const { data: latestPosts = [] } = useLatestPosts();
  const { data: pinnedPosts = [] } = usePinnedPosts();
  const isDenied = isRefusal(document.error);
  const publicView = useCommandQuery('viewPublicPost', isDenied ? { orgId, postId } : null);

  if (isDenied) return publicView;
  if (document.isFresh) return document;

  const feedCopy = [...latestPosts, ...pinnedPosts].find(
    (post) => post.id === postId && post.orgId === orgId,
  );
  if (!feedCopy || document.data?.updatedAt > feedCopy.updatedAt) return document;
  return { ...document, data: feedCopy, isLoading: false, error: null };
}
