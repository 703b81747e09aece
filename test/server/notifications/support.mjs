import { accountPath } from '../../../functions/shared/paths/core.js';
import { PENDING_PUSHES } from '../../../functions/shared/paths/notifications.js';
import { notificationsOf } from '../../../functions/shared/queries/notifications.js';
import { notify } from '../../../functions/src/notifications/index.js';
import { createWorld } from '../world.mjs';

export const POST = {
  cause: 'post/org/spring',
  kind: 'post',
  title: 'Spring mixer',
  body: 'Doors open at six.',
  link: '/p/org/spring',
  orgId: 'org',
};

export const messageFrom = (aboutUserId, body) => ({
  cause: `message/${body}`,
  kind: 'message',
  title: aboutUserId,
  body,
  link: `/messages/${aboutUserId}`,
  aboutUserId,
});

export const crowdOf = (size) => Array.from({ length: size }, (_, index) => `member-${index}`);

/** A world with these accounts, whose push provider fails for anyone in `unreachable`. */
export async function createAudience(userIds) {
  const attempts = [];
  const unreachable = new Set();
  const push = {
    async send(userId, payload) {
      attempts.push(payload);
      if (unreachable.has(userId)) throw new Error('The provider is down');
    },
  };
  const world = await createWorld({ push });
  await world.store.batch((writer) => {
    for (const uid of userIds) writer.set(accountPath(uid), { hiddenIds: [] });
  });

  return {
    world,
    attempts,
    unreachable,
    tell: (fields) => notify(world.ctx, { userIds, ...fields }),
    inboxOf: (uid) => world.store.find(notificationsOf({ uid })),
    pendingPushes: () => world.store.count({ path: PENDING_PUSHES }),
  };
}
