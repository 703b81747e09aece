import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userPath } from '../../../functions/shared/paths/core.js';
import { createGroup, openDirectChat, readConversation, sendMessage } from '../message.mjs';
import { refused } from '../world.mjs';
import { createChatWorld } from './support.mjs';

/** Ada opens a direct chat with Nia, who is hidden from the directory. */
async function openChatWithHiddenMember() {
  const { world, organization, ada } = await createChatWorld();
  const nia = await organization.member({
    name: 'Nia Brooks',
    company: 'Metro Transit',
    directoryVisible: false,
  });
  const conversationId = await openDirectChat(ada, nia);

  async function readCompany() {
    await world.settle();
    return (await readConversation(world, conversationId)).members[nia.uid].company;
  }
  const updateProfile = (fields) => world.store.update(userPath(nia.uid), fields);
  await world.settle();
  return { world, orgId: organization.orgId, ada, nia, conversationId, readCompany, updateProfile };
}

test('messaging a hidden member does not reveal their profile', async () => {
  const { world, ada, conversationId, readCompany } = await openChatWithHiddenMember();
  await sendMessage(world, ada, conversationId, { text: 'Hello' });
  assert.equal(await readCompany(), '');
});

test('a profile edit does not reveal a hidden member', async () => {
  const { readCompany, updateProfile } = await openChatWithHiddenMember();
  await updateProfile({ company: 'Harbor Studio' });
  assert.equal(await readCompany(), '');
});

test("a hidden member's first message reveals their profile", async () => {
  const { world, nia, conversationId, readCompany } = await openChatWithHiddenMember();
  await sendMessage(world, nia, conversationId, { text: 'Hello' });
  assert.equal(await readCompany(), 'Metro Transit');
});

test('joining the directory reveals the profile', async () => {
  const { readCompany, updateProfile } = await openChatWithHiddenMember();
  await updateProfile({ directoryVisible: true });
  assert.equal(await readCompany(), 'Metro Transit');
});

test('a hidden member cannot be added to a group by someone they never wrote to', async () => {
  const { orgId, ada, nia } = await openChatWithHiddenMember();
  await refused(createGroup(ada, { orgId, members: [nia] }), 'unavailable');
});

test('a hidden member can be added to a group by someone they wrote to', async () => {
  const { world, orgId, ada, nia, conversationId } = await openChatWithHiddenMember();
  await sendMessage(world, nia, conversationId, { text: 'Hello' });
  await world.settle();

  const groupId = await createGroup(ada, { orgId, members: [nia] });

  assert.deepEqual((await readConversation(world, groupId)).memberIds, [ada.uid, nia.uid]);
});
