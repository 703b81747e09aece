import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { getEventFormValues } from '../../../functions/shared/events/records.js';
import { eventPath } from '../../../functions/shared/paths/core.js';
import { readChildRecords } from '../../../functions/src/events/eventStore.js';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { registerAttendee } from '../ticket.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world);
const { orgId, staff } = organization;
const member = await organization.member();
const { staff: otherStaff } = await foundOrganization(world);

for (const commandName of [
  'saveEvent',
  'publishEvent',
  'cancelEvent',
  'duplicateEvent',
  'deleteDraftEvent',
]) {
  test(`${commandName} requires the staff role in the event's organization`, async () => {
    const { eventId, event, ticketTypes } = await createEvent(world, organization, { draft: true });
    const input = { ...getEventFormValues(event, ticketTypes), orgId, eventId, copyId: 'copy' };
    await refused(member.run(commandName, input), 'forbidden');
    await refused(otherStaff.run(commandName, input), 'forbidden');
    await refused(world.anonymous.run(commandName, input), 'unauthenticated');
  });
}

describe('publishEvent', () => {
  test('is idempotent', async () => {
    const { eventId, event, readEvent } = await createEvent(world, organization);
    await staff.run('publishEvent', { orgId, eventId });
    assert.deepEqual(await readEvent(), event);
  });

  test('refuses an event with no ticket types', () =>
    refused(createEvent(world, organization, { ticketTypes: [] }), 'noTickets'));

  test('refuses an event that has already ended', () =>
    refused(createEvent(world, organization, { startAt: world.now - DAY }), 'past'));

  test('refuses an event whose sales have all ended', () =>
    refused(
      createEvent(world, organization, { ticketTypes: [{ salesEndAt: world.now - DAY }] }),
      'salesEnded',
    ));

  test('refuses a cancelled event', async () => {
    const { eventId, cancelEvent } = await createEvent(world, organization);
    await cancelEvent();
    await refused(staff.run('publishEvent', { orgId, eventId }), 'cancelled');
  });

  test('refuses an unknown eventId', () =>
    refused(staff.run('publishEvent', { orgId, eventId: 'missing' }), 'notFound'));
});

describe('cancelEvent', () => {
  test('stores the status and the reason', async () => {
    const { cancelEvent, readEvent } = await createEvent(world, organization);
    await cancelEvent('The hall is flooded.');
    const { status, cancelReason } = await readEvent();
    assert.deepEqual([status, cancelReason], ['cancelled', 'The hall is flooded.']);
  });

  test('makes the event read-only', async () => {
    const { cancelEvent, updateEvent } = await createEvent(world, organization);
    await cancelEvent();
    await refused(updateEvent({ title: 'Renamed' }), 'cancelled');
  });

  test('refuses a draft', async () => {
    const { cancelEvent } = await createEvent(world, organization, { draft: true });
    await refused(cancelEvent(), 'draft');
  });

  test('refuses an event past `endAt`, before the sweep has run', async () => {
    const { event, cancelEvent } = await createEvent(world, organization);
    world.setNow(event.endAt);
    await refused(cancelEvent(), 'ended');
  });
});

describe('duplicateEvent', () => {
  async function duplicateEvent({ eventId }, copyId = randomUUID()) {
    await staff.run('duplicateEvent', { orgId, eventId, copyId });
    return {
      event: await world.store.get(eventPath(orgId, copyId)),
      ...(await readChildRecords(world.store, { orgId, eventId: copyId })),
    };
  }

  test('creates a draft with no sales', async () => {
    const original = await createEvent(world, organization);
    await registerAttendee(world, member, original);
    const { event, ticketTypes } = await duplicateEvent(original);
    assert.deepEqual([event.status, event.sold, ticketTypes[0].sold], ['draft', 0, 0]);
  });

  test('copies sessions with their speakers', async () => {
    const original = await createEvent(world, organization);
    const speakerId = await original.saveSpeaker({ name: 'Imani Carter' });
    await original.saveSession({ speakerIds: [speakerId] });
    const { sessions, speakers } = await duplicateEvent(original);
    assert.deepEqual(sessions[0].speakerIds, [speakers[0].id]);
  });

  test('drops presentation links', async () => {
    const original = await createEvent(world, organization);
    await original.saveSession({ presentationUrl: 'https://slides.example/1' });
    const { sessions } = await duplicateEvent(original);
    assert.equal(sessions[0].presentationUrl, null);
  });

  test('never overwrites an existing `copyId`', async () => {
    const original = await createEvent(world, organization);
    const existing = await createEvent(world, organization, { title: 'Existing' });
    const { event } = await duplicateEvent(original, existing.eventId);
    assert.deepEqual(event, existing.event);
  });
});

describe('deleteDraftEvent', () => {
  test('removes the draft and its child records', async () => {
    const draft = await createEvent(world, organization, { draft: true });
    await draft.saveSession({ speakerIds: [await draft.saveSpeaker()] });
    await staff.run('deleteDraftEvent', { orgId, eventId: draft.eventId });

    assert.equal(await draft.readEvent(), null);
    assert.deepEqual(await readChildRecords(world.store, draft), {
      ticketTypes: [],
      sessions: [],
      speakers: [],
    });
  });

  test('refuses a published event', async () => {
    const { eventId } = await createEvent(world, organization);
    await refused(staff.run('deleteDraftEvent', { orgId, eventId }), 'published');
  });
});

describe('the sweep', () => {
  async function readStatusAfterSweep({ event, readEvent }, offsetFromEndMs) {
    world.setNow(Number(event.endAt) + offsetFromEndMs);
    await world.sweep();
    return (await readEvent()).status;
  }

  test('leaves an event published while it is in progress', async () => {
    const fixture = await createEvent(world, organization);
    assert.equal(await readStatusAfterSweep(fixture, -1), 'published');
  });

  test('marks an event ended at `endAt`', async () => {
    const fixture = await createEvent(world, organization);
    assert.equal(await readStatusAfterSweep(fixture, 0), 'ended');
  });

  test('leaves a past draft hidden', async () => {
    const fixture = await createEvent(world, organization, { draft: true });
    assert.equal(await readStatusAfterSweep(fixture, HOUR), 'draft');
  });
});
