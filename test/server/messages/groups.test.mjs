import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { cancellationFields } from '../../../functions/src/organizations/index.js';
import { upload } from '../images/pictures.mjs';
import { createGroup, readConversation, readMessage, sendMessage } from '../message.mjs';
import { refused } from '../world.mjs';
import {
  countUnread,
  createChatWorld,
  getImageStatus,
  listMessageNotifications,
} from './support.mjs';

/** A group that Ada created with Mei. Bea is not in it. */
async function createGroupWorld() {
  const chatWorld = await createChatWorld();
  const { world, orgId, ada, mei } = chatWorld;
  const conversationId = await createGroup(ada, { orgId, members: [mei] });
  await world.settle();
  return { ...chatWorld, conversationId, readGroup: () => readConversation(world, conversationId) };
}

const createUserIds = (count) => Array.from({ length: count }, (_, index) => `user-${index}`);

test('a repeated createGroup notifies the members once', async () => {
  const { world, orgId, ada, mei, conversationId } = await createGroupWorld();
  world.advance(1000);
  await createGroup(ada, { orgId, members: [mei], conversationId });
  await world.settle();

  const notifications = await listMessageNotifications(world, mei);
  assert.deepEqual(
    notifications.map(({ body }) => body),
    ['Ada Okafor added you to this group.'],
  );
});

test('a group has 2 to 100 members', async () => {
  const { orgId, ada, conversationId } = await createGroupWorld();

  await refused(createGroup(ada, { orgId, members: [ada] }), 'tooFewMembers');
  await refused(createGroup(ada, { orgId, members: [], userIds: createUserIds(100) }), 'groupFull');
  await refused(
    ada.run('addGroupMembers', { conversationId, userIds: createUserIds(99) }),
    'groupFull',
  );
});

test("createGroup refuses the id of another user's group", async () => {
  const { orgId, mei, bea, conversationId } = await createGroupWorld();
  await refused(createGroup(bea, { orgId, members: [mei], conversationId }), 'conflict');
});

test('createGroup refuses a caller whose membership has expired', async () => {
  const { organization, orgId, mei } = await createChatWorld();
  const expiredMember = await organization.member({ status: 'expired' });
  await refused(createGroup(expiredMember, { orgId, members: [mei] }), 'forbidden');
});

test('an outsider, an expired member and a blocking user cannot be added', async () => {
  const { world, organization, ada, bea, conversationId } = await createGroupWorld();
  await world.store.set(blockPath(bea.uid, ada.uid), { name: ada.name, createdAt: world.now });
  await world.settle();

  for (const user of [
    await world.person(),
    await organization.member({ status: 'expired' }),
    bea,
  ]) {
    await refused(
      ada.run('addGroupMembers', { conversationId, userIds: [user.uid] }),
      'unavailable',
    );
  }
});

test('staff who are not members cannot change a group', async () => {
  const { organization, mei, conversationId } = await createGroupWorld();
  const { staff } = organization;

  await refused(staff.run('addGroupMembers', { conversationId, userIds: [staff.uid] }), 'notFound');
  await refused(staff.run('updateGroup', { conversationId, name: 'Renamed' }), 'notFound');
  await refused(staff.run('removeGroupMember', { conversationId, userId: mei.uid }), 'notFound');
});

test('only an admin removes or promotes a member', async () => {
  const { ada, mei, conversationId } = await createGroupWorld();

  await refused(mei.run('removeGroupMember', { conversationId, userId: ada.uid }), 'forbidden');
  await refused(mei.run('addGroupAdmin', { conversationId, userId: mei.uid }), 'forbidden');
});

test('a promoted member can remove the creator', async () => {
  const { ada, mei, conversationId, readGroup } = await createGroupWorld();
  await ada.run('addGroupAdmin', { conversationId, userId: mei.uid });
  await mei.run('removeGroupMember', { conversationId, userId: ada.uid });

  const { memberIds, members } = await readGroup();
  assert.deepEqual([memberIds, Object.keys(members)], [[mei.uid], [mei.uid]]);
});

test('messages sent before a member joined are not unread for them', async () => {
  const { world, ada, mei, bea, conversationId } = await createGroupWorld();
  await sendMessage(world, ada, conversationId, { text: 'Before' });
  await mei.run('addGroupMembers', { conversationId, userIds: [bea.uid] });
  await world.settle();
  await sendMessage(world, ada, conversationId, { text: 'After' });
  await world.settle();

  assert.equal(await countUnread(world, bea, conversationId), 1);
});

test('the longest-standing member becomes admin when the creator leaves', async () => {
  const { ada, mei, bea, conversationId, readGroup } = await createGroupWorld();
  await ada.run('addGroupMembers', { conversationId, userIds: [bea.uid] });
  await ada.run('leaveGroup', { conversationId });

  const { memberIds, adminIds } = await readGroup();
  assert.deepEqual({ memberIds, adminIds }, { memberIds: [mei.uid, bea.uid], adminIds: [mei.uid] });
});

test("a group's content is deleted when its last member leaves", async () => {
  const { world, ada, mei, conversationId, readGroup } = await createGroupWorld();
  const imageUrl = await upload(ada, { use: 'chat' });
  const message = await sendMessage(world, ada, conversationId, { imageUrl });
  await world.settle();
  await ada.run('leaveGroup', { conversationId });
  await mei.run('leaveGroup', { conversationId });
  await world.settle();

  assert.equal(await readMessage(world, message), null);
  assert.equal(await getImageStatus(world, imageUrl), 404);
  assert.deepEqual((await readGroup()).previews, []);
});

test("a cancelled membership leaves the organization's groups", async () => {
  const { world, organization, ada, mei, readGroup } = await createGroupWorld();
  await organization.changeMembership(ada, cancellationFields('staff'));
  await world.settle();

  assert.deepEqual((await readGroup()).memberIds, [mei.uid]);
});

test('updateGroup refuses a photo that another user uploaded', async () => {
  const { orgId, ada, bea, conversationId } = await createGroupWorld();
  const photoUrl = await upload(bea, { use: 'group', orgId });
  await refused(ada.run('updateGroup', { conversationId, name: 'Board', photoUrl }), 'invalid');
});

test('updateGroup deletes the photo that it replaces', async () => {
  const { world, orgId, ada, mei, conversationId } = await createGroupWorld();
  const photoUrl = await upload(ada, { use: 'group', orgId });
  await ada.run('updateGroup', { conversationId, name: 'Board', photoUrl });
  await mei.run('updateGroup', { conversationId, name: 'Board', photoUrl: null });

  assert.equal(await getImageStatus(world, photoUrl), 404);
});
