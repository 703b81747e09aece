import { beforeEach, test } from 'node:test';
import { DAY } from '../../functions/shared/dates.js';
import { getDirectChatId } from '../../functions/shared/messages/index.js';
import { blockPath, membershipPath } from '../../functions/shared/paths/core.js';
import {
  CONVERSATIONS,
  getConversationPath,
  getConversationStatePath,
  getMutedSenderPath,
  MESSAGES,
} from '../../functions/shared/paths/messages.js';
import {
  buildDirectChatsQuery,
  buildGroupsQuery,
  buildLatestMessagesQuery,
  buildRoomsQuery,
} from '../../functions/shared/queries/messages.js';
import {
  buildChatSeed,
  buildConversationSeed,
  DIRECT_ID,
  EVENT_ID,
  GROUP_ID,
  ROOM_ID,
  sendMessage,
  TICKET_HOLDERS,
} from './conversations.mjs';
import {
  createRules,
  list,
  membershipOf,
  merge,
  NOBODY,
  ORG,
  read,
  SERVER_TIME,
} from './support.mjs';

const rules = await createRules();
beforeEach(() => rules.seed(buildChatSeed()));

const listMessages = (conversationId) => list(buildLatestMessagesQuery({ conversationId }));

async function assertParticipants(conversationId, expectedUids) {
  await rules.only(expectedUids, read(getConversationPath(conversationId)));
  await rules.only(expectedUids, listMessages(conversationId));
  await rules.only(expectedUids, sendMessage(conversationId));
}

test('a direct chat admits its two users, and neither staff nor an outsider', () =>
  assertParticipants(DIRECT_ID, ['owner', 'member']));

test('a group admits its members in standing, and neither staff nor an outsider', () =>
  assertParticipants(GROUP_ID, ['owner', 'member', 'grace']));

test('a room admits staff, and ticket holders whose membership is not cancelled', () =>
  assertParticipants(ROOM_ID, [...TICKET_HOLDERS, 'staff']));

test('a removed member loses access to the group', async () => {
  await rules.seed(buildConversationSeed(GROUP_ID, { memberIds: ['owner', 'grace'] }));
  await assertParticipants(GROUP_ID, ['owner', 'grace']);
});

test('a refunded attendee loses access to the room', async () => {
  await rules.seed(membershipOf('guest', { eventIds: [] }));
  await assertParticipants(ROOM_ID, ['owner', 'expired', 'staff']);
});

for (const [blockerId, blockedId] of [
  ['owner', 'member'],
  ['member', 'owner'],
]) {
  test(`a block by ${blockerId} closes the direct chat to both users`, async () => {
    await rules.seed({ [blockPath(blockerId, blockedId)]: { name: blockedId } });
    await rules.only(NOBODY, sendMessage(DIRECT_ID));
    await rules.only(NOBODY, listMessages(DIRECT_ID));
  });
}

test('users who no longer share an organization cannot message each other', async () => {
  await rules.seed({ [membershipPath(ORG, 'member')]: null });
  await rules.only(NOBODY, sendMessage(DIRECT_ID));
});

test("a direct chat takes no messages once one user's standing has ended", async () => {
  await rules.seed(membershipOf('member', { standingUntil: new Date(Date.now() - DAY) }));
  await rules.only(NOBODY, sendMessage(DIRECT_ID));
});

test('a direct chat that the server has not created can be watched but not written to', async () => {
  const conversationId = getDirectChatId('owner', 'otherStaff');
  await rules.only(['owner', 'otherStaff'], listMessages(conversationId));
  await rules.only(NOBODY, sendMessage(conversationId));
});

test('a room is read-only after closesAt', async () => {
  await rules.seed(buildConversationSeed(ROOM_ID, { closesAt: new Date(Date.now() - DAY) }));
  await rules.only([...TICKET_HOLDERS, 'staff'], listMessages(ROOM_ID));
  await rules.only(NOBODY, sendMessage(ROOM_ID));
});

test('a muted sender reads the room but cannot post', async () => {
  await rules.seed({ [getMutedSenderPath(ROOM_ID, 'owner')]: { userId: 'owner' } });
  await rules.allows('owner', listMessages(ROOM_ID));
  await rules.only(['expired', 'guest', 'staff'], sendMessage(ROOM_ID));
});

test('only the sender and staff can see that a sender is muted', () =>
  rules.only(['owner', 'staff'], read(getMutedSenderPath(ROOM_ID, 'owner'))));

test('only the server writes conversations and muted senders', async () => {
  await rules.serverWritten(getMutedSenderPath(ROOM_ID, 'owner'), { userId: 'owner' });
  await rules.serverWritten(getConversationPath(GROUP_ID), {
    kind: 'group',
    orgId: ORG,
    memberIds: ['owner'],
  });
});

test("a user lists their own chats and nobody else's", async () => {
  await rules.only(['owner'], list(buildDirectChatsQuery({ uid: 'owner' })));
  await rules.only(['owner'], list(buildGroupsQuery({ uid: 'owner', orgId: ORG })));
});

test('an expired member cannot list the previews of their groups', () =>
  rules.denies('expired', list(buildGroupsQuery({ uid: 'expired', orgId: ORG }))));

test('attendees list the rooms of their events, and only staff list all rooms', async () => {
  await rules.only(
    [...TICKET_HOLDERS, 'staff'],
    list(buildRoomsQuery({ orgId: ORG, eventIds: [EVENT_ID] })),
  );
  await rules.only(['staff'], list(buildRoomsQuery({ orgId: ORG, eventIds: [EVENT_ID, 'gala'] })));
  await rules.only(['staff'], list(buildRoomsQuery({ orgId: ORG })));
});

test('an attendee of 40 events can list their rooms', async () => {
  const eventIds = Array.from({ length: 40 }, (_, index) => `event-${index}`);
  await rules.seed(membershipOf('owner', { eventIds }));
  await rules.allows('owner', list(buildRoomsQuery({ orgId: ORG, eventIds })));
});

test('nobody lists all conversations or all messages', async () => {
  await rules.only(NOBODY, list({ path: CONVERSATIONS, where: [['orgId', '==', ORG]] }));
  await rules.only(NOBODY, list({ group: MESSAGES }));
});

const STATE_PATH = getConversationStatePath('owner', DIRECT_ID);
const saveState = (fields) => merge(STATE_PATH, { updatedAt: SERVER_TIME, ...fields });

test('only its owner writes and reads a conversation state', async () => {
  await rules.only(['owner'], saveState({ readThrough: 5, muted: true, activeAt: SERVER_TIME }));
  await rules.only(['owner'], read(STATE_PATH));
});

test('a conversation state rejects unknown fields and wrong types', async () => {
  for (const fields of [
    { pinned: true },
    { muted: 'yes' },
    { readThrough: '5' },
    { activeAt: 5 },
    { updatedAt: new Date(0) },
  ]) {
    await rules.denies('owner', saveState(fields));
  }
});

test('a read marker cannot move back', async () => {
  await rules.allows('owner', saveState({ readThrough: 5 }));
  await rules.denies('owner', saveState({ readThrough: 4 }));
  await rules.allows('owner', saveState({ readThrough: 5 }));
});
