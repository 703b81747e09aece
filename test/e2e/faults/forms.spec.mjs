import { remoteProvider } from '../../../dev/standIns/payments/remoteProvider.mjs';
import { eventLink } from '../../../functions/shared/links.js';
import { buildUserRegistrationsQuery } from '../../../functions/shared/queries/events.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText, getButton, getTextbox } from '../support/locators.mjs';
import { FAULTS_TAG, readStorage, restartAfterLostResponse, SLOW_ROUND_TRIP_MS } from './steps.mjs';

async function createPaidEvent(world) {
  const organization = await foundOrganization(world);
  const event = await createEvent(world, organization, { ticketTypes: [{ price: 4000 }] });
  const readSoldCount = async () => (await event.readEvent()).sold;
  return { organization, detailLink: eventLink(event.orgId, event.eventId), readSoldCount };
}

test('a door sale is recorded once through faults', FAULTS_TAG, async ({ world, openPhone }) => {
  const { organization, detailLink, readSoldCount } = await createPaidEvent(world);
  const link = `${detailLink}/issue`;
  const phone = await openPhone(organization.staff, { link });
  const issueButton = getButton(phone, 'Issue ticket');
  await phone.page.getByRole('tab', { name: 'Paid at the door' }).click();
  await getTextbox(phone, 'Name').fill('Jo Park');

  await test.step('with no connection the form reports the outage', async () => {
    await phone.setOffline(true);
    await issueButton.click();
    await expectText(phone, "You're offline. Connect and try again.");
    await phone.setOffline(false);
  });

  await test.step('a connection that breaks during the request ends the spinner', async () => {
    phone.setHanging(true);
    await issueButton.click();
    await expect(issueButton).toBeDisabled();
    await phone.setOffline(true);
    await expectText(phone, "Lapel can't be reached.");
    phone.setHanging(false);
    await phone.setOffline(false);
  });

  await test.step('a resubmission after a lost response and a restart is a retry', async () => {
    phone.setDroppingResponses(true);
    await issueButton.click();
    await expect.poll(readSoldCount).toBe(1);
    await restartAfterLostResponse(phone, link);
    await expect(getTextbox(phone, 'Name')).toHaveValue('Jo Park');

    await phone.setStorageFull(true);
    phone.setLatency(SLOW_ROUND_TRIP_MS);
    await issueButton.dblclick();
    await expectText(phone, 'Sold at the door');
  });

  expect(await readSoldCount()).toBe(1);
});

test('a payment yields one ticket through faults', FAULTS_TAG, async ({ world, openPhone }) => {
  const { organization, detailLink, readSoldCount } = await createPaidEvent(world);
  const buyer = await organization.member();
  const link = `${detailLink}/register`;
  const phone = await openPhone(buyer, { link });
  const readRegistrations = () => world.store.find(buildUserRegistrationsQuery({ uid: buyer.uid }));

  await test.step('a hold whose response was lost resumes after a restart', async () => {
    await expect(getButton(phone, 'Continue to payment')).toBeEnabled();
    phone.setDroppingResponses(true);
    await getButton(phone, 'Continue to payment').click();
    await expect.poll(readSoldCount).toBe(1);
    await restartAfterLostResponse(phone, link);
    await expectText(phone, 'Your seats are held');
  });

  await test.step('the sheet opens on a slow connection with full storage', async () => {
    await phone.setStorageFull(true);
    phone.setLatency(SLOW_ROUND_TRIP_MS);
    await getButton(phone, 'Pay $40').click();
    await expect(getButton(phone, 'Approve payment')).toBeVisible();
    phone.setLatency(0);
  });

  await test.step('a charge that completes while the phone is offline arrives later', async () => {
    await phone.setOffline(true);
    const [hold] = await readRegistrations();
    await remoteProvider.approve(hold.paymentId);
    await phone.restart({ link });
    await expectText(phone, 'Your seats are held');
    await phone.setOffline(false);
    await expect(phone.page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  });

  expect(await readRegistrations()).toMatchObject([{ status: 'confirmed', amount: 4000 }]);
});

test(
  'a draft typed with full storage survives a restart once there is room',
  FAULTS_TAG,
  async ({ world, openPhone }) => {
    const { staff } = await foundOrganization(world);
    const link = '/events/edit';
    const phone = await openPhone(staff, { link });
    await expect(getTextbox(phone, 'Title')).toBeVisible();

    phone.setHanging(true);
    await phone.setStorageFull(true);
    await getTextbox(phone, 'Title').fill('Autumn Forum');
    await phone.setStorageFull(false);
    await expect.poll(() => readStorage(phone, '/drafts/')).toContain('Autumn Forum');

    await phone.restart({ link });
    await expect(getTextbox(phone, 'Title')).toHaveValue('Autumn Forum');
  },
);
