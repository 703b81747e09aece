import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { area, deleteImage } from '../../../functions/src/images/index.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';
import { bytesOf, upload } from './pictures.mjs';

const world = await createWorld();
const { orgId, staff, member } = await foundOrganization(world);
const other = await foundOrganization(world);
const ada = await member({ name: 'Ada' });

const get = (path) => world.request('GET', path);
const padded = (length) => Buffer.concat([bytesOf('photo')], length).toString('base64');

test('an image and its thumbnail are served as uploaded, and cached', async () => {
  const path = await upload(ada);
  const { type, headers, body } = await get(path);
  assert.deepEqual([type, body], ['image/jpeg', bytesOf('photo')]);
  assert.equal(headers['Cache-Control'], 'public, max-age=604800, immutable');
  assert.deepEqual((await get(`${path}/thumb`)).body, bytesOf('thumbnail'));
});

test('a chat image is cached privately, and one still on its way is not cached', async () => {
  const chat = await get(await upload(ada, { use: 'chat', orgId }));
  assert.match(chat.headers['Cache-Control'], /^private/);
  const missing = await get(`/i/${randomUUID()}`);
  assert.deepEqual([missing.status, missing.headers['Cache-Control']], [404, 'no-store']);
});

test("a retry changes nothing, and nobody can take another's id, even once deleted", async () => {
  const id = randomUUID();
  const path = await upload(ada, { id });
  assert.equal(await upload(ada, { id, full: padded(5000) }), path);
  await refused(upload(staff, { id }), 'conflict');
  assert.deepEqual((await get(path)).body, bytesOf('photo'));

  await deleteImage(world.ctx, { path, uploaderId: ada.uid, use: 'profile' });
  await refused(upload(staff, { id }), 'conflict');
});

test("only an organization's staff upload its pictures", async () => {
  for (const use of ['logo', 'cover', 'post', 'speaker']) {
    await upload(staff, { use, orgId });
    await refused(upload(ada, { use, orgId }), 'forbidden');
    await refused(upload(other.staff, { use, orgId }), 'forbidden');
    await refused(upload(ada, { use }), 'invalid');
  }
  await refused(upload(other.staff, { use: 'group', orgId }), 'forbidden');
  await refused(upload(world.anonymous), 'unauthenticated');
});

test('only a whole JPEG within the limits is taken', async () => {
  await upload(ada, { full: padded(900 * 1024) });
  const cases = [
    [{ full: padded(900 * 1024 + 1) }, /too large/],
    [{ thumbnail: padded(200 * 1024) }, /too large/],
    [{ full: bytesOf('too-wide').toString('base64') }, /too large/],
    [{ full: padded(bytesOf('photo').length - 2) }, /can't be read/],
    [{ full: padded(23) }, /can't be read/],
    [{ full: btoa('<svg onload="alert(1)"/>') }, /can't be read/],
    [{ thumbnail: '' }, /can't be read/],
  ];
  for (const [fields, message] of cases) {
    assert.match((await refused(upload(ada, fields), 'invalid')).message, message);
  }
});

test('uploads are rate-limited, but a retry still gets its answer', async () => {
  const eager = await world.person();
  const ids = Array.from({ length: 120 }, () => randomUUID());
  await Promise.all(ids.map((id) => upload(eager, { id })));
  await refused(upload(eager), 'rateLimited');
  assert.equal(await upload(eager, { id: ids[0] }), `/i/${ids[0]}`);
});

test('deleting checks both the owner and the use', async () => {
  const path = await upload(staff, { use: 'cover', orgId });
  const falseClaims = [
    { path, orgId, use: 'logo' },
    { path, orgId: other.orgId, use: 'cover' },
    { path, uploaderId: ada.uid, use: 'cover' },
    { path, uploaderId: staff.uid, use: 'profile' },
    { path: null, orgId, use: 'cover' },
  ];
  for (const claim of falseClaims) assert.equal(await deleteImage(world.ctx, claim), false);
  await assert.rejects(deleteImage(world.ctx, { path, use: 'cover' }), TypeError);
  assert.equal((await get(path)).status, 200);

  assert.equal(await deleteImage(world.ctx, { path, orgId, use: 'cover' }), true);
  for (const link of [path, `${path}/thumb`]) assert.equal((await get(link)).status, 404);
});

test("erasing a person takes their pictures and leaves the organization's", async () => {
  const leaver = await member({ name: 'Nora', role: 'staff' });
  const paths = [];
  for (const use of ['profile', 'chat', 'cover']) paths.push(await upload(leaver, { use, orgId }));
  const collected = async () =>
    (await area.personalData.collect(leaver.uid, world.ctx)).images.map(({ url }) => url).sort();
  assert.deepEqual(await collected(), paths.map((path) => `https://lapel.example${path}`).sort());

  assert.equal(await area.personalData.erase(leaver, world.ctx), true);
  const statuses = (await Promise.all(paths.map(get))).map(({ status }) => status);
  assert.deepEqual([statuses, await collected()], [[404, 404, 200], []]);
});
