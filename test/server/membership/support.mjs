import { randomUUID } from 'node:crypto';
import { foundOrganization } from '../organization.mjs';
import { createPaymentWorld } from '../payment.mjs';

/**
 * An organization in Los Angeles on 2027-02-01, with one `member` on a $95, 12-month `tier`.
 * The member's expiry date is 2027-08-20 when active, 2027-01-22 in grace and 2026-11-03 expired.
 */
export async function createMembershipFixture({ status, worldOptions, ...settings } = {}) {
  const world = await createPaymentWorld(worldOptions);
  const org = await foundOrganization(world, settings);
  const { orgId, staff } = org;
  const tier = await org.addTier();
  const member = await org.member({ name: 'Mei Tanaka', status, tierId: tier.id });

  async function startRenewal(overrides) {
    const input = { orgId, tierId: tier.id, expectedPrice: tier.price, paymentId: randomUUID() };
    const { paymentId } = await member.run('startRenewal', { ...input, ...overrides });
    return paymentId;
  }

  return {
    world,
    org,
    orgId,
    staff,
    tier,
    member,
    startRenewal,
    readMembership: () => org.membershipOf(member),
    runRosterCommand: (name, input) =>
      staff.run(name, { orgId, userId: member.uid, changeId: randomUUID(), ...input }),
    listPushTitles: ({ uid } = member) =>
      world.push.sent.filter(({ userId }) => userId === uid).map(({ payload }) => payload.title),
  };
}
