import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { BLANK_TICKET_TYPE } from '../../../functions/shared/events/schema.js';
import {
  buildRegistrationInput,
  buyTicket,
  readRegistration,
  registerAttendee,
  startCheckout,
} from '../ticket.mjs';
import { refused } from '../world.mjs';
import { seedBuyers } from './buyers.mjs';
import { createPaidSale, createSale, readSoldCount } from './support.mjs';

const START_AT = Date.parse('2027-02-08T18:00:00Z');
const DAY_REMINDER = 'Spring Forum is tomorrow';
const HOUR_REMINDER = 'Spring Forum starts within the hour';
const MOVED_NOTICE = 'Spring Forum has moved';
const CANCELLED_NOTICE = 'Spring Forum is canceled';

async function createSaleWithTicket() {
  const sale = await createSale({ startAt: START_AT });
  const ticket = await registerAttendee(sale.world, sale.ada, sale.event);
  await sale.world.settle();
  return { ...sale, ticket };
}

async function moveEvent({ world, event }, startAt) {
  await event.updateEvent({ startAt, endAt: startAt + 3 * HOUR });
  return world.settle();
}

function sweepAt(world, instant) {
  world.setNow(instant);
  return world.sweep();
}

test('ticket holders are reminded 24 hours and 1 hour before the start', async () => {
  const { world, ada, listPushTitles } = await createSaleWithTicket();

  await sweepAt(world, START_AT - DAY - 1);
  assert.deepEqual(listPushTitles(ada), []);
  await sweepAt(world, START_AT - DAY);
  assert.deepEqual(listPushTitles(ada), [DAY_REMINDER]);
  await sweepAt(world, START_AT - HOUR);
  assert.deepEqual(listPushTitles(ada), [DAY_REMINDER, HOUR_REMINDER]);
});

test('a cancelled ticket gets no reminder', async () => {
  const { world, ada, ticket, listPushTitles } = await createSaleWithTicket();
  await ada.run('cancelTicket', { registrationId: ticket.id });
  await sweepAt(world, START_AT - DAY);
  assert.deepEqual(listPushTitles(ada), []);
});

test('a reminder that an outage delayed past the start is dropped', async () => {
  const { world, ada, listPushTitles } = await createSaleWithTicket();
  await sweepAt(world, START_AT);
  assert.deepEqual(listPushTitles(ada), []);
});

test("a move updates the ticket's copy of the event", async () => {
  const sale = await createSaleWithTicket();
  await moveEvent(sale, START_AT + 2 * DAY);
  const { startAt, movedFrom } = await readRegistration(sale.world, sale.ticket);
  assert.deepEqual([Number(startAt), Number(movedFrom)], [START_AT + 2 * DAY, START_AT]);
});

test('a move is announced once, even when its trigger is redelivered', async () => {
  const sale = await createSaleWithTicket();
  await sale.world.redeliver(await moveEvent(sale, START_AT + 2 * DAY));

  assert.deepEqual(sale.listPushTitles(sale.ada), [MOVED_NOTICE]);
  assert.deepEqual(sale.listMailSubjects(sale.ada), ["You're going to Spring Forum", MOVED_NOTICE]);
});

test('a move reschedules the reminders', async () => {
  const sale = await createSaleWithTicket();
  const { world, ada, listPushTitles } = sale;
  const nextStartAt = START_AT + 2 * DAY;
  await moveEvent(sale, nextStartAt);

  await sweepAt(world, START_AT - DAY);
  await sweepAt(world, START_AT - HOUR);
  assert.deepEqual(listPushTitles(ada), [MOVED_NOTICE]);
  await sweepAt(world, nextStartAt - DAY);
  await sweepAt(world, nextStartAt - HOUR);
  assert.deepEqual(listPushTitles(ada), [MOVED_NOTICE, DAY_REMINDER, HOUR_REMINDER]);
});

test('a new title reaches the ticket without a notice', async () => {
  const { world, ada, event, ticket, listPushTitles } = await createSaleWithTicket();
  await event.updateEvent({ title: 'Summer Forum' });
  await world.settle();

  assert.equal((await readRegistration(world, ticket)).eventTitle, 'Summer Forum');
  assert.deepEqual(listPushTitles(ada), []);
});

test('cancelling an event refunds its paid tickets', async () => {
  const { world, ada, event, listChargeStatuses } = await createPaidSale();
  const ticket = await buyTicket(world, ada, event);
  await event.cancelEvent('The hall is flooded.');
  await world.redeliver(await world.settle());

  assert.equal((await readRegistration(world, ticket)).status, 'refunded');
  assert.deepEqual(listChargeStatuses(), ['refunded']);
  assert.equal(await readSoldCount(event), 0);
});

test('a payment that arrives after the cancellation is refunded', async () => {
  const { world, ada, event, listChargeStatuses } = await createPaidSale();
  const hold = await startCheckout(world, ada, event);
  await event.cancelEvent();
  await world.settle();
  await world.provider.approve(hold.paymentId);
  await world.settle();
  assert.deepEqual(listChargeStatuses(), ['refunded']);
});

test('no reminder follows a cancellation', async () => {
  const { world, ada, event, listPushTitles } = await createSaleWithTicket();
  await event.cancelEvent();
  await world.settle();
  await sweepAt(world, START_AT - DAY);
  await sweepAt(world, START_AT - HOUR);
  assert.deepEqual(listPushTitles(ada), [CANCELLED_NOTICE]);
});

test('a cancellation reaches every registrant across job pages', async () => {
  const { world, event, organization, listPushTitles } = await createSale();
  const buyers = await seedBuyers(world, organization.org, 45);
  await Promise.all(
    buyers.map((buyer) =>
      world.as(buyer.uid).run('registerForEvent', buildRegistrationInput(buyer, event)),
    ),
  );
  await event.cancelEvent();
  await world.settle();

  for (const buyer of buyers) assert.deepEqual(listPushTitles(buyer), [CANCELLED_NOTICE]);
  assert.equal(await readSoldCount(event), 0);
});

test("a ticket type's quantity cannot be lowered under its held seats", async () => {
  const { world, ada, event } = await createPaidSale();
  await registerAttendee(world, ada, event, { quantity: 3 });
  const ticketType = {
    ...BLANK_TICKET_TYPE,
    id: event.ticketTypeId,
    name: 'Standard',
    quantity: 2,
  };
  await refused(event.updateEvent({ ticketTypes: [ticketType] }), 'sold');
});
