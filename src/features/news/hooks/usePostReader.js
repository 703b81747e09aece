import { postLink } from '@lapel/functions/shared/links';
import { getPostPath } from '@lapel/functions/shared/paths/news';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../../components';
import { useDevice, useKeptDocuments, useServices } from '../../../data';
import { useQuietLink } from '../../notifications';
import { usePost } from './usePost';
import { useReaderState } from './useReaderState';

export function usePostReader({ orgId, postId }) {
  const device = useDevice();
  const { publicUrl } = useServices().settings;
  const query = usePost({ orgId, postId });
  const readerState = useReaderState(orgId);
  const post = query.data;
  const isPublished = post?.status === 'published';
  const isSaved = readerState.savedIds.includes(postId);
  useQuietLink(postLink(orgId, postId));
  useKeptDocuments(isSaved ? [getPostPath(orgId, postId)] : []);

  const shouldMarkRead = isPublished && !readerState.isLoading;
  const markRead = useEffectEvent(() => {
    if (!readerState.hasOpened(postId)) readerState.markRead(post).catch(toast.error);
  });
  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [shouldMarkRead, postId]);

  async function toggleSaved() {
    await readerState.setSaved(postId, !isSaved);
    toast.show(isSaved ? 'Removed from Saved.' : 'Saved. You can read it offline.');
  }

  function sharePost() {
    const message = `${post.title}\n${publicUrl}${postLink(orgId, postId)}`;
    return device.share.text({ title: post.title, message });
  }

  return {
    query,
    isPublished,
    isSaved,
    toggleSaved: () => toggleSaved().catch(toast.error),
    sharePost: () => sharePost().catch(toast.error),
  };
}
