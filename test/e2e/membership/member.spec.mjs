import { addMonths } from '../../../functions/shared/dates.js';
import { userPath } from '../../../functions/shared/paths/core.js';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, readQr, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import { formatScreenDate, getMembershipCard } from './steps.mjs';

test(
  'the card renders offline, and staff verify it',
  { tag: '@membership' },
  async ({ world, openPhone }) => {
    const org = await foundOrganization(world);
    const tier = await org.addTier({ benefits: 'A vote in elections' });
    const mei = await org.member({ name: 'Mei Tanaka', tierId: tier.id });
    const phone = await openPhone(mei, { link: '/membership' });
    const { page } = phone;
    await expect(page.getByText('A vote in elections')).toBeVisible();

    const code = await test.step('the card survives an offline restart', async () => {
      await phone.setOffline(true);
      await phone.restart({ link: '/membership' });
      await expect(getMembershipCard(phone)).toContainText(/Professional.*Mei Tanaka.*00002/);
      await getButton(phone, 'Enlarge the QR code').click();
      const qrContent = await readQr(page.getByRole('img', { name: 'Large membership QR code' }));
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      return qrContent;
    });

    await test.step('the reminder switch syncs on reconnection', async () => {
      await page.getByRole('switch', { name: 'Renewal reminders' }).click();
      await expect(page.getByRole('switch', { name: 'Renewal reminders' })).not.toBeChecked();
      await phone.setOffline(false);
      await expect.poll(() => org.membershipOf(mei)).toMatchObject({ autoReminder: false });
    });

    await test.step('staff scan the QR code', async () => {
      const scanner = await openPhone(org.staff, { link: '/verify-member' });
      await scanner.showToCamera(code);
      await expect(scanner.page.getByRole('alert')).toContainText(/Active member.*Mei Tanaka/);
    });

    await test.step('the member leaves', async () => {
      await getButton(phone, 'Leave Harbor Planners').click();
      await getButton(phone, 'Leave').click();
      await expect(page.getByRole('heading', { name: 'Find your organization' })).toBeVisible();
    });
  },
);

test(
  'a renewal in grace extends from the old expiry date',
  { tag: ['@membership', '@check-10'] },
  async ({ world, openPhone }) => {
    const org = await foundOrganization(world);
    const tier = await org.addTier();
    const colm = await org.member({ name: 'Colm Byrne', status: 'grace', tierId: tier.id });
    const { expiryDate: previousExpiryDate } = await org.membershipOf(colm);
    const expectedExpiryDate = addMonths(previousExpiryDate, 12);
    const phone = await openPhone(colm);
    const { page } = phone;
    const card = getMembershipCard(phone);

    await test.step('the card shows grace, and the new expiry date precedes payment', async () => {
      await phone.tab('Membership');
      await expect(card).toContainText('Grace period · 20 days left to renew');
      await getButton(phone, 'Renew · $95 a year').click();
      await expect(
        page.getByText(formatScreenDate(expectedExpiryDate), { exact: true }),
      ).toBeVisible();
    });

    await test.step('a refused payment changes nothing', async () => {
      await getButton(phone, 'Pay $95').click();
      await getButton(phone, 'Refuse payment').click();
      await expect(page.getByText("Payment didn't go through; try again.")).toBeVisible();
      expect(await org.membershipOf(colm)).toMatchObject({ expiryDate: previousExpiryDate });
    });

    await test.step('an approved payment adds 12 months', async () => {
      await getButton(phone, 'Pay $95').click();
      await getButton(phone, 'Approve payment').click();
      await expect(card).toContainText(formatScreenDate(expectedExpiryDate));
      await expect(card).not.toContainText('Grace period');
      expect(await org.membershipOf(colm)).toMatchObject({
        status: 'active',
        expiryDate: expectedExpiryDate,
      });
    });

    await test.step('the receipt is listed', async () => {
      await getButton(phone, 'Receipts').click();
      await expect(page.getByText('Professional membership, 12 months')).toBeVisible();
    });
  },
);

test(
  'the directory is filtered, searched and updated live',
  { tag: '@membership' },
  async ({ world, openPhone }) => {
    const org = await foundOrganization(world);
    const ada = await org.member({ name: 'Ada Okafor', interests: ['Cycling', 'Housing'] });
    await org.member({ name: 'Álvaro Núñez', company: 'Metro Transit', interests: ['Cycling'] });
    const bea = await org.member({ name: 'Bea Lindqvist', interests: ['Housing'] });
    const phone = await openPhone(ada, { link: '/community?pane=directory' });
    const { page } = phone;
    const alvaroRow = getButton(phone, /^Álvaro Núñez/);
    const beaRow = getButton(phone, /^Bea Lindqvist/);
    await expect(alvaroRow).toContainText('In common: Cycling');

    await test.step('an interest chip filters the list', async () => {
      await page.getByRole('radio', { name: 'Housing' }).click();
      await expect(alvaroRow).toBeHidden();
      await expect(beaRow).toBeVisible();
    });

    await test.step('a member who hides is removed from the open list', async () => {
      await world.store.update(userPath(bea.uid), { directoryVisible: false });
      await expect(beaRow).toBeHidden();
    });

    await test.step('search ignores accents and word order, and opens the profile', async () => {
      await page.getByRole('radio', { name: 'All', exact: true }).click();
      await expect(getButton(phone, /^Nora Weiss/)).toBeVisible();
      await page.getByRole('searchbox').fill('metro nunez');
      await expect(getButton(phone, /^Nora Weiss/)).toBeHidden();
      await alvaroRow.click();
      await expect(getButton(phone, 'Save to contacts')).toBeVisible();
    });
  },
);
