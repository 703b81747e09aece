import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSeatId } from '../../../functions/shared/paths/tickets.js';
import { personalData } from '../../../functions/src/checkin/personalData.js';
import { readSeat } from '../checkIn.mjs';
import { readRegistration } from '../ticket.mjs';
import { createDoor } from './support.mjs';

test("collect lists a staff member's scans without the attendees' details", async () => {
  const { world, staff, ticket, scanTicket } = await createDoor();
  await scanTicket();
  assert.deepEqual(await personalData.collect(staff.uid, world.ctx), {
    scans: [{ seatId: getSeatId(ticket.id, 0), checkedInAt: world.now }],
  });
});

test('erase removes `checkedInBy` and keeps the check-in', async () => {
  const { world, staff, ticket, scanTicket } = await createDoor();
  await scanTicket();
  assert.equal(await personalData.erase(staff, world.ctx), true);

  for (const record of [await readSeat(world, ticket), await readRegistration(world, ticket)]) {
    assert.deepEqual([record.checkedInBy, record.checkedInAt], [null, world.now]);
  }
});
