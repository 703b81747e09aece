import { thumbnailLink } from '@lapel/functions/shared/links';
import { getPostPath } from '@lapel/functions/shared/paths/news';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useKeptDocuments, useOnline, useServices } from '../../../data';

/** Downloads what offline reading needs besides `posts`: their thumbnails, and the saved posts. */
export function useOfflinePosts({ orgId, posts, savedIds }) {
  const { publicUrl } = useServices().settings;
  const isOnline = useOnline();
  useKeptDocuments(savedIds.map((postId) => getPostPath(orgId, postId)));

  useEffect(() => {
    const imagePaths = posts?.flatMap((post) => post.imagePaths) ?? [];
    if (!isOnline || imagePaths.length === 0) return;
    const urls = imagePaths.map((path) => publicUrl + thumbnailLink(path));
    Image.prefetch(urls, 'disk');
  }, [posts, publicUrl, isOnline]);
}
