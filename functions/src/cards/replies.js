import { MAX_WAITING_REPLIES, REPLIES_LINK } from '../../shared/cards/reply.js';
import { HOUR } from '../../shared/dates.js';
import { getReplyPath } from '../../shared/paths/cards.js';
import { getConnectionPath } from '../../shared/paths/contacts.js';
import { buildRepliesQuery } from '../../shared/queries/cards.js';
import { refuse } from '../../shared/refusal.js';
import { queueNotification } from '../notifications/index.js';
import { hashOf, limit } from '../platform/index.js';
import { isLiveRecord } from './cardStore.js';

// A caller is a network address, which everyone on a venue's Wi-Fi shares.
export const HOURLY_REPLIES_PER_CARD = 30;
const HOURLY_REPLIES_PER_CALLER = 600;

export const getReplyCause = (replyId) => `card-reply/${replyId}`;

async function applyRateLimits(ctx, ownerId) {
  const options = {
    per: HOUR,
    message: 'Too many people have sent their details from this network. Try again in an hour.',
  };
  await limit(ctx, {
    ...options,
    key: `cardReply:${ownerId}:${ctx.callerKey}`,
    max: HOURLY_REPLIES_PER_CARD,
  });
  await limit(ctx, {
    ...options,
    key: `cardReply:${ctx.callerKey}`,
    max: HOURLY_REPLIES_PER_CALLER,
  });
}

/**
 * Stores a parsed `reply` for `ownerId`. Its id is a hash of its content and becomes the contact's
 * id when accepted, so reloading the submitted page never adds a duplicate.
 */
export async function saveReply(ctx, { ownerId, reply }) {
  await applyRateLimits(ctx, ownerId);
  const replyId = hashOf(JSON.stringify([ownerId, reply])).slice(0, 32);
  const path = getReplyPath(ownerId, replyId);

  await ctx.store.transaction(async (tx) => {
    const duplicates = await tx.getAll([path, getConnectionPath(ownerId, replyId)]);
    if (duplicates.some(isLiveRecord)) return;
    if ((await tx.count(buildRepliesQuery({ ownerId }))) >= MAX_WAITING_REPLIES) {
      refuse('inboxFull', "This card can't take any more details right now. Try again later.");
    }
    tx.set(path, { ...reply, emailKey: reply.email.toLowerCase(), createdAt: ctx.now });
    queueNotification(tx, ctx, {
      userIds: [ownerId],
      cause: getReplyCause(replyId),
      kind: 'card',
      title: `${reply.name} sent you their details`,
      body: "From your card's web page.",
      link: REPLIES_LINK,
    });
  });
}
