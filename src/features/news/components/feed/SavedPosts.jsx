import { Notice, QueryList, Skeleton, toast } from '../../../../components';
import { usePost } from '../../hooks/usePost';
import { FEED_FILTERS } from '../../services/feedFilters';
import PostCard from './PostCard';

function SavedPostRow({ item: { id: postId }, orgId, readerState }) {
  const { data: post, isLoading, error } = usePost({ orgId, postId });
  const removePost = () => readerState.setSaved(postId, false).catch(toast.error);

  if (post?.status === 'published') {
    return <PostCard post={post} isUnread={readerState.isUnread(post)} />;
  }
  if (isLoading) return <Skeleton shape="card" count={1} />;
  if (error)
    return <Notice tone="neutral" title="A saved post didn't load" message={error.message} />;
  return (
    <Notice
      tone="neutral"
      message="A post that you saved is no longer available."
      action={{ title: 'Remove', onPress: removePost }}
    />
  );
}

/** Lists the saved posts, most recently saved first. Only the rows on screen open a listener. */
export default function SavedPosts({ orgId, readerState }) {
  const items = readerState.savedIds.map((id) => ({ id })).reverse();
  return (
    <QueryList
      padded
      query={{ data: items, isLoading: readerState.isLoading }}
      row={SavedPostRow}
      rowProps={{ orgId, readerState }}
      empty={FEED_FILTERS.saved.emptyState}
    />
  );
}
