import { formatRelative } from '@lapel/functions/shared/format';
import { formatPostLabel, POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';
import { formatCount } from '@lapel/functions/shared/text';

export function formatRowSubtitle(post, now) {
  if (post.type === 'newsletter') return formatPostLabel(post);
  return `${POST_TYPE_LABELS[post.type]} · ${formatRelative(post.publishedAt, now)}`;
}

export function formatDeliverySummary({ isNotifying, notifiedCount, mailStatus, mailCounts }) {
  if (isNotifying) return 'Sending notifications…';
  const parts = [`${formatCount(notifiedCount)} notified`];
  if (mailStatus === 'done') parts.push(`${formatCount(mailCounts.sent)} emailed`);
  else if (mailStatus) parts.push('email on its way');
  if (mailCounts?.failed > 0) parts.push(`${formatCount(mailCounts.failed)} failed`);
  return parts.join(' · ');
}
