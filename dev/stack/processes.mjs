import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fromRoot } from './addresses.mjs';
import { isEnding, onEnd, Problem } from './lifetime.mjs';

const STOP_WITHIN_MS = 60_000;
const START_WITHIN_MS = 300_000;

/** Starts a program that ends when this one does. `exited` resolves to its exit code. */
export function startProcess(command, args, { env, ...options } = {}) {
  if (isEnding()) throw new Problem('Interrupted.');
  const PATH = `${fromRoot('node_modules/.bin')}${delimiter}${process.env.PATH}`;
  const child = spawn(command, args, {
    cwd: fromRoot(),
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
    ...options,
  });
  const exited = once(child, 'close').then(([code]) => code);

  onEnd(async () => {
    if (!child.kill('SIGINT')) return;
    const impatience = setTimeout(() => child.kill('SIGKILL'), STOP_WITHIN_MS);
    await exited.finally(() => clearTimeout(impatience));
  });
  return { child, exited };
}

/** Runs a program in this terminal and says whether it succeeded. */
export async function succeeds(command, args, options) {
  return (await startProcess(command, args, options).exited) === 0;
}

/** Runs a program quietly and gives what it printed. */
export async function capture(command, args, options) {
  const stdio = ['ignore', 'pipe', 'pipe'];
  const { child, exited } = startProcess(command, args, { ...options, stdio });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const code = await exited;
  return { ok: code === 0, output };
}

export async function waitForStart(name, isUp) {
  const deadline = Date.now() + START_WITHIN_MS;
  while (!(await isUp())) {
    if (Date.now() > deadline) throw new Problem(`${name} didn't start within five minutes.`);
    await pause(200);
  }
}
