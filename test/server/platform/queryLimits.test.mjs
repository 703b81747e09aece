import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { shapesOf } from '../../../dev/tools/queryShapes.mjs';

const QUERY_DIRECTORY = new URL('../../../functions/shared/queries/', import.meta.url);

/** Returns `[name, buildQuery]` for every query builder. */
async function importQueryBuilders() {
  const fileNames = await readdir(QUERY_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, QUERY_DIRECTORY))),
  );
  return modules.flatMap(Object.entries).filter(([, value]) => typeof value === 'function');
}

test('every query has a limit, unless its name marks it as an aggregate count', async () => {
  const builders = await importQueryBuilders();
  const unboundedNames = builders
    .filter(([name]) => !name.endsWith('CountQuery'))
    .filter(([, buildQuery]) => !shapesOf(buildQuery)[0].limit)
    .map(([name]) => name);

  assert.notEqual(builders.length, 0);
  assert.deepEqual(unboundedNames, []);
});
