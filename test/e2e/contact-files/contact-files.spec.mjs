import { createConnection } from '../../../functions/shared/contacts/connection.js';
import { createNote } from '../../../functions/shared/contacts/note.js';
import { getDuplicateSettingsPath } from '../../../functions/shared/paths/contact-files.js';
import {
  getConnectionPath,
  getConnectionsPath,
  getNotePath,
  getNotesPath,
} from '../../../functions/shared/paths/contacts.js';
import { serverTime } from '../../../functions/src/platform/index.js';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import { pickFile } from './steps.mjs';

const CONTACTS_TAG = { tag: '@contacts' };

/** `contactsById` holds Connection fields and an optional `note` text. */
function seedContacts({ store, now }, { uid }, contactsById) {
  return store.batch((writer) => {
    for (const [id, { note, ...fields }] of Object.entries(contactsById)) {
      const updatedAt = serverTime();
      const connection = createConnection({ ...fields, ownerId: uid, now });
      writer.set(getConnectionPath(uid, id), { ...connection, updatedAt });
      if (!note) continue;
      const record = createNote({ contact: { id, ...fields }, text: note, now });
      writer.set(getNotePath(uid, `note-${id}`), { ...record, updatedAt });
    }
  });
}

async function listStoredValues({ store }, path, field) {
  const records = await store.find({ path });
  return records
    .filter(({ deleted }) => !deleted)
    .map((record) => record[field])
    .sort();
}

test(
  'chosen people are added from the address book',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const ada = await world.person();
    await seedContacts(world, ada, { dee: { name: 'Dee', phones: ['+1 202 555 0188'] } });
    const { page } = await openPhone(ada, { link: '/contacts/from-phone' });
    const listNames = () => listStoredValues(world, getConnectionsPath(ada.uid), 'name');

    await test.step('a denied permission is explained', async () => {
      await expect(getButton(page, 'Choose contacts')).toBeVisible();
      await page.evaluate(() => (window.lapelDev.denied = ['contacts']));
      await getButton(page, 'Choose contacts').click();
      await expect(getButton(page, 'Open Settings')).toBeVisible();
      await page.evaluate(() => (window.lapelDev.denied = []));
    });

    await test.step('only the selected people are saved', async () => {
      await getButton(page, 'Choose contacts').click();
      await page.getByRole('checkbox', { name: /Harbor Print Shop/ }).click();
      await expect(page.getByRole('checkbox', { name: /Dee/ })).toHaveCount(0);
      await page.getByRole('searchbox').fill('akesson');
      await expect(page.getByRole('checkbox')).toHaveCount(1);
      await getButton(page, 'Select all').click();
      await getButton(page, 'Add 2 contacts').click();
      await expect.poll(listNames).toEqual(['Björn Åkesson', 'Dee', 'Harbor Print Shop']);
    });

    await test.step('the import can be undone', async () => {
      await page.getByRole('button', { name: 'Undo this import' }).click();
      await getButton(page, 'Undo import').click();
      await expect.poll(listNames).toEqual(['Dee']);
    });
  },
);

test(
  'a file imported offline syncs, and a second device finds nothing new in it',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const { member } = await foundOrganization(world);
    const ada = await member();
    const rows = [
      'Name;E-mail;Where they work;Notes',
      'Søren Müller;soren@fjord.example;Fjord Housing;Runs the night-bus pilot',
      ';;;Lost card',
      ';mei@metro.example;;',
    ];
    const file = {
      name: 'fair.csv',
      content: Buffer.from(`\ufeff${rows.join('\r\n')}`, 'utf16le'),
    };
    const phone = await openPhone(ada, { link: '/contacts/import' });

    await test.step('the preview names the bad row and takes a column mapping', async () => {
      const { page } = phone;
      await pickFile(page, file);
      await expect(page.getByText(/^Row 3 was left out/)).toBeVisible();
      await phone.setOffline(true);
      await page.getByRole('button', { name: /Importing 3 of 4 columns/ }).click();
      await getButton(page, /^Where they work, .*: Don't import$/).click();
      await getButton(page, 'Company').click();
      await getButton(page, 'Done').click();
      await expect(page.getByText('Fjord Housing · soren@fjord.example')).toBeVisible();
      await getButton(page, 'Import 2 contacts').click();
      await getButton(page, 'See my contacts').click();
      await expect(page.getByRole('button', { name: /Søren Müller/ })).toBeVisible();
    });

    await test.step('the import survives a restart and syncs', async () => {
      await phone.restart();
      await phone.setOffline(false);
      await expect
        .poll(() => listStoredValues(world, getNotesPath(ada.uid), 'text'))
        .toEqual(['Runs the night-bus pilot']);
    });

    const tablet = await openPhone(ada, { link: '/contacts/import' });
    await pickFile(tablet.page, file);
    await expect(tablet.page.getByRole('group', { name: 'Already saved: 2' })).toBeVisible();
    await expect(getButton(tablet.page, 'Nothing new to import')).toBeDisabled();
  },
);

test(
  'duplicates merge with every note and tag, and suggestions can be dismissed',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const ada = await world.person();
    await seedContacts(world, ada, {
      bob: { name: 'Bob Reyes', phones: ['+1 202 555 0142'], tags: ['transit'], note: 'Cycles' },
      robert: { name: 'Robert Reyes', phones: ['(202) 555-0142'], tags: ['donor'], note: 'Sings' },
      'jo-1': { name: 'Jo Park', company: 'Metro' },
      'jo-2': { name: 'Jo Park', company: 'Fjord' },
    });
    const phone = await openPhone(ada, { link: '/contacts/duplicates' });
    const { page } = phone;

    async function mergeAsRobert() {
      await page.getByRole('button', { name: /^Review \w+ Reyes/ }).click();
      await page.getByRole('radio', { name: 'Robert Reyes' }).click();
      await expect(page.getByRole('group', { name: 'Merged contact' })).toContainText('2 notes');
      await getButton(page, 'Merge 2 contacts').click();
      await expect(page.getByRole('group', { name: /^Duplicate/ })).toHaveCount(0);
    }

    await mergeAsRobert();
    await getButton(page, 'Undo').click();
    await expect(page.getByRole('group', { name: /^Duplicate/ })).toContainText('Bob Reyes');
    await mergeAsRobert();

    await getButton(page, 'Keep separate: Jo Park').click();
    await expect(page.getByText('No duplicates')).toBeVisible();
    await expect.poll(() => world.store.get(getDuplicateSettingsPath(ada.uid))).not.toBeNull();

    const contacts = await world.store.find({ path: getConnectionsPath(ada.uid) });
    const [merged, ...others] = contacts.filter(({ name }) => name?.endsWith('Reyes'));
    expect([merged.name, merged.tags.sort(), others]).toEqual([
      'Robert Reyes',
      ['donor', 'transit'],
      [],
    ]);
    expect(await listStoredValues(world, getNotesPath(ada.uid), 'contactId')).toEqual([
      merged.id,
      merged.id,
    ]);
  },
);

test(
  'an export has notes only if asked, and reimports as unchanged',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const ada = await world.person();
    await seedContacts(world, ada, {
      formula: { name: '=1+1', phones: ['+44 20 7946 0321'], note: 'Private remark' },
      mei: { name: 'Mei Tanaka' },
    });
    const phone = await openPhone(ada, { link: '/contacts/export?contactIds=formula' });
    const { page } = phone;

    async function exportFile() {
      await getButton(page, 'Export 1 contact').click();
      await getButton(page.getByRole('dialog', { name: 'Share' }), 'Close').click();
      return (await phone.recorded('shared')).at(-1);
    }

    const vCardFile = await exportFile();
    expect(vCardFile.text).toContain('FN:=1+1');
    expect(vCardFile.text).not.toMatch(/Private remark|Mei/);

    await page.getByRole('radio', { name: /CSV/ }).click();
    await page.getByRole('switch', { name: 'Include my notes' }).click();
    const csvFile = await exportFile();
    expect(csvFile.text).toMatch(/\r\n'=1\+1,.*Private remark/s);

    await phone.openLink('lapel://contacts/import');
    await pickFile(page, { name: 'export.csv', content: csvFile.text });
    await expect(page.getByRole('group', { name: 'Already saved: 1' })).toBeVisible();
  },
);
