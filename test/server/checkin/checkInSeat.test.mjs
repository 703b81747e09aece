import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../functions/shared/dates.js';
import { getSeatId } from '../../../functions/shared/paths/tickets.js';
import { buildScan, createImminentEvent, readSeat } from '../checkIn.mjs';
import { foundOrganization } from '../organization.mjs';
import { readRegistration } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createDoor } from './support.mjs';

test('a scan checks in its seat and leaves the rest of the party', async () => {
  const { world, staff, ticket, scanTicket } = await createDoor({ quantity: 2 });
  await scanTicket({ seatIndex: 1 });

  const { status, checkedInAt, checkedInBy, seats } = await readRegistration(world, ticket);
  assert.deepEqual([status, checkedInAt, checkedInBy], ['checkedIn', world.now, staff.uid]);
  assert.deepEqual(
    seats.map((seat) => seat.checkedInAt),
    [null, world.now],
  );
  assert.equal((await readSeat(world, ticket, 0)).checkedInAt, null);
  assert.deepEqual((await readSeat(world, ticket, 1)).checkedInAt, world.now);
});

test('`seatId` checks in a seat without its token', async () => {
  const { world, ticket, scanTicket } = await createDoor();
  await scanTicket({ token: undefined, seatId: getSeatId(ticket.id, 0) });
  assert.equal((await readRegistration(world, ticket)).status, 'checkedIn');
});

test("a second scan is refused with the first one's time in the venue's zone", async () => {
  const { world, scanTicket } = await createDoor();
  await scanTicket();
  world.advance(20 * MINUTE);
  const { message } = await refused(scanTicket(), 'alreadyCheckedIn');
  // The world starts at 12:00 UTC, and the venue is in Los Angeles.
  assert.match(message, /^Already checked in at 0?4:00/);
});

test('a retry with the same `scanId` succeeds and changes nothing', async () => {
  const { world, ticket, scanTicket } = await createDoor();
  const scan = await scanTicket();
  const expectedSeat = await readSeat(world, ticket);
  await scanTicket(scan);
  assert.deepEqual(await readSeat(world, ticket), expectedSeat);
});

test('the first writer wins over an earlier scan that syncs later', async () => {
  const { world, ticket, scanTicket } = await createDoor();
  const firstWrite = await scanTicket();
  await refused(scanTicket({ scannedAt: world.now - HOUR }), 'alreadyCheckedIn');
  assert.equal((await readSeat(world, ticket)).scanId, firstWrite.scanId);
});

test('of two concurrent scans, one is accepted and one is refused', async () => {
  const { scanTicket } = await createDoor();
  const outcomes = await Promise.allSettled([scanTicket(), scanTicket()]);
  const results = outcomes.map(({ reason: error }) => error?.reason ?? 'accepted');
  assert.deepEqual(results.sort(), ['accepted', 'alreadyCheckedIn']);
});

test('the time window applies to `scannedAt`, not to the time of the sync', async () => {
  const { world, ticket, scanTicket } = await createDoor();
  world.advance(3 * DAY);
  await world.sweep();

  await refused(scanTicket({ scannedAt: ticket.startAt - DAY - 1 }), 'notOpen');
  await refused(scanTicket({ scannedAt: Number(ticket.endAt) }), 'closed');
  await scanTicket({ scannedAt: Number(ticket.startAt) });
  assert.deepEqual((await readSeat(world, ticket)).checkedInAt, ticket.startAt);
});

test("a future `scannedAt` is clamped to the server's time", async () => {
  const { world, ticket, scanTicket } = await createDoor();
  await scanTicket({ scannedAt: Number(world.now) + HOUR });
  assert.deepEqual((await readSeat(world, ticket)).checkedInAt, world.now);
});

test('a cancelled ticket is refused', async () => {
  const { ada, ticket, scanTicket } = await createDoor();
  await ada.run('cancelTicket', { registrationId: ticket.id });
  await refused(scanTicket(), 'cancelled');
});

test('a refund', async (t) => {
  const { world, staff, ticket, scanTicket } = await createDoor({ price: 4000 });
  const earlierScan = buildScan(world, ticket);
  world.advance(MINUTE);
  await staff.run('revokeTicket', { orgId: ticket.orgId, registrationId: ticket.id });

  await t.test('refuses a later scan', () => refused(scanTicket(), 'refunded'));

  await t.test('stays in force when an earlier scan is recorded', async () => {
    await scanTicket(earlierScan);
    const { status, checkedInAt } = await readRegistration(world, ticket);
    assert.deepEqual([status, Number(checkedInAt)], ['refunded', earlierScan.scannedAt]);
  });
});

test('a cancelled event admits nobody', async () => {
  const { event, scanTicket } = await createDoor();
  await event.cancelEvent('Flooded.');
  await refused(scanTicket(), 'eventCancelled');
});

test('refusals of the input and the caller', async (t) => {
  const { world, organization, ada, ticket, scanTicket } = await createDoor();

  await t.test('an unknown token', () =>
    refused(scanTicket({ token: 'A'.repeat(32) }), 'unknownTicket'),
  );

  await t.test("another event's token", async () => {
    const { eventId } = await createImminentEvent(world, organization);
    await refused(scanTicket({ eventId }), 'unknownTicket');
  });

  await t.test('neither `token` nor `seatId`', () =>
    refused(scanTicket({ token: undefined }), 'invalid'),
  );

  await t.test("anyone but the organization's staff", async () => {
    const { staff: otherStaff } = await foundOrganization(world);
    const scan = buildScan(world, ticket);
    for (const commandName of ['checkInSeat', 'undoCheckIn']) {
      await refused(ada.run(commandName, scan), 'forbidden');
      await refused(otherStaff.run(commandName, scan), 'forbidden');
      await refused(world.anonymous.run(commandName, scan), 'unauthenticated');
    }
  });
});
