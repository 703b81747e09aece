import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fromRoot, LOOPBACK, PORTS, PROJECT_ID } from './addresses.mjs';
import { followEmulatorLog } from './emulatorLog.mjs';
import { fail, onEnd, Problem } from './lifetime.mjs';
import { remember } from './memory.mjs';
import { startProcess, waitForStart } from './processes.mjs';

const FOLDER = fromRoot('.cache/emulators');
const LOG = '.cache/emulators/emulators.log';

// Left alone, Java takes a quarter of the memory and spends a short run optimizing its code.
const JAVA_TOOL_OPTIONS = '-Xmx1g -Xms96m -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

export const emulatorProblem = (what) => new Problem(`${what}: see ${LOG}.`);

function writeConfig(bind) {
  const at = (service) => ({ host: bind, port: PORTS[service] });
  const config = {
    firestore: { rules: fromRoot('firestore.rules') },
    functions: [{ source: relative(FOLDER, fromRoot('dev/functions')), codebase: 'default' }],
    emulators: {
      auth: at('auth'),
      firestore: at('firestore'),
      functions: at('functions'),
      hub: { host: LOOPBACK, port: PORTS.hub },
      ui: { enabled: false },
      // Every rules and server test has a project of its own.
      singleProjectMode: false,
    },
  };
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(join(FOLDER, 'firebase.json'), JSON.stringify(config, null, 2));
}

function argumentsFor({ services, dataFolder }) {
  const args = ['emulators:start', '--project', PROJECT_ID, '--only', services.join(',')];
  // This runs all functions in one process, in place of a cold one for each concurrent request.
  if (services.includes('functions')) args.push('--inspect-functions', String(PORTS.inspector));
  if (dataFolder) args.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) args.push('--import', dataFolder);
  return args;
}

/** Starts the named emulators. With a `dataFolder`, they load from it and save to it at the end. */
export async function startEmulators({ services, bind = LOOPBACK, dataFolder }) {
  writeConfig(bind);
  remember('keepsData', Boolean(dataFolder));
  // The CLI finds its hub through a file in the temporary folder, which checkouts would share.
  const scratch = mkdtempSync(join(tmpdir(), 'lapel-'));
  onEnd(() => rmSync(scratch, { recursive: true, force: true }));

  const { child, exited } = startProcess('firebase', argumentsFor({ services, dataFolder }), {
    cwd: FOLDER,
    stdio: ['ignore', 'pipe', 'pipe'],
    // Out of the terminal's reach, since a second Ctrl-C makes the CLI quit without saving.
    detached: true,
    env: {
      TMPDIR: scratch,
      NODE_OPTIONS: `--import=${new URL('freshConnections.mjs', import.meta.url)}`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '180',
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JAVA_TOOL_OPTIONS,
    },
  });
  exited.then(() => child.killed || fail(emulatorProblem('The emulators stopped')));

  const log = followEmulatorLog(child, fromRoot(LOG));
  await waitForStart('The emulators', log.isReady);
}
