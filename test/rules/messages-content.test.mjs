import { beforeEach, test } from 'node:test';
import { DELETED_MESSAGE_FIELDS } from '../../functions/shared/messages/index.js';
import { accountPath } from '../../functions/shared/paths/core.js';
import { getMessagePath } from '../../functions/shared/paths/messages.js';
import {
  buildChatSeed,
  buildConversationSeed,
  buildTestMessage,
  DIRECT_ID,
  GROUP_ID,
  MESSAGE_ID,
  ROOM_ID,
  sendMessage,
} from './conversations.mjs';
import { createRules, merge, NOBODY, read, remove, SERVER_TIME, write } from './support.mjs';

const rules = await createRules();
beforeEach(() => rules.seed(buildChatSeed()));

const MESSAGE_PATH = getMessagePath(GROUP_ID, MESSAGE_ID);
const IMAGE_URL = '/i/0123456789abcdef0123';
const CARD = {
  name: 'owner',
  photoUrl: IMAGE_URL,
  pronouns: 'she/her',
  jobTitle: 'Planner',
  company: 'Harbor Studio',
  emails: ['ada@harbor.example'],
  phones: ['+1 415 555 0134'],
  website: 'https://harbor.example',
  socialUrls: ['https://github.com/ada', 'https://x.com/ada'],
  design: 'orbit',
  accent: '#03877B',
};

const editMessage = (overrides) =>
  merge(MESSAGE_PATH, { text: 'Edited', editedAt: SERVER_TIME, ...overrides });
const deleteMessage = (overrides) =>
  merge(MESSAGE_PATH, { ...DELETED_MESSAGE_FIELDS, ...overrides });
const removeOwnerFromGroup = () =>
  rules.seed(buildConversationSeed(GROUP_ID, { memberIds: ['member'] }));

async function assertSendsDenied(invalidOverrides) {
  for (const overrides of invalidOverrides)
    await rules.denies('owner', sendMessage(GROUP_ID, overrides));
}

test('a forged sender is denied', () =>
  assertSendsDenied([
    { senderId: 'member' },
    { senderName: 'member' },
    { senderId: 'member', senderName: 'member' },
  ]));

test('a forged time is denied', () =>
  assertSendsDenied([
    { sentAt: new Date(0) },
    { sentAt: new Date('2999-01-01') },
    { editedAt: SERVER_TIME },
  ]));

test('a forged quote is denied', () =>
  assertSendsDenied([{ replyToId: MESSAGE_ID, quote: { senderName: 'member', text: 'I agree' } }]));

test('text is limited to 4,000 characters', async () => {
  await rules.allows('owner', sendMessage(GROUP_ID, { text: '😀'.repeat(4000) }));
  await rules.denies('owner', sendMessage(GROUP_ID, { text: 'x'.repeat(4001) }));
});

test('an empty or malformed message is denied', () =>
  assertSendsDenied([
    { text: ' ' },
    { text: 7 },
    { conversationId: DIRECT_ID },
    { imageUrl: 'https://images.example/a.jpg', imageAspectRatio: 1 },
    { imageUrl: IMAGE_URL, imageAspectRatio: 'wide' },
    { replyToId: 'a/b' },
    { deleted: true },
    { pinned: true },
  ]));

test('a message with every optional field is allowed in each kind of conversation', async () => {
  const content = { imageUrl: IMAGE_URL, imageAspectRatio: 1.5, card: CARD, replyToId: MESSAGE_ID };
  for (const conversationId of [DIRECT_ID, GROUP_ID, ROOM_ID]) {
    await rules.allows('owner', sendMessage(conversationId, content));
  }
});

test("a card needs the sender's name, https links and no badge", () =>
  assertSendsDenied([
    { card: { ...CARD, name: 'member' } },
    { card: { ...CARD, website: 'http://harbor.example' } },
    { card: { ...CARD, socialUrls: ['https://x.com/ada', 'tel:5550134'] } },
    { card: { ...CARD, badge: { name: 'Planners' } } },
  ]));

test('a deleted account cannot send', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', sendMessage(GROUP_ID));
});

test('a resent message is denied, so it keeps its first sentAt', () =>
  rules.denies('owner', write(MESSAGE_PATH, buildTestMessage('owner', GROUP_ID))));

test('a removed sender can still check that their message exists', async () => {
  await removeOwnerFromGroup();
  await rules.only(['owner', 'member'], read(MESSAGE_PATH));
});

test('only the sender edits a message', () => rules.only(['owner'], editMessage()));

test('an edit must be marked and change only the text', async () => {
  for (const overrides of [
    { editedAt: null },
    { sentAt: SERVER_TIME },
    { senderName: 'x' },
    { text: '' },
  ]) {
    await rules.denies('owner', editMessage(overrides));
  }
});

test('only the sender deletes a message', () => rules.only(['owner'], deleteMessage()));

test('a deletion must clear the content and keep the document', async () => {
  await rules.denies('owner', deleteMessage({ text: 'Hello' }));
  await rules.only(NOBODY, remove(MESSAGE_PATH));
});

test('a deleted message cannot be edited or restored', async () => {
  await rules.allows('owner', deleteMessage());
  await rules.denies('owner', editMessage());
  await rules.denies('owner', editMessage({ deleted: false }));
});

test('a removed member can delete their message but not edit it', async () => {
  await removeOwnerFromGroup();
  await rules.denies('owner', editMessage());
  await rules.allows('owner', deleteMessage());
});
