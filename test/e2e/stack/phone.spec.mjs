// What every journey takes for granted about the local stack and the phones that it opens.
import { visitorUrl } from '../../../dev/stack/addresses.mjs';
import { joinLink } from '../../../functions/shared/links.js';
import { notify } from '../../../functions/src/notifications/index.js';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, readQr, signInByCode, test } from '../fixtures.mjs';

test('a phone signs in by mailed code, gets pushes and restarts on a bad connection', async ({
  world,
  openPhone,
}) => {
  const { staff } = await foundOrganization(world, { name: 'Harbor Guild' });
  const phone = await openPhone(null);
  const organization = phone.page.getByText('Harbor Guild').first();

  await signInByCode(phone, world, staff.email);
  await expect(organization).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await expect(organization).toBeVisible();
  await expect(phone.page.getByText("You're offline.")).toBeVisible();

  await phone.setOffline(false);
  await phone.page.waitForFunction(() => window.lapelDev.push.registeredUserId());
  const notice = {
    kind: 'post',
    title: 'Doors open at six',
    body: 'See you there.',
    link: '/home',
  };
  await notify(world.ctx, { ...notice, userIds: [staff.uid], cause: `doors-${staff.uid}` });
  await expect.poll(() => world.push.sentTo(staff.uid)).not.toEqual([]);
  const received = () => phone.page.evaluate(() => window.lapelDev.push.received);
  await expect.poll(received).toMatchObject([{ title: notice.title }]);

  phone.setHanging(true);
  await phone.restart();
  await phone.tab('Me');
  await expect(phone.page.getByText(staff.name).last()).toBeVisible();
});

test("a phone's camera films what it is shown, unless permission is denied", async ({
  openPhone,
}) => {
  const film = ({ page }) =>
    page.evaluate(async () => {
      const srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
      const video = Object.assign(document.createElement('video'), { srcObject, muted: true });
      video.style = 'position: fixed; top: 0; width: 100%';
      await document.body.appendChild(video).play();
    });

  const phone = await openPhone(null);
  await film(phone);
  for (const text of ['first code', 'Zoë 李雷']) {
    await phone.showToCamera(text);
    await expect(async () => expect(await readQr(phone.page.locator('video'))).toBe(text)).toPass();
  }

  await expect(film(await openPhone(null, { permissions: [] }))).rejects.toThrow(
    'Permission denied',
  );
});

test('the public origin serves pages at its root', async ({ world, request }) => {
  const { inviteCode } = await foundOrganization(world);
  const response = await request.get(`${visitorUrl('publicOrigin')}${joinLink(inviteCode)}`);
  await expect(response).toBeOK();
  expect(await response.text()).toContain('Open in Lapel');
});
