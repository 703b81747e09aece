import { isDeepStrictEqual } from 'node:util';
import { buildExcerpt } from '../../shared/messages/index.js';
import { getMessagePath } from '../../shared/paths/messages.js';
import { buildRepliesQuery } from '../../shared/queries/messages.js';
import { getNextCursor } from '../platform/index.js';

// A sender writes only `replyToId`. The server writes `quote`, so that a quote cannot be forged.

const PAGE_SIZE = 200;

function writeQuote(tx, { reply, source }) {
  const quote = source ? buildExcerpt(source) : null;
  if (isDeepStrictEqual(reply.quote, quote)) return;
  tx.update(getMessagePath(reply.conversationId, reply.id), { quote });
}

/** Copies the excerpt of its source into the reply `messageId`. */
export function saveQuote(store, { conversationId, messageId }) {
  return store.transaction(async (tx) => {
    const reply = await tx.get(getMessagePath(conversationId, messageId));
    if (!reply?.replyToId) return;
    const source = await tx.get(getMessagePath(conversationId, reply.replyToId));
    writeQuote(tx, { reply, source });
  });
}

/** Returns the cursor of the next page, or null after the last one. */
async function refreshQuotePage(tx, { conversationId, messageId, afterId }) {
  const source = await tx.get(getMessagePath(conversationId, messageId));
  const replies = await tx.find(
    buildRepliesQuery({ conversationId, messageId, afterId, limit: PAGE_SIZE }),
  );
  for (const reply of replies) writeQuote(tx, { reply, source });
  return getNextCursor(replies, PAGE_SIZE);
}

/** Rewrites the quote in every reply to the source `messageId`. */
export async function refreshQuotes(store, { conversationId, messageId }) {
  let afterId = null;
  do {
    afterId = await store.transaction((tx) =>
      refreshQuotePage(tx, { conversationId, messageId, afterId }),
    );
  } while (afterId);
}
