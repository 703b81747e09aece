import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userPath } from '../../../functions/shared/paths/core.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

test('every membership shows the latest name and photo, however triggers arrive', async () => {
  const world = await createWorld();
  const founder = await world.person({ name: 'Mei Tanaka' });
  const orgs = [
    await foundOrganization(world, { founder }),
    await foundOrganization(world, { founder }),
  ];
  const latest = { name: 'Mei Sato', photoUrl: `/i/${'a'.repeat(32)}` };

  await world.store.update(userPath(founder.uid), { name: 'Mei T.' });
  const earlier = await world.settle();
  await world.store.update(userPath(founder.uid), latest);
  await world.settle();
  await world.redeliver(earlier);

  for (const org of orgs) {
    const { name, photoUrl } = await org.membershipOf(founder);
    assert.deepEqual({ name, photoUrl }, latest);
  }
});

test("the stored status turns at midnight in the organization's zone", async () => {
  const world = await createWorld();
  const { staff, membershipOf } = await foundOrganization(world);
  for (const [now, status] of [
    ['2028-02-02T07:59:59Z', 'active'],
    ['2028-02-02T08:00:00Z', 'grace'],
    ['2028-03-03T07:59:59Z', 'grace'],
    ['2028-03-03T08:00:00Z', 'expired'],
  ]) {
    world.setNow(now);
    await world.sweep();
    assert.equal((await membershipOf(staff)).status, status, now);
  }
});

test('a late sweep catches up in one step, and leaves pending and cancelled alone', async () => {
  const world = await createWorld();
  const { member, membershipOf } = await foundOrganization(world);
  const people = await Promise.all(
    ['active', 'grace', 'pending', 'guest', 'cancelled'].map((status) => member({ status })),
  );

  world.setNow('2029-01-01');
  await world.sweep();

  const memberships = await Promise.all(people.map(membershipOf));
  assert.deepEqual(
    memberships.map(({ status }) => status),
    ['expired', 'expired', 'pending', 'pending', 'cancelled'],
  );
});
