import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { readImage } from '../../../functions/src/images/index.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import { foundOrganization } from '../organization.mjs';
import { registerAttendee } from '../ticket.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world);
const { orgId, staff } = organization;

const shiftSchedule = ({ startAt, endAt }, shiftMs) => ({
  startAt: Number(startAt) + shiftMs,
  endAt: Number(endAt) + shiftMs,
});

test('in February, 10:00 on 20 March in Denver is stored as 16:00Z', async () => {
  const { event } = await createEvent(world, organization, {
    timezone: 'America/Denver',
    startDate: '2027-03-20',
    startTime: '10:00',
    endDate: '2027-03-20',
    endTime: '12:00',
  });
  assert.equal(event.startAt.toISOString(), '2027-03-20T16:00:00.000Z');
});

test('an end before the start is refused on the end field', async () => {
  const { updateEvent } = await createEvent(world, organization);
  const refusal = await refused(updateEvent({ startTime: '10:00', endTime: '09:00' }), 'invalid');
  assert.equal(refusal.details.field, 'endTime');
});

test('`status` and `sold` in the input are ignored', async () => {
  const { event, ticketTypes } = await createEvent(world, organization, {
    draft: true,
    status: 'published',
    sold: 9,
    ticketTypes: [{ sold: 9 }],
  });
  assert.deepEqual([event.status, event.sold, ticketTypes[0].sold], ['draft', 0, 0]);
});

test("prices keep their currency after the organization's changes", async () => {
  const otherOrganization = await foundOrganization(world, { currency: 'USD' });
  const fixture = await createEvent(world, otherOrganization, { ticketTypes: [{ price: 1999 }] });
  await otherOrganization.change({ currency: 'JPY' });
  await fixture.updateEvent({ title: 'Renamed' });
  const [ticketType] = await fixture.readTicketTypes();
  assert.equal(ticketType.currency, 'USD');
});

describe('with `publish`', () => {
  test('a draft is saved and published together', async () => {
    const { updateEvent, readEvent } = await createEvent(world, organization, { draft: true });
    await updateEvent({ title: 'Final title', publish: true });
    const { title, status } = await readEvent();
    assert.deepEqual({ title, status }, { title: 'Final title', status: 'published' });
  });

  test('a refusal leaves the draft unchanged', async () => {
    const { event, updateEvent, readEvent } = await createEvent(world, organization, {
      draft: true,
    });
    await refused(updateEvent({ ticketTypes: [], publish: true }), 'noTickets');
    assert.deepEqual(await readEvent(), event);
  });
});

describe('with `revision`', () => {
  test("a colleague's newer edit is not overwritten", async () => {
    const { event, updateEvent } = await createEvent(world, organization);
    await updateEvent({ title: 'First edit', revision: event.revision });
    await refused(updateEvent({ title: 'Second edit', revision: event.revision }), 'changed');
  });

  test('a retry of the same save succeeds', async () => {
    const { event, updateEvent } = await createEvent(world, organization);
    const changes = { title: 'First edit', revision: event.revision };
    await updateEvent(changes);
    await assert.doesNotReject(updateEvent(changes));
  });

  test('a sale is not a conflict', async () => {
    const fixture = await createEvent(world, organization);
    await registerAttendee(world, staff, fixture);
    await assert.doesNotReject(
      fixture.updateEvent({ title: 'Renamed', revision: fixture.event.revision }),
    );
  });
});

describe('with 3 seats sold', () => {
  const STANDARD = {
    id: 'standard',
    name: 'Standard',
    price: 0,
    quantity: 10,
    membersOnly: false,
    salesEndDate: null,
    salesEndTime: '23:59',
  };

  async function createEventWithSales() {
    const fixture = await createEvent(world, organization, { ticketTypes: [STANDARD] });
    await registerAttendee(world, staff, fixture, { quantity: 3 });
    return fixture;
  }

  test('an edit keeps `sold` on the event and the ticket type', async () => {
    const { updateEvent, readEvent, readTicketTypes } = await createEventWithSales();
    await updateEvent({ ticketTypes: [{ ...STANDARD, quantity: 3 }] });
    const [ticketType] = await readTicketTypes();
    assert.deepEqual([(await readEvent()).sold, ticketType.sold], [3, 3]);
  });

  test('a quantity of 2 is refused on its field', async () => {
    const { updateEvent } = await createEventWithSales();
    const refusal = await refused(
      updateEvent({ ticketTypes: [{ ...STANDARD, quantity: 2 }] }),
      'sold',
    );
    assert.equal(refusal.details.field, 'ticketTypes.0.quantity');
  });

  test('a capacity of 2 is refused on its field', async () => {
    const { updateEvent } = await createEventWithSales();
    const refusal = await refused(updateEvent({ capacity: 2 }), 'sold');
    assert.equal(refusal.details.field, 'capacity');
  });

  test('removing the ticket type is refused', async () => {
    const { updateEvent } = await createEventWithSales();
    await refused(updateEvent({ ticketTypes: [{ ...STANDARD, id: 'replacement' }] }), 'sold');
  });
});

describe('rescheduling', () => {
  test('`movedFrom` stays the first announced start across two moves', async () => {
    const { event, updateEvent, readEvent } = await createEvent(world, organization);
    await updateEvent(shiftSchedule(event, DAY));
    await updateEvent(shiftSchedule(event, 2 * DAY));
    assert.deepEqual((await readEvent()).movedFrom, event.startAt);
  });

  test('moving back clears `movedFrom`', async () => {
    const { event, updateEvent, readEvent } = await createEvent(world, organization);
    await updateEvent(shiftSchedule(event, HOUR));
    await updateEvent(shiftSchedule(event, 0));
    assert.equal((await readEvent()).movedFrom, null);
  });

  test('a draft is not marked as moved', async () => {
    const { event, updateEvent, readEvent } = await createEvent(world, organization, {
      draft: true,
    });
    await updateEvent(shiftSchedule(event, DAY));
    assert.equal((await readEvent()).movedFrom, null);
  });

  test('a published event cannot move into the past', async () => {
    const { event, updateEvent } = await createEvent(world, organization);
    await refused(updateEvent(shiftSchedule(event, -30 * DAY)), 'past');
  });
});

describe('a removed cover', () => {
  test('is deleted', async () => {
    const coverUrl = await upload(staff, { use: 'cover', orgId });
    const { updateEvent } = await createEvent(world, organization, { coverUrl });
    await updateEvent({ coverUrl: null });
    assert.equal(await readImage(world.ctx, { path: coverUrl }), null);
  });

  test('is kept while a duplicate references it', async () => {
    const coverUrl = await upload(staff, { use: 'cover', orgId });
    const { eventId, updateEvent } = await createEvent(world, organization, { coverUrl });
    await staff.run('duplicateEvent', { orgId, eventId, copyId: 'copy' });
    await updateEvent({ coverUrl: null });
    assert.ok(await readImage(world.ctx, { path: coverUrl }));
  });
});
