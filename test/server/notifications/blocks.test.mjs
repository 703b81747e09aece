import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { createAudience, messageFrom, POST } from './support.mjs';

async function createPair() {
  const { world, tell, inboxOf } = await createAudience(['ada', 'mei', 'bea']);
  async function blockMei() {
    await world.store.set(blockPath('ada', 'mei'), { name: 'Mei', createdAt: world.now });
    return world.settle();
  }
  const listBodies = async (uid) => (await inboxOf(uid)).map(({ body }) => body).sort();
  return { world, notify: tell, blockMei, listBodies };
}

test("a block removes both users' notifications of each other's messages", async () => {
  const { notify, blockMei, listBodies } = await createPair();
  await notify({ ...messageFrom('mei', 'From Mei'), userIds: ['ada'] });
  await notify({ ...messageFrom('ada', 'From Ada'), userIds: ['mei'] });
  await blockMei();
  assert.deepEqual([await listBodies('ada'), await listBodies('mei')], [[], []]);
});

test('a block keeps notifications from other users and of other kinds', async () => {
  const { notify, blockMei, listBodies } = await createPair();
  await notify({ ...messageFrom('bea', 'From Bea'), userIds: ['ada'] });
  await notify({ ...POST, kind: 'staff', aboutUserId: 'mei', userIds: ['ada'] });
  await blockMei();
  assert.deepEqual(await listBodies('ada'), [POST.body, 'From Bea']);
});

test('a block that is redelivered after an unblock removes nothing', async () => {
  const { world, notify, blockMei, listBodies } = await createPair();
  const blockChanges = await blockMei();
  await world.store.remove(blockPath('ada', 'mei'));
  await world.settle();
  await notify({ ...messageFrom('mei', 'From Mei'), userIds: ['ada'] });

  await world.redeliver(blockChanges);
  assert.deepEqual(await listBodies('ada'), ['From Mei']);
});
