import { HOUR } from '../../../functions/shared/dates.js';
import { eventLink } from '../../../functions/shared/links.js';
import { createCardOwners } from '../../server/card.mjs';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { getExchangeUrl, openContactFromList, pressSheetButton } from '../cards/steps.mjs';
import { expect, test } from '../fixtures.mjs';
import { fillPost, getPostButton } from '../news/steps.mjs';
import { expectText, getButton } from '../support/locators.mjs';

test(
  "a registration reaches My events, Home, a contact's profile and the event's posts",
  { tag: '@tickets' },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const { ada, mei } = await createCardOwners(world);
    await organization.member({ person: ada });
    await organization.member({ person: mei });
    await organization.member({ name: 'Not Registered' });
    const forum = await createEvent(world, organization, { startAt: Number(world.now) - HOUR });
    await createEvent(world, organization, { title: 'Autumn Gala' });
    await registerAttendee(world, mei, forum);

    const link = eventLink(forum.orgId, forum.eventId);
    const [phone, staffPhone] = await Promise.all([
      openPhone(ada, { link }),
      openPhone(organization.staff, { link }),
    ]);

    await test.step('Ada registers', async () => {
      await getButton(phone, 'Register').click();
      await getButton(phone, 'Confirm registration').click();
      await expect(phone.page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
      await getButton(phone, 'Back').click();
      await expect(getButton(phone, 'Event room')).toBeVisible();
      await getButton(phone, 'Back').click();
    });

    await test.step('My events lists only that event', async () => {
      await phone.tab('Events');
      await phone.page.getByRole('tab', { name: 'My events' }).click();
      await expect(getButton(phone, /Spring Forum/).first()).toBeVisible();
      await expect(getButton(phone, /Autumn Gala/)).toHaveCount(0);
    });

    await test.step('Home shows it with its ticket', async () => {
      await phone.tab('Home');
      await expect(getButton(phone, /ticket.*Spring Forum/i)).toBeVisible();
    });

    await test.step("a post to the event's registrants reaches her", async () => {
      await getButton(staffPhone, 'Manage event').click();
      await getButton(staffPhone, 'Post about this event').click();
      await fillPost(staffPhone, { title: 'Room change', body: 'We are in Hall B.' });
      await getButton(staffPhone, 'Next').click();
      await getButton(staffPhone, 'Publish to 2 people').click();
      await expect(getPostButton(phone, 'Room change').first()).toBeVisible();
    });

    await test.step('a contact scanned there has "Met at" and the shared event', async () => {
      await getButton(phone, 'Scan a card').click();
      await phone.showToCamera(getExchangeUrl(mei));
      await expectText(phone, "You have each other's cards");
      await pressSheetButton(phone, 'Close');
      await getButton(phone, 'Back').click();
      await openContactFromList(phone, 'Mei Tanaka');
      await expectText(phone, 'Met at Spring Forum');
      await expect(getButton(phone, /Spring Forum.*You're both going/)).toBeVisible();
    });
  },
);
