import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountPath, blockPath } from '../../../functions/shared/paths/core.js';
import { isBlocked } from '../../../functions/src/privacy/index.js';
import { createWorld } from '../world.mjs';

const world = await createWorld();
const { store } = world;

const twoPeople = async () => [(await world.person()).uid, (await world.person()).uid];
const block = (uid, other) => store.set(blockPath(uid, other), { name: '' }).then(world.settle);
const unblock = (uid, other) => store.remove(blockPath(uid, other)).then(world.settle);

async function assertHidden(a, b, hidden) {
  for (const [uid, other] of [
    [a, b],
    [b, a],
  ]) {
    assert.equal(await isBlocked(store, uid, other), hidden);
    assert.deepEqual((await store.get(accountPath(uid))).hiddenIds, hidden ? [other] : []);
  }
}

test('a block hides both people, until neither blocks the other', async () => {
  const [ada, mei] = await twoPeople();
  await block(ada, mei);
  await assertHidden(ada, mei, true);

  await block(mei, ada);
  await unblock(ada, mei);
  await assertHidden(ada, mei, true);

  await unblock(mei, ada);
  await assertHidden(ada, mei, false);
});

test('a late trigger does not bring back a lifted block', async () => {
  const [ada, mei] = await twoPeople();
  const changes = await block(ada, mei);
  await unblock(ada, mei);
  await world.redeliver(changes);
  await assertHidden(ada, mei, false);
});

test('blocking someone who is gone does not bring back their account', async () => {
  await block((await world.person()).uid, 'gone');
  assert.equal(await store.get(accountPath('gone')), null);
});

test('a block of a deleted account is removed, with its copy of the name', async () => {
  const { uid } = await world.person();
  await block(uid, 'gone');
  assert.equal(await store.get(blockPath(uid, 'gone')), null);
});
