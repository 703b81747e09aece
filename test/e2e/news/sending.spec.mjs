import { postLink } from '../../../functions/shared/links.js';
import { getPostsPath } from '../../../functions/shared/paths/news.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { createPost } from '../../server/post.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox } from '../support/locators.mjs';
import { fillPost, getPostButton } from './steps.mjs';

const tag = '@news';

test("staff address one event's registrants", { tag }, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  const { orgId, staff, member } = organization;
  const forum = await createEvent(world, organization, {
    title: 'Spring Forum',
    openToGuests: true,
  });
  const guest = await member({ status: 'guest' });
  await member();
  await registerAttendee(world, guest, forum);
  await createPost(world, organization, { title: 'For members', eventId: forum.eventId });
  const [staffPhone, guestPhone] = await Promise.all([
    openPhone(staff, { link: '/news/compose' }),
    openPhone(guest, { link: `/e/${orgId}/${forum.eventId}/updates` }),
  ]);
  await expect(guestPhone.page.getByText('No updates yet')).toBeVisible();

  await test.step('the head count follows the audience', async () => {
    await fillPost(staffPhone, { title: 'Room change', body: 'We are in Hall B.' });
    await getButton(staffPhone, 'Next').click();
    await getButton(staffPhone, 'Audience: Everyone, 2 people').click();
    await getButton(staffPhone, /^One event's registrants/).click();
    await staffPhone.page.getByRole('radio', { name: /Spring Forum/ }).click();
    await getButton(staffPhone, 'Publish to 1 person').click();
  });

  await test.step('a guest with a ticket reads it, and staff see only a count', async () => {
    await getPostButton(guestPhone, 'Room change', /Unread/).click();
    await expect(getHeading(guestPhone, 'Room change')).toBeVisible();

    const [{ id: postId }] = await world.store.find({
      path: getPostsPath(orgId),
      where: [['title', '==', 'Room change']],
    });
    await expect.poll(() => staff.run('countPostReads', { orgId, postId })).toEqual({ count: 1 });
    await staffPhone.restart({ link: postLink(orgId, postId) });
    await expect(getButton(staffPhone, /^Read by 1 person.*1 notified/)).toBeVisible();
  });
});

test('staff start a newsletter and send it by email', { tag }, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  const { orgId, staff, member } = organization;
  const ada = await member();
  await createEvent(world, organization, { title: 'Spring Forum' });
  await createPost(world, organization, { title: 'New office' });
  const phone = await openPhone(staff, { link: '/news/drafts' });
  const { page } = phone;

  await test.step('the draft holds recent posts and coming events', async () => {
    await getButton(phone, 'New post').click();
    await getButton(phone, /^Start a newsletter/).click();
    await expect(getTextbox(phone, 'Text')).toHaveValue(/### New office/);
    await expect(getButton(phone, 'Remove Spring Forum')).toBeVisible();
  });

  await test.step('a test goes to the writer', async () => {
    await getTextbox(phone, 'Title').fill('Spring issue');
    await getButton(phone, 'Next').click();
    await page.getByRole('switch', { name: 'Also send by email' }).click();
    await getButton(phone, 'Send me a test').click();
    await expect
      .poll(() => world.mail.sentTo(staff.email))
      .toMatchObject([{ subject: '[Test] Spring issue' }]);
  });

  await test.step('staff see the mailing finish', async () => {
    await getButton(phone, 'Publish to 2 people').click();
    await getButton(phone, /^Read by/).click();
    await expect(page.getByText('Finished: 2 of 2 sent')).toBeVisible();
  });

  await test.step('a member gets a push, and unsubscribes from the mail', async () => {
    const pushes = await world.push.sentTo(ada.uid);
    expect(pushes.map(({ payload }) => payload.title)).toContain('Spring issue');

    const [{ text }] = await world.mail.sentTo(ada.email);
    const browserPage = await phone.context.newPage();
    await browserPage.goto(text.match(/Unsubscribe: (\S+)/)[1]);
    await browserPage.getByRole('button', { name: 'Unsubscribe' }).click();
    await expect(browserPage.getByRole('heading', { name: "You're unsubscribed" })).toBeVisible();
    expect(await ada.run('getMailSubscription', { orgId })).toMatchObject({ isSubscribed: false });
  });
});
