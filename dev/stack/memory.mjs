// What one run of the tools leaves for the next, so that it can skip work that is still good.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from './addresses.mjs';

const FOLDER = fromRoot('.cache/stack');
const fileFor = (key) => `${FOLDER}/${key}.json`;

export function recall(key) {
  return existsSync(fileFor(key)) ? JSON.parse(readFileSync(fileFor(key), 'utf8')) : null;
}

export function remember(key, value) {
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(fileFor(key), JSON.stringify(value));
}
