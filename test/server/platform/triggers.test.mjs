import assert from 'node:assert/strict';
import { test } from 'node:test';
import { increment } from '../../../functions/src/platform/index.js';
import { createWorld } from '../world.mjs';

const fail = () => Promise.reject(new Error('Broken'));

async function watching(pattern, otherAreas) {
  const seen = [];
  const record = ({ params, before, after }) => seen.push([params, before?.n, after?.n]);
  const areas = { ...otherAreas, test: { triggers: { [pattern]: record } } };
  return { world: await createWorld({ areas }), seen };
}

test('a trigger sees creations, changes and deletions, however they were written', async () => {
  const { world, seen } = await watching('shelves/{shelf}/books/{book}');
  const path = 'shelves/a/books/b';
  const writes = [
    () => world.store.set(path, { n: 1 }),
    () => world.store.set(path, { n: 1 }),
    () => world.store.set('shelves/a', { n: 9 }),
    () => world.store.transaction((tx) => tx.update(path, { n: 2 })),
    () => world.store.batch((writer) => writer.merge(path, { n: increment(1) })),
    () => world.store.removeTree('shelves/a'),
  ];
  for (const write of writes) await write().then(world.settle);

  const params = { shelf: 'a', book: 'b' };
  assert.deepEqual(seen, [
    [params, undefined, 1],
    [params, 1, 2],
    [params, 2, 3],
    [params, 3, undefined],
  ]);
});

test('settling reads only what was written', async () => {
  const { world, seen } = await watching('books/{book}');
  await world.quietStore.batch((writer) => {
    for (let n = 0; n < 500; n += 1) writer.set(`books/${n}`, { n });
  });
  await world.store.update('books/7', { n: 8 });
  await world.settle();
  assert.deepEqual(seen, [[{ book: '7' }, 7, 8]]);
  assert.deepEqual([world.quietStore.usage.reads, world.store.usage.reads], [2, 0]);
});

test("one area's failing trigger is reported and doesn't stop another's", async () => {
  const { world, seen } = await watching('books/{book}', {
    broken: { triggers: { 'books/{id}': fail } },
  });
  await world.store.set('books/a', { n: 1 });
  await assert.rejects(world.settle(), /The broken trigger on books\/\{id\} failed: Broken/);
  assert.equal(seen.length, 1);
});

test("one area's failing sweep is reported and doesn't stop another's", async () => {
  const times = [];
  const world = await createWorld({
    areas: {
      broken: { sweeps: { fail } },
      test: { sweeps: { note: ({ now }) => times.push(now) } },
    },
  });
  await assert.rejects(world.sweep(), /The broken sweep fail failed/);
  assert.deepEqual(times, [world.now]);
});

test('a trigger that feeds itself is named', async () => {
  const again = (change, { store }) => store.update('books/a', { n: increment(1) });
  const world = await createWorld({ areas: { test: { triggers: { 'books/{book}': again } } } });
  await world.store.set('books/a', { n: 0 });
  await assert.rejects(world.settle(), /keep rewriting books\/a/);
});
