import { ensureSample } from '../../dev/sample/load.mjs';
import { PROJECT_ID } from '../../dev/stack/addresses.mjs';
import { ensureDatabase } from '../../dev/stack/backend.mjs';
import { onEnd } from '../../dev/stack/lifetime.mjs';
import { succeeds } from '../../dev/stack/processes.mjs';
import { readCatalog } from '../e2e/support/catalog.mjs';
import { createWorld } from '../server/world.mjs';
import { startBridge } from './support/bridge.mjs';

const JEST = ['--maxWorkers=2', '--testTimeout=180000', '--selectProjects', 'ios', 'android'];

/**
 * Draws the catalog's screens as iOS and as Android, and says whether all passed.
 * Takes area names, and Jest's flags in their `--flag=value` form.
 */
export async function runScreens(args = []) {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const areas = args.filter((arg) => !flags.includes(arg));
  const catalog = await readCatalog(areas);
  // `act` needs a browser, and without it an entry repeats the one for the same link.
  const entries = catalog.filter((entry) => !entry.act);

  await ensureDatabase();
  await ensureSample();
  const world = await createWorld({ projectId: PROJECT_ID });
  onEnd(world.close);
  const env = {
    SCREENS_BRIDGE: await startBridge(world),
    SCREENS_PLAN: JSON.stringify({ areas, entries }),
  };
  const files = areas.length > 0 ? ['test/screens/catalog'] : [];
  return succeeds('jest', [...files, ...flags, ...JEST], { env });
}
