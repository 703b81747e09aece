// npm run dev [-- --reset] [--empty] [--lan]
import './stack/emulatorEnvironment.mjs';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ensureStartingData } from './sample/load.mjs';
import { fromRoot, PORTS, visitorUrl } from './stack/addresses.mjs';
import { requireRoomForBackend, startBackend } from './stack/backend.mjs';
import { followServerChanges, sweepEachMinute } from './stack/chores.mjs';
import { onEnd, runProgram, untilInterrupted } from './stack/lifetime.mjs';
import { findLanAddress, startMetro } from './stack/metro.mjs';
import { requireFreePorts } from './stack/ports.mjs';

const DATA_FOLDER = fromRoot('.cache/data');
const flag = { type: 'boolean' };

function printDirections({ lanAddress, hasSample }) {
  const lines = [
    'Lapel is running.',
    '',
    `  App       ${visitorUrl('metro', lanAddress)}`,
    ...(lanAddress ? [`  Phone     exp://${lanAddress}:${PORTS.metro} in Expo Go`] : []),
    `  Inbox     ${visitorUrl('inbox', lanAddress)} (sign-in codes, mail and pushes)`,
    hasSample
      ? '  Sign in   ada@lapel.example (member), nora@lapel.example (staff) or any new address'
      : '  Sign in   with any address',
    '',
    ...(lanAddress ? ['Anyone on this network can read and change this data.'] : []),
    'Ctrl-C saves the data and stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function main() {
  const { values } = parseArgs({ options: { reset: flag, empty: flag, lan: flag } });
  const lanAddress = values.lan ? findLanAddress() : undefined;
  await requireRoomForBackend();
  await requireFreePorts(['metro']);
  if (values.reset) rmSync(DATA_FOLDER, { recursive: true, force: true });

  console.log('Starting the emulators…');
  await startBackend({ lanAddress, dataFolder: DATA_FOLDER });
  const { hasSample } = await ensureStartingData({ withSample: !values.empty });
  if (values.empty && hasSample) console.log('The saved data has the sample; --reset drops it.');
  sweepEachMinute();
  followServerChanges();

  await startMetro({ lanAddress });
  printDirections({ lanAddress, hasSample });
  onEnd(() => console.log('\nSaving the data and stopping…'));
  await untilInterrupted();
}

runProgram(main, { interruptedCode: 0 });
