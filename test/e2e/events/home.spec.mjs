import { randomUUID } from 'node:crypto';
import { DAY } from '../../../functions/shared/dates.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { createPost } from '../../server/post.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect, signInByCode, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox } from '../support/locators.mjs';

test(
  'a new user signs in, completes the profile, joins by code and sees an empty Home',
  { tag: '@check-1' },
  async ({ world, openPhone }) => {
    const { inviteCode } = await foundOrganization(world, { name: 'River Rowers' });
    const phone = await openPhone(null);
    const { page } = phone;

    await signInByCode(phone, world, `${randomUUID()}@lapel.example`);
    await getTextbox(page, 'Name').fill('Mei Tanaka');
    await getTextbox(page, 'Interests').fill('Rowing');
    await getButton(page, 'Save profile').click();
    await getTextbox(page, 'Join by code').fill(inviteCode);
    await getButton(page, 'Join').click();

    await expect(getButton(page, 'River Rowers, switch organization')).toBeVisible();
    await expect(page.getByText('No upcoming events yet.')).toBeVisible();
  },
);

test(
  'Home fills live, from first steps to news, a ticket and recommendations',
  { tag: ['@news', '@tickets'] },
  async ({ world, openPhone }) => {
    const founder = await world.person({ name: 'Nora Weiss', interests: ['Housing'] });
    const organization = await foundOrganization(world, { founder });
    const phone = await openPhone(founder);
    const { page } = phone;
    const postRows = getButton(page, /Bulletin \d/);

    await test.step('a first step is marked done when a member joins', async () => {
      await expect(getHeading(page, 'First steps')).toBeVisible();
      await organization.member();
      await expect(getButton(page, /^Invite your members/)).toContainText('Done');
    });

    await test.step('the latest 3 posts are listed, newest first', async () => {
      for (const title of ['Bulletin 1', 'Bulletin 2', 'Bulletin 3', 'Bulletin 4']) {
        await createPost(world, organization, { title });
      }
      await expect(postRows).toContainText(['Bulletin 4', 'Bulletin 3', 'Bulletin 2']);
      await expect(postRows).toHaveCount(3);
    });

    await test.step('a matching event is recommended, which completes the first steps', async () => {
      await createEvent(world, organization, { title: 'Zoning clinic', tags: ['Housing'] });
      await expect(getButton(page, /Zoning clinic/)).toContainText('Because you like Housing');
      await expect(getHeading(page, 'First steps')).toBeHidden();
    });

    await test.step('the earliest registered event is the next event', async () => {
      const dinner = await createEvent(world, organization, {
        title: 'Awards dinner',
        startAt: Date.now() + 20 * DAY,
      });
      await registerAttendee(world, founder, dinner);
      await registerAttendee(world, founder, await createEvent(world, organization));
      await expect(getButton(page, /Your next event/)).toContainText('Spring Forum');
    });

    await test.step('after an offline restart, Home and My events lead to the tickets', async () => {
      await phone.setOffline();
      await phone.restart();
      await expect(postRows).toHaveCount(3);
      await expect(getButton(page, 'Ticket for Spring Forum')).toBeVisible();

      await phone.tab('Events');
      await page.getByRole('tab', { name: 'My events' }).click();
      await getButton(page, 'Ticket for Awards dinner').click();
      await expect(page.getByRole('img', { name: /QR/ })).toBeVisible();
    });
  },
);
