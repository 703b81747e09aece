import { formatRelative } from '@lapel/functions/shared/format';
import { formatPostLabel, POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';

export function formatRowSubtitle(post, now) {
  if (post.type === 'newsletter') return formatPostLabel(post);
  return `${POST_TYPE_LABELS[post.type]} · ${formatRelative(post.publishedAt, now)}`;
}

export function formatAccessibilityLabel({ post, isUnread, now }) {
  const parts = [
    isUnread && 'Unread',
    post.title,
    post.pinned && 'Pinned',
    POST_TYPE_LABELS[post.type],
    formatRelative(post.publishedAt, now),
  ];
  return parts.filter(Boolean).join(', ');
}
