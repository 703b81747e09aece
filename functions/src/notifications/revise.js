import { DAY } from '../../shared/dates.js';
import { notificationPath, notificationRevisionPath } from '../../shared/paths/notifications.js';
import { notificationsCausedBy } from '../../shared/queries/notifications.js';
import { randomToken, startJob } from '../platform/index.js';
import { contentChanges, notificationIdFor } from './content.js';

const PAGE = 500;
// Outlasts the retries of the trigger or job that might still call `notify`.
const REVISION_LIFE = 7 * DAY;

/**
 * Rewrites (`changes`) or removes (`remove`) everyone's notification of a cause, with no new push.
 * The revision is kept for a while, so that it also binds a `notify` that is late or repeated.
 */
export async function reviseNotifications(
  ctx,
  { cause, changes = {}, remove = false, aboutUserId },
) {
  const id = notificationIdFor(cause);
  const newChanges = contentChanges.parse(changes);

  await ctx.store.transaction(async (tx) => {
    const [earlier, page] = await readPage(tx, cause);
    const isRemoved = remove || Boolean(earlier?.remove);
    const revision = {
      remove: isRemoved,
      changes: isRemoved ? {} : { ...earlier?.changes, ...newChanges },
      aboutUserId: aboutUserId ?? page[0]?.aboutUserId ?? earlier?.aboutUserId ?? null,
      revisedAt: ctx.now,
      expiresAt: new Date(ctx.now.getTime() + REVISION_LIFE),
    };
    tx.set(notificationRevisionPath(id), revision);

    const afterUserId = revisePage(tx, revision, page);
    if (!afterUserId) return;
    startJob(tx, ctx, {
      id: `revise-${randomToken()}`,
      name: 'applyRevision',
      input: { cause, afterUserId },
    });
  });
}

export const applyRevision = ({ input, cursor }, { store }) =>
  store.transaction(async (tx) => {
    const [revision, page] = await readPage(tx, input.cause, cursor ?? input.afterUserId);
    return revision && revisePage(tx, revision, page);
  });

const readPage = (tx, cause, afterUserId) =>
  Promise.all([
    tx.get(notificationRevisionPath(notificationIdFor(cause))),
    tx.find(notificationsCausedBy({ cause, afterUserId, limit: PAGE })),
  ]);

/** Returns the person to go on after, or null at the end. */
function revisePage(tx, { remove, changes, revisedAt }, page) {
  for (const { userId, id } of page) {
    if (remove) tx.remove(notificationPath(userId, id));
    else tx.update(notificationPath(userId, id), { ...changes, revisedAt });
  }
  return page.length === PAGE ? page.at(-1).userId : null;
}
