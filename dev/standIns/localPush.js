import { PUSH_PERMISSION } from '../../src/device/push';
import { lapelDev } from '../lapelDev';

const POLL_MS = 1000;
const PERMISSION_KEY = 'lapelDev.pushPermission';
const CURSOR_KEY = 'lapelDev.pushCursor';

/**
 * A `PushService` that follows the pushes recorded by the stand-in server. Permission starts as
 * granted. Tests and the browser's console steer it through `lapelDev.push`.
 */
export function createLocalPush({ standInUrl }) {
  const handlers = new Set();
  const received = [];
  let permission = globalThis.localStorage?.getItem(PERMISSION_KEY) ?? PUSH_PERMISSION.granted;
  let following = null;

  const report = (push) => handlers.forEach((handler) => handler(push));

  function setPermission(next) {
    permission = next;
    globalThis.localStorage?.setItem(PERMISSION_KEY, next);
  }

  function deliver(payload) {
    if (permission !== PUSH_PERMISSION.granted) return;
    if (received.some(({ id }) => id === payload.id)) return;
    received.push(payload);
    report({ payload, tapped: false });
  }

  lapelDev.push = {
    received,
    setPermission,
    registeredUserId: () => following?.userId ?? null,
    tap: (payload = received.at(-1)) => report({ payload, tapped: true }),
  };

  return {
    permission: async () => permission,

    async register(userId) {
      if (permission === PUSH_PERMISSION.undetermined) setPermission(PUSH_PERMISSION.granted);
      if (permission === PUSH_PERMISSION.granted && following?.userId !== userId) {
        following?.stop();
        following = { userId, stop: follow({ standInUrl, userId, deliver }) };
      }
      return permission;
    },

    async unregister() {
      following?.stop();
      following = null;
      received.length = 0;
      globalThis.localStorage?.removeItem(CURSOR_KEY);
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

function follow({ standInUrl, userId, deliver }) {
  // Kept, so that what was sent while the app was closed arrives at its next launch.
  let after = globalThis.localStorage?.getItem(CURSOR_KEY) ?? Date.now();
  let timer;
  let isStopped = false;

  async function fetchNew() {
    // A browser logs every failed request, so don't make one that is sure to fail.
    if (globalThis.navigator?.onLine === false) return null;
    const response = await fetch(`${standInUrl}/pushes?userId=${userId}&after=${after}`);
    return response.ok ? response.json() : null;
  }

  async function poll() {
    // As with a real provider, pushes wait until the phone can be reached.
    const answer = await fetchNew().catch(() => null);
    if (isStopped) return;
    answer?.pushes.forEach(({ payload }) => deliver(payload));
    after = answer?.cursor ?? after;
    globalThis.localStorage?.setItem(CURSOR_KEY, after);
    timer = setTimeout(poll, POLL_MS);
  }

  poll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
