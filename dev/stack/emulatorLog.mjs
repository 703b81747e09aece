import { appendFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const READY = 'All emulators ready';
/** What the functions print, and the CLI's own errors. */
const WORTH_SHOWING = /^(>|⬢|Error)|\bERROR\b/;
const ROUTINE =
  /drop support for Java|Debugger listening|For help, see|"severity":"(DEBUG|INFO)"|verification passed/;

/** Keeps all that the emulators print in a file, and shows only what needs a developer's eye. */
export function followEmulatorLog(child, file) {
  let isReady = false;
  writeFileSync(file, '');

  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (printed) => {
      const line = stripVTControlCharacters(printed);
      appendFileSync(file, `${line}\n`);
      if (line.includes(READY)) isReady = true;
      if (WORTH_SHOWING.test(line) && !ROUTINE.test(line)) console.error(`[server] ${line}`);
    });
  }
  return { isReady: () => isReady };
}
