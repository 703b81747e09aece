import { test } from 'node:test';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPost } from '../post.mjs';
import { createWorld, refused } from '../world.mjs';

// In Los Angeles this evening falls in the year 10000 UTC, which Firestore cannot store.
const LAST_EVENING = { date: '9999-12-31', time: '23:00' };

const world = await createWorld();
const organization = await foundOrganization(world);

test('an event that ends after the supported dates is refused', async () => {
  const schedule = { endDate: LAST_EVENING.date, endTime: LAST_EVENING.time };
  await refused(createEvent(world, organization, schedule), 'invalid');
});

test('a post scheduled after the supported dates is refused', async () => {
  await refused(createPost(world, organization, { schedule: LAST_EVENING }), 'invalid');
});
