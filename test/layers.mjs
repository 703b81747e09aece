import { existsSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { fromRoot } from '../dev/stack/addresses.mjs';
import { ensureDatabase } from '../dev/stack/backend.mjs';
import { filesUnder } from '../dev/stack/files.mjs';
import { Problem } from '../dev/stack/lifetime.mjs';
import { capture, succeeds } from '../dev/stack/processes.mjs';

const isPath = (arg) => !arg.startsWith('-') && existsSync(arg);

async function lint(args) {
  const paths = args.some(isPath) ? args.filter(isPath) : ['.'];
  const flags = args.filter((arg) => !isPath(arg));
  const formatting = flags.includes('--fix') ? '--write' : '--check';
  const outcomes = [
    await succeeds('eslint', ['--max-warnings=0', '--no-warn-ignored', ...flags, ...paths]),
    await succeeds('prettier', [formatting, '--ignore-unknown', '--log-level=warn', ...paths]),
  ];
  return outcomes.every(Boolean);
}

const unit = (args) => succeeds('jest', ['--maxWorkers=2', ...args, '--selectProjects', 'unit']);

/** Takes files, folders or parts of names, and node:test's flags in their `--flag=value` form. */
const againstDatabase = (folder) => async (args) => {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const wanted = args
    .filter((arg) => !flags.includes(arg))
    .map((arg) => (isPath(arg) ? relative(fromRoot(), resolve(arg)) : arg));
  const files = filesUnder(folder)
    .filter((file) => file.endsWith('.test.mjs'))
    .filter((file) => wanted.length === 0 || wanted.some((part) => file.includes(part)));
  if (files.length === 0) throw new Problem(`No test in ${folder} matches "${wanted.join(' ')}".`);

  await ensureDatabase();
  const runner = ['--test', '--test-reporter=spec', '--test-concurrency=2'];
  return succeeds(process.execPath, [...runner, ...flags, ...files]);
};

/** Only the specs in test/e2e/catalog read the sample, which takes a while to load. */
async function selectsCatalogSpecs(args) {
  if (filesUnder('test/e2e/catalog').length === 0) return false;
  const { output } = await capture('playwright', ['test', ...args, '--list', '--reporter=list']);
  return /\bcatalog\/\S+\.spec\.mjs/.test(output);
}

async function e2e(args) {
  const { prepareStage } = await import('./e2e/support/stage.mjs');
  await prepareStage({ withSample: selectsCatalogSpecs(args) });
  return succeeds('playwright', ['test', ...args]);
}

/** In the order that `npm test` runs them. Each says whether it passed. */
export const layers = {
  lint,
  unit,
  rules: againstDatabase('test/rules'),
  server: againstDatabase('test/server'),
  screens: async (args) => (await import('./screens/run.mjs')).runScreens(args),
  bundles: async () => (await import('./bundles/run.mjs')).runBundles(),
  e2e,
};
