import { test } from 'node:test';
import { NOTIFICATION_KINDS, readMarkerThrough } from '../../functions/shared/notifications.js';
import { accountPath, preferencesPath } from '../../functions/shared/paths/core.js';
import {
  notificationPath,
  notificationReadPath,
  notificationRevisionPath,
  pendingPushPath,
} from '../../functions/shared/paths/notifications.js';
import {
  latestNotificationReads,
  listedNotifications,
  notificationsAbout,
} from '../../functions/shared/queries/notifications.js';
import { createRules, list, merge, NOBODY, read, write } from './support.mjs';

const rules = await createRules();
const uid = 'owner';
const { id: markerId, ...marker } = readMarkerThrough({ createdAt: 1_800_000_000_000 });
const markerPath = notificationReadPath(uid, markerId);
const preferences = preferencesPath(uid);

test('only its owner reads a notification, and only the server writes one', async () => {
  const path = notificationPath(uid, 'n1');
  await rules.serverWritten(path, { title: 'Hello', listed: true, createdAt: new Date() });
  await rules.only([uid], read(path));
  await rules.only([uid], list(listedNotifications({ uid })));
  await rules.only(NOBODY, list(notificationsAbout({ uid, limit: 1 })));
});

test("pending pushes and revisions are the server's alone", async () => {
  for (const path of [pendingPushPath(uid, 'n1'), notificationRevisionPath('n1')]) {
    await rules.serverWritten(path, { userId: uid });
    await rules.only(NOBODY, read(path));
  }
});

test("read markers are their owner's", async () => {
  await rules.only([uid], write(markerPath, marker));
  await rules.only([uid], write(markerPath, { ...marker, readThrough: marker.readThrough + 1 }));
  await rules.only([uid], list(latestNotificationReads({ uid })));
});

test('a read marker has exactly its own fields', async () => {
  const faults = [{ expiresAt: null }, { readThrough: 'now' }, { everyTopic: 1 }, { extra: true }];
  for (const fault of faults) await rules.denies(uid, write(markerPath, { ...marker, ...fault }));
  await rules.denies(uid, write(markerPath, { everyTopic: true }));
});

test("preferences are their owner's, a field at a time", async () => {
  await rules.only([uid], merge(preferences, { mutedKinds: NOTIFICATION_KINDS }));
  for (const timezone of [
    'America/Argentina/Buenos_Aires',
    'America/Port-au-Prince',
    'Etc/GMT+10',
  ]) {
    await rules.allows(uid, merge(preferences, { timezone }));
  }
  await rules.only([uid], read(preferences));
});

test('preferences hold only a zone name and known kinds', async () => {
  const faults = [
    { mutedKinds: ['gossip'] },
    { mutedKinds: 'post' },
    { mutedKinds: Array(50).fill('post') },
    { timezone: 13 },
    { timezone: '' },
    { timezone: 'A'.repeat(65) },
    { role: 'staff' },
  ];
  for (const fault of faults) await rules.denies(uid, write(preferences, fault));
});

test('a deleted account writes nothing', async () => {
  await rules.seed({ [accountPath(uid)]: null });
  await rules.denies(uid, write(markerPath, marker));
  await rules.denies(uid, write(preferences, { timezone: 'UTC' }));
});
