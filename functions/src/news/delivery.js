import { postLink } from '../../shared/links.js';
import { isInAudience } from '../../shared/news/audience.js';
import { orgPath } from '../../shared/paths/core.js';
import { getDeliveryPath, getPostPath } from '../../shared/paths/news.js';
import { notify } from '../notifications/index.js';
import { startJob } from '../platform/index.js';
import { buildAudienceQuery } from './audience.js';
import { queueMailRecipients, startMailing } from './mailing.js';

const AUDIENCE_PAGE_SIZE = 500;

/** Includes `publicationCount`, so a post that is withdrawn and published again notifies again. */
export const getNotificationCause = ({ orgId, id, publicationCount }) =>
  `post/${orgId}/${id}/${publicationCount}`;

export const buildNotificationText = (post, org) => ({
  title: post.title,
  body: post.excerpt ? `${org.name}: ${post.excerpt}` : org.name,
});

export function startDelivery(tx, ctx, post) {
  const { orgId, id: postId, publicationCount } = post;
  tx.set(getDeliveryPath(orgId, postId), {
    notifiedCount: 0,
    isNotifying: true,
    mailStatus: post.sendEmail ? 'sending' : null,
    mailCounts: null,
  });
  startJob(tx, ctx, {
    id: `deliver-${getNotificationCause(post)}`,
    name: 'deliverPost',
    input: { orgId, postId, publicationCount },
  });
}

/** Job step: notifies one page of the audience and queues its mail. The last step starts the mailing. */
export async function deliverPost({ input, cursor }, ctx) {
  const { store, now } = ctx;
  const { orgId, postId, publicationCount } = input;
  const [post, org] = await store.getAll([getPostPath(orgId, postId), orgPath(orgId)]);
  if (post?.status !== 'published' || post.publicationCount !== publicationCount) return null;

  const { audience } = post;
  const page = await store.find(
    buildAudienceQuery({ orgId, audience, afterId: cursor?.afterId, limit: AUDIENCE_PAGE_SIZE }),
  );
  const memberships = page.filter((membership) => isInAudience(membership, audience, now));
  await notify(ctx, {
    ...buildNotificationText(post, org),
    userIds: memberships.map(({ userId }) => userId),
    cause: getNotificationCause(post),
    kind: 'post',
    link: postLink(orgId, postId),
    orgId,
  });
  if (post.sendEmail) await queueMailRecipients(ctx, { orgId, postId, memberships });

  const notifiedCount = (cursor?.notifiedCount ?? 0) + memberships.length;
  const hasNextPage = page.length === AUDIENCE_PAGE_SIZE;
  await store.batch((writer) => {
    writer.update(getDeliveryPath(orgId, postId), { notifiedCount, isNotifying: hasNextPage });
    if (post.sendEmail && !hasNextPage) startMailing(writer, ctx, { post, runId: 'initial' });
  });
  return hasNextPage ? { afterId: page.at(-1).id, notifiedCount } : null;
}
