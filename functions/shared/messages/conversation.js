import { z } from 'zod';
import { DAY } from '../dates.js';
import { inGoodStanding, isAffiliated, isStaff } from '../membership.js';
import { imagePath, text } from '../schemas.js';

export const MAX_GROUP_SIZE = 100;
export const MAX_GROUP_NAME_LENGTH = 80;
export const ROOM_OPEN_DAYS = 7;

/** An open thread refreshes `activeAt` at this interval. The timeout tolerates a slow write. */
export const PRESENCE_INTERVAL_MS = 30_000;
const PRESENCE_TIMEOUT_MS = 45_000;

export const groupSchema = z.object({
  name: text(MAX_GROUP_NAME_LENGTH).min(1, 'Give the group a name.'),
  photoUrl: imagePath.nullable().default(null),
});

/** Independent of the argument order, so two users who start a chat at once share one record. */
export const getDirectChatId = (uid, otherUid) => ['direct', ...[uid, otherUid].sort()].join('_');

export const getRoomId = ({ orgId, eventId }) => `room_${orgId}_${eventId}`;

/** Returns what `conversationId` encodes. A group's id is random and has no underscore. */
export function parseConversationId(conversationId) {
  const [prefix, firstId, secondId] = conversationId.split('_');
  if (prefix === 'direct' && secondId) return { kind: 'direct', userIds: [firstId, secondId] };
  if (prefix === 'room' && secondId)
    return { kind: 'eventRoom', orgId: firstId, eventId: secondId };
  return { kind: 'group' };
}

/** Returns the other user of a direct chat, or null for a group or a room. */
export function getPeerId(conversationId, uid) {
  const { userIds = [] } = parseConversationId(conversationId);
  return userIds.find((userId) => userId !== uid) ?? null;
}

export const getThreadLink = (conversationId) => `/messages/${conversationId}`;

// `canChat` and `canEnterRoom` match the functions of the same name in rules/messages.rules.
export const canChat = (membership, now) => inGoodStanding(membership, now) || isStaff(membership);

export const canEnterRoom = (membership, eventId) =>
  isStaff(membership) || (isAffiliated(membership) && membership.eventIds.includes(eventId));

/** Returns the instant at which the room of `event` becomes read-only. */
export function getRoomCloseTime(event) {
  if (event.status === 'cancelled') return new Date(event.cancelledAt);
  return new Date(Number(event.endAt) + ROOM_OPEN_DAYS * DAY);
}

export const isReadOnlyRoom = (conversation, now) =>
  conversation.kind === 'eventRoom' && now >= conversation.closesAt;

/** `state` is the recipient's conversation state, or null if they never opened the thread. */
export function shouldNotify({ state, message, now }) {
  if (!state) return true;
  const isThreadOpen = Boolean(state.activeAt) && now - state.activeAt < PRESENCE_TIMEOUT_MS;
  const isRead = (state.readThrough ?? 0) >= message.sentAt;
  return !state.muted && !isThreadOpen && !isRead;
}
