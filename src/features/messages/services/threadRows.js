import { MINUTE } from '@lapel/functions/shared/dates';
import { buildExcerpt } from '@lapel/functions/shared/messages';

const MAX_SEQUENCE_GAP_MS = 10 * MINUTE;
const HIDDEN_QUOTE = { kind: 'hidden', text: 'Message hidden' };
const UNRESOLVED_QUOTE = { kind: 'unresolved', text: 'Earlier message' };

const getLocalDate = (instant) => new Date(instant).toDateString();

/**
 * Returns all messages newest first. Unsent ones come first in outbox order, whatever the phone's
 * clock says, and take any pending edit from their overlaid copy in `loadedMessages`.
 */
export function mergeUnsentMessages(loadedMessages, unsentMessages) {
  const loadedById = new Map(loadedMessages.map((message) => [message.id, message]));
  const unsentIds = new Set(unsentMessages.map((message) => message.id));
  return [
    ...unsentMessages.map((message) => ({ ...message, ...loadedById.get(message.id) })),
    ...loadedMessages.filter((message) => !unsentIds.has(message.id)),
  ];
}

/** Prefers the loaded source, because the server's `quote` follows it after a delay. */
function resolveQuote(message, { messagesById, hiddenIds }) {
  if (!message.replyToId) return null;
  const source = messagesById.get(message.replyToId);
  const quote = source ? buildExcerpt(source) : message.quote;
  if (!quote) return UNRESOLVED_QUOTE;
  return hiddenIds.has(quote.senderId) ? HIDDEN_QUOTE : quote;
}

function isFirstOfDay(message, previousMessage) {
  if (!previousMessage) return true;
  const isSameDay = getLocalDate(message.sentAt) === getLocalDate(previousMessage.sentAt);
  return !isSameDay && message.sentAt > previousMessage.sentAt;
}

function isFirstOfSequence(message, previousMessage) {
  return (
    isFirstOfDay(message, previousMessage) ||
    message.senderId !== previousMessage.senderId ||
    message.sentAt - previousMessage.sentAt > MAX_SEQUENCE_GAP_MS
  );
}

/**
 * Builds the inverted list's rows from `messages`, newest first. `unreadCount` is set on the oldest
 * incoming message sent in (`unreadRange.after`, `unreadRange.through`], and is 0 on the others.
 */
export function buildThreadRows({ messages, hasMore, uid, hiddenIds, unreadRange }) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const visibleMessages = messages.filter((message) => !hiddenIds.has(message.senderId));
  const unreadMessages = visibleMessages.filter(
    ({ senderId, sentAt, deleted }) =>
      senderId !== uid && !deleted && sentAt > unreadRange.after && sentAt <= unreadRange.through,
  );
  const hasUnloadedUnread = hasMore && messages.at(-1)?.sentAt > unreadRange.after;
  const firstUnreadMessage = hasUnloadedUnread ? null : unreadMessages.at(-1);

  return visibleMessages.map((message, index) => {
    const previousMessage = visibleMessages[index + 1];
    return {
      id: message.id,
      message,
      quote: resolveQuote(message, { messagesById, hiddenIds }),
      isFirstOfDay: isFirstOfDay(message, previousMessage),
      isFirstOfSequence: isFirstOfSequence(message, previousMessage),
      unreadCount: message === firstUnreadMessage ? unreadMessages.length : 0,
    };
  });
}
