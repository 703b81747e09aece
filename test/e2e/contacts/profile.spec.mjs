import { getContactLink } from '../../../functions/shared/contacts/connection.js';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading, getTextbox } from '../support/locators.mjs';
import {
  CONTACTS_TAG,
  getRow,
  MY_CONTACTS_LINK,
  pressButtons,
  saveTag,
  submitSheet,
} from './steps.mjs';

test('a member is viewed, saved and organized', CONTACTS_TAG, async ({ world, openPhone }) => {
  const organization = await foundOrganization(world);
  const { eventId } = await createEvent(world, organization, { title: 'Cities Forward' });
  const viewer = await organization.member({ eventIds: [eventId] });
  const mei = await organization.member({
    name: 'Mei Tanaka',
    bio: 'I make maps.',
    eventIds: [eventId],
  });
  const phone = await openPhone(viewer, { link: getContactLink(mei.uid) });
  const readConnection = () => world.store.get(getConnectionPath(viewer.uid, mei.uid));

  await test.step('the unsaved profile shows the bio and shared events', async () => {
    await expect(phone.page.getByText('I make maps.')).toBeVisible();
    await expect(getRow(phone, "Cities Forward You're both going")).toBeVisible();
    await expect(getButton(phone, 'Message')).toBeVisible();
  });

  await test.step('saving adds the stage, tags and favorite', async () => {
    await pressButtons(phone, 'Save to contacts', 'Add to favorites');
    await phone.page.getByRole('radio', { name: 'Engaged' }).click();
    await pressButtons(phone, 'Add a tag', 'Add mentor');
    await saveTag(phone, 'gis');
    await expect.poll(readConnection).toMatchObject({
      contactUserId: mei.uid,
      stage: 'engaged',
      favorite: true,
      tags: ['mentor', 'gis'],
    });
  });

  await test.step('a renamed tag changes on the profile', async () => {
    await phone.openLink('/contacts/tags');
    await pressButtons(phone, 'Rename gis');
    await getTextbox(phone, 'Tag name').fill('Mapping');
    await submitSheet(phone, 'Rename everywhere');
    await pressButtons(phone, 'Back');
    await expect(getButton(phone, 'Edit tags: mentor, Mapping, + Tag')).toBeVisible();
  });
});

test(
  'a person without the app is added by hand and reached',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const phone = await openPhone(await world.person(), { link: MY_CONTACTS_LINK });
    const { page } = phone;

    await test.step('the form validates its fields and saves a first note', async () => {
      await pressButtons(phone, 'Add a contact', 'Add by hand');
      await getTextbox(phone, 'Name').fill('Grace Obi');
      await getTextbox(phone, 'Phone').fill('(202) 555-0100');
      await pressButtons(phone, 'Add another phone');
      await getTextbox(phone, 'Phone 2').fill('(202) 555-0134');
      await getTextbox(phone, 'Email').fill('grace@');
      await getTextbox(phone, 'Where you met').fill('School fair');
      await getTextbox(phone, 'Note').fill('Wants a second crossing');
      await pressButtons(phone, 'Save contact');
      await expect(page.getByText('Enter a valid email address.')).toBeVisible();

      await getTextbox(phone, 'Email').fill('grace@school.example');
      await pressButtons(phone, 'Save contact');
      await expect(getHeading(phone, 'Grace Obi')).toBeVisible();
      await expect(page.getByText('Met at School fair')).toBeVisible();
      await expect(getRow(phone, 'Wants a second crossing')).toBeVisible();
    });

    await test.step('editing removes one number', async () => {
      await pressButtons(phone, 'Edit details', 'Remove Phone', 'Save contact');
      await expect(getButton(phone, '(202) 555-0134 Phone')).toBeVisible();
      await expect(getButton(phone, '(202) 555-0100 Phone')).toBeHidden();
    });

    await test.step('actions pass the details, without notes, to the system', async () => {
      for (const buttonName of ['Call', 'Email', 'Save to phone']) {
        await pressButtons(phone, buttonName);
        await submitSheet(phone, 'Close');
      }
      await pressButtons(phone, 'More options', 'Share as vCard');
      await expect(page.getByText('Grace Obi.vcf')).toBeVisible();

      const [vCardFile] = await phone.recorded('shared');
      expect(vCardFile.text).toContain('FN:Grace Obi');
      expect(vCardFile.text).not.toContain('crossing');
      expect(await phone.recorded('opened')).toEqual([
        'tel:2025550134',
        'mailto:grace@school.example',
      ]);
      expect(await phone.recorded('savedContacts')).toMatchObject([
        { name: 'Grace Obi', emails: ['grace@school.example'] },
      ]);
    });
  },
);
