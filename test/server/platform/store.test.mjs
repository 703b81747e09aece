import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  arrayRemove,
  arrayUnion,
  deleteField,
  increment,
  pathOf,
  serverTime,
} from '../../../functions/src/platform/index.js';
import { createWorld } from '../world.mjs';

const { store } = await createWorld({ areas: {} });
const idsOf = (records) => records.map(({ id }) => id);

test('records come back with their id and with Dates at any depth', async () => {
  const at = new Date('2027-03-20T16:00:00.123Z');
  await store.set('things/a', { at, nested: { list: [{ at }] }, absent: undefined, none: null });
  assert.deepEqual(await store.getAll(['things/a', 'things/missing']), [
    { id: 'a', at, nested: { list: [{ at }] }, none: null },
    null,
  ]);
  assert.deepEqual(await store.getAll([]), []);
});

test('field operations apply, and create and update check existence', async () => {
  await store.create('things/b', { count: 1, more: ['x'], fewer: ['x'], old: true });
  await store.update('things/b', {
    count: increment(2),
    more: arrayUnion('x', 'y'),
    fewer: arrayRemove('x'),
    old: deleteField(),
    at: serverTime(),
  });
  const { at, ...rest } = await store.get('things/b');
  assert.ok(at instanceof Date);
  assert.deepEqual(rest, { id: 'b', count: 3, more: ['x', 'y'], fewer: [] });
  await assert.rejects(store.create('things/b', {}), /ALREADY_EXISTS/);
  await assert.rejects(store.update('things/missing', { count: 1 }), /NOT_FOUND/);
});

test('a batch may be of any size, and queries filter, order, page and count', async () => {
  await store.batch((writer) => {
    for (let n = 1000; n < 2100; n += 1) writer.set(`numbers/${n}`, { n, odd: n % 2 === 1 });
  });
  const { reads } = store.usage;
  const odd = { path: 'numbers', where: [['odd', '==', true]], orderBy: [['n', 'desc']], limit: 2 };
  const byId = { path: 'numbers', orderBy: [['__name__', 'asc']], startAfter: ['1500'], limit: 1 };

  assert.equal(await store.count({ path: 'numbers' }), 1100);
  assert.deepEqual(idsOf(await store.find({ ...odd, startAfter: [undefined] })), ['2099', '2097']);
  assert.deepEqual(idsOf(await store.find({ ...odd, startAfter: [2097] })), ['2095', '2093']);
  assert.deepEqual(idsOf(await store.find(byId)), ['1501']);
  assert.equal(store.usage.reads - reads, 2 + 2 + 2 + 1);
});

test('a transaction that throws writes nothing', async () => {
  const attempt = store.transaction((tx) => {
    tx.set('things/c', {});
    throw new Error('No');
  });
  await assert.rejects(attempt, /No/);
  assert.equal(await store.get('things/c'), null);
});

test('removeTree takes a document and all below it, and nothing beside it', async () => {
  await store.batch((writer) => {
    for (const path of ['trees/a', 'trees/a/leaves/1', 'trees/ab/leaves/2']) writer.set(path, {});
  });
  await store.removeTree('trees/a');
  assert.equal(await store.get('trees/a'), null);
  assert.deepEqual((await store.find({ group: 'leaves' })).map(pathOf), ['trees/ab/leaves/2']);
});

test("only the store imports the Admin SDK's Firestore", async () => {
  const source = new URL('../../../functions/src/', import.meta.url);
  const users = [];
  for (const file of await readdir(source, { recursive: true })) {
    const text = file.endsWith('.js') ? await readFile(new URL(file, source), 'utf8') : '';
    if (/'(firebase-admin(\/firestore)?|@google-cloud\/firestore)'/.test(text)) users.push(file);
  }
  assert.deepEqual(users, ['platform/store.js']);
});
