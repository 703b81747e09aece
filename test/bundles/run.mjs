import { readFileSync } from 'node:fs';
import { fromRoot } from '../../dev/stack/addresses.mjs';
import { Problem } from '../../dev/stack/lifetime.mjs';
import { capture } from '../../dev/stack/processes.mjs';

const FOLDER = '.cache/bundles';
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const MUST_SHIP = ['/index.js', '/App.jsx', '/src/device/index.js', '/functions/shared/links.js'];
const MUST_NOT_SHIP = /^\/(dev|test|bench|functions\/src)\//;

const SETTINGS = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_URL: 'https://lapel.example',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'us-central1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-lapel',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app',
};

const read = (file) => readFileSync(fromRoot(`${FOLDER}/${file}`));

export async function exportBundles(platforms) {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--max-workers',
    '2',
    '--output-dir',
    FOLDER,
  ];
  const { ok, output } = await capture('expo', args, { env: SETTINGS });
  if (!ok) throw new Problem(`The app didn't build for phones:\n${output}`);
}

export function readBundle(platform) {
  const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  return { bytecode: read(bundle), sources: JSON.parse(read(`${bundle}.map`)).sources };
}

function checkBundle(platform) {
  const { bytecode, sources } = readBundle(platform);
  const faults = [
    ...(bytecode.toString('hex', 0, 8) === HERMES_MAGIC ? [] : ["isn't Hermes bytecode"]),
    ...MUST_SHIP.filter((file) => !sources.includes(file)).map((file) => `lacks ${file}`),
    ...sources.filter((file) => MUST_NOT_SHIP.test(file)).map((file) => `holds ${file}`),
  ];

  const size = `${(bytecode.length / 1e6).toFixed(1)} MB from ${sources.length} files`;
  console.log(`${faults.length > 0 ? '✘' : '✓'} ${platform}: ${size}`);
  for (const fault of faults) console.log(`  The bundle ${fault}.`);
  return faults.length === 0;
}

/** Exports the production entry for both phones, and says whether only shipped code is in it. */
export async function runBundles() {
  await exportBundles(PLATFORMS);
  return PLATFORMS.map(checkBundle).every(Boolean);
}
