import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { hashOf } from '../../../functions/src/platform/index.js';
import { buildRegistrationInput, registerAttendee } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createPaidSale, createSale, PRICE, readSoldCount } from './support.mjs';

test('a free registration is confirmed at once, with a distinct token for each seat', async () => {
  const { world, ada, event } = await createSale();
  const ticket = await registerAttendee(world, ada, event, { quantity: 3 });
  const tokens = ticket.seats.map(({ token }) => token);

  assert.equal(ticket.status, 'confirmed');
  assert.equal(new Set(tokens).size, 3);
  for (const token of tokens) assert.match(token, /^[A-Za-z0-9]{32}$/);
  assert.equal(ticket.qrToken, tokens[0]);
  assert.equal(await readSoldCount(event), 3);
});

test('seat records hold token hashes and no token', async () => {
  const { world, ada, event, readSeats } = await createSale();
  const ticket = await registerAttendee(world, ada, event, { quantity: 2 });
  const seats = await readSeats();

  assert.deepEqual(
    seats.map(({ tokenHash }) => tokenHash),
    ticket.seats.map(({ token }) => hashOf(token)),
  );
  assert.ok(!JSON.stringify(seats).includes(ticket.qrToken));
});

test('a ticket adds its event to membership.eventIds', async () => {
  const { world, ada, event, organization } = await createSale();
  await registerAttendee(world, ada, event);
  assert.deepEqual((await organization.membershipOf(ada)).eventIds, [event.eventId]);
});

test('a ticket is confirmed by mail', async () => {
  const { world, ada, event, listMailSubjects } = await createSale();
  await registerAttendee(world, ada, event);
  await world.settle();
  assert.deepEqual(listMailSubjects(ada), ["You're going to Spring Forum"]);
});

test('the server computes the amount and ignores one sent by the client', async () => {
  const { world, ada, event } = await createPaidSale();
  const hold = await registerAttendee(world, ada, event, {
    quantity: 3,
    amount: 1,
    source: 'complimentary',
  });
  assert.equal(hold.amount, 3 * PRICE);
});

test('3 seats of a type with 2 left are refused with "Only 2 left"', async () => {
  const { world, ada, event } = await createSale({ ticketTypes: [{ quantity: 2 }] });
  const refusal = await refused(registerAttendee(world, ada, event, { quantity: 3 }), 'tooFewLeft');
  assert.equal(refusal.message, 'Only 2 left');
  assert.equal(await readSoldCount(event), 0);
});

test("the event's capacity binds across ticket types", async () => {
  const { world, ada, event } = await createSale({
    capacity: 2,
    ticketTypes: [{}, { name: 'Student' }],
  });
  await registerAttendee(world, ada, event, { quantity: 2 });
  await refused(
    registerAttendee(world, ada, event, { ticketTypeId: event.ticketTypes[1].id }),
    'soldOut',
  );
});

test('concurrent and later retries for the last seat make one registration', async () => {
  const { ada, event } = await createSale({ ticketTypes: [{ quantity: 1 }] });
  const input = buildRegistrationInput(ada, event);
  const sendRequest = () => ada.run('registerForEvent', input);

  const concurrentResults = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
  const results = [...concurrentResults, await sendRequest()];
  for (const { status } of results) assert.equal(status, 'confirmed');
  assert.equal(await readSoldCount(event), 1);
});

test("another person's registration id is refused", async () => {
  const { world, ada, event, organization } = await createSale();
  const { id: registrationId } = await registerAttendee(world, ada, event);
  await refused(registerAttendee(world, organization.staff, event, { registrationId }), 'conflict');
});

test('a members-only ticket needs an active or grace membership', async () => {
  const { world, event, organization } = await createSale({
    openToGuests: true,
    ticketTypes: [{ membersOnly: true }],
  });
  const registerAs = async (status) =>
    registerAttendee(world, await organization.member({ status }), event);

  for (const status of ['active', 'grace'])
    assert.equal((await registerAs(status)).status, 'confirmed');
  for (const status of ['expired', 'pending', 'guest'])
    await refused(registerAs(status), 'membersOnly');
});

test('outsiders, cancelled members and signed-out callers cannot register', async () => {
  const { world, ada, event, organization } = await createSale();
  await refused(registerAttendee(world, await world.person(), event), 'forbidden');
  await refused(
    registerAttendee(world, await organization.member({ status: 'cancelled' }), event),
    'forbidden',
  );
  await refused(
    world.anonymous.run('registerForEvent', buildRegistrationInput(ada, event)),
    'unauthenticated',
  );
});

test('a guest cannot register for an event that is closed to guests', async () => {
  const { world, event, organization } = await createSale();
  await refused(
    registerAttendee(world, await organization.member({ status: 'guest' }), event),
    'notFound',
  );
});

test('a draft takes no registrations', async () => {
  const { world, ada, event, organization } = await createSale({ draft: true });
  await refused(registerAttendee(world, ada, event), 'notFound');
  await refused(registerAttendee(world, organization.staff, event), 'draft');
});

test('a cancelled event takes no registrations', async () => {
  const { world, ada, event } = await createSale();
  await event.cancelEvent();
  await refused(registerAttendee(world, ada, event), 'cancelled');
});

test('sales close exactly at salesEndAt', async () => {
  const salesEndAt = Date.parse('2027-02-03T12:00:00Z');
  const { world, ada, event } = await createSale({ ticketTypes: [{ salesEndAt }] });

  world.setNow(salesEndAt - 1);
  assert.equal((await registerAttendee(world, ada, event)).status, 'confirmed');
  world.setNow(salesEndAt);
  await refused(registerAttendee(world, ada, event), 'salesEnded');
});

test('an ended event takes no registrations', async () => {
  const { world, ada, event } = await createSale();
  world.advance(8 * DAY);
  await refused(registerAttendee(world, ada, event), 'ended');
});

test('invalid input is refused with the name of its field', async () => {
  const { world, ada, event } = await createSale();
  const cases = [
    ['quantity', 0],
    ['quantity', 6],
    ['quantity', 1.5],
    ['attendeeName', ' '],
    ['attendeeEmail', 'ada'],
  ];
  for (const [field, value] of cases) {
    const refusal = await refused(
      registerAttendee(world, ada, event, { [field]: value }),
      'invalid',
    );
    assert.equal(refusal.details.field, field);
  }
});

test('one person gets at most 10 seats of an event', async () => {
  const { world, ada, event } = await createSale();
  await registerAttendee(world, ada, event, { quantity: 5 });
  await registerAttendee(world, ada, event, { quantity: 5 });
  await refused(registerAttendee(world, ada, event), 'tooManySeats');
});

test('without a payment provider, a paid ticket is refused and holds no seats', async () => {
  const { world, ada, event } = await createPaidSale({ worldOptions: { payments: null } });
  await refused(registerAttendee(world, ada, event), 'paymentsUnavailable');
  assert.equal(await readSoldCount(event), 0);
});

test('persistent lock contention is a refusal, not an error', async (t) => {
  const { world, ada, event } = await createSale();
  const abortedError = Object.assign(new Error('Transaction lock timeout.'), { code: 10 });
  t.mock.method(world.store, 'transaction', () => Promise.reject(abortedError));
  await refused(registerAttendee(world, ada, event), 'busy');
});

test('a name cut inside an emoji still registers', async () => {
  const { world, ada, event } = await createSale();
  const ticket = await registerAttendee(world, ada, event, { attendeeName: 'Ada \ud83d' });
  assert.equal(ticket.attendeeName, 'Ada \ufffd');
});
