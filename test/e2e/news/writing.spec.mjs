import { timeIn } from '../../../functions/shared/dates.js';
import { getPostsPath } from '../../../functions/shared/paths/news.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { buildEdit, createPost } from '../../server/post.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox, getVisibleText } from '../support/locators.mjs';
import {
  choosePhoto,
  expectDraftSaved,
  fillPost,
  getPostButton,
  waitForStoredKey,
} from './steps.mjs';

const tag = '@news';

const findPosts = (world, orgId) => world.store.find({ path: getPostsPath(orgId) });

async function chooseManageAction(phone, name) {
  await getButton(phone, 'Manage post').click();
  await getButton(phone, name).click();
}

test(
  "a member's Home follows staff's announcement",
  { tag: [tag, '@check-11'] },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    await createPost(world, organization, { title: 'Earlier post' });
    const [memberPhone, staffPhone] = await Promise.all([
      openPhone(await organization.member()),
      openPhone(organization.staff, { link: '/news' }),
    ]);
    const homeRows = getButton(memberPhone, /, Announcement, /);
    await expect(homeRows).toHaveText([/Earlier post/]);

    await test.step('a published post appears at the top', async () => {
      await getButton(staffPhone, 'New post').click();
      await getButton(staffPhone, /^Write a post/).click();
      await fillPost(staffPhone, { title: 'Doors at six', body: 'Use the east entrance.' });
      await getButton(staffPhone, 'Next').click();
      await getButton(staffPhone, 'Publish to 2 people').click();
      await expect(homeRows).toHaveText([/Doors at six/, /Earlier post/]);
    });

    await test.step('it can be pinned', async () => {
      await chooseManageAction(staffPhone, 'Pin to top');
      await expect(getPostButton(memberPhone, 'Doors at six', /Pinned/)).toBeVisible();
    });

    await test.step('an edit is marked', async () => {
      await chooseManageAction(staffPhone, 'Edit');
      await getTextbox(staffPhone, 'Title').fill('Doors at seven');
      await getButton(staffPhone, 'Next').click();
      await getButton(staffPhone, 'Save changes').click();
      await expect(getVisibleText(staffPhone, /· Edited /)).toBeVisible();
      await expect(homeRows).toHaveText([/Doors at seven/, /Earlier post/]);
    });

    await test.step('a withdrawn post disappears', async () => {
      await chooseManageAction(staffPhone, 'Withdraw');
      const dialog = staffPhone.page.getByRole('dialog', { name: 'Withdraw this post?' });
      await dialog.getByRole('button', { name: 'Withdraw' }).click();
      await expect(homeRows).toHaveText([/Earlier post/]);
    });

    await test.step('a duplicate opens as a draft', async () => {
      await getPostButton(staffPhone, 'Earlier post').click();
      await chooseManageAction(staffPhone, 'Duplicate');
      await expect(getHeading(staffPhone, 'Draft')).toBeVisible();
      await expect(getTextbox(staffPhone, 'Title')).toHaveValue('Earlier post');
    });
  },
);

test('staff format, preview and schedule a post', { tag }, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world, { timezone: 'Asia/Tokyo' });
  await createEvent(world, organization, { title: 'Spring Forum' });
  const phone = await openPhone(organization.staff, { link: '/news/compose' });
  const { page } = phone;

  await test.step('the toolbar writes the Markdown', async () => {
    await getTextbox(phone, 'Title').fill('What to bring');
    await getButton(phone, 'Heading').click();
    await page.keyboard.type('Kit\n');
    await getButton(phone, 'Bulleted list').click();
    await page.keyboard.type('Boots\nWater');
    await getButton(phone, 'Bold').click();
    await expect(getTextbox(phone, 'Text')).toHaveValue('## Kit\n- Boots\n- **Water**');
  });

  await test.step('Undo restores a removed event card', async () => {
    await getButton(phone, 'Add event card').click();
    await page.getByRole('radio', { name: /Spring Forum/ }).click();
    await getButton(phone, 'Remove Spring Forum').click();
    await getButton(phone, 'Undo').click();
    await expect(getButton(phone, 'Remove Spring Forum')).toBeVisible();
  });

  await test.step('the preview renders text, pictures and tables', async () => {
    await choosePhoto(phone, 'Add cover');
    await choosePhoto(phone, 'Add picture');
    await getTextbox(phone, 'Caption').fill('The route');
    await getButton(phone, 'Add table').click();
    await getTextbox(phone, 'Row 1, column 1').fill('Stop');
    await getButton(phone, 'Preview').click();

    await expect(getHeading(phone, 'Kit')).toBeVisible();
    await expect(getButton(phone, 'Enlarge: The route')).toBeVisible();
    await expect(page.getByRole('columnheader', { name: 'Stop' })).toBeVisible();
  });

  await test.step("the schedule is in the organization's time zone", async () => {
    await getButton(phone, 'Next').click();
    await page.getByRole('tab', { name: 'Schedule' }).click();
    await getButton(phone, 'Schedule for 1 person').click();
    await expect(page.getByText(/^Scheduled for .*9:00.AM JST/)).toBeVisible();

    const [post] = await findPosts(world, organization.orgId);
    expect(post).toMatchObject({ status: 'scheduled', coverUrl: expect.any(String) });
    expect(timeIn('Asia/Tokyo', post.scheduledAt)).toBe('09:00');
  });
});

test(
  "a draft written offline never overwrites a colleague's edit",
  { tag },
  async ({ world, openPhone }) => {
    const organization = await foundOrganization(world);
    const colleague = await organization.member({ role: 'staff', name: 'Tomás Reyes' });
    const draft = await createPost(world, organization, { draft: true });
    const link = `/news/compose?postId=${draft.postId}`;
    const phone = await openPhone(organization.staff, { link });
    await expectDraftSaved(phone);
    await waitForStoredKey(phone, draft.postId);

    await phone.setOffline(true);
    await getTextbox(phone, 'Text').fill('Written on the train.');
    await waitForStoredKey(phone, '/outbox/');
    await phone.restart({ link });
    await expect(getTextbox(phone, 'Text')).toHaveValue('Written on the train.');

    await colleague.run(
      'savePostDraft',
      buildEdit({ ...draft.ids, baseRevision: 1, body: 'Written at the office.' }),
    );
    await phone.setOffline(false);
    await getButton(phone, 'Compare').click();
    await expect(phone.page.getByRole('dialog')).toContainText(
      /Tomás Reyes.*Written at the office\./s,
    );

    await getButton(phone, 'Keep both').click();
    await expect(getTextbox(phone, 'Text')).toHaveValue('Written at the office.');
    const listBodies = async () =>
      (await findPosts(world, draft.orgId)).map(({ body }) => body).sort();
    await expect.poll(listBodies).toEqual(['Written at the office.', 'Written on the train.']);
  },
);
