import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { membershipPath } from '../../../functions/shared/paths/core.js';
import { createMembershipFixture } from '../membership/support.mjs';

const { world, org, orgId, staff, tier, member } = await createMembershipFixture();
for (const status of ['grace', 'expired', 'pending', 'guest']) await org.member({ status });
await org.member({ status: 'cancelled', company: 'Hale Commercial' });
const hiddenMember = await org.member({
  name: 'Søren Kjær',
  email: 'private@lapel.example',
  directoryVisible: false,
});
await org.changeMembership(hiddenMember, { expiryDate: '2027-03-03', memberNumber: '00412' });
await org.changeMembership(staff, { expiryDate: '2027-03-04' });
await member.run('setEmailSharing', { orgId, isEnabled: true });
await world.settle();

async function searchNames(text) {
  const { items } = await staff.run('searchRoster', { orgId, text });
  return items.map(({ name }) => name);
}

describe('countRoster', () => {
  test('counts every filter', async () => {
    assert.deepEqual(await staff.run('countRoster', { orgId }), {
      all: 6,
      pending: 1,
      active: 3,
      expiring: 1,
      grace: 1,
      expired: 1,
      cancelled: 1,
      guest: 1,
    });
  });

  test('counts within a tier', async () => {
    assert.equal((await staff.run('countRoster', { orgId, tierId: tier.id })).all, 1);
  });
});

describe('searchRoster', () => {
  for (const text of ['kjaer sor', '00412', '412']) {
    test(`finds a member hidden from the directory by "${text}"`, async () => {
      assert.deepEqual(await searchNames(text), ['Søren Kjær']);
    });
  }

  test('matches a shared email address', async () => {
    assert.deepEqual(await searchNames(member.email), ['Mei Tanaka']);
  });

  test('does not match an unshared email address', async () => {
    assert.deepEqual(await searchNames(hiddenMember.email), []);
  });
});

describe('exportRoster', () => {
  test('includes only shared email addresses', async () => {
    const { items } = await staff.run('exportRoster', { orgId, filter: 'active' });
    assert.deepEqual(
      items.map(({ name, email }) => [name, email]),
      [
        ['Mei Tanaka', member.email],
        ['Nora Weiss', null],
        ['Søren Kjær', null],
      ],
    );
  });

  test("omits a cancelled member's profile", async () => {
    const { items } = await staff.run('exportRoster', { orgId, filter: 'cancelled' });
    assert.equal(items[0].company, '');
  });

  test('loses no row between pages when names are equal', async () => {
    const fixture = await createMembershipFixture();
    const { id, ...membership } = await fixture.readMembership();
    await fixture.world.quietStore.batch((writer) => {
      for (let index = 0; index < 510; index += 1) {
        const userId = `user-${index}`;
        writer.set(membershipPath(fixture.orgId, userId), { ...membership, userId });
      }
    });

    const input = { orgId: fixture.orgId, filter: 'all' };
    const firstPage = await fixture.staff.run('exportRoster', input);
    const lastPage = await fixture.staff.run('exportRoster', {
      ...input,
      cursor: firstPage.nextCursor,
    });
    assert.deepEqual(
      [firstPage.items.length, lastPage.items.length, lastPage.nextCursor],
      [500, 12, null],
    );
  });
});
