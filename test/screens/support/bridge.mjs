import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';
import { Refusal } from '@lapel/functions/shared/refusal.js';
import { LOOPBACK } from '../../../dev/stack/addresses.mjs';
import { onEnd } from '../../../dev/stack/lifetime.mjs';

function datesAsMillis(key, value) {
  return this[key] instanceof Date ? this[key].getTime() : value;
}

/**
 * Serves a world's records and commands to Jest, whose React Native environment can't load the
 * Admin SDK. It listens on loopback until the run ends. Returns its URL.
 */
export async function startBridge({ store, run }) {
  const methods = {
    getDocument: (path) => store.get(path),
    getQuery: (query) => store.find(query),
    count: (query) => store.count(query),
    call: run,
  };

  async function answer(request) {
    try {
      const [method, ...args] = deserialize(await buffer(request));
      return { result: await methods[method](...args) };
    } catch (error) {
      const { reason, message, details, stack } = error;
      return error instanceof Refusal ? { refusal: [reason, message, details] } : { fault: stack };
    }
  }

  const server = createServer(async (request, response) => {
    response.end(JSON.stringify(await answer(request), datesAsMillis));
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  onEnd(() => server.close().closeAllConnections());
  return `http://${LOOPBACK}:${server.address().port}`;
}
