import { randomUUID } from 'node:crypto';
import { foundOrganization } from '../../server/organization.mjs';
import { pickFile } from '../contact-files/steps.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';

test(
  'staff import members, whose memberships wait for them to sign in',
  { tag: '@membership' },
  async ({ world, openPhone }) => {
    const org = await foundOrganization(world, { name: 'River Rowers' });
    await org.addTier({ name: 'Professional' });
    const email = `mei-${randomUUID()}@lapel.example`;
    const rows = [
      'Name,Email,Member number,Tier,Expiry',
      `Mei Tanaka,${email},00123,Gold,03/04/2091`,
      'Jo Park,jo at home,00124,Gold,05/05/2091',
    ];

    await test.step('staff answer the date and tier questions, and import', async () => {
      const { page } = await openPhone(org.staff, { link: '/import-members' });
      await pickFile(page, { name: 'members.csv', content: rows.join('\r\n') });
      await expect(getButton(page, 'Choose how to read the dates')).toBeDisabled();
      await page.getByRole('radio', { name: /Day first/ }).click();
      await expect(page.getByText(/^Row 3 \(Jo Park\) was left out/)).toBeVisible();
      await getButton(page, /^Gold, .*: Choose a tier$/).click();
      await page.getByRole('button', { name: /^Professional/ }).click();
      await getButton(page, 'Import 1 member').click();
      await expect(page.getByRole('heading', { name: '1 member imported' })).toBeVisible();

      await page.getByRole('button', { name: /Invited members/ }).click();
      await expect(getButton(page, 'Remove Mei Tanaka')).toBeVisible();
    });

    await test.step('the addressee signs in and accepts', async () => {
      const mei = await world.person({ name: 'Mei Tanaka', email });
      const { page } = await openPhone(mei);
      await getButton(page, 'Accept membership of River Rowers').click();
      await expect(getButton(page, 'River Rowers, switch organization')).toBeVisible();
      expect(await org.membershipOf(mei)).toMatchObject({
        status: 'active',
        memberNumber: '00123',
        tier: 'Professional',
        expiryDate: '2091-04-03',
      });
    });
  },
);
