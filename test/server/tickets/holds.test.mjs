import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../functions/shared/dates.js';
import { MAX_UNPAID_HOLDS_PER_DAY } from '../../../functions/shared/tickets/limits.js';
import { buyTicket, readRegistration, registerAttendee, startCheckout } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createPaidSale, readSoldCount } from './support.mjs';

/** A sale at minute 16 of Ada's checkout, whose hold the sweep has cancelled. */
async function createSaleWithExpiredHold(options) {
  const sale = await createPaidSale(options);
  const hold = await startCheckout(sale.world, sale.ada, sale.event);
  sale.world.advance(16 * MINUTE);
  await sale.world.sweep();
  return { ...sale, hold };
}

test('a hold takes seats, but gives no token and no event access', async () => {
  const { world, ada, event, organization } = await createPaidSale();
  const hold = await registerAttendee(world, ada, event, { quantity: 2 });

  assert.deepEqual([hold.status, hold.qrToken, hold.seats], ['pendingPayment', null, []]);
  assert.equal(await readSoldCount(event), 2);
  assert.deepEqual((await organization.membershipOf(ada)).eventIds, []);
});

test('a declined payment keeps the hold until minute 15, when its seats return', async () => {
  const { world, ada, event } = await createPaidSale();
  const hold = await startCheckout(world, ada, event);
  await world.provider.decline(hold.paymentId);

  world.advance(15 * MINUTE - 1);
  await world.sweep();
  assert.equal((await readRegistration(world, hold)).status, 'pendingPayment');

  world.advance(1);
  await world.sweep();
  assert.equal((await readRegistration(world, hold)).status, 'cancelled');
  assert.equal(await readSoldCount(event), 0);
});

test("a buyer gets an expired hold's seat before the sweep runs", async () => {
  const { world, ada, event, organization } = await createPaidSale({ quantity: 1 });
  await registerAttendee(world, ada, event);
  world.advance(15 * MINUTE);

  assert.equal((await registerAttendee(world, organization.staff, event)).status, 'pendingPayment');
  assert.equal(await readSoldCount(event), 1);
});

test('releasing a hold twice returns its seats once', async () => {
  const { world, ada, event } = await createPaidSale();
  const { id: registrationId } = await registerAttendee(world, ada, event, { quantity: 2 });
  await ada.run('releaseHold', { registrationId });
  await ada.run('releaseHold', { registrationId });
  assert.equal(await readSoldCount(event), 0);
});

test('a paid ticket cannot be released', async () => {
  const { world, ada, event } = await createPaidSale();
  const { id: registrationId } = await buyTicket(world, ada, event);
  await refused(ada.run('releaseHold', { registrationId }), 'confirmed');
});

test('only its owner can release or pay for a hold', async () => {
  const { world, ada, event, organization } = await createPaidSale();
  const { id: registrationId } = await registerAttendee(world, ada, event);
  await refused(organization.staff.run('releaseHold', { registrationId }), 'notFound');
  await refused(organization.staff.run('startTicketPayment', { registrationId }), 'notFound');
});

test('concurrent requests give one person one hold', async () => {
  const { world, ada, event } = await createPaidSale();
  const requests = Array.from({ length: 4 }, () => registerAttendee(world, ada, event));
  const rejections = (await Promise.allSettled(requests)).filter(
    ({ status }) => status === 'rejected',
  );

  assert.deepEqual(
    rejections.map((rejection) => rejection.reason.reason),
    Array(3).fill('holdExists'),
  );
  assert.equal(await readSoldCount(event), 1);
});

test('repeated unpaid holds are refused for a day', async () => {
  const { world, ada, event } = await createPaidSale();
  for (let holdCount = 0; holdCount < MAX_UNPAID_HOLDS_PER_DAY; holdCount += 1) {
    const { id: registrationId } = await registerAttendee(world, ada, event);
    await ada.run('releaseHold', { registrationId });
  }
  await refused(registerAttendee(world, ada, event), 'tooManyHolds');

  world.advance(DAY);
  assert.equal((await registerAttendee(world, ada, event)).status, 'pendingPayment');
});

test('a payment cannot be started for an expired hold', async () => {
  const { ada, hold } = await createSaleWithExpiredHold();
  await refused(ada.run('startTicketPayment', { registrationId: hold.id }), 'holdEnded');
});

test('a payment at minute 16 confirms the ticket when seats remain', async () => {
  const { world, ada, event, hold, listPushTitles } = await createSaleWithExpiredHold();
  await world.provider.approve(hold.paymentId);
  await world.settle();

  assert.equal((await readRegistration(world, hold)).status, 'confirmed');
  assert.equal(await readSoldCount(event), 1);
  assert.deepEqual(listPushTitles(ada), ['You have a ticket for Spring Forum']);
});

test('a payment at minute 16 is refunded with a notice when no seats remain', async () => {
  const sale = await createSaleWithExpiredHold({ quantity: 1 });
  const { world, ada, event, hold } = sale;
  await buyTicket(world, sale.organization.staff, event);
  await world.provider.approve(hold.paymentId);
  await world.settle();

  assert.equal((await readRegistration(world, hold)).status, 'cancelled');
  assert.equal(await readSoldCount(event), 1);
  assert.deepEqual(sale.listChargeStatuses(), ['refunded', 'paid']);
  assert.match((await sale.readPayment(hold)).refundReason, /the seats had gone/);
  assert.deepEqual(sale.listPushTitles(ada), ['Refund of $40.00']);
});

test('a late payment is refunded when its buyer has since bought the same ticket', async () => {
  const { world, ada, event, hold, listChargeStatuses } = await createSaleWithExpiredHold();
  await buyTicket(world, ada, event);
  await world.provider.approve(hold.paymentId);
  await world.settle();

  assert.deepEqual(listChargeStatuses(), ['refunded', 'paid']);
  assert.equal(await readSoldCount(event), 1);
});

test("a late payment replaces its buyer's newer hold, whose payment is then refunded", async () => {
  const { world, ada, event, hold, listChargeStatuses } = await createSaleWithExpiredHold({
    quantity: 1,
  });
  const newerHold = await startCheckout(world, ada, event);
  await world.provider.approve(hold.paymentId);
  await world.provider.approve(newerHold.paymentId);
  await world.settle();

  assert.deepEqual(listChargeStatuses(), ['paid', 'refunded']);
  assert.equal(await readSoldCount(event), 1);
});

test('a payment for a released hold is refunded', async () => {
  const { world, ada, event, listChargeStatuses } = await createPaidSale();
  const hold = await startCheckout(world, ada, event);
  await ada.run('releaseHold', { registrationId: hold.id });
  await world.provider.approve(hold.paymentId);
  await world.settle();

  assert.deepEqual(listChargeStatuses(), ['refunded']);
  assert.equal(await readSoldCount(event), 0);
});
