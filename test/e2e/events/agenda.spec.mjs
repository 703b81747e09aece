import { HOUR } from '../../../functions/shared/dates.js';
import { eventLink } from '../../../functions/shared/links.js';
import { buildEventStarsQuery } from '../../../functions/shared/queries/agenda.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox, getVisibleText } from '../support/locators.mjs';
import { SLIDES_HEADING, serveSlides } from './slides.mjs';

test(
  'staff build an agenda that can be starred and read offline',
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const { orgId, eventId, event } = await createEvent(world, organization, {
      startTime: '09:00',
      endTime: '17:00',
    });
    const phone = await openPhone(organization.staff, { link: `/events/edit?eventId=${eventId}` });
    const { page } = phone;
    const agendaLink = `${eventLink(orgId, eventId)}/agenda`;
    await serveSlides(page);

    await test.step('sessions are added from the editor, one with a new speaker', async () => {
      await getButton(page, /^Sessions/).click();
      await getButton(page, 'New session').click();
      await getTextbox(page, 'Title').fill('Keynote');
      await getTextbox(page, 'Room').fill('Main hall');
      await getTextbox(page, 'Presentation link').fill('slides.example/keynote');
      await getButton(page, 'New speaker').click();
      await getTextbox(page, 'Name').fill('Imani Carter');
      await getTextbox(page, 'Biography').fill('She started as a bus driver.');
      await getButton(page, 'Save speaker').click();
      await getButton(page, 'Save session').click();
      await expect(getButton(page, /^Keynote/)).toContainText('Main hall · Imani Carter');

      await getButton(page, 'New session').click();
      await getTextbox(page, 'Title').fill('Coffee');
      await getButton(page, 'Save session').click();
      await expect(getButton(page, 'Coffee')).toBeVisible();
      await expect(getVisibleText(page, /^\d+:00\sAM$/)).toHaveText([/^9/, /^10/, /^10/, /^11/]);
    });

    await test.step('the presentation opens in the app', async () => {
      await getButton(page, 'Presentation for Keynote').click();
      await expect(
        page.frameLocator('iframe[title="Keynote"]').getByText(SLIDES_HEADING),
      ).toBeVisible();
      await getButton(page, 'Back').click();
    });

    await test.step('a starred session is the only one in My agenda, and is synced', async () => {
      await page.getByRole('checkbox', { name: 'Star Keynote' }).click();
      await page.getByRole('tab', { name: 'My agenda' }).click();
      await expect(getButton(page, /^(Keynote|Coffee)/)).toHaveText([/^Keynote/]);
      const starsQuery = buildEventStarsQuery({ uid: organization.staff.uid, eventId });
      await expect.poll(() => world.store.count(starsQuery)).toBe(1);
    });

    await test.step('a session is deleted from its editor', async () => {
      await page.getByRole('tab', { name: 'All sessions' }).click();
      await getButton(page, 'Coffee').click();
      await getButton(page, 'Edit session').click();
      await getButton(page, 'Delete session').click();
      await getButton(page, 'Delete').click();
      await expect(getButton(page, /^(Keynote|Coffee)/)).toHaveText([/^Keynote/]);
    });

    await test.step('offline during the keynote, it is marked Now and leads to its speaker', async () => {
      await phone.setOffline();
      await page.clock.setSystemTime(Number(event.startAt) + HOUR / 2);
      await phone.restart({ link: agendaLink });
      await expect(page.getByText('Now', { exact: true })).toHaveCount(1);

      await getButton(page, /^Keynote/).click();
      await getButton(page, /Imani Carter/).click();
      await expect(getHeading(page, 'Imani Carter')).toBeVisible();
      await expect(page.getByText('She started as a bus driver.')).toBeVisible();
      await expect(page.getByRole('checkbox', { name: 'Star Keynote' })).toBeChecked();
    });
  },
);
