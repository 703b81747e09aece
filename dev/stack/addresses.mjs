import { fileURLToPath } from 'node:url';

/** A `demo-` project never reaches Google: whatever isn't emulated fails instead. */
export const PROJECT_ID = 'demo-lapel';
const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  inspector: 9229,
  publicOrigin: 5050,
  inbox: 5051,
  metro: 8081,
  webExport: 8082,
};

/** Where one local process reaches another. */
export const localUrl = (service) => `http://${LOOPBACK}:${PORTS[service]}`;

/** Where a browser or a phone reaches a service. */
export const visitorUrl = (service, host = 'localhost') => `http://${host}:${PORTS[service]}`;

export const functionUrl = (name) => `${localUrl('functions')}/${PROJECT_ID}/${REGION}/${name}`;

export const fromRoot = (path = '') => fileURLToPath(new URL(`../../${path}`, import.meta.url));
