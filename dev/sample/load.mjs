import { PROJECT_ID } from '../stack/addresses.mjs';
import { backendKeepsData } from '../stack/backend.mjs';
import { eraseAllData, withoutTriggers } from '../stack/emulatorControls.mjs';
import { fingerprint, importFolder } from '../stack/files.mjs';
import { Problem } from '../stack/lifetime.mjs';
import { localServices } from '../standIns/serverServices.mjs';

/** Written last, so a database without it was never filled, or only in part. */
const MARK = 'dev/startingData';

/** The sample's mail and pushes would bury the first sign-in code. */
const unsent = { send: async () => {} };

/** Its dates are relative to today, so yesterday's sample is out of date too. */
const edition = () => `${new Date().toDateString()} ${fingerprint(['dev/sample'])}`;

async function withServer(work) {
  const { createLocalServer } = await import('../localServer.mjs');
  const services = { ...localServices(), mail: unsent, push: unsent };
  const server = createLocalServer({ ...services, projectId: PROJECT_ID });
  return work(server).finally(server.close);
}

const readMark = () => withServer(({ store }) => store.get(MARK));

async function runSteps({ store, quietStore, auth, run, settle, ctx }) {
  for (const [name, step] of await importFolder('dev/sample/steps')) {
    try {
      await step({ store, quietStore, auth, now: ctx.now, run, settle, ctx });
      await settle();
    } catch (cause) {
      throw new Error(`The sample step ${name} failed.`, { cause });
    }
  }
  await store.set(MARK, { sample: edition() });
}

/** Replaces all data with the sample. Triggers run in this process, so it is whole on return. */
function loadSample() {
  console.log('Loading the sample…');
  return withoutTriggers(async () => {
    await eraseAllData();
    await withServer(runSteps);
  });
}

/** For `npm run dev`: fills a new database, and leaves a saved one as it is. */
export async function ensureStartingData({ withSample }) {
  const mark = await readMark();
  if (mark) return { hasSample: Boolean(mark.sample) };
  await (withSample ? loadSample() : withServer(({ store }) => store.set(MARK, { sample: null })));
  return { hasSample: withSample };
}

/** For tests and tools: an up-to-date sample, but never at the cost of `npm run dev`'s data. */
export async function ensureSample() {
  const mark = await readMark();
  if (!backendKeepsData()) {
    if (mark?.sample !== edition()) await loadSample();
  } else if (!mark?.sample) {
    throw new Problem('The running backend has no sample data: stop it and try again.');
  }
}
