import { foundOrganization } from '../../server/organization.mjs';
import { expect, readQr, signInByCode, test } from '../fixtures.mjs';

const button = ({ page }, name) => page.getByRole('button', { name, exact: true });
const switcher = (phone, orgName) => button(phone, `${orgName}, switch organization`);

test(
  'an organization is founded, joined by link and by code, and switched',
  { tag: '@organizations' },
  async ({ world, openPhone }) => {
    const nora = await openPhone(await world.person({ name: 'Nora Weiss' }));
    const qrCode = nora.page.getByRole('img', { name: 'Invitation QR code' });

    const link = await test.step('Nora founds one and shares its code', async () => {
      const { page } = nora;
      await button(nora, /^Create an organization/).click();
      await page.getByRole('textbox', { name: 'Organization name' }).fill('River Rowers');
      await expect(button(nora, /^Time zone: Chicago/)).toBeVisible();
      await button(nora, /^Currency/).click();
      await page.getByRole('radio', { name: /Australian Dollar/ }).click();
      await button(nora, 'Create organization').click();

      await button(nora, 'Share invitation').click();
      await page
        .getByRole('dialog', { name: 'Share' })
        .getByRole('button', { name: 'Close' })
        .click();
      const url = await readQr(qrCode);
      await expect(page.getByText(url.slice(-6), { exact: true })).toBeVisible();
      expect((await nora.recorded('shared'))[0].message).toContain(url);
      return url;
    });

    const mei = await openPhone(null, { link: new URL(link).pathname });

    await test.step('the link waits for Mei to sign in, and asks before joining', async () => {
      await signInByCode(mei, world, `mei-${link.slice(-6)}@lapel.example`);
      await mei.page.getByRole('textbox', { name: 'Name' }).fill('Mei Tanaka');
      await mei.page.getByRole('textbox', { name: 'Interests' }).fill('Rowing');
      await button(mei, 'Save profile').click();

      await expect(mei.page.getByRole('heading', { name: 'River Rowers' })).toBeVisible();
      await button(mei, 'Join').click();
      await expect(switcher(mei, 'River Rowers')).toBeVisible();
    });

    await test.step('a replaced code is refused, and a typed one joins another', async () => {
      await button(nora, 'New code').click();
      await button(nora, 'Replace code').click();
      await expect(nora.page.getByText(link.slice(-6), { exact: true })).toBeHidden();

      const field = mei.page.getByRole('textbox', { name: 'Join by code' });
      await switcher(mei, 'River Rowers').click();
      await field.fill(link);
      await field.press('Enter');
      await expect(mei.page.getByText("That code doesn't match an organization.")).toBeVisible();

      const { inviteCode } = await foundOrganization(world, { name: 'Harbor Planners' });
      await field.fill(inviteCode.toLowerCase());
      await button(mei, 'Join').click();
      await expect(switcher(mei, 'Harbor Planners')).toBeVisible();
    });

    await test.step('the choice outlasts a restart, and switching works offline', async () => {
      await mei.restart();
      await switcher(mei, 'Harbor Planners').click();
      await mei.setOffline();
      await mei.page.getByRole('radio', { name: /River Rowers/ }).click();
      await expect(switcher(mei, 'River Rowers')).toBeVisible();
    });
  },
);
