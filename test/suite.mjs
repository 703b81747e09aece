import { capture, succeeds } from '../dev/stack/processes.mjs';
import { buildFirestoreConfig } from '../dev/tools/build-firestore.mjs';

// The first group shares the emulators' ports and often waits on them. The second runs in parallel
// with it, on the CPU time that it leaves idle.
const EMULATOR_LAYERS = ['rules', 'server', 'screens', 'e2e'];
const STANDALONE_LAYERS = ['lint', 'unit', 'bundles'];

const formatHeading = (layerName) => `\n── ${layerName} ──`;

function formatResult({ layerName, passed, durationMs }) {
  const seconds = (durationMs / 1000).toFixed(1);
  return `${passed ? '✓' : '✘'} ${layerName.padEnd(8)} ${seconds.padStart(7)} s`;
}

function runWithLiveOutput(layerName) {
  console.log(formatHeading(layerName));
  return succeeds(process.execPath, ['test/run.mjs', layerName]);
}

async function runWithBufferedOutput(layerName) {
  const { ok, output } = await capture(process.execPath, ['test/run.mjs', layerName]);
  console.log(`${formatHeading(layerName)}\n${output}`);
  return ok;
}

async function runInSequence(layerNames, runLayer) {
  const results = [];
  for (const layerName of layerNames) {
    const startedAt = performance.now();
    const passed = await runLayer(layerName);
    results.push({ layerName, passed, durationMs: performance.now() - startedAt });
  }
  return results;
}

/** Returns false if the committed rules or indexes differ from what their sources generate. */
async function checkGeneratedFiles() {
  const changedFiles = await buildFirestoreConfig();
  for (const fileName of changedFiles) {
    console.log(`✘ ${fileName} was out of date and has been regenerated. Commit it.`);
  }
  return changedFiles.length === 0;
}

/** Runs each layer in its own process, prints their durations, and returns whether all passed. */
export async function runSuite() {
  if (!(await checkGeneratedFiles())) return false;

  const resultsByGroup = await Promise.all([
    runInSequence(STANDALONE_LAYERS, runWithBufferedOutput),
    runInSequence(EMULATOR_LAYERS, runWithLiveOutput),
  ]);
  const results = resultsByGroup.flat();
  console.log(`\n${results.map(formatResult).join('\n')}`);
  return results.every(({ passed }) => passed);
}
