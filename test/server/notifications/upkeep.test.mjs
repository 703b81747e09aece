import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { readMarkerFor } from '../../../functions/shared/notifications.js';
import { preferencesPath } from '../../../functions/shared/paths/core.js';
import {
  NOTIFICATION_READS,
  NOTIFICATION_REVISIONS,
  notificationReadPath,
  NOTIFICATIONS,
} from '../../../functions/shared/paths/notifications.js';
import { storage } from '../../../functions/shared/queries/notifications.js';
import { area, reviseNotifications } from '../../../functions/src/notifications/index.js';
import { createAudience, crowdOf, messageFrom, POST } from './support.mjs';

const DELETED = { changes: { body: 'Message deleted' } };

const revise = (world, { cause }, revision) =>
  reviseNotifications(world.ctx, { cause, ...revision });

async function everyBody({ store }) {
  const notifications = await store.find({ group: NOTIFICATIONS, limit: 1000 });
  return notifications.map(({ body }) => body);
}

function markRead({ store }, notification) {
  const { id, ...marker } = readMarkerFor(notification);
  return store.set(notificationReadPath(notification.userId, id), marker);
}

test('a revision reaches everyone with no list of them, and pushes nothing', async () => {
  const { world, tell, attempts } = await createAudience(crowdOf(510));
  await tell(POST);
  await revise(world, POST, { changes: { body: 'Moved' } });
  await world.settle();
  assert.deepEqual(await everyBody(world), Array(510).fill('Moved'));
  assert.equal(attempts.length, 510);

  await tell({ ...POST, cause: 'another', body: 'Stays', userIds: ['member-0'] });
  await revise(world, POST, { remove: true });
  await world.settle();
  assert.deepEqual(await everyBody(world), ['Stays']);
});

test('a repeated call does not bring back what was removed', async () => {
  const { world, tell } = await createAudience(['ada']);
  await tell(POST);
  await revise(world, POST, { remove: true });
  await revise(world, POST, { changes: { title: 'A late edit' } });
  await tell(POST);
  assert.deepEqual(await everyBody(world), []);
});

test('a deletion that overtakes its message still hides the words', async () => {
  const { world, tell, attempts } = await createAudience(['ada', 'mei']);
  const message = { ...messageFrom('mei', 'Secret'), userIds: ['ada'] };
  await revise(world, message, DELETED);
  await tell(message);
  assert.deepEqual(await everyBody(world), ['Message deleted']);
  assert.equal(attempts[0].body, 'Message deleted');
});

test('a notification expires after 90 days, later than its revision and sooner than its marker', async () => {
  const { world, tell, inboxOf } = await createAudience(['ada']);
  await tell(POST);
  await markRead(world, (await inboxOf('ada'))[0]);
  await revise(world, POST, { changes: { body: 'Moved' } });

  const lives = { [NOTIFICATION_REVISIONS]: 7, [NOTIFICATIONS]: 90, [NOTIFICATION_READS]: 97 };
  for (const [group, days] of Object.entries(lives)) {
    const [{ expiresAt }] = await world.store.find({ group, limit: 1 });
    assert.equal(expiresAt - world.now, days * DAY);
    assert.equal(storage[group].expires, true);
  }
});

test("a person's export holds their preferences and notifications", async () => {
  const { world, tell } = await createAudience(['ada']);
  await world.store.set(preferencesPath('ada'), { mutedKinds: ['card'] });
  await tell(POST);
  const { preferences, notifications } = await area.personalData.collect('ada', world.ctx);
  assert.deepEqual(preferences, { timezone: null, mutedKinds: ['card'] });
  assert.deepEqual(
    notifications.map(({ title }) => title),
    [POST.title],
  );
});

test("erasing a person removes theirs and those that name them, and nobody else's", async () => {
  const { world, tell, inboxOf, unreachable, pendingPushes } = await createAudience(['ada', 'mei']);
  const message = { ...messageFrom('mei', 'Hello'), userIds: ['ada'] };
  unreachable.add('mei');
  await world.store.set(preferencesPath('mei'), { timezone: 'Asia/Tokyo' });
  await tell(POST);
  await tell(message);
  await revise(world, message, { changes: { body: 'Hello again' } });
  await markRead(world, (await inboxOf('mei'))[0]);

  assert.equal(await area.personalData.erase({ uid: 'mei' }, world.ctx), true);
  assert.deepEqual(await inboxOf('mei'), []);
  assert.deepEqual(await everyBody(world), [POST.body]);
  assert.equal(await world.store.get(preferencesPath('mei')), null);
  assert.equal(await world.store.count({ group: NOTIFICATION_READS }), 0);
  assert.equal(await world.store.count({ path: NOTIFICATION_REVISIONS }), 0);
  assert.equal(await pendingPushes(), 0);
});

test('an edit that nobody was notified of is erased with its author', async () => {
  const { world } = await createAudience(['mei']);
  await revise(world, messageFrom('mei', 'Hello'), { changes: { body: 'Hi' }, aboutUserId: 'mei' });
  await area.personalData.erase({ uid: 'mei' }, world.ctx);
  assert.equal(await world.store.count({ path: NOTIFICATION_REVISIONS }), 0);
});
