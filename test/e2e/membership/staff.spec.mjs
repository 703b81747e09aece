import { addMonths } from '../../../functions/shared/dates.js';
import { orgPath } from '../../../functions/shared/paths/core.js';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getTextbox } from '../support/locators.mjs';
import { formatScreenDate } from './steps.mjs';

test(
  'staff configure and close an organization',
  { tag: '@membership' },
  async ({ world, openPhone }) => {
    const org = await foundOrganization(world);
    const phone = await openPhone(org.staff, { link: '/me' });
    const { page } = phone;
    const fillField = (name, value) => getTextbox(page, name).fill(value);
    await getButton(phone, /^Manage Harbor Planners/).click();

    await test.step('add a tier', async () => {
      await getButton(phone, /^Tiers/).click();
      await getButton(phone, 'New tier').click();
      await fillField('Tier name', 'Student');
      await fillField('Price', '19.99');
      await getButton(phone, 'Save tier').click();
      await expect(getButton(phone, /^Student/)).toContainText('$19.99 a year');
      await getButton(phone, 'Back').click();
    });

    await test.step('require approval and that tier', async () => {
      await getButton(phone, /^How people join/).click();
      await page.getByRole('switch', { name: 'Require approval' }).click();
      await getButton(phone, /^Tier for new members/).click();
      await page.getByRole('radio', { name: /^Student/ }).click();
      await getButton(phone, 'Save settings').click();
      await expect(getButton(phone, /^How people join/)).toContainText('Staff approve each person');
    });

    await test.step('change the name and currency', async () => {
      await getButton(phone, /^Details/).click();
      await fillField('Organization name', 'Bay Planners');
      await getButton(phone, /^Currency/).click();
      await page.getByRole('radio', { name: /Australian Dollar/ }).click();
      await fillField('Price of Student', '30');
      await getButton(phone, 'Save details').click();
      await expect(page.getByText('Details saved.')).toBeVisible();

      const joiner = await world.person();
      expect(await joiner.run('previewInvitation', { code: org.inviteCode })).toMatchObject({
        org: { name: 'Bay Planners', currency: 'AUD' },
        tier: { name: 'Student', price: 3000 },
        awaits: 'approval',
      });
    });

    await test.step('close it', async () => {
      await getButton(phone, 'Close organization').click();
      await fillField('Organization name', 'Bay Planners');
      await getButton(phone, 'Close for good').click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      expect(await world.store.get(orgPath(org.orgId))).toMatchObject({ closed: true });
    });
  },
);

test('staff change and export the roster', { tag: '@membership' }, async ({ world, openPhone }) => {
  const org = await foundOrganization(world);
  const tier = await org.addTier();
  await org.member({ name: 'Zoë Meer', status: 'pending' });
  const colm = await org.member({
    name: 'Colm Byrne',
    status: 'grace',
    tierId: tier.id,
    directoryVisible: false,
  });
  const expectedExpiryDate = addMonths((await org.membershipOf(colm)).expiryDate, 12);
  const phone = await openPhone(org.staff, { link: '/roster' });
  const { page } = phone;

  await test.step('approve an applicant', async () => {
    await page.getByRole('radio', { name: 'Pending 1' }).click();
    await expect(getButton(phone, /^Colm Byrne/)).toBeHidden();
    await getButton(phone, /^Zoë Meer/).click();
    await getButton(phone, 'Approve').click();
    await expect(page.getByText(/^By Nora Weiss/)).toBeVisible();
    await getButton(phone, 'Back').click();
    await page.getByRole('radio', { name: 'Active 2' }).click();
  });

  await test.step('record a cheque for a member hidden from the directory', async () => {
    await page.getByRole('searchbox').fill('byrne');
    await getButton(phone, /^Colm Byrne/).click();
    await getButton(phone, /^Record a payment/).click();
    await page.getByRole('textbox', { name: 'Reference' }).fill('1042');
    await expect(
      page.getByText(`New expiry date: ${formatScreenDate(expectedExpiryDate)}`),
    ).toBeVisible();
    await getButton(phone, 'Record payment').click();
    await expect(page.getByText('$95 received (Check 1042)')).toBeVisible();
  });

  await test.step('change the tier and role', async () => {
    await getButton(phone, 'Change tier or expiry').click();
    await getButton(phone, 'Tier: Professional').click();
    await page.getByRole('radio', { name: /^Member/ }).click();
    await getButton(phone, 'Save changes').click();
    await expect(page.getByText('Tier changed from Professional to Member')).toBeVisible();

    await getButton(phone, 'Make staff').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Make staff' }).click();
    await expect(page.getByText('Made staff')).toBeVisible();
  });

  await test.step('export the active members', async () => {
    await getButton(phone, 'Back').click();
    await getButton(phone, 'Clear search').click();
    await getButton(phone, 'Export CSV').click();
    await expect(page.getByRole('dialog', { name: 'Share' })).toBeVisible();
    const [file] = await phone.recorded('shared');
    expect(file.text).toMatch(
      new RegExp(`Colm Byrne,,.*00003.*,Member,${expectedExpiryDate},Active,Staff`),
    );
  });
});
