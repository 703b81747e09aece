import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Refusal } from '../functions/shared/refusal.js';
import { createRegistry, createServer } from '../functions/src/createServer.js';
import { runEach } from '../functions/src/platform/failures.js';
import { createStore, openDatabase } from '../functions/src/platform/store.js';
import { createChangeLog } from './changeLog.mjs';

const MOST_ROUNDS = 50;

function connectToEmulators(projectId) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
  return initializeApp({ projectId }, randomUUID());
}

/**
 * The real server in this process, on the Auth and Firestore emulators. It takes `settings`, `mail`,
 * `push`, `payments`, `clock` and `log` as `createServer` does.
 */
export function createLocalServer({ projectId, areas, ...services }) {
  const app = connectToEmulators(projectId);
  const db = openDatabase(app);
  const auth = getAuth(app);
  const registry = createRegistry(areas);
  const quietStore = createStore(db);
  const { store, takeChanges } = createChangeLog({
    store: createStore(db),
    quietStore,
    patterns: Object.values(registry.watched),
  });
  const server = createServer({ ...services, store, auth, registry });

  /** As the phone sees it: through JSON both ways, with a refusal thrown. */
  async function run(uid, command, input = {}, { headers } = {}) {
    const sent = JSON.parse(JSON.stringify(input));
    const { result, refusal } = await server.runCommand({ command, input: sent, uid, headers });
    if (refusal) throw new Refusal(refusal.reason, refusal.message, refusal.details);
    return result;
  }

  /** Fires triggers, and so runs due jobs, until nothing changes. Gives the changes delivered. */
  async function settle() {
    let delivered = [];
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      const changes = await takeChanges();
      if (changes.length === 0) return delivered;
      await runEach(
        changes.map((change) => ({ name: change.path, run: () => server.runTriggers(change) })),
      );
      delivered = delivered.concat(changes);
    }
    throw new Error(`Triggers keep rewriting ${delivered.at(-1).path}.`);
  }

  return {
    server,
    store,
    quietStore,
    auth,
    run,
    settle,
    sweep: server.sweep,
    get ctx() {
      return server.context();
    },
    close: () => deleteApp(app),
  };
}
