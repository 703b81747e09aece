import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { accountPath, userPath } from '../../../functions/shared/paths/core.js';
import { accountIdFor, area, createAccount } from '../../../functions/src/auth/index.js';
import { createWorld, refused } from '../world.mjs';
import { lastCode, otherThan, signIn, verifyCode } from './support.mjs';

const email = 'ada@lapel.example';
let world;

beforeEach(async () => {
  world = await createWorld();
});

test('the first sign-in creates the account and a blank, unlisted profile', async () => {
  const uid = await signIn(world, email);
  const [account, user] = await world.store.getAll([accountPath(uid), userPath(uid)]);
  assert.deepEqual(account, { id: uid, email, hiddenIds: [], createdAt: world.now });
  assert.deepEqual([user.authSubject, user.name, user.directoryVisible], [uid, '', false]);
  assert.equal((await world.auth.getUser(uid)).email, undefined);
});

test('an address leads to one account however it is typed, and keeps its profile', async () => {
  const ada = await world.person({ email, name: 'Ada Okafor' });
  assert.equal(await signIn(world, '  Ada@Lapel.EXAMPLE '), ada.uid);
  assert.equal((await world.store.get(userPath(ada.uid))).name, 'Ada Okafor');
});

test('an address may hold a slash, a plus and an apostrophe', async () => {
  const unusual = "o'reilly/events+lapel@lapel.example";
  assert.equal(await signIn(world, unusual), await accountIdFor(world.store, unusual));
});

test('known and unknown addresses get the same answers, and asking creates nothing', async () => {
  await world.person({ email });
  async function answersFor(address) {
    const asked = await world.anonymous.run('requestSignInCode', { email: address });
    const { message } = await refused(verifyCode(world, address, otherThan(lastCode(world))));
    return { asked, message };
  }
  assert.deepEqual(await answersFor(email), await answersFor('nobody@lapel.example'));
  assert.equal(await accountIdFor(world.store, 'nobody@lapel.example'), null);
});

test('an Auth account made another way with the address is never adopted', async () => {
  const squatter = await world.auth.createUser({ email, emailVerified: true });
  assert.notEqual(await signIn(world, email), squatter.uid);
  assert.equal(await world.store.get(accountPath(squatter.uid)), null);
});

test('two first sign-ins at once meet in one account', async () => {
  const [first, second] = await Promise.all(
    ['one', 'two'].map((uid) => createAccount(world.ctx, { uid, email })),
  );
  assert.equal(first, second);
});

test('an export holds the address, and not who has blocked the person', async () => {
  const uid = await signIn(world, email);
  assert.deepEqual(await area.personalData.collect(uid, world.ctx), {
    email,
    createdAt: world.now,
  });
});

test('erasing frees the address, and erasing again spares its next account', async () => {
  const uid = await signIn(world, email);
  assert.equal(await area.personalData.erase({ uid, email }, world.ctx), true);
  assert.equal(await world.store.get(accountPath(uid)), null);
  await assert.rejects(world.auth.getUser(uid), { code: 'auth/user-not-found' });

  const nextUid = await signIn(world, email);
  await area.personalData.erase({ uid, email }, world.ctx);
  assert.notEqual(nextUid, uid);
  assert.equal(await accountIdFor(world.store, email), nextUid);
});
