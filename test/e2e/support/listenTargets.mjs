// The Firestore emulator keeps the listeners of a page that unloaded or lost its connection, and
// reruns their queries at every write, so each test would be slower than the last. This module
// follows a page's WebChannel requests and sends the `removeTarget` messages that the page did not.
import { localUrl, PROJECT_ID } from '../../../dev/stack/addresses.mjs';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const DATABASE = `projects/${PROJECT_ID}/databases/(default)`;

const getMessageKey = (index) => `req${index}___data__`;

function applyMessages(session, form) {
  const messageCount = Number(form.get('count'));
  for (let index = 0; index < messageCount; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(form.get(getMessageKey(index)));
    if (addTarget) session.targetIds.add(addTarget.targetId);
    else session.targetIds.delete(removeTarget);
  }
  session.nextOffset = Math.max(session.nextOffset, Number(form.get('ofs')) + messageCount);
}

async function removeTargets({ id, requestId, nextOffset, targetIds }) {
  if (!id || targetIds.size === 0) return;
  const query = new URLSearchParams({ VER: 8, database: DATABASE, SID: id, RID: requestId + 1 });
  const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  for (const [index, targetId] of [...targetIds].entries()) {
    body.set(getMessageKey(index), JSON.stringify({ database: DATABASE, removeTarget: targetId }));
  }
  const url = `${localUrl('firestore')}${LISTEN_PATH}?${query}`;
  const response = await fetch(url, { method: 'POST', body });
  await response.body?.cancel();
}

export function createListenTargetTracker() {
  let sessions = [];

  /** The first request of a session has no `SID`: the server assigns it in the response. */
  function findSession(sessionId) {
    if (!sessionId) sessions.push({ id: null, requestId: 0, nextOffset: 0, targetIds: new Set() });
    const session =
      sessions.findLast(({ id }) => id === sessionId) ?? sessions.findLast(({ id }) => id === null);
    if (session) session.id = sessionId;
    return session;
  }

  function trackRequest({ url, method, body }) {
    if (url.pathname !== LISTEN_PATH) return;
    const session = findSession(url.searchParams.get('SID'));
    if (!session || method !== 'POST') return;
    session.requestId = Math.max(session.requestId, Number(url.searchParams.get('RID')));
    applyMessages(session, new URLSearchParams(body.toString()));
  }

  /** Runs `unloadPage`, then removes the targets of the sessions that began before it. */
  async function removeTargetsAfter(unloadPage) {
    const previousSessions = [...sessions];
    await unloadPage();
    sessions = sessions.slice(previousSessions.length);
    await Promise.all(previousSessions.map(removeTargets));
  }

  return { trackRequest, removeTargetsAfter };
}
