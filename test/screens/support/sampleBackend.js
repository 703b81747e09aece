import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import { refuse } from '@lapel/functions/shared/refusal';
import { withoutDates } from '../../../src/data/changes';

async function post(message) {
  const outgoing = request(process.env.SCREENS_BRIDGE, { method: 'POST', agent: false });
  const [response] = await once(outgoing.end(serialize(message)), 'response');
  return JSON.parse(await text(response));
}

/**
 * A backend signed in as `uid` that reads the sample and runs real commands, through the bridge.
 * `traffic` tells a test when all has been answered, and what the server threw.
 */
export function createSampleBackend(uid) {
  const traffic = { unanswered: 0, faults: [] };

  async function ask(...message) {
    traffic.unanswered += 1;
    const { result, refusal, fault } = await post(message).finally(() => {
      traffic.unanswered -= 1;
    });
    if (refusal) refuse(...refusal);
    if (!fault) return result ?? null;
    traffic.faults.push(fault);
    throw new Error(fault);
  }

  const watchOnce = (method) => (target, onData, onError) => {
    let isWatching = true;
    ask(method, target).then(
      (data) => isWatching && onData(data),
      (error) => isWatching && onError(error),
    );
    return () => {
      isWatching = false;
    };
  };

  const backend = {
    watchUser(onUser) {
      const timer = setTimeout(() => onUser(uid));
      return () => clearTimeout(timer);
    },
    watchDocument: watchOnce('getDocument'),
    watchQuery: watchOnce('getQuery'),
    getDocument: (path) => ask('getDocument', path),
    getQuery: (query) => ask('getQuery', query),
    count: (query) => ask('count', query),
    call: (command, input = {}) => ask('call', uid, command, withoutDates(input)),
    // Writes wait in the outbox, so that one screen's read marker can't change what the next shows.
    commit: () => new Promise(() => {}),
    reconnect: () => Promise.resolve(),
  };
  return { backend, traffic };
}
