import { summarizeBody } from '@lapel/functions/shared/news/post';
import { useNow } from '../../../../data';
import { useActiveOrg } from '../../../organizations';
import PostArticle from '../reader/PostArticle';

/** Renders unsaved `content` with the reader's own component. */
export default function PostPreview({ postId, post, content }) {
  const { orgId, membership } = useActiveOrg();
  const now = useNow();
  const previewPost = {
    id: postId,
    orgId,
    authorId: membership.userId,
    authorName: membership.name,
    authorPhotoUrl: membership.photoUrl,
    ...post,
    ...content,
    ...summarizeBody(content.body),
    title: content.title || 'Untitled',
    publishedAt: post?.publishedAt ?? post?.scheduledAt ?? now,
  };
  return <PostArticle post={previewPost} />;
}
