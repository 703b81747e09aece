import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { MAX_MOVES_PER_WEEK } from '../../../functions/src/events/save.js';
import { createEvent } from '../event.mjs';
import { registerAttendee } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createSale } from './support.mjs';

const { world, organization, ada } = await createSale();

async function createEventWithTicket() {
  const event = await createEvent(world, organization, { startAt: Number(world.now) + 30 * DAY });
  await registerAttendee(world, ada, event);
  return event;
}

async function moveUpToLimit(event) {
  for (let index = 0; index < MAX_MOVES_PER_WEEK; index += 1) {
    await event.updateEvent({ venueName: `Hall ${index}` });
  }
}

async function assertCanMove(event) {
  await event.updateEvent({ venueName: 'Annex' });
  assert.equal((await event.readEvent()).venueName, 'Annex');
}

test('at the limit of moves', async (context) => {
  const event = await createEventWithTicket();
  await moveUpToLimit(event);

  await context.test('a new venue is refused', () =>
    refused(event.updateEvent({ venueName: 'Annex' }), 'rateLimited'),
  );
  await context.test('a new time is refused', () =>
    refused(event.updateEvent({ startAt: Number(event.event.startAt) - DAY }), 'rateLimited'),
  );
  await context.test('other edits are saved', async () => {
    await event.updateEvent({ title: 'Summer Forum' });
    assert.equal((await event.readEvent()).title, 'Summer Forum');
  });
  await context.test('another event can move', async () =>
    assertCanMove(await createEventWithTicket()),
  );
  await context.test('the event can move a week later', () => {
    world.advance(7 * DAY + 1);
    return assertCanMove(event);
  });
});

test('an event with no tickets has no limit', async () => {
  const event = await createEvent(world, organization);
  await moveUpToLimit(event);
  await assertCanMove(event);
});

test('a refused save does not count as a move', async () => {
  const event = await createEventWithTicket();
  for (let index = 0; index < MAX_MOVES_PER_WEEK; index += 1) {
    await refused(event.updateEvent({ venueName: 'Annex', revision: 0 }), 'changed');
  }
  await assertCanMove(event);
});
