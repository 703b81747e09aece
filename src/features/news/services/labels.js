import { formatRelative } from '@lapel/functions/shared/format';
import { formatPostLabel, POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';
import { countOf } from '@lapel/functions/shared/text';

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

export const formatPeopleCount = (count) => countOf(count, 'person', 'people');

export function formatDeliverySummary({ isNotifying, notifiedCount, mailStatus, mailCounts }) {
  if (isNotifying) return 'Sending notifications…';
  const parts = [`${notifiedCount.toLocaleString()} notified`];
  if (mailStatus === 'done') parts.push(`${mailCounts.sent.toLocaleString()} emailed`);
  else if (mailStatus) parts.push('email on its way');
  if (mailCounts?.failed > 0) parts.push(`${mailCounts.failed.toLocaleString()} failed`);
  return parts.join(' · ');
}
