import { buildScan } from '../../server/checkIn.mjs';
import { buildRegistrationInput, readRegistration } from '../../server/ticket.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText, getButton } from '../support/locators.mjs';
import { createDoor } from './steps.mjs';

async function sellAtDoor(world, { staff, event }, name, quantity) {
  const input = buildRegistrationInput({ name }, event, { quantity, source: 'door' });
  await staff.run('issueTicket', input);
  return readRegistration(world, { id: input.registrationId });
}

test(
  'the overview charts sales and arrivals, follows a refund and exports the attendees',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const door = await createDoor(world, { ticketTypes: [{ price: 4000 }] });
    const ticket = await sellAtDoor(world, door, 'Ada Okafor', 2);
    await sellAtDoor(world, door, 'Mei Tanaka', 1);
    await door.staff.run('checkInSeat', buildScan(world, ticket));
    const phone = await openPhone(door.staff, { link: door.detailLink });
    const { page } = phone;

    await test.step('the totals and charts', async () => {
      await getButton(phone, 'Manage event').click();
      await getButton(phone, 'Sales and attendees').click();
      await expect(page.getByRole('group', { name: 'Sold: 3 of 100' })).toBeVisible();
      await expect(page.getByRole('group', { name: 'Checked in: 1 of 3' })).toBeVisible();
      await expectText(phone, '$120 at the door');
      await expect(page.getByRole('img', { name: /^Arrivals.*: 1 arrival$/ })).toBeVisible();
      await page.getByRole('tab', { name: 'Revenue' }).click();
      await expect(page.getByRole('img', { name: /^Sales by date.*: \$\d+$/ })).toBeVisible();
    });

    await test.step('a refund from the attendee list', async () => {
      await getButton(phone, /^Attendees/).click();
      await page.getByRole('radio', { name: 'Not checked in' }).click();
      await expect(getButton(phone, /Ada Okafor/)).toHaveCount(1);
      await getButton(phone, /Mei Tanaka/).click();
      await getButton(phone, 'Refund $40.00').click();
      await getButton(phone, 'Refund').click();
      await expectText(phone, 'Ticket refunded');
      await getButton(phone, 'Back').click();
      await expect(page.getByRole('heading', { name: 'Attendees', exact: true })).toBeVisible();
      await getButton(phone, 'Back').click();
      await expectText(phone, '$80 at the door · after $40 in refunds');
    });

    await test.step('the CSV export', async () => {
      await getButton(phone, /^Export as CSV/).click();
      await expect.poll(() => phone.recorded('shared')).toHaveLength(1);
      const [{ name, text }] = await phone.recorded('shared');
      expect(name).toBe('Spring Forum attendees.csv');
      expect(text.trim().split('\r\n').slice(1)).toEqual([
        expect.stringMatching(/^Ada Okafor,,Standard,Checked in,40,/),
        expect.stringMatching(/^Ada Okafor,,Standard,Confirmed,40,/),
        expect.stringMatching(/^Mei Tanaka,,Standard,Refunded,40,/),
      ]);
    });
  },
);
