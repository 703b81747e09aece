import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fromRoot } from './addresses.mjs';
import { Problem } from './lifetime.mjs';

const isSource = (name) => !name.startsWith('.') && !['node_modules', 'dist'].includes(name);

export function filesUnder(path) {
  if (!existsSync(fromRoot(path))) return [];
  if (!statSync(fromRoot(path)).isDirectory()) return [path];
  const names = readdirSync(fromRoot(path)).filter(isSource).sort();
  return names.flatMap((name) => filesUnder(`${path}/${name}`));
}

/** A hash that changes whenever a file under one of the paths does. */
export function fingerprint(paths, counts = () => true) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder).filter(counts)) {
    hash.update(file).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}

/** `[name, default export]` for a folder's modules in name order: all, or just those named. */
export async function importFolder(folder, wanted = []) {
  const files = filesUnder(folder).filter((file) => file === `${folder}/${basename(file)}`);
  const names = files.filter((file) => file.endsWith('.mjs')).map((file) => basename(file, '.mjs'));
  const unknown = wanted.find((name) => !names.includes(name));
  if (unknown) throw new Problem(`${folder} has no "${unknown}". It has: ${names.join(', ')}.`);

  const load = async (name) => {
    const module = await import(pathToFileURL(fromRoot(`${folder}/${name}.mjs`)));
    return [name, module.default];
  };
  return Promise.all((wanted.length > 0 ? wanted : names).map(load));
}
