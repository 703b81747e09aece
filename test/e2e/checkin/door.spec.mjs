import { randomUUID } from 'node:crypto';
import { formatTime } from '../../../functions/shared/format.js';
import { getTicketLink } from '../../../functions/shared/tickets/registration.js';
import { pathOf } from '../../../functions/src/platform/index.js';
import { readSeat } from '../../server/checkIn.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText, getButton } from '../support/locators.mjs';
import {
  countGuestListKeys,
  createDoor,
  expectVerdict,
  getTicketCode,
  waitForStoredOperations,
} from './steps.mjs';

test(
  'the QR code of a ticket is green, and a second scan is "Already checked in"',
  { tag: ['@tickets', '@check-6'] },
  async ({ world, openPhone }) => {
    const { staff, addAttendee, detailLink, doorLink } = await createDoor(world);
    const { person: ada, ticket } = await addAttendee('Ada Okafor', { quantity: 2 });
    const [adaPhone, door] = await Promise.all([
      openPhone(ada, { link: getTicketLink(ticket.id) }),
      openPhone(staff, { link: detailLink }),
    ]);
    const qrCode = adaPhone.page.getByRole('img', { name: 'Ticket 1 of 2 QR code' });
    const qrImage = await qrCode.screenshot();

    await test.step('the first scan admits the seat', async () => {
      await getButton(door, 'Scan tickets').click();
      await expectText(door, '0 of 2 in · all synced');
      await door.showToCamera(qrImage);
      await expectVerdict(door, 'green', 'Checked in: Ada Okafor, Standard');
      await expectText(door, '1 of 2 in · all synced');
      await expectText(adaPhone, 'Checked in');
    });

    await test.step("the second scan names the first one's time at the venue", async () => {
      const { checkedInAt } = await readSeat(world, ticket);
      const expectedTime = formatTime(checkedInAt, { timezone: ticket.timezone, locale: 'en-US' });
      // The scanner ignores a code that stays in view, and a restart resets that.
      await door.restart({ link: doorLink });
      await expectText(door, '1 of 2 in');
      await door.showToCamera(qrImage);
      await expectVerdict(door, 'red', `Already checked in at ${expectedTime}`);
    });
  },
);

test(
  'with the camera denied, staff get an explanation and check in by name',
  { tag: ['@tickets', '@check-7'] },
  async ({ world, openPhone }) => {
    const { staff, addAttendee, detailLink } = await createDoor(world);
    const { ticket } = await addAttendee('Álvaro Núñez');
    await addAttendee('Mei Tanaka');
    const door = await openPhone(staff, { link: detailLink, permissions: [] });
    await getButton(door, 'Manage event').click();
    await getButton(door, 'Check-in').click();

    await test.step('the explanation links to Settings', async () => {
      await expectText(door, 'Camera access is off');
      await expect(getButton(door, 'Open Settings')).toBeVisible();
    });

    await test.step('the search checks in its match', async () => {
      await getButton(door, 'Search by name').click();
      await door.page.getByRole('searchbox', { name: 'Name or email' }).fill('nunez');
      await getButton(door, /^Check in /).click();
      await expectVerdict(door, 'green', 'Checked in: Álvaro Núñez, Standard');
      await expectText(door, '1 of 2 in · all synced');
      expect(await readSeat(world, ticket)).toMatchObject({ checkedInBy: staff.uid });
    });

    await test.step('Undo reverses it', async () => {
      await getButton(door, 'Undo').click();
      await expectText(door, '0 of 2 in · all synced');
      expect(await readSeat(world, ticket)).toMatchObject({ checkedInAt: null });
    });
  },
);

test(
  'two offline doors scan one ticket: one check-in and one reported conflict',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { staff, member, addAttendee, doorLink } = await createDoor(world);
    const { ticket } = await addAttendee('Ada Okafor');
    const doors = await Promise.all([
      openPhone(staff, { link: doorLink }),
      openPhone(await member({ role: 'staff' }), { link: doorLink }),
    ]);
    const [firstDoor, secondDoor] = doors;

    await test.step('each door admits the ticket by itself', async () => {
      for (const door of [secondDoor, firstDoor]) {
        await expectText(door, '0 of 1 in · all synced');
        await door.setOffline(true);
        await door.showToCamera(getTicketCode(ticket));
        await expectVerdict(door, 'green', 'Checked in: Ada Okafor, Standard');
      }
    });

    await test.step('a queued scan survives an offline restart', async () => {
      await waitForStoredOperations(secondDoor, 1);
      await secondDoor.restart({ link: doorLink });
      await expectText(secondDoor, '1 of 1 in · 1 to sync');
    });

    await test.step('the first door to sync wins, and the other is told', async () => {
      await firstDoor.setOffline(false);
      await expectText(firstDoor, '1 of 1 in · all synced');
      await secondDoor.setOffline(false);
      await expectText(secondDoor, "1 scan didn't count");
      await getButton(secondDoor, 'Review').click();
      await expectText(secondDoor, 'Already checked in at');

      await expect(getButton(firstDoor, 'Review')).toBeHidden();
      expect(await readSeat(world, ticket)).toMatchObject({ checkedInBy: staff.uid });
    });
  },
);

test(
  'a ticket that the phone lacks is amber until the server admits it',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { staff, addAttendee, doorLink } = await createDoor(world);
    const door = await openPhone(staff, { link: doorLink });
    await expectText(door, '0 of 0 in · all synced');
    await door.setOffline(true);

    const { ticket } = await addAttendee('Mei Tanaka');
    await door.showToCamera(getTicketCode(ticket));
    await expectVerdict(door, 'amber', "Not on this phone's list");

    await door.setOffline(false);
    await expectVerdict(door, 'green', 'Checked in: Mei Tanaka, Standard');
    await expectText(door, '1 of 1 in · all synced');
  },
);

test(
  'losing the staff role deletes the guest list and keeps an unsent scan',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { orgId, staff, member, addAttendee, doorLink } = await createDoor(world);
    const { ticket } = await addAttendee('Ada Okafor');
    const volunteer = await member({ role: 'staff' });
    const setRole = (role) =>
      staff.run('setMemberRole', { orgId, userId: volunteer.uid, role, changeId: randomUUID() });
    const door = await openPhone(volunteer, { link: doorLink });

    await test.step('an offline door holds the list and one scan', async () => {
      await expectText(door, '0 of 1 in · all synced');
      await expect.poll(() => countGuestListKeys(door)).toBeGreaterThan(0);
      await door.setOffline(true);
      await door.showToCamera(getTicketCode(ticket));
      await expectVerdict(door, 'green', 'Checked in: Ada Okafor, Standard');
      await door.showToCamera(null);
    });

    await test.step('back online without the role, only the scan remains', async () => {
      await setRole('member');
      await door.setOffline(false);
      await expectText(door, 'This is for staff');
      await getButton(door, 'Review').click();
      await expect(getButton(door, 'Try again')).toBeVisible();
      await expect.poll(() => countGuestListKeys(door)).toBe(0);
    });

    await test.step('with the role restored, the scan is sent and the list returns', async () => {
      await setRole('staff');
      await getButton(door, 'Try again').click();
      await expectText(door, 'Everything is sent');
      await door.openLink(doorLink);
      await expectText(door, '1 of 1 in · all synced');
    });
  },
);

test(
  'a scan that fails on the server is reported and does not block the next',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { staff, addAttendee, doorLink } = await createDoor(world);
    const { ticket: failingTicket } = await addAttendee('Ada Okafor');
    const { ticket } = await addAttendee('Mei Tanaka');
    const seatPath = pathOf(await readSeat(world, failingTicket));
    // `checkInSeat` throws a TypeError on this value.
    await world.store.update(seatPath, { undoneScanIds: null });
    const door = await openPhone(staff, { link: doorLink });
    door.allowError(/status of 500/);

    await test.step('the second scan reaches the server', async () => {
      await expectText(door, '0 of 2 in · all synced');
      await door.showToCamera(getTicketCode(failingTicket));
      await expectVerdict(door, 'green', 'Checked in: Ada Okafor, Standard');
      await door.showToCamera(getTicketCode(ticket));
      await expect.poll(() => readSeat(world, ticket)).toMatchObject({ checkedInBy: staff.uid });
    });

    await test.step('a toast leads to the first scan', async () => {
      await getButton(door, 'Review').click();
      await expectText(door, 'Lapel will keep trying');
    });

    await test.step('the first scan is sent once the server recovers', async () => {
      await world.store.update(seatPath, { undoneScanIds: [] });
      await door.restart({ link: doorLink });
      await expectText(door, '2 of 2 in · all synced');
    });
  },
);
