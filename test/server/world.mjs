import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createLocalServer } from '../../dev/localServer.mjs';
import { userPath } from '../../functions/shared/paths/core.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { createAccount } from '../../functions/src/auth/index.js';
import { Unauthenticated } from '../../functions/src/platform/failures.js';

const START = Date.parse('2027-02-01T12:00:00Z');
const PUBLIC_URL = 'https://lapel.example';

const shortId = () => randomUUID().slice(-12);

/** A sender that keeps what it is given. Replace its `send` to make it fail. */
function recorder(entryOf) {
  const sent = [];
  return { sent, send: async (...given) => void sent.push(entryOf(...given)) };
}

function createClock(base) {
  let offset = 0;
  return {
    read: () => new Date(base() + offset),
    set: (instant) => void (offset = new Date(instant) - base()),
    advance: (ms) => void (offset += ms),
  };
}

function requestOf(method, link, { headers = {}, body = {}, rawBody } = {}) {
  const { pathname, searchParams } = new URL(link, PUBLIC_URL);
  const query = Object.fromEntries(searchParams);
  const bytes = Buffer.from(rawBody ?? JSON.stringify(body));
  return { method, path: pathname, query, headers, body, rawBody: bytes };
}

/**
 * The server on an empty database, with a clock that moves only when told to. Given the `projectId`
 * of a running stack, it shares that database and follows the real time.
 */
export async function createWorld({
  projectId,
  realClock = Boolean(projectId),
  settings,
  mail = recorder((message) => message),
  push = recorder((userId, payload) => ({ userId, payload })),
  payments = null,
  ...options
} = {}) {
  const clock = createClock(realClock ? Date.now : () => START);
  const services = {
    projectId: projectId ?? `demo-${shortId()}`,
    settings: { publicUrl: PUBLIC_URL, ...settings },
    mail,
    push,
    payments,
  };
  const local = createLocalServer({ ...services, ...options, clock: clock.read });
  const { server, store, settle } = local;

  const as = (uid, headers) => ({
    uid,
    run: (command, input) => local.run(uid, command, input, { headers }),
  });

  async function person({ uid = `u${shortId()}`, email = `${uid}@lapel.example`, ...own } = {}) {
    const profile = { name: 'Sam Rivera', interests: ['Design'], directoryVisible: true, ...own };
    await createAccount(server.context(), { uid, email });
    await store.merge(userPath(uid), profile);
    return { ...as(uid), email, name: profile.name };
  }

  return {
    ...local,
    ...services,
    person,
    as,
    anonymous: as(null),
    anonymousAt: (address) => as(null, { 'x-forwarded-for': address }),
    get ctx() {
      return server.context();
    },
    get now() {
      return clock.read();
    },
    setNow: clock.set,
    advance: clock.advance,
    async sweep() {
      await server.sweep();
      return settle();
    },
    /** Delivers again, last first, the changes that `settle` returned, as Firestore may. */
    async redeliver(changes) {
      for (const change of changes.toReversed()) await server.runTriggers(change);
      return settle();
    },
    request: (method, link, parts) => server.handleRequest(requestOf(method, link, parts)),
    webhook: (name, parts) => server.handleWebhook(name, requestOf('POST', '/', parts)),
  };
}

/** Asserts that a call is turned down, and gives the refusal. Signed out is 'unauthenticated'. */
export async function refused(promise, reason) {
  const error = await promise.then(
    () => assert.fail(`Expected a refusal (${reason ?? 'any'}), but the call went through.`),
    (thrown) => thrown,
  );
  if (!(error instanceof Refusal || error instanceof Unauthenticated)) throw error;
  if (reason) assert.equal(error.reason ?? error.code, reason);
  return error;
}
