import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prefixMap, searchByWords } from '../../../functions/src/platform/index.js';
import { createWorld } from '../world.mjs';

const PEOPLE = {
  alvaro: ['Álvaro Núñez', 'Harbor Studio'],
  lei: ['李雷', null, 'Donaudampfschifffahrtsgesellschaft'],
  soren: ['Søren Müller', 'Harbor 3D constructor'],
};

const { store } = await createWorld({ areas: {} });
for (const [id, texts] of Object.entries(PEOPLE)) {
  await store.set(`people/${id}`, { prefixes: prefixMap(texts), listed: id !== 'soren' });
}

const search = async (text, more) =>
  (await searchByWords(store, { path: 'people', text, ...more })).map(({ id }) => id);

test('words match by their start, in any order, with accents folded', async () => {
  const expected = {
    'harb NUNEZ': ['alvaro'],
    harbor: ['alvaro', 'soren'],
    '3d muller constructor': ['soren'],
    雷: ['lei'],
    donaudampfschifffahrtsgesellschaft: ['lei'],
    arbor: [],
    ' ./* ': [],
  };
  for (const [text, ids] of Object.entries(expected)) assert.deepEqual(await search(text), ids);
});

test('a search takes filters and pages', async () => {
  assert.deepEqual(await search('harbor', { where: [['listed', '==', false]] }), ['soren']);
  assert.deepEqual(await search('harbor', { limit: 1 }), ['alvaro']);
  assert.deepEqual(await search('harbor', { afterId: 'alvaro' }), ['soren']);
});

test('a capped map keeps the first texts', () => {
  const prefixes = prefixMap(['Ada', 'Okafor', 'Harbor'], { max: 5 });
  assert.deepEqual(Object.keys(prefixes), ['a', 'ad', 'ada', 'o', 'ok']);
});
