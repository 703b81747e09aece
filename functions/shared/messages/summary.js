import { buildExcerpt } from './message.js';

// A badge shows "99+" from here on, so older send times would change nothing.
const MAX_SEND_TIMES = 100;
// More than one, so that a reader who has blocked the last sender still gets a preview.
const MAX_PREVIEWS = 3;

const compareNewestFirst = (first, second) => second.sentAt - first.sentAt;

function updatePreviews(previews, message) {
  const otherPreviews = previews.filter((preview) => preview.id !== message.id);
  const candidates = [buildExcerpt(message), ...otherPreviews].sort(compareNewestFirst);

  const newestBySender = new Map();
  for (const preview of candidates) {
    if (!newestBySender.has(preview.senderId)) newestBySender.set(preview.senderId, preview);
  }
  return [...newestBySender.values()].slice(0, MAX_PREVIEWS);
}

function listSends(recentSendTimes) {
  return Object.entries(recentSendTimes).flatMap(([senderId, sendTimes]) =>
    sendTimes.map((sentAt) => ({ senderId, sentAt })),
  );
}

function updateSendTimes(recentSendTimes, message) {
  const messageSend = { senderId: message.senderId, sentAt: Number(message.sentAt) };
  const sends = listSends(recentSendTimes).filter(
    (send) => send.senderId !== messageSend.senderId || send.sentAt !== messageSend.sentAt,
  );
  if (message.senderId && !message.deleted) sends.push(messageSend);

  const sendTimesBySender = {};
  for (const { senderId, sentAt } of sends.sort(compareNewestFirst).slice(0, MAX_SEND_TIMES)) {
    sendTimesBySender[senderId] ??= [];
    sendTimesBySender[senderId].push(sentAt);
  }
  return sendTimesBySender;
}

/**
 * Returns the summary fields of `conversation` with the current state of `message` applied.
 * Idempotent and independent of order, because triggers repeat and arrive out of order.
 */
export function applyMessageToSummary(conversation, message) {
  const previews = updatePreviews(conversation.previews, message);
  return {
    previews,
    recentSendTimes: updateSendTimes(conversation.recentSendTimes, message),
    lastActivityAt: previews[0].sentAt,
  };
}

/** Messages sent before `uid` joined a group count as read. */
export function getReadThrough({ conversation, state, uid }) {
  const joinedAt = conversation?.kind === 'group' ? conversation.members[uid]?.joinedAt : null;
  return Math.max(state?.readThrough ?? 0, joinedAt ?? 0);
}

/** Returns at most 100. `hiddenIds` is the Set of uids blocked in either direction. */
export function countUnreadMessages({ conversation, state, uid, hiddenIds }) {
  const readThrough = getReadThrough({ conversation, state, uid });
  const unreadSends = listSends(conversation.recentSendTimes).filter(
    ({ senderId, sentAt }) => sentAt > readThrough && senderId !== uid && !hiddenIds.has(senderId),
  );
  return unreadSends.length;
}
