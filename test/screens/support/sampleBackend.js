import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import { refuse } from '@lapel/functions/shared/refusal';
import { idOf, parentOf, withoutDates } from '../../../src/data/changes';
import { changedDocument, expectedChanges } from '../../../src/data/overlay';

async function post(message) {
  const outgoing = request(process.env.SCREENS_BRIDGE, { method: 'POST', agent: false });
  const [response] = await once(outgoing.end(serialize(message)), 'response');
  return JSON.parse(await text(response));
}

/**
 * A backend signed in as `uid` that reads the sample and runs real commands, through the bridge.
 * Its writes change only what it reads itself, so one screen's read marker can't affect the next.
 * `traffic` tells a test when all has been answered, and what the server threw.
 */
export function createSampleBackend(uid) {
  const traffic = { unanswered: 0, faults: [] };
  const commits = [];
  const watchers = new Set();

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

  const writtenIn = (collection) => commits.flatMap((commit) => commit.get(collection) ?? []);

  const getDocument = async (path) =>
    changedDocument(await ask('getDocument', path), idOf(path), writtenIn(parentOf(path)));

  const getQuery = async (query) =>
    (await ask('getQuery', query))
      .map((record) => changedDocument(record, record.id, writtenIn(query.path)))
      .filter(Boolean);

  const watching = (read) => (target, onData, onError) => {
    const refresh = () =>
      read(target).then(
        (data) => watchers.has(refresh) && onData(data),
        (error) => watchers.has(refresh) && onError(error),
      );
    watchers.add(refresh);
    refresh();
    return () => watchers.delete(refresh);
  };

  const backend = {
    watchUser(onUser) {
      const timer = setTimeout(() => onUser(uid));
      return () => clearTimeout(timer);
    },
    watchDocument: watching(getDocument),
    watchQuery: watching(getQuery),
    getDocument,
    getQuery,
    count: (query) => ask('count', query),
    call: (command, input = {}) => ask('call', uid, command, withoutDates(input)),
    async commit(changes) {
      commits.push(expectedChanges({ changes, createdAt: Date.now() }));
      await Promise.all([...watchers].map((refresh) => refresh()));
    },
    reconnect: () => Promise.resolve(),
  };
  return { backend, traffic };
}
