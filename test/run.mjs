// npm test [-- LAYER [files or flags]], or npm test -- backend to keep the backend up between runs
import '../dev/stack/emulatorEnvironment.mjs';
import { requireRoomForBackend, startBackend } from '../dev/stack/backend.mjs';
import { Problem, runProgram, untilInterrupted } from '../dev/stack/lifetime.mjs';
import { layers } from './layers.mjs';
import { runSuite } from './suite.mjs';

async function keepBackendUp() {
  await requireRoomForBackend();
  await startBackend();
  console.log(`The backend is up for tests to reuse. Ctrl-C or "kill ${process.pid}" stops it.`);
  await untilInterrupted();
}

async function main() {
  const [layerName, ...args] = process.argv.slice(2);
  if (!layerName) return runSuite();
  if (layerName === 'backend') return keepBackendUp();

  const layerNames = Object.keys(layers);
  if (!layerNames.includes(layerName)) {
    throw new Problem(`Unknown layer "${layerName}". Expected one of: ${layerNames.join(', ')}.`);
  }
  const passed = await layers[layerName](args);
  console.log(`${passed ? '✓' : '✘'} ${layerName}`);
  return passed;
}

runProgram(main);
