import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading } from '../support/locators.mjs';

test(
  'a shared link opens the event for a member, on the web and for a guest',
  { tag: ['@check-12', '@news'] },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const { orgId, eventId } = await createEvent(world, organization, {
      title: 'Walking tour',
      openToGuests: true,
    });
    const phone = await openPhone(await organization.member());
    const { page } = phone;

    const url =
      await test.step('the share sheet receives the title and the deep link', async () => {
        await getButton(page, /Walking tour/).click();
        await getButton(page, 'Share').click();
        await expect(page.getByRole('dialog', { name: 'Share' })).toContainText('Walking tour');
        const [{ message }] = await phone.recorded('shared');
        const sharedUrl = message.split('\n').at(-1);
        expect(new URL(sharedUrl).pathname).toBe(`/e/${orgId}/${eventId}`);
        return sharedUrl;
      });

    await test.step('opening the link goes to Event detail', async () => {
      await phone.restart();
      await expect(getHeading(page, 'Latest news')).toBeVisible();
      await phone.openLink(url);
      await expect(getHeading(page, 'Walking tour')).toBeVisible();
    });

    const guestPhone = await openPhone(await world.person({ name: 'Quinn Avery' }));

    const appLink =
      await test.step('the public page describes the event and links to the app', async () => {
        const webPage = await guestPhone.context.newPage();
        await webPage.goto(url);
        await expect(getHeading(webPage, 'Walking tour')).toBeVisible();
        const href = await webPage
          .getByRole('link', { name: 'Open in Lapel' })
          .getAttribute('href');
        await webPage.close();
        return href;
      });

    await test.step('a user with no membership registers as a guest', async () => {
      await guestPhone.openLink(appLink);
      await expect(guestPhone.page.getByText('Hosted by Harbor Planners')).toBeVisible();
      await expect(getButton(guestPhone.page, 'Event room')).toBeHidden();
      await getButton(guestPhone.page, 'Register').click();
      await getButton(guestPhone.page, 'Confirm registration').click();
      await expect(
        guestPhone.page.getByRole('img', { name: /QR/, includeHidden: true }),
      ).toBeVisible();
    });
  },
);
