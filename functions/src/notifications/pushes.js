import pLimit from 'p-limit';
import { MINUTE } from '../../shared/dates.js';
import { pushIdOf } from '../../shared/notifications.js';
import { notificationPath, pendingPushPath } from '../../shared/paths/notifications.js';
import { duePushes } from '../../shared/queries/notifications.js';

const SENDS_AT_ONCE = 25;
const RETRIES_PER_SWEEP = 500;
// The waits double from a minute, so the last attempt comes about four hours after the first.
const MAX_ATTEMPTS = 9;

/** Notes an attempt before it is made. Unless it succeeds, the sweep tries again at `dueAt`. */
export function owePush(writer, { now }, { userId, notificationId, attempts = 0 }) {
  writer.set(pendingPushPath(userId, notificationId), {
    userId,
    notificationId,
    attempts: attempts + 1,
    dueAt: new Date(now.getTime() + 2 ** attempts * MINUTE),
  });
}

function payloadOf(notification) {
  const { topic, userId, kind, title, body, link, orgId } = notification;
  return { id: pushIdOf(notification), topic, userId, kind, title, body, link, orgId };
}

/** One person's failed push stops neither the others nor the caller. */
export async function sendPushes({ store, push, log }, notifications) {
  const limit = pLimit(SENDS_AT_ONCE);
  const outcomes = await Promise.allSettled(
    notifications.map((each) => limit(() => push.send(each.userId, payloadOf(each)))),
  );
  const sent = notifications.filter((_, index) => outcomes[index].status === 'fulfilled');
  await store.batch((writer) => {
    for (const { userId, id } of sent) writer.remove(pendingPushPath(userId, id));
  });

  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) {
    log.warn('Some pushes were not sent', {
      unsent: notifications.length - sent.length,
      error: String(failure.reason),
    });
  }
}

export async function retryPushes(ctx) {
  const query = duePushes({ now: ctx.now, limit: RETRIES_PER_SWEEP });
  const claimed = await ctx.store.transaction(async (tx) => {
    const due = await tx.find(query);
    // Read afresh, so that a retry never carries words that were since deleted.
    const notifications = await tx.getAll(
      due.map(({ userId, notificationId }) => notificationPath(userId, notificationId)),
    );
    return due.flatMap((pending, index) => {
      if (!ctx.push || !notifications[index]?.listed || pending.attempts >= MAX_ATTEMPTS) {
        tx.remove(pendingPushPath(pending.userId, pending.notificationId));
        return [];
      }
      owePush(tx, ctx, pending);
      return notifications[index];
    });
  });
  await sendPushes(ctx, claimed);
}
