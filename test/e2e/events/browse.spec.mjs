import { DAY, HOUR, dateIn } from '../../../functions/shared/dates.js';
import { EVENT_PAGE_SIZE } from '../../../functions/shared/queries/events.js';
import { writeEvent } from '../../../functions/src/events/eventStore.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getVisibleText } from '../support/locators.mjs';
import { closeDialog } from './steps.mjs';

test(
  'a member filters, searches and reads events until they end',
  { tag: '@news' },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world, { timezone: 'America/Denver' });
    const date = dateIn('America/Denver', Date.now() + 10 * DAY);
    const [member, forum] = await Promise.all([
      organization.member({ interests: ['Housing', 'Transport'] }),
      createEvent(world, organization, {
        title: 'Spring Forum',
        tags: ['Housing', 'Transport'],
        startDate: date,
        startTime: '10:00',
        endDate: date,
        endTime: '12:00',
        ticketTypes: [{ name: 'Student', price: 1999, quantity: 2 }],
      }),
      createEvent(world, organization, { title: 'Zoning clinic', tags: ['Housing'] }),
      createEvent(world, organization, {
        title: 'Tree walk',
        tags: ['Parks'],
        startAt: Date.now() + 30 * DAY,
      }),
    ]);
    const phone = await openPhone(member, { link: '/events', timezone: 'America/New_York' });
    const { page } = phone;
    const eventRows = getButton(page, /Harbor Hall/);

    await test.step('recommendations are ordered by overlap, and the list by date', async () => {
      await expect(eventRows).toContainText(['Zoning clinic', 'Spring Forum', 'Tree walk']);
      await expect(getButton(page, /Because you like/)).toContainText([
        'Spring Forum',
        'Zoning clinic',
      ]);
    });

    await test.step('a tag filters the list', async () => {
      await page.getByRole('radio', { name: 'Parks' }).click();
      await expect(eventRows).toHaveText([/Tree walk/]);
    });

    await test.step('a search result opens the detail, with both times and the tickets', async () => {
      await getButton(page, 'Search events').click();
      await page.getByRole('searchbox').fill('foru');
      await expect(eventRows).toHaveText([/Spring Forum/]);
      await eventRows.click();

      await expect(getVisibleText(page, /10:00\sAM–12:00\sPM M[SD]T/)).toBeVisible();
      await expect(getVisibleText(page, /12:00\sPM–2:00\sPM E[SD]T, your time/)).toBeVisible();
      await expect(getVisibleText(page, '$19.99')).toBeVisible();
      await expect(getVisibleText(page, 'Only 2 left')).toBeVisible();
    });

    await test.step('the venue opens in maps, and the event in the calendar', async () => {
      await getButton(page, 'Open in Maps').click();
      await closeDialog(page);
      expect(JSON.stringify(await phone.recorded('opened'))).toContain('200%20Quay%20Street');

      await getButton(page, 'Add to calendar').click();
      await closeDialog(page, 'Add to calendar');
      expect(await phone.recorded('calendar')).toMatchObject([
        { title: 'Spring Forum', startAt: Number(forum.event.startAt) },
      ]);
    });

    await test.step('offline and past its end, a never-opened event is readable under Past', async () => {
      await phone.setOffline();
      await page.clock.setSystemTime(Number(forum.event.endAt) + HOUR);
      await phone.restart({ link: '/events' });
      await expect(eventRows).toHaveText([/Tree walk/]);

      await page.getByRole('tab', { name: 'Past' }).click();
      await getButton(page, /Zoning clinic/).click();
      await expect(getHeading(page, 'Zoning clinic')).toBeVisible();
      await expect(page.getByText('This event has ended.')).toBeVisible();
    });
  },
);

test(
  'an event beyond the first page is recommended and found by its tag',
  { tag: '@news' },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const { event } = await createEvent(world, organization);
    await createEvent(world, organization, {
      title: 'Tree walk',
      tags: ['Parks'],
      startAt: Date.now() + 30 * DAY,
    });
    await world.store.batch((writer) => {
      for (let index = 1; index < EVENT_PAGE_SIZE; index += 1) {
        writeEvent(writer, { ...event, id: `copy-${index}` }, world.now);
      }
    });
    const { page } = await openPhone(await organization.member({ interests: ['Parks'] }), {
      link: '/events',
    });

    await expect(getHeading(page, 'Recommended')).toBeVisible();
    await page.getByRole('radio', { name: 'Parks' }).click();
    await expect(getButton(page, /Harbor Hall/)).toHaveText([/Tree walk/]);
  },
);
