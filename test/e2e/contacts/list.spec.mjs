import { saveContacts } from '../../server/contact.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading } from '../support/locators.mjs';
import {
  CONTACTS_TAG,
  getRow,
  MY_CONTACTS_LINK,
  pressButtons,
  saveTag,
  submitSheet,
} from './steps.mjs';

/** Returns 12 contacts for each letter, named "A-1" to "Z-12". */
const createAlphabetContacts = () =>
  [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    Array.from({ length: 12 }, (_item, index) => ({ name: `${letter}-${index + 1}` })),
  );

test(
  'My contacts is sectioned, sorted and filtered',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const owner = await world.person();
    await saveContacts(world, owner, [
      ...createAlphabetContacts(),
      { name: 'Yara Costa', followUpAt: '2020-01-01', tags: ['client'], metAt: 'Summit' },
      {
        name: 'Uma Raman',
        company: 'Aqua Works',
        tags: ['client'],
        stage: 'engaged',
        favorite: true,
      },
    ]);
    const phone = await openPhone(owner, { link: MY_CONTACTS_LINK });
    const { page } = phone;

    await test.step('an overdue follow-up precedes the A section', async () => {
      await expect(getRow(phone, 'Yara Costa')).toBeInViewport();
      await expect(getHeading(phone, 'A')).toBeInViewport();
    });

    await test.step('the jump index reaches Z with fewer than 100 rows mounted', async () => {
      const jumpIndex = page.getByRole('slider', { name: 'Jump to letter' });
      const { width, height } = await jumpIndex.boundingBox();
      await jumpIndex.click({ position: { x: width - 8, y: height - 4 } });
      await expect(getButton(phone, 'Z-1')).toBeInViewport();
      expect(await page.getByTestId('contact-row').count()).toBeLessThan(100);
    });

    await test.step('opening a profile keeps the scroll position and the row count', async () => {
      await pressButtons(phone, 'Z-1', 'Add to favorites', 'Remove from favorites');
      expect(await page.getByTestId('contact-row').count()).toBeLessThan(100);
      await pressButtons(phone, 'Back');
      await expect(getButton(phone, 'Z-1')).toBeInViewport();
    });

    await test.step('a closed search keeps the scroll position', async () => {
      await page.getByRole('searchbox').fill('uma');
      await expect(getButton(phone, 'Z-1')).toBeHidden();
      await pressButtons(phone, 'Close search');
      await expect(getButton(phone, 'Z-1')).toBeInViewport();
    });

    await test.step('sorting by company returns to the top', async () => {
      await pressButtons(phone, 'Sort contacts', 'Company');
      await expect(getHeading(phone, 'Aqua Works')).toBeInViewport();
    });

    await test.step('filters combine and show counts', async () => {
      await pressButtons(phone, 'Tag: Any tag');
      await page.getByRole('radio', { name: 'client 2 contacts' }).click();
      await pressButtons(phone, 'Stage: Any stage');
      await page.getByRole('radio', { name: 'Engaged 1 contact' }).click();
      await expect(page.getByTestId('contact-row')).toHaveText([/Uma Raman/]);

      await page.getByRole('checkbox', { name: 'All 314' }).click();
      await pressButtons(phone, 'Met at: Anywhere');
      await page.getByRole('radio', { name: 'Summit 1 contact' }).click();
      await expect(page.getByTestId('contact-row')).toHaveText([/Yara Costa/]);
    });
  },
);

test('selected contacts change together, with Undo', CONTACTS_TAG, async ({ world, openPhone }) => {
  const owner = await world.person();
  await saveContacts(world, owner, [
    { name: 'Bea Lindqvist', notes: [{ text: 'Needs a parking study' }] },
    { name: 'Colm Byrne' },
    { name: 'Mei Tanaka' },
  ]);
  const phone = await openPhone(owner, { link: MY_CONTACTS_LINK });
  const { page } = phone;

  async function selectTwoContacts() {
    await getRow(phone, 'Bea Lindqvist').hover();
    await page.mouse.down();
    await expect(getHeading(phone, '1 selected')).toBeVisible();
    await page.mouse.up();
    await page.getByRole('checkbox', { name: 'Colm Byrne' }).click();
    await expect(getHeading(phone, '2 selected')).toBeVisible();
  }

  await test.step('change stage', async () => {
    await selectTwoContacts();
    await pressButtons(phone, 'Stage');
    await submitSheet(phone, 'Engaged');
    await expect(page.getByText('Engaged', { exact: true })).toHaveCount(2);
    await pressButtons(phone, 'Undo');
    await expect(page.getByText('Engaged', { exact: true })).toHaveCount(0);
  });

  await test.step('delete', async () => {
    await selectTwoContacts();
    await pressButtons(phone, 'Delete');
    await submitSheet(phone, 'Delete');
    await expect(page.getByTestId('contact-row')).toHaveText([/Mei Tanaka/]);
    await pressButtons(phone, 'Undo');
    await expect(getRow(phone, 'Bea Lindqvist')).toContainText('Needs a parking study');
  });

  await test.step('tag', async () => {
    await pressButtons(phone, 'More options', 'Select contacts');
    await page.getByRole('checkbox', { name: 'Select all 3' }).click();
    await pressButtons(phone, 'Tag');
    await saveTag(phone, 'board');
    await pressButtons(phone, 'More options', 'Manage tags');
    await expect(getButton(phone, 'board 3 contacts')).toBeVisible();
  });
});
