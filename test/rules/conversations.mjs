import { randomUUID } from 'node:crypto';
import { DAY } from '../../functions/shared/dates.js';
import { buildMessage, getDirectChatId, getRoomId } from '../../functions/shared/messages/index.js';
import { userPath } from '../../functions/shared/paths/core.js';
import { getConversationPath, getMessagePath } from '../../functions/shared/paths/messages.js';
import { membershipOf, ORG, own, SERVER_TIME, SIGNED_IN, write } from './support.mjs';

export const EVENT_ID = 'forum';
export const DIRECT_ID = getDirectChatId('owner', 'member');
export const GROUP_ID = 'committee';
export const ROOM_ID = getRoomId({ orgId: ORG, eventId: EVENT_ID });
export const MESSAGE_ID = 'from-owner';
export const TICKET_HOLDERS = ['owner', 'expired', 'guest'];

const CONVERSATIONS = {
  [DIRECT_ID]: { kind: 'direct', memberIds: ['owner', 'member'] },
  [GROUP_ID]: { kind: 'group', memberIds: ['owner', 'member', 'grace', 'expired'] },
  [ROOM_ID]: {
    kind: 'eventRoom',
    eventId: EVENT_ID,
    memberIds: [],
    closesAt: new Date(Date.now() + DAY),
  },
};

export function buildConversationSeed(conversationId, overrides) {
  const fields = { orgId: ORG, lastActivityAt: new Date(), ...CONVERSATIONS[conversationId] };
  return { [getConversationPath(conversationId)]: { ...fields, ...overrides } };
}

export function buildTestMessage(uid, conversationId, overrides) {
  const sender = { id: uid, name: uid };
  const content = { text: 'Hello' };
  return {
    ...buildMessage({ conversationId, sender, sentAt: SERVER_TIME, content }),
    ...overrides,
  };
}

/** One conversation of each kind, each with a message from `owner`. */
export function buildChatSeed() {
  const documents = {};
  for (const uid of SIGNED_IN) documents[userPath(uid)] = { name: uid };
  for (const uid of [...TICKET_HOLDERS, 'cancelled']) {
    Object.assign(documents, membershipOf(uid, { eventIds: [EVENT_ID] }));
  }
  for (const conversationId of Object.keys(CONVERSATIONS)) {
    Object.assign(documents, buildConversationSeed(conversationId));
    documents[getMessagePath(conversationId, MESSAGE_ID)] = buildTestMessage(
      'owner',
      conversationId,
    );
  }
  return documents;
}

/** The action of sending a valid message, with `overrides` applied. */
export const sendMessage = (conversationId, overrides) =>
  own((uid) =>
    write(
      getMessagePath(conversationId, randomUUID()),
      buildTestMessage(uid, conversationId, overrides),
    ),
  );
