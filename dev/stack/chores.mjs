// What Google's cloud and a deploy would do for the backend.
import { watch } from 'node:fs';
import { fromRoot } from './addresses.mjs';
import { refreshBackend } from './backend.mjs';
import { runSweep } from './emulatorControls.mjs';
import { onEnd } from './lifetime.mjs';

const SWEEP_EVERY_MS = 60_000;
const QUIET_MS = 300;
const SERVER_SOURCES = ['rules', 'functions/src', 'functions/shared', 'dev/standIns'];

const showFailure = (error) => console.error(`[server] ${error.message}`);

/** The emulator ignores schedules. */
export function sweepEachMinute() {
  const timer = setInterval(() => runSweep().catch(showFailure), SWEEP_EVERY_MS);
  onEnd(() => clearInterval(timer));
}

/** The emulator watches only dev/functions, and the rules only once they are joined. */
export function followServerChanges() {
  let timer;
  let refreshing = Promise.resolve();
  const refresh = () => (refreshing = refreshing.then(refreshBackend).catch(showFailure));

  for (const folder of SERVER_SOURCES) {
    const watcher = watch(fromRoot(folder), { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(refresh, QUIET_MS);
    }).on('error', showFailure);
    onEnd(() => watcher.close());
  }
}
