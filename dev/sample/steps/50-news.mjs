import { addDays, dateIn, DAY, instantAt } from '../../../functions/shared/dates.js';
import { BLANK_CONTENT, draftContentSchema } from '../../../functions/shared/news/post.js';
import {
  getDeliveryPath,
  getMailRecipientPath,
  getPostReadPath,
  getReaderStatePath,
} from '../../../functions/shared/paths/news.js';
import { buildAudienceQuery } from '../../../functions/src/news/audience.js';
import { applyEdit } from '../../../functions/src/news/edits.js';
import { writePost } from '../../../functions/src/news/postStore.js';
import { makers, northshore } from '../organizations.mjs';
import { person } from '../people.mjs';
import { makersPosts, northshorePosts } from '../posts.mjs';

const REJECTED_RECIPIENT_ID = 'oscar';

function getStatusFields({ daysAgo, inDays, pinned = false }, { timezone, now }) {
  if (daysAgo) {
    const publishedAt = new Date(now - daysAgo * DAY);
    return { status: 'published', publishedAt, pinned, publicationCount: 1 };
  }
  if (!inDays) return {};
  const date = addDays(dateIn(timezone, now), inDays);
  return { status: 'scheduled', scheduledAt: instantAt({ date, time: '09:00', timezone }) };
}

function buildPost({ id: orgId, timezone }, [postId, sample], now) {
  const { uid, name } = person(sample.author ?? 'nora');
  const content = draftContentSchema.parse({ ...BLANK_CONTENT, ...sample });
  const draft = applyEdit(
    null,
    { orgId, postId, content },
    { membership: { userId: uid, name }, now },
  );
  return { ...draft, ...getStatusFields(sample, { timezone, now }) };
}

/** Writes the records of a finished delivery, without the notifications that it would create. */
function writeDelivery(writer, { orgId, id: postId, sendEmail }, memberships) {
  const mailCounts = { queued: 0, sent: memberships.length - 1, failed: 1, unsubscribed: 0 };
  writer.set(getDeliveryPath(orgId, postId), {
    notifiedCount: memberships.length,
    isNotifying: false,
    mailStatus: sendEmail ? 'done' : null,
    mailCounts: sendEmail ? mailCounts : null,
  });

  memberships.forEach(({ userId, name }, index) => {
    const hasRead = index % 5 > 1;
    if (hasRead) writer.set(getPostReadPath(userId, orgId, postId), { orgId, postId });
    if (!sendEmail) return;
    const isRejected = userId === REJECTED_RECIPIENT_ID;
    writer.set(getMailRecipientPath(orgId, postId, userId), {
      userId,
      name,
      attemptCount: 1,
      status: isRejected ? 'failed' : 'sent',
      failure: isRejected ? 'rejected' : null,
    });
  });
}

export default async function addNews({ quietStore, now }) {
  const posts = [
    ...Object.entries(northshorePosts).map((entry) => buildPost(northshore, entry, now)),
    ...Object.entries(makersPosts).map((entry) => buildPost(makers, entry, now)),
  ];
  const audiences = await Promise.all(
    posts.map((post) => quietStore.find(buildAudienceQuery(post))),
  );

  await quietStore.batch((writer) => {
    posts.forEach((post, index) => {
      writePost(writer, post, post.publishedAt ?? now);
      if (post.status === 'published') writeDelivery(writer, post, audiences[index]);
    });
    writer.set(getReaderStatePath('ada', northshore.id), {
      readCursors: [String(now - 2 * DAY)],
      savedIds: ['streets-issue'],
    });
  });
}
