import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { postLink } from '../../../functions/shared/links.js';
import { getReaderStatePath } from '../../../functions/shared/paths/news.js';
import { createEvent } from '../../server/event.mjs';
import { upload } from '../../server/images/pictures.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { createPost, seedPosts } from '../../server/post.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getVisibleText } from '../support/locators.mjs';
import { getPostButton, selectFilter, waitForStoredKey } from './steps.mjs';

const tag = '@news';

test('a member browses the feed', { tag }, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  const { orgId, member } = organization;
  const fieldsByNumber = {
    52: { pinned: true },
    55: { type: 'newsletter', body: 'About seawalls.', publishedAt: new Date('2024-05-15T12:00Z') },
  };
  await seedPosts(world, organization, {
    count: 55,
    getFields: (number) => fieldsByNumber[number],
  });
  await createEvent(world, organization, { title: 'Spring Forum' });
  const ada = await member();
  const phone = await openPhone(ada, { link: '/news' });
  const { page } = phone;

  await test.step('an old pinned post and the event rail come first', async () => {
    await expect(getPostButton(phone, 'Post 52', /^Pinned.*Unread/)).toBeInViewport();
    await expect(getHeading(phone, 'Coming up')).toBeInViewport();
  });

  await test.step('scrolling loads the second page', async () => {
    await page.mouse.move(195, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(getPostButton(phone, 'Post 55')).toBeInViewport({ ratio: 1, timeout: 250 });
    }).toPass({ intervals: [50] });
  });

  await test.step('a new post shows a pill and does not move the list', async () => {
    const lastCard = getPostButton(phone, 'Post 55');
    // Hovering waits for the scroll to stop.
    await lastCard.hover();
    const previousBox = await lastCard.boundingBox();
    await createPost(world, organization, { title: 'Just in' });
    await expect(getButton(phone, 'Show 1 new post')).toBeVisible();
    expect(await lastCard.boundingBox()).toEqual(previousBox);

    await getButton(phone, 'Show 1 new post').click();
    await expect(getPostButton(phone, 'Just in', /Unread/)).toBeInViewport();
  });

  await test.step('newsletters are grouped by month', async () => {
    await selectFilter(phone, 'Newsletters');
    await expect(getHeading(phone, 'May 2024')).toBeVisible();
    await expect(getPostButton(phone, 'Post 1')).toBeHidden();
  });

  await test.step('a post read on another device leaves Unread', async () => {
    await selectFilter(phone, 'Unread');
    await expect(getPostButton(phone, 'Post 1')).toBeVisible();
    await world.store.merge(getReaderStatePath(ada.uid, orgId), { readIds: ['post-1'] });
    await expect(getPostButton(phone, 'Post 1')).toBeHidden();
  });

  await test.step('"Mark all read" empties Unread and reaches the server', async () => {
    await getButton(phone, 'Mark all read').click();
    await expect(page.getByText("You're all caught up")).toBeVisible();
    const readState = () => world.store.get(getReaderStatePath(ada.uid, orgId));
    await expect.poll(readState).toMatchObject({ readCursors: [expect.any(String)] });
  });

  await test.step('search finds the oldest post by its body', async () => {
    await getButton(phone, 'Search news').click();
    await page.getByRole('searchbox').fill('seaw');
    await getPostButton(phone, 'Post 55').click();
    await expect(getHeading(phone, 'Post 55')).toBeVisible();
  });
});

test('a member reads a newsletter', { tag }, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  const { orgId, staff, member } = organization;
  const forum = await createEvent(world, organization, { title: 'Spring Forum' });
  const imagePath = await upload(staff, { use: 'post', orgId });
  const body = [
    '## Three things',
    '- Read [the guide](https://example.org/guide)\n- Skip [the script](javascript:alert(1))',
    '> <b>Raw</b> HTML',
    `[Spring Forum](/e/${orgId}/${forum.eventId})`,
    `![Site plan](${imagePath})`,
    '| Lot | Homes |\n| --- | --- |\n| Corner | 4 |',
  ].join('\n\n');
  const fieldsByNumber = { 1: { type: 'newsletter', body } };
  await seedPosts(world, organization, {
    count: 52,
    getFields: (number) => fieldsByNumber[number],
  });
  const ada = await member();
  await world.store.set(getReaderStatePath(ada.uid, orgId), { savedIds: ['post-52'] });
  const phone = await openPhone(ada);
  const { page } = phone;
  await getPostButton(phone, 'Post 1').click();

  await test.step('Markdown is rendered, and raw HTML stays text', async () => {
    await expect(getHeading(phone, 'Three things')).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveCount(2);
    await expect(page.getByRole('cell', { name: 'Corner' })).toBeVisible();
    await expect(getVisibleText(phone, '<b>Raw</b> HTML')).toBeVisible();
  });

  await test.step('only the https link opens', async () => {
    await expect(page.getByRole('link')).toHaveText(['the guide']);
    await page.getByRole('link').click();
    expect(await phone.recorded('opened')).toEqual(['https://example.org/guide']);
    await page.keyboard.press('Escape');
  });

  await test.step('a picture opens in the viewer', async () => {
    await getButton(phone, 'Enlarge: Site plan').click();
    await page
      .getByRole('dialog', { name: 'Site plan' })
      .getByRole('button', { name: 'Close' })
      .click();
  });

  await test.step('the event card follows a move and a cancellation', async () => {
    const startAt = Number(forum.event.startAt) + DAY;
    await forum.updateEvent({ startAt, endAt: startAt + 3 * HOUR });
    await expect(getButton(phone, /Spring Forum.*Moved from/)).toBeVisible();
    await forum.cancelEvent('Snow');
    await expect(getVisibleText(phone, 'Canceled')).toBeVisible();
  });

  await test.step('offline, saved posts and the 50th open without an earlier visit', async () => {
    await getButton(phone, 'Save post').click();
    await waitForStoredKey(phone, 'posts/post-52');
    await phone.setOffline(true);
    await phone.restart({ link: '/news?filter=saved' });
    await expect(getPostButton(phone, 'Post 1')).toBeVisible();
    await getPostButton(phone, 'Post 52').click();
    await expect(getHeading(phone, 'Post 52')).toBeVisible();

    await phone.openLink(postLink(orgId, 'post-50'));
    await expect(getHeading(phone, 'Post 50')).toBeVisible();
  });
});

test(
  "a shared post's link works on the web and in the app",
  { tag },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const publicPost = await createPost(world, organization, { title: 'Open day', isPublic: true });
    const privatePost = await createPost(world, organization, { title: 'Board ballot' });
    const phone = await openPhone(await world.person(), {
      link: postLink(publicPost.orgId, publicPost.postId),
    });
    const browserPage = await phone.context.newPage();

    await test.step('an outsider reads a public post in the app and shares its page', async () => {
      await expect(getHeading(phone, 'Open day')).toBeVisible();
      await getButton(phone, 'Share').click();
      const [{ title, message }] = await phone.recorded('shared');
      await phone.page.keyboard.press('Escape');

      await browserPage.goto(message.split('\n').at(-1));
      await expect(browserPage.getByRole('heading', { name: title })).toBeVisible();
      await expect(browserPage.locator('meta[property="og:title"]')).toHaveAttribute(
        'content',
        'Open day',
      );
    });

    await test.step('any other post shows nothing on the web or in the app', async () => {
      await browserPage.goto(
        world.settings.publicUrl + postLink(privatePost.orgId, privatePost.postId),
      );
      expect(await browserPage.content()).not.toContain('Board ballot');

      await phone.openLink(
        await browserPage.getByRole('link', { name: 'Open in Lapel' }).getAttribute('href'),
      );
      await expect(phone.page.getByText("This post isn't available")).toBeVisible();
    });
  },
);
