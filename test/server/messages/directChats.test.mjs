import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockPath, userPath } from '../../../functions/shared/paths/core.js';
import { buildDirectChatsQuery } from '../../../functions/shared/queries/messages.js';
import { sharesConversation } from '../../../functions/src/messages/index.js';
import { cancellationFields } from '../../../functions/src/organizations/index.js';
import { openDirectChat, readConversation, sendMessage } from '../message.mjs';
import { foundOrganization } from '../organization.mjs';
import { refused } from '../world.mjs';
import { createChatWorld } from './support.mjs';

test('two users who open a chat concurrently get one conversation', async () => {
  const { world, ada, mei } = await createChatWorld();
  const [firstId, secondId] = await Promise.all([
    openDirectChat(ada, mei),
    openDirectChat(mei, ada),
  ]);

  assert.equal(firstId, secondId);
  assert.equal(await world.store.count(buildDirectChatsQuery({ uid: ada.uid })), 1);
});

test('openDirectChat requires both users to be in standing in one organization', async () => {
  const { world, organization, ada } = await createChatWorld();
  const ineligibleUsers = [await world.person()];
  for (const status of ['expired', 'pending', 'cancelled', 'guest']) {
    ineligibleUsers.push(await organization.member({ status }));
  }

  for (const user of ineligibleUsers) {
    await refused(openDirectChat(ada, user), 'noSharedOrganization');
    await refused(openDirectChat(user, ada), 'noSharedOrganization');
  }
});

test('openDirectChat refuses a blocked pair in both directions', async () => {
  const { world, ada, mei } = await createChatWorld();
  await world.store.set(blockPath(ada.uid, mei.uid), { name: mei.name, createdAt: world.now });

  await refused(openDirectChat(ada, mei), 'unavailable');
  await refused(openDirectChat(mei, ada), 'unavailable');
});

test("openDirectChat refuses the caller's own uid", async () => {
  const { ada } = await createChatWorld();
  await refused(openDirectChat(ada, ada), 'invalid');
});

test('a chat moves to a second shared organization when the first membership ends', async () => {
  const { world, organization, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  const secondOrganization = await foundOrganization(world, { founder: ada });
  await secondOrganization.member({ person: mei });
  await organization.changeMembership(mei, cancellationFields('self'));

  await openDirectChat(ada, mei);

  assert.equal((await readConversation(world, conversationId)).orgId, secondOrganization.orgId);
});

test('a profile edit is copied into the conversation', async () => {
  const { world, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  await world.store.update(userPath(mei.uid), { name: 'Mei Sato' });
  await world.settle();

  const { members } = await readConversation(world, conversationId);
  assert.deepEqual([members[ada.uid].name, members[mei.uid].name], ['Ada Okafor', 'Mei Sato']);
});

test("a direct chat reveals the sender's profile and not the recipient's", async () => {
  const { world, ada, mei } = await createChatWorld();
  await sendMessage(world, ada, await openDirectChat(ada, mei), { text: 'Hello' });
  await world.settle();

  assert.equal(await sharesConversation(world.store, mei.uid, ada.uid), true);
  assert.equal(await sharesConversation(world.store, ada.uid, mei.uid), false);
});
