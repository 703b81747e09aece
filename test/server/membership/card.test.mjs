import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatMembershipCode } from '../../../functions/shared/membershipCard.js';
import { refused } from '../world.mjs';
import { createMembershipFixture } from './support.mjs';

describe('verifyMembershipCard', async () => {
  const { world, orgId, staff, member, readMembership } = await createMembershipFixture();
  const membership = await readMembership();
  const code = formatMembershipCode(membership);
  const verifyCode = (scanned) => staff.run('verifyMembershipCard', { orgId, code: scanned });

  test('identifies the holder', async () => {
    const { name, tier, memberNumber } = await verifyCode(code);
    assert.deepEqual([name, tier, memberNumber], ['Mei Tanaka', 'Professional', '00002']);
  });

  const expectedStatuses = {
    '2027-08-21T06:59:59Z': 'active',
    '2027-08-21T07:00:00Z': 'grace',
    '2027-09-20T07:00:00Z': 'expired',
  };
  for (const [instant, status] of Object.entries(expectedStatuses)) {
    test(`reports "${status}" at ${instant} without a sweep`, async () => {
      world.setNow(instant);
      assert.equal((await verifyCode(code)).status, status);
    });
  }

  test('refuses an unknown cardToken', async () => {
    await refused(
      verifyCode(formatMembershipCode({ orgId, cardToken: 'a'.repeat(32) })),
      'unknownCard',
    );
  });

  test("refuses another organization's card", async () => {
    await refused(
      verifyCode(formatMembershipCode({ ...membership, orgId: 'other' })),
      'otherOrganization',
    );
  });

  test('refuses other QR content', async () => {
    await refused(verifyCode('https://lapel.example/c/token'), 'notACard');
  });

  test('refuses a caller who is not staff', async () => {
    await refused(member.run('verifyMembershipCard', { orgId, code }), 'forbidden');
  });
});

describe('leaveOrganization', () => {
  test('cancels the membership and accepts a retry', async () => {
    const { orgId, member, readMembership } = await createMembershipFixture();
    await member.run('leaveOrganization', { orgId });
    await member.run('leaveOrganization', { orgId });
    const { status, cancelledBy } = await readMembership();
    assert.deepEqual([status, cancelledBy], ['cancelled', 'self']);
  });

  test('withdraws a shared email address', async () => {
    const { orgId, member, readMembership } = await createMembershipFixture();
    await member.run('setEmailSharing', { orgId, isEnabled: true });
    await member.run('leaveOrganization', { orgId });
    assert.equal((await readMembership()).email, null);
  });

  test('refuses the last staff member', async () => {
    const { orgId, staff } = await createMembershipFixture();
    await refused(staff.run('leaveOrganization', { orgId }), 'lastStaff');
  });

  test('lets staff leave after a handover', async () => {
    const { org, orgId, staff, runRosterCommand } = await createMembershipFixture();
    await runRosterCommand('setMemberRole', { role: 'staff' });
    await staff.run('leaveOrganization', { orgId });
    assert.equal((await org.membershipOf(staff)).status, 'cancelled');
  });
});
