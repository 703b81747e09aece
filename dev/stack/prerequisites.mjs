import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { Problem } from './lifetime.mjs';

// The headless shell comes first: it builds no browser window around each page.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findOnPath(name) {
  const folders = process.env.PATH.split(delimiter);
  return folders.map((folder) => join(folder, name)).find(existsSync);
}

export function requireEmulatorTools() {
  if (!findOnPath('firebase')) {
    throw new Problem('The Firebase CLI is missing: run "npm install -g firebase-tools@14".');
  }
  if (!findOnPath('java')) {
    throw new Problem('Java is missing: the Firestore emulator needs Java 17 or newer on PATH.');
  }
}

export function findChromium() {
  const path = process.env.CHROMIUM_PATH || CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!path || !existsSync(path)) {
    throw new Problem('Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its program.');
  }
  return path;
}
