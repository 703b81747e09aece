// Import this first: it points the Admin SDK, here and in child processes, at the emulators.
import { LOOPBACK, PORTS } from './addresses.mjs';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${PORTS.auth}`;
// Google's auth library would otherwise look for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
