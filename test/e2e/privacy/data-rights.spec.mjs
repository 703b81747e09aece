import { getThreadLink } from '../../../functions/shared/messages/index.js';
import { otherThan } from '../../server/auth/support.mjs';
import { saveContacts } from '../../server/contact.mjs';
import { openDirectChat, sendMessage } from '../../server/message.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { createMembers, getBubble } from '../messages/steps.mjs';
import { getButton } from '../support/locators.mjs';

async function listStorageKeys({ page }, { uid }) {
  const keys = await page.evaluate(() => window.lapelDev.device.storage.getAllKeys());
  return keys.filter((key) => key.includes(uid));
}

test(
  'the data export is shared as a JSON file',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const ada = await world.person({ name: 'Ada Okafor' });
    await saveContacts(world, ada, [{ name: 'Imani Brooks', notes: [{ text: 'Send the map' }] }]);
    const phone = await openPhone(ada, { link: '/me' });

    await getButton(phone, /^Download my data/).click();
    await getButton(phone, 'Get my file').click();
    await expect.poll(() => phone.recorded('shared')).toHaveLength(1);

    const [file] = await phone.recorded('shared');
    expect(file.name).toMatch(/^Lapel data \d{4}-\d{2}-\d{2}\.json$/);
    expect(JSON.parse(file.text)).toMatchObject({
      auth: { email: ada.email },
      profile: { name: 'Ada Okafor' },
      contacts: { notes: [{ text: 'Send the map' }] },
    });
  },
);

test('an emailed code deletes the account', { tag: '@messages' }, async ({ world, openPhone }) => {
  const { ada, mei } = await createMembers(world);
  const chatId = await openDirectChat(ada, mei);
  await sendMessage(world, ada, chatId, { text: 'Hello from Ada' });
  const [adaPhone, meiPhone] = await Promise.all([
    openPhone(ada, { link: '/me' }),
    openPhone(mei, { link: getThreadLink(chatId) }),
  ]);

  async function submitCode(code) {
    await adaPhone.page.getByRole('textbox', { name: 'Code' }).fill(code);
    await getButton(adaPhone, 'Delete my account for good').click();
  }

  await getButton(adaPhone, /^Delete my account/).click();
  await getButton(adaPhone, 'Email me a code to confirm').click();
  await expect(getButton(adaPhone, 'Delete my account for good')).toBeDisabled();
  const code = await world.mail.latestCode(ada.email);
  await submitCode(otherThan(code));
  await expect(adaPhone.page.getByText("That code isn't right. 4 tries left.")).toBeVisible();
  await submitCode(code);

  await expect(adaPhone.page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(adaPhone, 'Continue with email')).toBeVisible();
  await expect(getBubble(meiPhone, 'Hello from [removed]')).toBeVisible();
  await expect(meiPhone.page.getByText('This account was deleted')).toBeVisible();
});

test(
  'a second phone clears itself when it reconnects',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const ada = await world.person();
    const phone = await openPhone(ada, { link: '/me' });
    await expect(phone.page.getByText(ada.email)).toBeVisible();
    await expect.poll(() => listStorageKeys(phone, ada)).not.toEqual([]);

    await phone.setOffline();
    await ada.run('requestDeletionCode');
    await ada.run('deleteAccount', { code: await world.mail.latestCode(ada.email) });
    await phone.setOffline(false);

    await expect(getButton(phone, 'Continue with email')).toBeVisible();
    await expect.poll(() => listStorageKeys(phone, ada)).toEqual([]);
  },
);

test(
  'the last staff member is sent to the organization',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { staff } = await foundOrganization(world);
    const phone = await openPhone(staff, { link: '/me/delete' });

    await getButton(phone, 'Email me a code to confirm').click();
    await expect(
      phone.page.getByText("You're the only staff member of Harbor Planners"),
    ).toBeVisible();
    await getButton(phone, 'Manage').click();
    await expect(getButton(phone, 'Close organization')).toBeVisible();
  },
);
