import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyTicket, readRegistration, registerAttendee } from '../ticket.mjs';
import { createPaidSale, createSale, PRICE, readSoldCount } from './support.mjs';

async function erasePerson({ ctx }, person) {
  for (const areaName of ['tickets', 'payments']) {
    assert.equal(await ctx.personalData[areaName].erase(person, ctx), true);
  }
}

test('the export lists registrations and payments, without tokens', async () => {
  const { world, ada, event } = await createPaidSale();
  const ticket = await buyTicket(world, ada, event);
  const { ctx } = world;
  const { registrations } = await ctx.personalData.tickets.collect(ada.uid, ctx);
  const { payments } = await ctx.personalData.payments.collect(ada.uid, ctx);

  assert.deepEqual([registrations[0].eventTitle, payments[0].amount], ['Spring Forum', PRICE]);
  assert.ok(!JSON.stringify(registrations).includes(ticket.qrToken));
});

test('erasing keeps a paid ticket and its payment, without the person', async () => {
  const { world, ada, event, readPayment, readSeats } = await createPaidSale();
  const ticket = await buyTicket(world, ada, event);
  await erasePerson(world, ada);

  const records = [
    await readRegistration(world, ticket),
    await readPayment(ticket),
    ...(await readSeats()),
  ];
  assert.deepEqual(
    records.map(({ status }) => status),
    ['confirmed', 'paid', 'confirmed'],
  );
  for (const value of [ada.uid, ada.name, ada.email])
    assert.ok(!JSON.stringify(records).includes(value));
});

test('erasing returns the seats of holds and free tickets', async () => {
  const { world, ada, event } = await createSale({ ticketTypes: [{}, { price: PRICE }] });
  await registerAttendee(world, ada, event);
  await registerAttendee(world, ada, event, { ticketTypeId: event.ticketTypes[1].id });
  await erasePerson(world, ada);
  assert.equal(await readSoldCount(event), 0);
});
