import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userPath } from '../../../functions/shared/paths/core.js';
import { area } from '../../../functions/src/profile/index.js';
import { upload } from '../images/pictures.mjs';
import { createWorld } from '../world.mjs';

const world = await createWorld();

const isServed = async (path) => (await world.request('GET', path)).status === 200;

async function edit({ uid }, fields) {
  await world.store.update(userPath(uid), fields);
  return world.settle();
}

async function personWithPhoto() {
  const person = await world.person();
  const photoUrl = await upload(person);
  await edit(person, { photoUrl });
  return { ...person, photoUrl };
}

test('a photo outlives other edits, and is deleted once replaced or removed', async () => {
  const ada = await personWithPhoto();
  await edit(ada, { headline: 'Making streets work' });
  assert.equal(await isServed(ada.photoUrl), true);

  const newer = await upload(ada);
  await world.redeliver(await edit(ada, { photoUrl: newer }));
  assert.deepEqual([await isServed(ada.photoUrl), await isServed(newer)], [false, true]);

  await edit(ada, { photoUrl: null });
  assert.equal(await isServed(newer), false);
});

test("wearing someone else's photo and then dropping it doesn't delete it", async () => {
  const [ada, mei] = [await personWithPhoto(), await world.person()];
  await edit(mei, { photoUrl: ada.photoUrl });
  await edit(mei, { photoUrl: null });
  assert.equal(await isServed(ada.photoUrl), true);
});

test('erasing a profile takes its photo too', async () => {
  const ada = await personWithPhoto();
  assert.equal((await area.personalData.collect(ada.uid, world.ctx)).name, ada.name);
  assert.equal(await area.personalData.erase(ada, world.ctx), true);
  await world.settle();
  assert.equal(await world.store.get(userPath(ada.uid)), null);
  assert.equal(await isServed(ada.photoUrl), false);
});
