import { preferencesPath } from '../../shared/paths/core.js';
import {
  latestNotificationReads,
  notificationsAbout,
  notificationsOf,
  pendingPushesTo,
  revisionsAbout,
} from '../../shared/queries/notifications.js';

const MOST_COLLECTED = 5000;
const ERASED_PER_STEP = 200;
const TRACES = [
  notificationsOf,
  notificationsAbout,
  latestNotificationReads,
  revisionsAbout,
  pendingPushesTo,
];

async function collect(uid, { store }) {
  const [preferences, notifications] = await Promise.all([
    store.get(preferencesPath(uid)),
    store.find(notificationsOf({ uid, limit: MOST_COLLECTED })),
  ]);
  return {
    preferences: {
      timezone: preferences?.timezone ?? null,
      mutedKinds: preferences?.mutedKinds ?? [],
    },
    notifications: notifications.map(({ kind, title, body, createdAt }) => ({
      kind,
      title,
      body,
      createdAt,
    })),
  };
}

async function erase({ uid }, { store }) {
  const pages = await Promise.all(
    TRACES.map((query) => store.findPaths(query({ uid, limit: ERASED_PER_STEP }))),
  );
  await store.batch((writer) => {
    for (const path of new Set([preferencesPath(uid), ...pages.flat()])) writer.remove(path);
  });
  return pages.every((page) => page.length < ERASED_PER_STEP);
}

export const personalData = { collect, erase };
