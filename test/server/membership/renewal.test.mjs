import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getPaymentPath } from '../../../functions/shared/paths/payments.js';
import { createEvent } from '../event.mjs';
import { refused } from '../world.mjs';
import { createMembershipFixture } from './support.mjs';

async function readPaymentStatus(world, paymentId) {
  await world.settle();
  return (await world.store.get(getPaymentPath(paymentId))).status;
}

describe('a paid renewal', () => {
  const expectedExpiryDates = { active: '2028-08-20', grace: '2028-01-22', expired: '2028-02-01' };
  for (const [status, expectedExpiryDate] of Object.entries(expectedExpiryDates)) {
    test(`from status "${status}" is active until ${expectedExpiryDate}`, async () => {
      const { world, startRenewal, readMembership } = await createMembershipFixture({ status });
      await world.provider.approve(await startRenewal());
      const membership = await readMembership();
      assert.deepEqual([membership.status, membership.expiryDate], ['active', expectedExpiryDate]);
    });
  }

  test('changes nothing when the payment is declined', async () => {
    const { world, startRenewal, readMembership } = await createMembershipFixture();
    const previous = await readMembership();
    await world.provider.decline(await startRenewal());
    assert.deepEqual(await readMembership(), previous);
  });

  test('extends once when the webhook is redelivered', async () => {
    const { world, startRenewal, readMembership } = await createMembershipFixture();
    const paymentId = await startRenewal();
    await world.provider.approve(paymentId);
    await world.webhook('payment', world.provider.buildWebhook(paymentId, 'paid'));
    assert.equal((await readMembership()).expiryDate, '2028-08-20');
  });

  test('refunds a second payment for the same period', async () => {
    const { world, startRenewal, readMembership } = await createMembershipFixture();
    const [firstId, secondId] = [await startRenewal(), await startRenewal()];
    await world.provider.approve(firstId);
    await world.provider.approve(secondId);
    assert.equal(await readPaymentStatus(world, secondId), 'refunded');
    assert.equal((await readMembership()).expiryDate, '2028-08-20');
  });

  test('refunds a payment that arrives after a cancellation', async () => {
    const { world, startRenewal, readMembership, runRosterCommand } =
      await createMembershipFixture();
    const paymentId = await startRenewal();
    await runRosterCommand('cancelMember');
    await world.provider.approve(paymentId);
    assert.equal(await readPaymentStatus(world, paymentId), 'refunded');
    assert.equal((await readMembership()).status, 'cancelled');
  });

  test('is reverted by a refund at the provider', async () => {
    const { world, startRenewal, readMembership } = await createMembershipFixture({
      status: 'expired',
    });
    const paymentId = await startRenewal();
    await world.provider.approve(paymentId);
    await world.webhook('payment', world.provider.buildWebhook(paymentId, 'refunded'));
    const { status, expiryDate } = await readMembership();
    assert.deepEqual([status, expiryDate], ['expired', '2026-11-03']);
  });

  test('is reverted by a refund after the member left and returned as a guest', async () => {
    const { world, org, orgId, member, startRenewal, readMembership } =
      await createMembershipFixture({ status: 'expired' });
    const { eventId } = await createEvent(world, org, { openToGuests: true });
    const paymentId = await startRenewal();
    await world.provider.approve(paymentId);
    await member.run('leaveOrganization', { orgId });
    await member.run('joinAsGuest', { orgId, eventId });

    await world.webhook('payment', world.provider.buildWebhook(paymentId, 'refunded'));
    assert.equal((await readMembership()).expiryDate, '2026-11-03');
  });

  test('is not reverted by a refund once staff have changed the expiry date', async () => {
    const { world, tier, startRenewal, readMembership, runRosterCommand } =
      await createMembershipFixture();
    const paymentId = await startRenewal();
    await world.provider.approve(paymentId);
    await runRosterCommand('changeMemberTerm', {
      tierId: tier.id,
      previousExpiryDate: '2028-08-20',
      expiryDate: '2029-12-31',
    });
    await world.webhook('payment', world.provider.buildWebhook(paymentId, 'refunded'));
    assert.equal((await readMembership()).expiryDate, '2029-12-31');
  });

  test('applies the name and period of the chosen tier', async () => {
    const { world, org, startRenewal, readMembership } = await createMembershipFixture();
    const student = await org.addTier({ name: 'Student', price: 1000, periodMonths: 6 });
    await world.provider.approve(await startRenewal({ tierId: student.id, expectedPrice: 1000 }));
    const { tier, expiryDate } = await readMembership();
    assert.deepEqual([tier, expiryDate], ['Student', '2028-02-20']);
  });

  test("starts an approved joiner's first term today", async () => {
    const { world, startRenewal, readMembership, runRosterCommand } = await createMembershipFixture(
      { status: 'pending' },
    );
    await runRosterCommand('approveMember');
    await world.provider.approve(await startRenewal());
    const { status, startDate, expiryDate } = await readMembership();
    assert.deepEqual([status, startDate, expiryDate], ['active', '2027-02-01', '2028-02-01']);
  });
});

describe('startRenewal refuses', () => {
  const expectedReasons = { pending: 'notApproved', guest: 'guest', cancelled: 'forbidden' };
  for (const [status, reason] of Object.entries(expectedReasons)) {
    test(`status "${status}"`, async () => {
      const { startRenewal } = await createMembershipFixture({ status });
      await refused(startRenewal(), reason);
    });
  }

  test('a tier that is not selectable', async () => {
    const { org, startRenewal } = await createMembershipFixture();
    const { id: tierId } = await org.addTier({ name: 'Fellow', selectable: false });
    await refused(startRenewal({ tierId }), 'tierUnavailable');
  });

  test("an expectedPrice that differs from the tier's", async () => {
    const { startRenewal } = await createMembershipFixture();
    await refused(startRenewal({ expectedPrice: 1 }), 'priceChanged');
  });

  test('when no payment provider is configured', async () => {
    const { startRenewal } = await createMembershipFixture({ worldOptions: { payments: null } });
    await refused(startRenewal(), 'paymentsUnavailable');
  });
});

describe('renewFreeTier', () => {
  test('extends once when retried', async () => {
    const { orgId, member, readMembership } = await createMembershipFixture({ status: 'grace' });
    const input = { orgId, tierId: 'free', previousExpiryDate: '2027-01-22' };
    await member.run('renewFreeTier', input);
    await member.run('renewFreeTier', input);
    assert.equal((await readMembership()).expiryDate, '2028-01-22');
  });

  test('refuses more than 30 days before expiry', async () => {
    const { orgId, member } = await createMembershipFixture();
    const input = { orgId, tierId: 'free', previousExpiryDate: '2027-08-20' };
    await refused(member.run('renewFreeTier', input), 'tooEarly');
  });

  test('refuses a paid tier', async () => {
    const { orgId, tier, member } = await createMembershipFixture({ status: 'grace' });
    const input = { orgId, tierId: tier.id, previousExpiryDate: '2027-01-22' };
    await refused(member.run('renewFreeTier', input), 'priceChanged');
  });

  test('refuses a joiner who owes a first payment', async () => {
    const { orgId, member, runRosterCommand } = await createMembershipFixture({
      status: 'pending',
    });
    await runRosterCommand('approveMember');
    const input = { orgId, tierId: 'free', previousExpiryDate: null };
    await refused(member.run('renewFreeTier', input), 'tierUnavailable');
  });
});
