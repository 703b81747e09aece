import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../functions/shared/dates.js';
import { buildScan, readSeat } from '../checkIn.mjs';
import { readRegistration } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createDoor } from './support.mjs';

test('after an undo', async (t) => {
  const { world, staff, ticket, scanTicket } = await createDoor();
  const undoneScan = await scanTicket();
  await staff.run('undoCheckIn', undoneScan);

  await t.test('the registration is as it was before the scan', async () => {
    assert.deepEqual(await readRegistration(world, ticket), ticket);
  });

  await t.test('a late retry of the undone scan changes nothing', async () => {
    await scanTicket(undoneScan);
    assert.equal((await readSeat(world, ticket)).checkedInAt, null);
  });

  await t.test('a new scan is accepted', async () => {
    const { scanId } = await scanTicket();
    assert.equal((await readSeat(world, ticket)).scanId, scanId);
  });
});

test("undoing a refused scan keeps the other door's check-in", async () => {
  const { world, staff, ticket, scanTicket } = await createDoor();
  const acceptedScan = await scanTicket();
  const refusedScan = buildScan(world, ticket);
  await refused(scanTicket(refusedScan), 'alreadyCheckedIn');

  await staff.run('undoCheckIn', refusedScan);
  assert.equal((await readSeat(world, ticket)).scanId, acceptedScan.scanId);
});

test('a registration stays checked in while another of its seats is', async () => {
  const { world, staff, ticket, scanTicket } = await createDoor({ quantity: 2 });
  const firstScan = await scanTicket();
  world.advance(MINUTE);
  await scanTicket({ seatIndex: 1 });

  await staff.run('undoCheckIn', firstScan);
  const { status, checkedInAt } = await readRegistration(world, ticket);
  assert.deepEqual([status, checkedInAt], ['checkedIn', world.now]);
});
