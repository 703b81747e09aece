import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRegistration, startCheckout } from '../ticket.mjs';
import { createPaidSale, PRICE, readSoldCount } from '../tickets/support.mjs';

async function createCheckout(options) {
  const sale = await createPaidSale(options);
  const { world } = sale;
  const hold = await startCheckout(world, sale.ada, sale.event);
  return {
    ...sale,
    hold,
    buildWebhook: (status, overrides) =>
      world.provider.buildWebhook(hold.paymentId, status, overrides),
    deliver: async (webhook) => (await world.webhook('payment', webhook)).status,
    readStatuses: async () => ({
      payment: (await sale.readPayment(hold)).status,
      registration: (await readRegistration(world, hold)).status,
    }),
  };
}

const UNCHANGED = { payment: 'created', registration: 'pendingPayment' };
const CONFIRMED = { payment: 'paid', registration: 'confirmed' };

test('a signed "paid" webhook confirms the registration', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout();
  assert.equal(await deliver(buildWebhook('paid')), 200);
  assert.deepEqual(await readStatuses(), CONFIRMED);
});

test('an unsigned webhook changes nothing', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout({ expectsErrors: true });
  assert.equal(await deliver({ ...buildWebhook('paid'), headers: {} }), 400);
  assert.deepEqual(await readStatuses(), UNCHANGED);
});

test('a signed webhook with the wrong amount, currency or providerRef changes nothing', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout({ expectsErrors: true });
  for (const overrides of [{ amount: PRICE - 1 }, { currency: 'EUR' }, { providerRef: 'other' }]) {
    assert.equal(await deliver(buildWebhook('paid', overrides)), 422);
  }
  assert.deepEqual(await readStatuses(), UNCHANGED);
});

test('a webhook for an unknown payment returns 404', async () => {
  const { buildWebhook, deliver } = await createCheckout();
  assert.equal(await deliver(buildWebhook('paid', { paymentId: 'unknown' })), 404);
});

test('"authorised" does not confirm the registration', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout();
  await deliver(buildWebhook('authorised'));
  assert.deepEqual(await readStatuses(), { payment: 'authorised', registration: 'pendingPayment' });
});

test('a webhook delivered 15 times applies once', async () => {
  const { world, ada, event, hold, buildWebhook, deliver, listMailSubjects } =
    await createCheckout();
  const webhook = buildWebhook('paid');
  const deliverConcurrently = (count) =>
    Promise.all(Array.from({ length: count }, () => deliver(webhook)));

  const firstStatuses = await deliverConcurrently(3);
  const { qrToken } = await readRegistration(world, hold);
  const laterStatuses = await deliverConcurrently(12);
  await world.settle();

  assert.deepEqual([...firstStatuses, ...laterStatuses], Array(15).fill(200));
  assert.equal((await readRegistration(world, hold)).qrToken, qrToken);
  assert.equal(await readSoldCount(event), 1);
  assert.deepEqual(listMailSubjects(ada).sort(), [
    'Receipt R-00001 from Harbor Planners',
    "You're going to Spring Forum",
  ]);
});

test('"failed" and "authorised" after "paid" are ignored', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout();
  for (const status of ['paid', 'failed', 'authorised']) await deliver(buildWebhook(status));
  assert.deepEqual(await readStatuses(), CONFIRMED);
});

test('"paid" after "refunded" issues no ticket', async () => {
  const { buildWebhook, deliver, readStatuses } = await createCheckout();
  for (const status of ['refunded', 'paid']) await deliver(buildWebhook(status));
  assert.deepEqual(await readStatuses(), { payment: 'refunded', registration: 'pendingPayment' });
});

test('a refund made at the provider voids the ticket', async () => {
  const { event, buildWebhook, deliver, readStatuses } = await createCheckout();
  for (const status of ['paid', 'refunded']) await deliver(buildWebhook(status));
  assert.deepEqual(await readStatuses(), { payment: 'refunded', registration: 'refunded' });
  assert.equal(await readSoldCount(event), 0);
});

test('a redelivered "failed" does not fail the next attempt', async () => {
  const { ada, hold, buildWebhook, deliver, readStatuses } = await createCheckout();
  const failure = buildWebhook('failed');
  await deliver(failure);
  await ada.run('startTicketPayment', { registrationId: hold.id });
  await deliver(failure);
  assert.deepEqual(await readStatuses(), UNCHANGED);
});

test('a decline and then an approval make one charge and one ticket', async () => {
  const { world, ada, hold, listChargeStatuses, readSeats } = await createCheckout();
  await world.provider.decline(hold.paymentId);
  const { paymentId } = await ada.run('startTicketPayment', { registrationId: hold.id });
  await world.provider.approve(paymentId);

  assert.deepEqual(listChargeStatuses(), ['paid']);
  assert.equal((await readSeats()).length, 1);
});
