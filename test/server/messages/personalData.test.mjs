import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSentMessagesQuery } from '../../../functions/shared/queries/messages.js';
import {
  createGroup,
  openDirectChat,
  readMessage,
  reportMessage,
  sendMessage,
} from '../message.mjs';
import { createChatWorld } from './support.mjs';

const PHONE = '+1 415 555 0134';

async function eraseChatData(world, { uid, email }) {
  for (const areaName of ['messages', 'moderation']) {
    let isDone = false;
    while (!isDone)
      isDone = await world.ctx.personalData[areaName].erase({ uid, email }, world.ctx);
  }
}

async function serializeChatData(world) {
  const collections = ['conversations', 'messages', 'reports'];
  return JSON.stringify(await Promise.all(collections.map((group) => world.store.find({ group }))));
}

/** Ada appears in previews, a quote, a card, reports, her own text, and a group that she has left. */
async function createHistoryWorld() {
  const { world, orgId, ada, mei, bea } = await createChatWorld();
  const chatId = await openDirectChat(ada, mei);
  const groupId = await createGroup(ada, { orgId, members: [mei, bea] });
  const changes = [];

  async function sendAndSettle(sender, conversationId, content) {
    const message = await sendMessage(world, sender, conversationId, content);
    changes.push(...(await world.settle()));
    return message;
  }

  const text = `This is Ada Okafor, on ${PHONE} or ${ada.email}`;
  const introduction = await sendAndSettle(ada, groupId, { text });
  const reply = await sendAndSettle(mei, groupId, { text: 'Welcome', replyToId: introduction.id });
  const card = { name: ada.name, emails: [ada.email], phones: [PHONE] };
  const cardMessage = await sendAndSettle(ada, chatId, { card });
  await reportMessage(world, mei, introduction);
  await reportMessage(world, mei, cardMessage);
  await reportMessage(world, ada, reply, { details: `Call me, Ada, on ${PHONE}` });
  await ada.run('leaveGroup', { conversationId: groupId });
  changes.push(...(await world.settle()));

  const identityPattern = new RegExp(`Ada|Okafor|555 0134|${ada.email}`);
  return { world, ada, introduction, changes, identityPattern };
}

test('erase leaves no name, email or phone in conversations, messages or reports', async () => {
  const { world, ada, identityPattern } = await createHistoryWorld();
  assert.match(await serializeChatData(world), identityPattern);

  await eraseChatData(world, ada);

  assert.doesNotMatch(await serializeChatData(world), identityPattern);
});

test('triggers redelivered after erase restore nothing', async () => {
  const { world, ada, changes, identityPattern } = await createHistoryWorld();
  await eraseChatData(world, ada);
  await world.redeliver(changes);

  assert.doesNotMatch(await serializeChatData(world), identityPattern);
});

test('an erased message keeps the rest of its text, with no sender', async () => {
  const { world, ada, introduction } = await createHistoryWorld();
  await eraseChatData(world, ada);

  const { senderId, text } = await readMessage(world, introduction);
  assert.deepEqual([senderId, text], [null, 'This is [removed], on [removed] or [removed]']);
});

test('erase continues past its batch size', async () => {
  const { world, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  await Promise.all(
    Array.from({ length: 120 }, () => sendMessage(world, ada, conversationId, { text: 'Hello' })),
  );
  await eraseChatData(world, ada);

  assert.equal(await world.store.count(buildSentMessagesQuery({ uid: ada.uid })), 0);
});

test("collect returns the user's messages and nobody else's", async () => {
  const { world, ada, introduction } = await createHistoryWorld();
  const { messages } = await world.ctx.personalData.messages.collect(ada.uid, world.ctx);

  assert.deepEqual(
    messages.map(({ text }) => text),
    ['', introduction.text],
  );
});
