import { remoteProvider } from '../../../dev/standIns/payments/remoteProvider.mjs';
import { DAY, MINUTE } from '../../../functions/shared/dates.js';
import { buildUserRegistrationsQuery } from '../../../functions/shared/queries/events.js';
import { expireHolds } from '../../../functions/src/tickets/holds.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { registerAttendee, startCheckout } from '../../server/ticket.mjs';
import { expect, readQr, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';

const getText = ({ page }, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const getQrCode = ({ page }, seatLabel = 'Ticket') =>
  page.getByRole('img', { name: `${seatLabel} QR code` });

async function createSale(world, ticketType) {
  const organization = await foundOrganization(world);
  const event = await createEvent(world, organization, { ticketTypes: [ticketType] });
  const ada = await organization.member({ name: 'Ada Okafor' });
  return {
    event,
    ada,
    staff: organization.staff,
    eventLink: `/e/${event.orgId}/${event.eventId}`,
    readRegistrations: () => world.store.find(buildUserRegistrationsQuery({ uid: ada.uid })),
  };
}

test(
  '3 tickets are blocked with "Only 2 left", and 2 are confirmed at once',
  { tag: ['@tickets', '@check-3'] },
  async ({ world, openPhone }) => {
    const { ada, eventLink, readRegistrations } = await createSale(world, { quantity: 2 });
    const phone = await openPhone(ada, { link: eventLink });

    await getButton(phone, 'Register').click();
    await getButton(phone, 'Increase quantity').click();
    await getButton(phone, 'Increase quantity').click();
    await expect(phone.page.getByRole('alert')).toContainText('Only 2 left');
    await expect(getButton(phone, 'Confirm registration')).toBeDisabled();

    await getButton(phone, 'Decrease quantity').click();
    await getButton(phone, 'Confirm registration').dblclick();
    await expect(getQrCode(phone, 'Ticket 1 of 2')).toBeVisible();
    expect(await readRegistrations()).toMatchObject([{ status: 'confirmed', quantity: 2 }]);
  },
);

test(
  'a refused card keeps the hold, which is cancelled after 15 minutes',
  { tag: ['@tickets', '@check-4'] },
  async ({ world, openPhone }) => {
    const { ada, event, eventLink, readRegistrations } = await createSale(world, {
      price: 4000,
      quantity: 1,
    });
    const phone = await openPhone(ada, { link: `${eventLink}/register` });

    await test.step('the refusal leaves the registration pending', async () => {
      await getButton(phone, 'Continue to payment').click();
      await getButton(phone, 'Refuse payment').click();
      await expect(getText(phone, "Payment didn't go through; try again.")).toBeVisible();
      expect(await readRegistrations()).toMatchObject([{ status: 'pendingPayment' }]);
      expect(await event.readEvent()).toMatchObject({ sold: 1 });
    });

    await test.step('the hold resumes after a restart', async () => {
      await phone.restart({ link: `${eventLink}/register` });
      await expect(phone.page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
    });

    await test.step('the seat returns', async () => {
      // A full sweep at a later time would also run the jobs of other journeys.
      world.advance(15 * MINUTE);
      await expireHolds(world.ctx, event);
      await getButton(phone, 'Start again').click();
      await expect(getText(phone, 'Only 1 left')).toBeVisible();
      expect(await readRegistrations()).toMatchObject([{ status: 'cancelled' }]);
    });
  },
);

test(
  'a paid ticket shows a QR code for each seat, also after an offline restart',
  { tag: ['@tickets', '@check-5'] },
  async ({ world, openPhone }) => {
    const { ada, event, eventLink, readRegistrations } = await createSale(world, { price: 4000 });
    const phone = await openPhone(ada, { link: `${eventLink}/register` });

    await getButton(phone, 'Increase quantity').click();
    await expect(getText(phone, '$80')).toBeVisible();
    await getButton(phone, 'Continue to payment').click();
    await getButton(phone, 'Approve payment').click();
    await expect(getQrCode(phone, 'Ticket 1 of 2')).toBeVisible();

    const [ticket] = await readRegistrations();
    const expectedCodes = ticket.seats.map(({ token }) => `evt:${event.eventId}:${token}`);
    await phone.setOffline(true);
    await phone.restart({ link: `/tickets/${ticket.id}` });
    expect(await readQr(getQrCode(phone, 'Ticket 1 of 2'))).toBe(expectedCodes[0]);
    await getButton(phone, 'Next ticket').click();
    expect(await readQr(getQrCode(phone, 'Ticket 2 of 2'))).toBe(expectedCodes[1]);

    await getButton(phone, 'Add event to calendar').click();
    await expect.poll(() => phone.recorded('calendar')).toMatchObject([{ title: 'Spring Forum' }]);
  },
);

test(
  'the app confirms only on the webhook, and a retry gives one numbered receipt',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { ada, eventLink, readRegistrations } = await createSale(world, { price: 4000 });
    const phone = await openPhone(ada, { link: `${eventLink}/register` });
    await getButton(phone, 'Continue to payment').click();
    await getButton(phone, 'Refuse payment').click();
    await expect(getText(phone, "Payment didn't go through; try again.")).toBeVisible();

    await test.step('the sheet alone confirms nothing', async () => {
      const headers = { 'access-control-allow-origin': '*' };
      await phone.page.route('**/payments/*/approve', (route) => route.fulfill({ headers }));
      await getButton(phone, 'Pay $40').click();
      await getButton(phone, 'Approve payment').click();
      await expect(getText(phone, 'Confirming your payment')).toBeVisible();
    });

    await test.step('the webhook brings the ticket and its receipt', async () => {
      const [hold] = await readRegistrations();
      await remoteProvider.approve(hold.paymentId);
      await getButton(phone, 'Ticket options').click();
      await getButton(phone, /View receipt/).click();
      await expect(getText(phone, 'R-00001')).toBeVisible();

      const readSubjects = async () =>
        (await world.mail.sentTo(ada.email)).map(({ subject }) => subject);
      await expect.poll(readSubjects).toContain('Receipt R-00001 from Harbor Planners');
    });
  },
);

test('a hold is given up', { tag: '@tickets' }, async ({ world, openPhone }) => {
  const { ada, event, eventLink } = await createSale(world, { price: 4000, quantity: 1 });
  await startCheckout(world, ada, event);
  const phone = await openPhone(ada, { link: `${eventLink}/register` });

  await getButton(phone, 'Give up these seats').click();
  await getButton(phone, 'Give up').click();
  await expect(getText(phone, 'Only 1 left')).toBeVisible();
});

test(
  'a ticket follows its moved event, and its holder cancels it',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { ada, event } = await createSale(world, {});
    const ticket = await registerAttendee(world, ada, event);
    const phone = await openPhone(ada, { link: `/tickets/${ticket.id}` });
    await expect(getQrCode(phone)).toBeVisible();

    await event.updateEvent({
      startAt: Number(ticket.startAt) + DAY,
      endAt: Number(ticket.endAt) + DAY,
    });
    await expect(getText(phone, /^Moved from/)).toBeVisible();

    await getButton(phone, 'Ticket options').click();
    await getButton(phone, /Cancel ticket/).click();
    await phone.page
      .getByRole('dialog', { name: 'Cancel this ticket?' })
      .getByRole('button', { name: 'Cancel ticket' })
      .click();
    await expect(getText(phone, 'You canceled this ticket.')).toBeVisible();
    await expect(getQrCode(phone)).toBeHidden();
    expect(await event.readEvent()).toMatchObject({ sold: 0 });
  },
);

test(
  'staff sell a member a ticket at the door, and refund it',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const { staff, eventLink, readRegistrations } = await createSale(world, { price: 4000 });
    const phone = await openPhone(staff, { link: `${eventLink}/issue` });

    await phone.page.getByRole('tab', { name: 'Paid at the door' }).click();
    await getButton(phone, 'Choose a member').click();
    await getButton(phone, /Ada Okafor/).click();
    await getButton(phone, 'Issue ticket').click();
    await expect(getText(phone, 'Sold at the door')).toBeVisible();
    expect(await readRegistrations()).toMatchObject([{ status: 'confirmed', amount: 4000 }]);

    await getButton(phone, 'Refund $40.00').click();
    await getButton(phone, 'Refund').click();
    await expect(getText(phone, 'Refunded')).toHaveCount(2);
    expect(await readRegistrations()).toMatchObject([{ status: 'refunded' }]);
  },
);
