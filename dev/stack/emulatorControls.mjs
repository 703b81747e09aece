import { readFileSync } from 'node:fs';
import { fromRoot, functionUrl, localUrl, PROJECT_ID } from './addresses.mjs';
import { emulatorProblem } from './emulators.mjs';
import { fingerprint } from './files.mjs';
import { Problem } from './lifetime.mjs';
import { recall, remember } from './memory.mjs';
import { isListening } from './ports.mjs';
import { waitForStart } from './processes.mjs';
import { requestJson } from './requestJson.mjs';

const projectUrl = (service) => `${localUrl(service)}/emulator/v1/projects/${PROJECT_ID}`;
const tellHub = (action) =>
  requestJson(`${localUrl('hub')}/functions/${action}`, { method: 'PUT' });
const functionSources = () => fingerprint(['functions', 'dev/functions', 'dev/standIns']);

/** Starts the functions' process, so that the first real request doesn't wait for it. */
export async function warmFunctions() {
  await waitForStart('The functions', async () => {
    const response = await fetch(functionUrl('usage'));
    if (response.status === 404) throw emulatorProblem("The functions didn't load");
    return response.ok;
  });
  remember('functions', functionSources());
}

/** Enabling triggers makes the emulator read the functions' source afresh. */
async function restartFunctions() {
  await tellHub('enableBackgroundTriggers');
  await warmFunctions();
}

export async function reloadChangedFunctions() {
  if (recall('functions') !== functionSources()) await restartFunctions();
}

/** Runs `write` with the emulator's triggers off, for loading data in bulk. */
export async function withoutTriggers(write) {
  if (!(await isListening('functions'))) return write();
  await tellHub('disableBackgroundTriggers');
  try {
    return await write();
  } finally {
    await restartFunctions();
  }
}

export async function loadRules() {
  const files = [{ content: readFileSync(fromRoot('firestore.rules'), 'utf8') }];
  const url = `${projectUrl('firestore')}:securityRules`;
  await requestJson(url, { method: 'PUT', body: { rules: { files } } }).catch((error) => {
    throw new Problem(`firestore.rules didn't load. ${error.message}`);
  });
}

export async function eraseAllData() {
  const erase = (url) => requestJson(url, { method: 'DELETE' });
  await erase(`${projectUrl('firestore')}/databases/(default)/documents`);
  await erase(`${projectUrl('auth')}/accounts`);
}

export const runSweep = () => requestJson(functionUrl('sweepNow'), { method: 'POST' });

/** How many documents the functions' process has read and written since it started. */
export const serverUsage = () => requestJson(functionUrl('usage'));
