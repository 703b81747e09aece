import { splitIntoChunks } from '../../shared/collections.js';
import { newestOfEachTopic, NOTIFICATION_LIFE } from '../../shared/notifications.js';
import { accountPath, preferencesPath } from '../../shared/paths/core.js';
import { notificationPath, notificationRevisionPath } from '../../shared/paths/notifications.js';
import { listedOnTopic } from '../../shared/queries/notifications.js';
import { findInChunks, hashOf, startJob } from '../platform/index.js';
import { BLOCKABLE_KINDS } from './blocks.js';
import { notificationContent, notificationIdFor, topicFor } from './content.js';
import { owePush, sendPushes } from './pushes.js';

const PEOPLE_PER_PAGE = 500;

/** Records and pushes a notification for each person who has none with this cause yet. */
export async function notify(ctx, { userIds, ...fields }) {
  const content = notificationContent.parse(fields);
  for (const page of splitIntoChunks([...new Set(userIds)], PEOPLE_PER_PAGE)) {
    const recorded = await record(ctx, page, content);
    if (content.kind === 'message') await unlistEarlier(ctx, page, topicFor(content));
    await sendPushes(
      ctx,
      recorded.filter((notification) => isPushed(ctx, notification)),
    );
  }
}

/** `notify` for a transaction or batch: it happens if, and only if, the writer commits. */
export function queueNotification(writer, ctx, { userIds, ...fields }) {
  const content = notificationContent.parse(fields);
  return startJob(writer, ctx, {
    id: `notify-${hashOf([content.cause, ...userIds].join('/'))}`,
    name: 'notifyInPages',
    input: { userIds, ...content },
  });
}

export async function notifyInPages({ input, cursor }, ctx) {
  const start = cursor ?? 0;
  const end = start + PEOPLE_PER_PAGE;
  await notify(ctx, { ...input, userIds: input.userIds.slice(start, end) });
  return end < input.userIds.length ? end : null;
}

const isPushed = ({ push }, { silent }) => Boolean(push) && !silent;

const reaches = (account, { kind, aboutUserId }) =>
  account && !(BLOCKABLE_KINDS.includes(kind) && account.hiddenIds?.includes(aboutUserId));

async function record(ctx, userIds, content) {
  const id = notificationIdFor(content.cause);
  const topic = topicFor(content);
  const preferences = await ctx.store.getAll(userIds.map(preferencesPath));

  return ctx.store.transaction(async (tx) => {
    const [revision, subject, accounts, existing] = await Promise.all([
      tx.get(notificationRevisionPath(id)),
      content.aboutUserId && tx.get(accountPath(content.aboutUserId)),
      tx.getAll(userIds.map(accountPath)),
      tx.getAll(userIds.map((userId) => notificationPath(userId, id))),
    ]);
    if (revision?.remove || (content.aboutUserId && !subject)) return [];

    return userIds.flatMap((userId, index) => {
      if (existing[index] || !reaches(accounts[index], content)) return [];
      const notification = {
        ...content,
        ...revision?.changes,
        userId,
        topic,
        listed: true,
        silent: preferences[index]?.mutedKinds?.includes(content.kind) ?? false,
        createdAt: ctx.now,
        expiresAt: new Date(ctx.now.getTime() + NOTIFICATION_LIFE),
      };
      tx.set(notificationPath(userId, id), notification);
      if (isPushed(ctx, notification)) owePush(tx, ctx, { userId, notificationId: id });
      return { id, ...notification };
    });
  });
}

/** Keeps a busy conversation to one row of each person's list. */
async function unlistEarlier({ store }, userIds, topic) {
  const listed = await findInChunks(store, userIds, (chunk) =>
    listedOnTopic({ topic, userIds: chunk, limit: PEOPLE_PER_PAGE }),
  );
  const newest = new Set(newestOfEachTopic(listed));
  const earlier = listed.filter((notification) => !newest.has(notification));
  await store.batch((writer) => {
    for (const { userId, id } of earlier)
      writer.update(notificationPath(userId, id), { listed: false });
  });
}
