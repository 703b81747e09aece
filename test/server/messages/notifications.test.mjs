import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { getConversationStatePath } from '../../../functions/shared/paths/messages.js';
import { createGroup, openDirectChat, sendMessage } from '../message.mjs';
import { createChatWorld } from './support.mjs';

/** A group of Ada, Mei and Bea. `sendAsAda` returns the pushes that her message caused. */
async function createGroupWorld() {
  const chatWorld = await createChatWorld();
  const { world, orgId, ada, mei, bea } = chatWorld;
  const conversationId = await createGroup(ada, { orgId, members: [mei, bea] });
  await world.settle();

  async function sendAsAda() {
    await world.settle();
    const previousPushCount = world.push.sent.length;
    await sendMessage(world, ada, conversationId, { text: 'Agenda attached' });
    await world.settle();
    return world.push.sent.slice(previousPushCount);
  }
  return { ...chatWorld, conversationId, sendAsAda };
}

const listRecipientIds = (pushes) => pushes.map((push) => push.userId).sort();

test("a direct message pushes the sender's name, the text and the thread's link", async () => {
  const { world, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  await sendMessage(world, ada, conversationId, { text: 'Coffee?' });
  await world.settle();

  const { userId, payload } = world.push.sent.at(-1);
  assert.deepEqual(
    [userId, payload.title, payload.body, payload.link],
    [mei.uid, 'Ada Okafor', 'Coffee?', `/messages/${conversationId}`],
  );
});

test('a group message is pushed to every member but its sender', async () => {
  const { mei, bea, sendAsAda } = await createGroupWorld();
  const pushes = await sendAsAda();

  assert.deepEqual(listRecipientIds(pushes), [mei.uid, bea.uid].sort());
  assert.equal(pushes[0].payload.title, 'Transit Committee');
  assert.equal(pushes[0].payload.body, 'Ada Okafor: Agenda attached');
});

test('a member who muted the conversation gets no push', async () => {
  const { world, mei, bea, conversationId, sendAsAda } = await createGroupWorld();
  await world.store.set(getConversationStatePath(mei.uid, conversationId), { muted: true });

  assert.deepEqual(listRecipientIds(await sendAsAda()), [bea.uid]);
});

test('a member who has the thread open gets no push', async () => {
  const { world, mei, bea, conversationId, sendAsAda } = await createGroupWorld();
  await world.store.set(getConversationStatePath(mei.uid, conversationId), { activeAt: world.now });

  assert.deepEqual(listRecipientIds(await sendAsAda()), [bea.uid]);
});

test('a member who blocked the sender gets no push', async () => {
  const { world, ada, mei, bea, sendAsAda } = await createGroupWorld();
  await world.store.set(blockPath(mei.uid, ada.uid), { name: ada.name, createdAt: world.now });

  assert.deepEqual(listRecipientIds(await sendAsAda()), [bea.uid]);
});

test('a member whose standing has ended gets no push', async () => {
  const { world, organization, mei, bea, sendAsAda } = await createGroupWorld();
  await organization.changeMembership(mei, { standingUntil: world.now });

  assert.deepEqual(listRecipientIds(await sendAsAda()), [bea.uid]);
});
