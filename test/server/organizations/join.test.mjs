import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { MAX_MEMBERSHIPS } from '../../../functions/shared/organization.js';
import { membershipPath } from '../../../functions/shared/paths/core.js';
import { cancellationFields } from '../../../functions/src/organizations/index.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

async function setUp(settings) {
  const world = await createWorld();
  const org = await foundOrganization(world, settings);

  /** Also holds every join to what its preview promised. */
  async function join(person, code = org.inviteCode) {
    const promised = await person.run('previewInvitation', { code });
    const { status, awaits } = await person.run('joinOrganization', { code });
    assert.deepEqual([status, awaits], [promised.status, promised.awaits]);
    return { ...(await org.membershipOf(person)), awaits };
  }

  return { world, org, join, mei: await world.person({ name: 'Mei Tanaka' }) };
}

test('a code in any case and spacing gives the free tier at once', async () => {
  const { org, join, mei } = await setUp();
  const { status, role, name, tier, memberNumber, expiryDate } = await join(
    mei,
    [...org.inviteCode.toLowerCase()].join(' '),
  );
  assert.deepEqual(
    [status, role, name, tier, memberNumber, expiryDate],
    ['active', 'member', 'Mei Tanaka', 'Member', '00002', '2028-02-01'],
  );
});

test('a preview names the organization and joins nobody', async () => {
  const { org, mei } = await setUp();
  const preview = await mei.run('previewInvitation', { code: org.inviteCode });
  assert.deepEqual(
    [preview.org.name, preview.tier.price, preview.joined],
    ['Harbor Planners', 0, false],
  );
  assert.equal(await org.membershipOf(mei), null);
});

test('joining again changes nothing, in any status or role', async () => {
  const { world, org, join } = await setUp();
  const others = ['active', 'grace', 'expired', 'pending'].map((status) => org.member({ status }));
  const people = [org.staff, ...(await Promise.all(others))];
  world.advance(5 * DAY);
  for (const person of people) {
    const before = await org.membershipOf(person);
    await join(person);
    assert.deepEqual(await org.membershipOf(person), before);
  }
});

describe('a joiner is pending, with no standing,', () => {
  for (const [name, settings, awaited] of [
    ['until staff approve', { requiresApproval: true }, 'approval'],
    ['until a paid tier is paid for', { joinTierId: 'paid' }, 'payment'],
    ['until they choose a tier', { joinTierId: null }, 'tier'],
    [
      'and approval comes before payment',
      { requiresApproval: true, joinTierId: 'paid' },
      'approval',
    ],
  ]) {
    test(name, async () => {
      const { org, join, mei } = await setUp(settings);
      await org.addTier({ id: 'paid' });
      const { status, awaits, expiryDate, standingUntil } = await join(mei);
      assert.deepEqual(
        [status, awaits, expiryDate, standingUntil],
        ['pending', awaited, null, null],
      );
    });
  }
});

describe('a guest', () => {
  test('becomes a member and keeps their events', async () => {
    const { org, join } = await setUp();
    const { status, guest, eventIds, memberNumber } = await join(
      await org.member({ status: 'guest', eventIds: ['gala'] }),
    );
    assert.deepEqual([status, guest, eventIds], ['active', false, ['gala']]);
    assert.match(memberNumber, /^\d{5}$/);
  });

  test('needs approval like anyone else', async () => {
    const { org, join } = await setUp({ requiresApproval: true });
    assert.equal((await join(await org.member({ status: 'guest' }))).awaits, 'approval');
  });
});

describe('someone who left', () => {
  for (const status of ['active', 'grace', 'expired']) {
    test(`returns ${status}, with the same number, tier and expiry but no staff role`, async () => {
      const { world, org, join } = await setUp();
      const tier = await org.addTier();
      const leaver = await org.member({ status, role: 'staff', tierId: tier.id });
      const { remindAt: previousRemindAt, ...before } = await org.membershipOf(leaver);
      await org.changeMembership(leaver, cancellationFields('self'));
      world.advance(5 * DAY);
      const { remindAt, ...rejoined } = await join(leaver);
      assert.deepEqual(rejoined, { ...before, role: 'member', awaits: null });
    });
  }

  test('before being approved still needs approval', async () => {
    const { org, join, mei } = await setUp({ requiresApproval: true });
    await join(mei);
    await org.changeMembership(mei, cancellationFields('self'));
    assert.equal((await join(mei)).awaits, 'approval');
  });
});

for (const command of ['previewInvitation', 'joinOrganization']) {
  test(`${command} refuses the signed out, the cancelled and a closed organization`, async () => {
    const { world, org, mei } = await setUp();
    const input = { code: org.inviteCode };
    await refused(world.anonymous.run(command, input), 'unauthenticated');

    const cancelled = await org.member({ status: 'cancelled' });
    await refused(cancelled.run(command, input), 'cancelled');
    assert.equal((await org.membershipOf(cancelled)).status, 'cancelled');

    await org.change({ closed: true });
    await refused(mei.run(command, input), 'closed');
    assert.equal(await org.membershipOf(mei), null);
  });
}

test('nobody gets more memberships than the app lists', async () => {
  const { world, org, mei } = await setUp();
  await world.store.batch((writer) => {
    for (let count = 0; count < MAX_MEMBERSHIPS; count += 1) {
      writer.set(membershipPath(`org${count}`, mei.uid), { userId: mei.uid });
    }
  });
  await refused(mei.run('joinOrganization', { code: org.inviteCode }), 'tooMany');
  await refused(foundOrganization(world, { founder: mei }), 'tooMany');
});
