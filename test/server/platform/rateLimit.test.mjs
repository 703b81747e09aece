import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../functions/shared/dates.js';
import { RATE_HITS } from '../../../functions/shared/paths/platform.js';
import { limit, pathOf } from '../../../functions/src/platform/index.js';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld({ areas: {} });
const attempt = (key, max) => limit(world.ctx, { key, max, per: HOUR });

async function admittedOf(crowd, key, max) {
  const outcomes = await Promise.allSettled(Array.from({ length: crowd }, () => attempt(key, max)));
  for (const { reason } of outcomes) assert.ok(!reason || reason.reason === 'rateLimited', reason);
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}

test('each key has its own allowance, which comes back as its calls age', async () => {
  await attempt('ada', 2);
  world.advance(HOUR / 2);
  await attempt('ada', 2);
  await refused(attempt('ada', 2), 'rateLimited');
  await attempt('mei', 2);
  world.advance(HOUR / 2);
  await attempt('ada', 2);
  await refused(attempt('ada', 2), 'rateLimited');
});

test('only a hash of the key is stored, and it expires', async () => {
  await attempt('code-to:nora@lapel.example', 1);
  const hits = await world.store.find({ group: RATE_HITS });
  assert.ok(hits.length > 0 && hits.every(({ expiresAt }) => expiresAt instanceof Date));
  assert.doesNotMatch(JSON.stringify([hits, hits.map(pathOf)]), /lapel\.example/);
});

test('a burst never gets past the limit', async () => {
  assert.ok((await admittedOf(40, 'burst', 5)) <= 5);
});

test('600 people behind one address all get through at once', async () => {
  assert.equal(await admittedOf(600, 'venue', 600), 600);
});
