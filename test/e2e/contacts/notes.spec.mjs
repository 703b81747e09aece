import { getContactLink } from '../../../functions/shared/contacts/connection.js';
import { saveContacts } from '../../server/contact.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getTextbox } from '../support/locators.mjs';
import {
  addNote,
  CONTACTS_TAG,
  editNote,
  getRow,
  MY_CONTACTS_LINK,
  pressButtons,
  saveTag,
  submitSheet,
} from './steps.mjs';

test('a note is drafted, saved, edited and deleted', CONTACTS_TAG, async ({ world, openPhone }) => {
  const owner = await world.person();
  const [contactId] = await saveContacts(world, owner, [{ name: 'Mei Tanaka' }]);
  const link = getContactLink(contactId);
  const phone = await openPhone(owner, { link });
  const { page } = phone;
  const composer = getTextbox(phone, 'Add a note');

  await test.step('text past 2,000 characters is kept but cannot be saved', async () => {
    await composer.fill('x'.repeat(2001));
    await expect(page.getByText('2,001 / 2,000')).toBeVisible();
    await expect(getButton(phone, 'Save note')).toBeDisabled();
  });

  await test.step('the draft survives leaving the screen and a restart', async () => {
    await composer.fill('Send the study');
    await page.getByRole('radio', { name: 'Call' }).click();
    await pressButtons(phone, 'Back');
    await phone.restart({ link });
    await expect(composer).toHaveValue('Send the study');
  });

  await test.step('a failed save keeps the draft', async () => {
    await phone.setStorageFull(true);
    await pressButtons(phone, 'Save note');
    await expect(page.getByText("This phone's storage is full")).toBeVisible();
    await phone.setStorageFull(false);
    await pressButtons(phone, 'Save note');
    await expect(getRow(phone, 'Call Send the study')).toBeVisible();
  });

  await test.step('a dismissed edit can be resumed and saved', async () => {
    await getRow(phone, 'Send the study').click();
    await getTextbox(phone, 'Note').fill('Send the figures');
    await submitSheet(phone, 'Close');
    await getRow(phone, 'Unsaved edit').click();
    await expect(getButton(phone, 'Discard changes')).toBeVisible();
    await submitSheet(phone, 'Save');
    await expect(getRow(phone, 'Send the study')).toBeHidden();
  });

  await test.step('a deleted note can be restored', async () => {
    await getRow(phone, 'Send the figures').click();
    await submitSheet(phone, 'Delete note');
    await expect(page.getByText('No notes yet')).toBeVisible();
    await pressButtons(phone, 'Undo');
    await expect(getRow(phone, 'Call Send the figures')).toBeVisible();
  });
});

test(
  'two devices edit offline, restart and lose no text',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const owner = await world.person();
    const [contactId] = await saveContacts(world, owner, [
      { name: 'Mei Tanaka', notes: [{ text: 'Original note' }] },
    ]);
    const link = getContactLink(contactId);
    const devices = await Promise.all([openPhone(owner, { link }), openPhone(owner, { link })]);
    const [phone, tablet] = devices;

    async function editOffline(device, deviceName) {
      await expect(getRow(device, 'Original note')).toBeVisible();
      await device.setOffline(true);
      await editNote(device, 'Original note', `Edited on the ${deviceName}`);
      await addNote(device, `Added on the ${deviceName}`);
      await pressButtons(device, 'Add a tag');
      await saveTag(device, deviceName);
    }

    await Promise.all([editOffline(phone, 'phone'), editOffline(tablet, 'tablet')]);

    await test.step('unsent notes are searchable after an offline restart', async () => {
      await phone.restart({ link: MY_CONTACTS_LINK });
      await phone.page.getByRole('searchbox').fill('added');
      await expect(phone.page.getByText('1 result')).toBeVisible();
      await getRow(phone, 'Added on the phone').click();
      await expect(getRow(phone, 'Waiting to sync')).toHaveCount(2);
    });

    await test.step('both devices converge on every text and tag', async () => {
      await Promise.all(devices.map((device) => device.setOffline(false)));
      for (const device of devices) {
        for (const deviceName of ['phone', 'tablet']) {
          await expect(getRow(device, `Edited on the ${deviceName}`)).toContainText(
            'Edited on two devices',
          );
          await expect(getRow(device, `Added on the ${deviceName}`)).toBeVisible();
          await expect(getRow(device, 'Edit tags')).toContainText(deviceName);
        }
      }
    });
  },
);
