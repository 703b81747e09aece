import { isDeepStrictEqual } from 'node:util';
import { buildExcerpt } from '../../shared/messages/index.js';
import { deleteImage } from '../images/index.js';
import { notifyRecipients, reviseMessageNotifications } from './messageNotifications.js';
import { refreshQuotes, saveQuote } from './quotes.js';
import { updateSummary } from './summaries.js';

async function handleNewMessage(ctx, ids) {
  const current = await updateSummary(ctx.store, ids);
  if (!current) return;
  if (current.message.replyToId) await saveQuote(ctx.store, ids);
  await notifyRecipients(ctx, current);
}

async function handleRevisedMessage(ctx, ids) {
  const current = await updateSummary(ctx.store, ids);
  if (!current) return;
  await refreshQuotes(ctx.store, ids);
  await reviseMessageNotifications(ctx, current);
}

/** Keeps every copy of a message current: the preview, the quotes and the notifications. */
export async function handleMessageChange({ params, before, after }, ctx) {
  if (!before) {
    await handleNewMessage(ctx, params);
    return;
  }
  if (before.imageUrl && !after?.imageUrl) {
    await deleteImage(ctx, { path: before.imageUrl, use: 'chat', uploaderId: before.senderId });
  }
  if (after && !isDeepStrictEqual(buildExcerpt(before), buildExcerpt(after))) {
    await handleRevisedMessage(ctx, params);
  }
}
