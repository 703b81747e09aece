import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registrationPath } from '../../../functions/shared/paths/core.js';
import { foundOrganization } from '../organization.mjs';
import { buyTicket, readRegistration, registerAttendee } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createPaidSale, createSale, readSoldCount } from './support.mjs';

test('cancelling a free ticket twice returns its seats once', async () => {
  const { world, ada, event } = await createSale();
  const { id: registrationId } = await registerAttendee(world, ada, event, { quantity: 2 });
  await ada.run('cancelTicket', { registrationId });
  await ada.run('cancelTicket', { registrationId });
  assert.equal(await readSoldCount(event), 0);
});

test('cancelling marks each seat record, with a newer updatedAt for the sync', async () => {
  const { world, ada, event, readSeats } = await createSale();
  const { id: registrationId } = await registerAttendee(world, ada, event, { quantity: 2 });
  const [{ updatedAt: previousUpdatedAt }] = await readSeats();
  await ada.run('cancelTicket', { registrationId });

  const seats = await readSeats();
  assert.deepEqual(
    seats.map(({ status }) => status),
    ['cancelled', 'cancelled'],
  );
  assert.ok(seats.every(({ updatedAt }) => updatedAt > previousUpdatedAt));
});

test("event access ends with a person's last live ticket", async () => {
  const { world, ada, event, organization } = await createSale();
  const first = await registerAttendee(world, ada, event);
  const second = await registerAttendee(world, ada, event);

  await ada.run('cancelTicket', { registrationId: first.id });
  assert.deepEqual((await organization.membershipOf(ada)).eventIds, [event.eventId]);
  await ada.run('cancelTicket', { registrationId: second.id });
  assert.deepEqual((await organization.membershipOf(ada)).eventIds, []);
});

test('an attendee cannot cancel a paid ticket', async () => {
  const { world, ada, event } = await createPaidSale();
  const { id: registrationId } = await buyTicket(world, ada, event);
  await refused(ada.run('cancelTicket', { registrationId }), 'paid');
});

test('an attendee cannot cancel a ticket that was checked in', async () => {
  const { world, ada, event } = await createSale();
  const { id: registrationId, qrToken } = await registerAttendee(world, ada, event);
  await world.store.update(registrationPath(registrationId), {
    seats: [{ token: qrToken, checkedInAt: world.now }],
  });
  await refused(ada.run('cancelTicket', { registrationId }), 'checkedIn');
});

test("a member cannot cancel another's ticket", async () => {
  const { world, ada, event, organization } = await createSale();
  const { id: registrationId } = await registerAttendee(world, organization.staff, event);
  await refused(ada.run('cancelTicket', { registrationId }), 'notFound');
});

test('revoking a paid ticket twice refunds it once', async () => {
  const { world, ada, event, organization, listChargeStatuses, listPushTitles } =
    await createPaidSale();
  const ticket = await buyTicket(world, ada, event, { quantity: 2 });
  const input = { orgId: event.orgId, registrationId: ticket.id };
  await organization.staff.run('revokeTicket', input);
  await organization.staff.run('revokeTicket', input);
  await world.settle();

  assert.equal((await readRegistration(world, ticket)).status, 'refunded');
  assert.equal(await readSoldCount(event), 0);
  assert.deepEqual(listChargeStatuses(), ['refunded']);
  assert.deepEqual(listPushTitles(ada).sort(), [
    'Refund of $80.00',
    'Your ticket for Spring Forum was canceled',
  ]);
});

test("only the organization's own staff can view or revoke a ticket", async () => {
  const { world, ada, event } = await createSale();
  const { id: registrationId } = await registerAttendee(world, ada, event);
  const other = await foundOrganization(world);

  for (const commandName of ['viewRegistration', 'revokeTicket']) {
    await refused(ada.run(commandName, { orgId: event.orgId, registrationId }), 'forbidden');
    await refused(
      other.staff.run(commandName, { orgId: event.orgId, registrationId }),
      'forbidden',
    );
    await refused(other.staff.run(commandName, { orgId: other.orgId, registrationId }), 'notFound');
  }
});

test('viewRegistration returns no token', async () => {
  const { world, ada, event, organization } = await createSale();
  const ticket = await registerAttendee(world, ada, event, { quantity: 2 });
  const view = await organization.staff.run('viewRegistration', {
    orgId: event.orgId,
    registrationId: ticket.id,
  });

  assert.equal(view.attendeeName, 'Ada Okafor');
  for (const { token } of ticket.seats) assert.ok(!JSON.stringify(view).includes(token));
});

test("viewRegistration withholds the payer's sign-in address", async () => {
  const { world, ada, event, organization } = await createPaidSale();
  const ticket = await buyTicket(world, ada, event, { attendeeEmail: 'work@harbor.example' });
  const view = await organization.staff.run('viewRegistration', {
    orgId: event.orgId,
    registrationId: ticket.id,
  });

  assert.deepEqual([view.payment.status, view.payment.method], ['paid', 'online']);
  assert.ok(!JSON.stringify(view).includes(ada.email));
});
