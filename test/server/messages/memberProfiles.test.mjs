import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userPath } from '../../../functions/shared/paths/core.js';
import { openDirectChat, readConversation, sendMessage } from '../message.mjs';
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
  return { world, ada, nia, conversationId, readCompany, updateProfile };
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
