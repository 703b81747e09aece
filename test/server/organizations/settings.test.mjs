import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { membershipPath, tierPath } from '../../../functions/shared/paths/core.js';
import { buildMembershipPageQuery } from '../../../functions/shared/queries/organizations.js';
import { assertNotLastStaffAnywhere } from '../../../functions/src/organizations/index.js';
import { createEvent } from '../event.mjs';
import { createMembershipFixture } from '../membership/support.mjs';
import { refused } from '../world.mjs';

const updateDetails = ({ org, orgId, staff }, changes) =>
  staff.run('updateOrganization', { ...org.org, orgId, ...changes });

const saveTier = ({ staff, tier }, changes) =>
  staff.run('saveTier', { ...tier, tierId: tier.id, ...changes });

const closeOrganization = ({ orgId, staff }, name = 'harbor planners') =>
  staff.run('closeOrganization', { orgId, name });

describe('updateOrganization', () => {
  test('recomputes standingUntil in a new time zone', async () => {
    const fixture = await createMembershipFixture();
    await updateDetails(fixture, { timezone: 'Asia/Tokyo' });
    await fixture.world.settle();
    assert.deepEqual((await fixture.readMembership()).standingUntil, new Date('2027-09-19T15:00Z'));
  });

  test('refuses a new currency without tierPrices', async () => {
    await refused(
      updateDetails(await createMembershipFixture(), { currency: 'JPY' }),
      'priceMissing',
    );
  });

  test('reprices paid tiers in a new currency', async () => {
    const fixture = await createMembershipFixture();
    const { world, orgId, tier } = fixture;
    await updateDetails(fixture, { currency: 'JPY', tierPrices: { [tier.id]: 14_000 } });
    assert.equal((await world.store.get(tierPath(orgId, tier.id))).price, 14_000);
  });
});

test('updateJoinSettings applies to the next joiner', async () => {
  const { world, org, orgId, staff, tier } = await createMembershipFixture();
  await staff.run('updateJoinSettings', { orgId, requiresApproval: false, joinTierId: tier.id });
  const joiner = await world.person();
  assert.equal((await joiner.run('joinOrganization', { code: org.inviteCode })).awaits, 'payment');
});

test("renaming a tier updates its members' records", async () => {
  const fixture = await createMembershipFixture();
  await saveTier(fixture, { name: 'Chartered' });
  await fixture.world.settle();
  assert.equal((await fixture.readMembership()).tier, 'Chartered');
});

test('deleteTier removes an unused tier', async () => {
  const { world, org, orgId, staff } = await createMembershipFixture();
  const { id: tierId } = await org.addTier({ name: 'Student' });
  await staff.run('deleteTier', { orgId, tierId });
  assert.equal(await world.store.get(tierPath(orgId, tierId)), null);
});

describe('tier commands refuse', async () => {
  const fixture = await createMembershipFixture();
  const { org, orgId, staff, tier } = fixture;
  await org.change({ joinTierId: tier.id });

  for (const changes of [{ name: ' ' }, { price: -1 }, { periodMonths: 0 }, { periodMonths: 25 }]) {
    test(JSON.stringify(changes), () => refused(saveTier(fixture, changes), 'invalid'));
  }

  test('a duplicate name', () => refused(saveTier(fixture, { name: 'MEMBER' }), 'nameTaken'));

  test('making a paid join tier unselectable', () =>
    refused(saveTier(fixture, { selectable: false }), 'joinTier'));

  test('deleting the join tier', () =>
    refused(staff.run('deleteTier', { orgId, tierId: tier.id }), 'joinTier'));

  test('deleting a tier with members', () =>
    refused(staff.run('deleteTier', { orgId, tierId: 'free' }), 'inUse'));

  test('an unknown joinTierId', async () => {
    const input = { orgId, requiresApproval: false, joinTierId: 'unknown' };
    await refused(staff.run('updateJoinSettings', input), 'notFound');
  });
});

describe('closeOrganization', () => {
  test('cancels every membership, across job pages', async () => {
    const fixture = await createMembershipFixture();
    const { world, orgId, readMembership } = fixture;
    const { id, ...membership } = await readMembership();
    await world.quietStore.batch((writer) => {
      for (let index = 0; index < 200; index += 1) {
        const userId = `user-${index}`;
        writer.set(membershipPath(orgId, userId), { ...membership, userId });
      }
    });

    await closeOrganization(fixture);
    await world.server.sweep();

    const memberships = await world.store.find({
      ...buildMembershipPageQuery({ orgId }),
      limit: 300,
    });
    assert.equal(memberships.filter(({ status }) => status === 'cancelled').length, 202);
  });

  test('notifies the members', async () => {
    const fixture = await createMembershipFixture();
    await closeOrganization(fixture);
    await fixture.world.settle();
    assert.deepEqual(fixture.listPushTitles(), ['Harbor Planners has closed']);
  });

  test('refuses a name that does not match', async () => {
    await refused(closeOrganization(await createMembershipFixture(), 'Harbor'), 'nameMismatch');
  });

  test('refuses while an event is upcoming', async () => {
    const fixture = await createMembershipFixture();
    await createEvent(fixture.world, fixture.org);
    await refused(closeOrganization(fixture), 'hasUpcomingEvents');
  });
});

describe('personal data', async () => {
  const { world, staff, member } = await createMembershipFixture();

  test('collect lists memberships by organization name', async () => {
    const { memberships } = await world.ctx.personalData.organizations.collect(
      member.uid,
      world.ctx,
    );
    assert.deepEqual(
      memberships.map(({ organization, tier }) => [organization, tier]),
      [['Harbor Planners', 'Professional']],
    );
  });

  test('assertNotLastStaffAnywhere refuses the only staff member', () =>
    refused(assertNotLastStaffAnywhere(world.store, staff.uid), 'lastStaff'));

  test('assertNotLastStaffAnywhere accepts a member', () =>
    assert.doesNotReject(assertNotLastStaffAnywhere(world.store, member.uid)));
});
