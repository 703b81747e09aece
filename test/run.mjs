// npm test [-- LAYER [files or flags]], or npm test -- backend to keep the backend up between runs
import '../dev/stack/emulatorEnvironment.mjs';
import { requireRoomForBackend, startBackend } from '../dev/stack/backend.mjs';
import {
  isEnding,
  Problem,
  report,
  runProgram,
  stopAll,
  untilInterrupted,
} from '../dev/stack/lifetime.mjs';
import { layers } from './layers.mjs';

async function keepBackendUp() {
  await requireRoomForBackend();
  await startBackend();
  console.log(`The backend is up for tests to reuse. Ctrl-C or "kill ${process.pid}" stops it.`);
  await untilInterrupted();
}

async function runLayer(name, args) {
  console.log(`\n── ${name} ──`);
  const startedAt = performance.now();
  const passed = await layers[name](args).catch((error) => {
    report(error);
    return false;
  });
  const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
  return { passed, summary: `${passed ? '✓' : '✘'} ${name.padEnd(8)} ${seconds.padStart(7)} s` };
}

async function main() {
  const [chosen, ...args] = process.argv.slice(2);
  const names = Object.keys(layers);
  if (chosen === 'backend') return keepBackendUp();
  if (chosen && !names.includes(chosen)) {
    throw new Problem(`There is no "${chosen}" layer. Choose from: ${names.join(', ')}.`);
  }

  const outcomes = [];
  for (const name of chosen ? [chosen] : names) {
    if (isEnding()) return false;
    // These go on with the emulators that the rules layer started.
    if (!['server', 'screens'].includes(name)) await stopAll();
    outcomes.push(await runLayer(name, args));
  }
  console.log(['', ...outcomes.map(({ summary }) => summary)].join('\n'));
  return outcomes.every(({ passed }) => passed);
}

runProgram(main);
