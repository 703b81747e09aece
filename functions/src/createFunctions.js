import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import * as log from 'firebase-functions/logger';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createRegistry, createServer } from './createServer.js';
import { Unauthenticated } from './platform/failures.js';
import { LONGEST_RUN } from './platform/jobRunner.js';
import { createStore, openDatabase, recordOf } from './platform/store.js';

const overHttp = (answer) => async (request, response) => {
  const { method, path, query, headers, body, rawBody } = request;
  const reply = await answer({ method, path, query, headers, body: body ?? {}, rawBody });
  response.status(reply.status).type(reply.type).set(reply.headers).send(reply.body);
};

function startServer(services, registry) {
  const given = typeof services === 'function' ? services() : services;
  const app = initializeApp();
  const store = createStore(openDatabase(app));
  return createServer({ ...given, store, auth: getAuth(app), log, registry });
}

/**
 * Binds the server to Cloud Functions. `services` is `{ settings, mail, push, payments }`, or a
 * function that makes them when an instance starts: a deploy loads this code with no settings.
 * `options`, such as `region` and `secrets`, apply to every function.
 */
export function createFunctions(services, options = {}) {
  const registry = createRegistry();
  let started;
  const server = () => (started ??= startServer(services, registry));

  async function answerCall({ data, auth, rawRequest: { headers } }) {
    const { command, input } = data ?? {};
    try {
      return await server().runCommand({ command, input, uid: auth?.uid, headers });
    } catch (error) {
      if (error instanceof Unauthenticated) throw new HttpsError(error.code, error.message);
      log.error(`Command ${command} failed.`, error);
      // The client SDK also reports a network failure as `internal`, so `details` marks this one.
      throw new HttpsError('internal', 'The command failed.', { isServerError: true });
    }
  }

  const deliverChange = ({ document, data: { before, after } }) =>
    server().runTriggers({ path: document, before: recordOf(before), after: recordOf(after) });
  const servePage = overHttp((request) => server().handleRequest(request));
  const receivePayment = overHttp((request) => server().handleWebhook('payment', request));

  const foreground = { memory: '512MiB', ...options };
  const background = { ...foreground, timeoutSeconds: LONGEST_RUN / 1000 };
  return {
    // An instance holds up to 80 image uploads or data exports in memory at once.
    api: onCall({ ...foreground, memory: '1GiB' }, answerCall),
    web: onRequest(foreground, servePage),
    paymentWebhook: onRequest(foreground, receivePayment),
    sweep: onSchedule({ ...background, schedule: 'every 1 minutes' }, () => server().sweep()),
    triggers: Object.fromEntries(
      Object.entries(registry.watched).map(([name, document]) => [
        name,
        onDocumentWritten({ ...background, document, retry: true }, deliverChange),
      ]),
    ),
    /** Not a function to deploy: the documents that this instance has read and written. */
    usage: () => server().context().store.usage,
  };
}
