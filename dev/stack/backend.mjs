import { createPublicOrigin } from '../standIns/publicOrigin.mjs';
import { createStandInServer } from '../standIns/server.mjs';
import { buildFirestoreConfig } from '../tools/build-firestore.mjs';
import { LOOPBACK, visitorUrl } from './addresses.mjs';
import { loadRules, reloadChangedFunctions, warmFunctions } from './emulatorControls.mjs';
import { startEmulators } from './emulators.mjs';
import { recall } from './memory.mjs';
import { isListening, requireFreePorts, serve } from './ports.mjs';
import { requireEmulatorTools } from './prerequisites.mjs';

const DATABASE = ['auth', 'firestore'];
const EMULATORS = [...DATABASE, 'functions'];

export async function requireRoomForBackend() {
  requireEmulatorTools();
  await requireFreePorts([...EMULATORS, 'hub', 'inspector', 'publicOrigin', 'inbox']);
}

/** Starts all that the app talks to: the emulators, the public origin and the stand-ins. */
export async function startBackend({ lanAddress, dataFolder } = {}) {
  const bind = lanAddress ? '0.0.0.0' : LOOPBACK;
  await buildFirestoreConfig();
  process.env.LAPEL_DEV_PUBLIC_URL = visitorUrl('publicOrigin', lanAddress);

  await serve('inbox', createStandInServer(), bind);
  await serve('publicOrigin', createPublicOrigin(), bind);
  await startEmulators({ services: EMULATORS, bind, dataFolder });
  await Promise.all([loadRules(), warmFunctions()]);
}

/** Brings a running backend up to date with the rules and functions on disk. */
export async function refreshBackend() {
  await buildFirestoreConfig();
  await Promise.all([loadRules(), reloadChangedFunctions()]);
}

/** Uses the backend that is already up, or starts one that keeps nothing. */
export async function ensureBackend() {
  if ((await isListening('functions')) && (await isListening('inbox'))) return refreshBackend();
  await requireRoomForBackend();
  return startBackend();
}

/** The same for Auth and Firestore alone, which is all that rules and server tests need. */
export async function ensureDatabase() {
  await buildFirestoreConfig();
  if ((await isListening('auth')) && (await isListening('firestore'))) return;
  requireEmulatorTools();
  await requireFreePorts([...DATABASE, 'hub']);
  await startEmulators({ services: DATABASE });
}

/** Whether the running backend is `npm run dev`'s, whose data no tool may erase. */
export const backendKeepsData = () => recall('keepsData') !== false;
