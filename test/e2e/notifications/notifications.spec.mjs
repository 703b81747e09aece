import { preferencesPath } from '../../../functions/shared/paths/core.js';
import { notify } from '../../../functions/src/notifications/index.js';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';

const button = ({ page }, name) => page.getByRole('button', { name, exact: true });
const bell = (phone) => button(phone, /^Notifications(, \d+ unread)?$/);
const banner = ({ page }) => page.getByRole('status', { name: 'New notification' });
const registeredUser = ({ page }) => page.evaluate(() => window.lapelDev.push.registeredUserId());
const pushedTitles = ({ page }) =>
  page.evaluate(() => window.lapelDev.push.received.map(({ title }) => title));

test(
  'a member is told by push, banner and bell, as they choose',
  { tag: '@notifications' },
  async ({ world, openPhone }) => {
    const ada = await world.person({ name: 'Ada Okafor' });
    const planners = await foundOrganization(world, { name: 'Harbor Planners', founder: ada });
    const rowers = await foundOrganization(world, { name: 'River Rowers', founder: ada });
    const tell = (title, fields) =>
      notify(world.ctx, {
        userIds: [ada.uid],
        cause: `${ada.uid}/${title}`,
        kind: 'post',
        link: '/home',
        title,
        ...fields,
      });
    const preferences = () => world.store.get(preferencesPath(ada.uid));

    const phone = await openPhone(ada, { timezone: 'Pacific/Auckland' });
    const { page } = phone;
    await expect.poll(() => registeredUser(phone)).toBe(ada.uid);
    await expect.poll(preferences).toMatchObject({ timezone: 'Pacific/Auckland' });

    await test.step("a banner opens its link, in the link's organization", async () => {
      await Promise.all([
        banner(phone).getByRole('button', { name: 'Regatta on Sunday' }).click(),
        tell('Regatta on Sunday', { orgId: rowers.orgId }),
      ]);
      await expect(page.getByText('River Rowers').first()).toBeVisible();
      await expect(bell(phone)).not.toContainText(/\d/);
    });

    await test.step('so does a tapped push, which clears its badge', async () => {
      await tell('Zoning workshop', { orgId: planners.orgId });
      await expect(bell(phone)).toContainText('1');
      await expect
        .poll(() => pushedTitles(phone))
        .toEqual(['Regatta on Sunday', 'Zoning workshop']);
      await page.evaluate(() => window.lapelDev.push.tap());
      await expect(page.getByText('Harbor Planners').first()).toBeVisible();
      await expect(bell(phone)).not.toContainText(/\d/);
    });

    await test.step('with permission denied and news muted, a reminder still gets its badge', async () => {
      await page.evaluate(() => window.lapelDev.push.setPermission('denied'));
      await phone.restart({ link: '/notifications/settings' });
      await expect(page.getByText('Push notifications are off')).toBeVisible();
      await page.getByRole('switch', { name: 'News' }).click();
      await expect.poll(preferences).toMatchObject({ mutedKinds: ['post'] });
      await button(phone, 'Back').click();

      await tell('Minutes of the board');
      await tell('Starts in an hour', { kind: 'event' });
      await expect(bell(phone)).toContainText('1');
      const sent = (await world.push.sentTo(ada.uid)).map(({ payload }) => payload.title);
      expect(sent).toEqual(['Regatta on Sunday', 'Zoning workshop', 'Starts in an hour']);
    });

    await test.step('what is read on one phone is read on the other', async () => {
      const other = await openPhone(ada);
      await bell(other).click();
      await expect(button(other, /^Unread, Starts in an hour/)).toBeVisible();
      await expect(button(other, /^Minutes of the board/)).toBeVisible();
      await expect(button(other, /^Zoning workshop/)).toBeVisible();
      await button(other, 'Mark all as read').click();
      await expect(bell(phone)).not.toContainText(/\d/);

      await expect.poll(() => registeredUser(other)).toBe(ada.uid);
      await other.openLink('/me');
      await button(other, 'Sign out').click();
      await other.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await expect.poll(() => registeredUser(other)).toBeNull();
    });
  },
);
