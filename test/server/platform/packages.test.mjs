import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { test } from 'node:test';

// A deploy uploads functions/ alone, without the root's lockfile or hoisted packages.

const ROOT_URL = new URL('../../../', import.meta.url);
const PACKAGE_IMPORT_PATTERN = /(?:\bfrom |^import |\bimport\()'([^.'][^']*)'[;)]/gm;

const readText = (path) => readFile(new URL(path, ROOT_URL), 'utf8');
const { dependencies } = JSON.parse(await readText('functions/package.json'));

async function listSourcePaths(directory) {
  const names = await readdir(new URL(directory, ROOT_URL), { recursive: true });
  return names.filter((name) => name.endsWith('.js')).map((name) => `${directory}/${name}`);
}

function getPackageName(specifier) {
  const segmentCount = specifier.startsWith('@') ? 2 : 1;
  return specifier.split('/').slice(0, segmentCount).join('/');
}

async function listImportedPackages() {
  const paths = [
    'functions/index.js',
    ...(await listSourcePaths('functions/src')),
    ...(await listSourcePaths('functions/shared')),
  ];
  const packageNames = new Set();
  for (const source of await Promise.all(paths.map(readText))) {
    for (const [, specifier] of source.matchAll(PACKAGE_IMPORT_PATTERN)) {
      if (!isBuiltin(specifier)) packageNames.add(getPackageName(specifier));
    }
  }
  return [...packageNames].sort();
}

test('functions/package.json declares exactly the packages that functions/ imports', async () => {
  assert.deepEqual(Object.keys(dependencies).sort(), await listImportedPackages());
});

test('each dependency is pinned to the version in package-lock.json', async () => {
  const { packages } = JSON.parse(await readText('package-lock.json'));
  for (const [name, version] of Object.entries(dependencies)) {
    const locked = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    assert.equal(version, locked.version, `Pin "${name}" to ${locked.version}.`);
  }
});
