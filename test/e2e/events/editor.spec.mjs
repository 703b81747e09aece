import { eventLink } from '../../../functions/shared/links.js';
import { buildDraftEventsQuery } from '../../../functions/shared/queries/events.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox, getVisibleText } from '../support/locators.mjs';
import { closeDialog, pickHour } from './steps.mjs';

test(
  'a draft published with a free ticket reaches Upcoming and Recommended',
  { tag: ['@check-2', '@news'] },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    await createEvent(world, organization, {
      title: 'Zoning clinic',
      tags: ['Housing'],
      draft: true,
      ticketTypes: [],
    });
    const [{ page: staffPage }, { page: memberPage }] = await Promise.all([
      openPhone(organization.staff, { link: '/events' }),
      openPhone(await organization.member({ interests: ['housing'] }), { link: '/events' }),
    ]);
    await expect(getHeading(memberPage, 'Events')).toBeVisible();
    await expect(memberPage.getByText('No upcoming events yet.').last()).toBeVisible();

    await staffPage.getByRole('tab', { name: 'Drafts' }).click();
    await getButton(staffPage, /Zoning clinic/).click();
    await getButton(staffPage, 'Edit event').click();
    await getButton(staffPage, 'Add a ticket type').click();
    await getTextbox(staffPage, 'Quantity').fill('40');
    await getButton(staffPage, 'Publish').click();
    await getButton(staffPage, 'Publish now').click();

    await expect(getVisibleText(staffPage, '40 left')).toBeVisible();
    await expect(getButton(memberPage, /Zoning clinic.*Harbor Hall/)).toBeVisible();
    await expect(getHeading(memberPage, 'Recommended')).toBeVisible();
    await expect(
      getButton(memberPage, /Zoning clinic.*Because you like Housing.*Free/),
    ).toBeVisible();
  },
);

test(
  'staff create, preview, publish and duplicate an event in another zone',
  { tag: '@news' },
  async ({ world, openPhone }) => {
    const { orgId, staff } = await foundOrganization(world);
    const phone = await openPhone(staff, { link: '/events' });
    const { page } = phone;
    const venueTime = getVisibleText(page, /10:00\sAM–1:00\sPM M[SD]T/);

    await test.step('an end before the start is refused beside the field', async () => {
      await getButton(page, 'New event').click();
      await getTextbox(page, 'Title').fill('Mountain summit');
      await getButton(page, 'Add a ticket type').click();
      await getTextbox(page, 'Price').fill('25');
      await getButton(page, /^Time zone:/).click();
      await page.getByRole('searchbox').fill('Denver');
      await page.getByRole('radio', { name: /^Denver/ }).click();
      await pickHour(page, 'Start time', '10 AM');
      await pickHour(page, 'End time', '9 AM');
      await expect(page.getByText('The end must be after the start.')).toBeVisible();
      await pickHour(page, 'End time', '1 PM');
    });

    await test.step('a second ticket type is added and removed', async () => {
      await getButton(page, 'Add a ticket type').click();
      await getButton(page, 'Remove ticket type 2').click();
      await expect(getTextbox(page, 'Ticket name')).toHaveValue('General admission');
    });

    await test.step('a cover is chosen from the library', async () => {
      await getButton(page, 'Add cover').click();
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, 'Choose from library').click();
      await (await fileChooser).setFiles('test/server/images/photo.jpg');
      await expect(getButton(page, 'Change cover')).toBeVisible();
    });

    await test.step('the preview shows the unsaved values', async () => {
      await getButton(page, 'Preview').click();
      await expect(venueTime).toBeVisible();
      await closeDialog(page, 'Preview');
    });

    await test.step('the form survives a restart, and its draft is published', async () => {
      await phone.restart({ link: '/events/edit' });
      await getButton(page, 'Save draft').click();
      await expect(page.getByText('Only staff can see it.')).toBeVisible();
      await getButton(page, 'Publish').click();
      await getButton(page, 'Publish now').click();
      await expect(getButton(page, 'Register')).toBeVisible();
      await expect(venueTime).toBeVisible();
      await expect(getVisibleText(page, '$25')).toBeVisible();
      await expect(page.locator('img').filter({ visible: true })).not.toHaveCount(0);
    });

    await test.step('a duplicate opens in the editor as a new draft', async () => {
      await getButton(page, 'Manage event').click();
      await getButton(page, 'Duplicate').click();
      await getTextbox(page, 'Title').fill('Valley summit');
      await getButton(page, 'Save draft').click();
      await expect(getHeading(page, 'Valley summit')).toBeVisible();
      await expect(page.getByText('Only staff can see it.')).toBeVisible();
    });

    await test.step('deleting the duplicate leaves the original', async () => {
      await getButton(page, 'Manage event').click();
      await getButton(page, 'Delete draft').click();
      await getButton(page, 'Delete').click();
      await expect(getButton(page, /Mountain summit/)).toBeVisible();
      expect(await world.store.count(buildDraftEventsQuery({ orgId }))).toBe(0);
    });
  },
);

test(
  "staff merge a colleague's edit, then move and cancel the event",
  { tag: '@news' },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const forum = await createEvent(world, organization, { startTime: '10:00', endTime: '12:00' });
    await registerAttendee(world, await organization.member(), forum, { quantity: 3 });
    const { page } = await openPhone(organization.staff, {
      link: eventLink(forum.orgId, forum.eventId),
    });

    await test.step("loading a colleague's change keeps the local edit", async () => {
      await getButton(page, 'Manage event').click();
      await getButton(page, 'Edit event').click();
      await pickHour(page, 'Start time', '2 PM');
      await forum.updateEvent({ title: 'Summer Forum' });
      await getButton(page, 'Load the changes').click();
      await expect(getTextbox(page, 'Title')).toHaveValue('Summer Forum');
      await expect(getButton(page, /^Start time: 2:00/)).toBeVisible();
    });

    await test.step('a quantity below the seats sold is refused beside the field', async () => {
      await getTextbox(page, 'Quantity').fill('2');
      await getButton(page, 'Save changes').click();
      await getButton(page, 'Move event').click();
      await expect(page.getByText('3 seats are already taken')).toBeVisible();
      await expect(getTextbox(page, 'Quantity')).toHaveAttribute('aria-invalid', 'true');
    });

    await test.step('the moved event shows its previous start', async () => {
      await getTextbox(page, 'Quantity').fill('30');
      await getButton(page, 'Save changes').click();
      await getButton(page, 'Move event').click();
      await expect(page.getByText(/^Moved from .*10:00/)).toBeVisible();
    });

    await test.step('the cancelled event shows the reason and no Register button', async () => {
      await getButton(page, 'Manage event').click();
      await getButton(page, 'Cancel event').click();
      await getTextbox(page, 'Reason').fill('The hall is flooded.');
      await getButton(page, 'Cancel event').click();
      await expect(
        page.getByRole('alert').filter({ hasText: 'This event was canceled' }),
      ).toContainText('The hall is flooded.');
      await expect(getButton(page, 'Register')).toBeHidden();
    });
  },
);

test('the exact pin takes a map link only if it has coordinates', async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  await createEvent(world, organization, { title: 'Zoning clinic', draft: true });
  const { page } = await openPhone(organization.staff, { link: '/events' });
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await getButton(page, /Zoning clinic/).click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Set an exact pin').click();

  await getTextbox(page, 'Exact pin').fill('https://maps.example/short');
  await getButton(page, 'Save draft').click();
  await expect(page.getByText("We can't find a pin in that.")).toBeVisible();

  await getTextbox(page, 'Exact pin').fill('https://maps.example/?ll=47.6114,-122.3493');
  await getButton(page, 'Save draft').click();
  await expect
    .poll(() => world.store.find(buildDraftEventsQuery({ orgId: organization.orgId })))
    .toMatchObject([{ lat: 47.6114, lng: -122.3493 }]);
});
