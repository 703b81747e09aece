import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../functions/shared/dates.js';
import { accountPath, preferencesPath } from '../../../functions/shared/paths/core.js';
import { listedNotifications } from '../../../functions/shared/queries/notifications.js';
import { queueNotification } from '../../../functions/src/notifications/index.js';
import { createAudience, crowdOf, messageFrom, POST } from './support.mjs';

const recipients = (attempts) => attempts.map(({ userId }) => userId).sort();

test('each person gets one record and one push, however often and however many at once', async () => {
  const { tell, inboxOf, attempts, pendingPushes } = await createAudience(['ada', 'mei']);
  await tell({ ...POST, userIds: ['ada', 'ada'] });
  await Promise.all([tell(POST), tell(POST)]);
  await tell({ ...POST, title: 'Said again' });

  assert.deepEqual(recipients(attempts), ['ada', 'mei']);
  assert.deepEqual(
    (await inboxOf('mei')).map(({ title }) => title),
    [POST.title],
  );
  assert.equal(await pendingPushes(), 0);
  const { id, topic, ...payload } = attempts[0];
  const { cause, ...content } = POST;
  assert.deepEqual(payload, { ...content, userId: 'ada' });
});

test('a muted kind is listed silently, and other kinds still arrive', async () => {
  const { world, tell, inboxOf, attempts } = await createAudience(['ada', 'mei']);
  await world.store.set(preferencesPath('ada'), { mutedKinds: ['post'] });
  await tell(POST);
  assert.deepEqual(recipients(attempts), ['mei']);
  assert.equal((await inboxOf('ada'))[0].silent, true);

  await tell({ ...messageFrom('mei', 'Hello'), userIds: ['ada'] });
  assert.deepEqual(recipients(attempts), ['ada', 'mei']);
});

test('nothing is recorded for, or about, a deleted account', async () => {
  const { tell, inboxOf, attempts } = await createAudience(['ada']);
  await tell({ ...POST, userIds: ['gone'] });
  await tell(messageFrom('gone', 'Hello'));
  assert.deepEqual([await inboxOf('gone'), await inboxOf('ada'), attempts], [[], [], []]);
});

test('a block stops a message, but not a staff task about that person', async () => {
  const { world, tell, inboxOf } = await createAudience(['ada', 'mei']);
  await world.store.merge(accountPath('ada'), { hiddenIds: ['mei'] });
  await tell(messageFrom('mei', 'Hello'));
  await tell({ ...POST, kind: 'staff', aboutUserId: 'mei' });
  assert.deepEqual(
    (await inboxOf('ada')).map(({ kind }) => kind),
    ['staff'],
  );
});

test('every message is pushed, and a conversation keeps one row', async () => {
  const crowd = crowdOf(40);
  const { world, tell, attempts } = await createAudience(crowd);
  const [first, second] = crowd;
  for (const [sender, text] of [
    [first, 'One'],
    [second, 'Other'],
    [first, 'Two'],
    [first, 'Three'],
  ]) {
    await tell(messageFrom(sender, text));
    world.advance(MINUTE);
  }
  await tell(messageFrom(first, 'One'));

  const listed = await world.store.find(listedNotifications({ uid: crowd.at(-1) }));
  assert.deepEqual(
    listed.map(({ body }) => body),
    ['Three', 'Other'],
  );
  assert.equal(attempts.length, 4 * crowd.length);
});

test('long text is cut to one line, between characters', async () => {
  const { tell, attempts } = await createAudience(['ada']);
  await tell({ ...POST, title: ' Two\nlines ', body: '🎉'.repeat(4000) });
  assert.equal(attempts[0].title, 'Two lines');
  assert.equal(attempts[0].body, `${'🎉'.repeat(239)}…`);
});

test('an unknown kind, or a link out of the app, is an error', async () => {
  const { tell } = await createAudience(['ada']);
  await assert.rejects(tell({ ...POST, kind: 'gossip' }), /kind/);
  await assert.rejects(tell({ ...POST, link: 'https://other.example' }), /app path/);
  await assert.rejects(tell({ ...POST, link: '//other.example' }), /app path/);
});

test('a queued notification follows its transaction, past one page of people', async () => {
  const userIds = crowdOf(510);
  const { world, attempts } = await createAudience(userIds);
  const queue = (tx, cause) => queueNotification(tx, world.ctx, { ...POST, cause, userIds });
  await assert.rejects(
    world.store.transaction(async (tx) => {
      await queue(tx, 'abandoned');
      throw new Error('Sold out');
    }),
    /Sold out/,
  );
  await world.store.transaction(async (tx) => queue(tx, 'kept'));
  await world.store.transaction(async (tx) => queue(tx, 'kept'));
  await world.settle();
  assert.deepEqual(recipients(attempts), [...userIds].sort());
});
