/** A fault that the person at the terminal can mend. It is shown as one line, with no trace. */
export class Problem extends Error {}

const cleanups = [];
let ending = null;

/** Runs `cleanup` when the program ends, however it ends. The last one added runs first. */
export const onEnd = (cleanup) => cleanups.push(cleanup);

export const isEnding = () => ending !== null;

export function report(error) {
  const isPlain = error instanceof Problem || String(error.code).startsWith('ERR_PARSE_ARGS');
  console.error(isPlain ? error.message : error);
}

/** Stops everything started so far, and lets the program go on. */
export async function stopAll() {
  while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(report);
}

export function end(exitCode) {
  ending ??= stopAll().then(() => process.exit(exitCode));
  return ending;
}

export function fail(error) {
  if (!isEnding()) report(error);
  return end(1);
}

export const untilInterrupted = () => new Promise(() => {});

/** Runs a program so that nothing it started outlives it. `main` resolves to false to fail. */
export function runProgram(main, { interruptedCode = 130 } = {}) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => end(interruptedCode));
  }
  process.on('uncaughtException', fail);
  return main().then((passed) => end(passed === false ? 1 : 0), fail);
}
