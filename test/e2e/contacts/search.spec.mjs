import { saveContacts } from '../../server/contact.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton, getHeading } from '../support/locators.mjs';
import { CONTACTS_TAG, MY_CONTACTS_LINK, pressButtons } from './steps.mjs';

test('search shows the matched line while typing', CONTACTS_TAG, async ({ world, openPhone }) => {
  const owner = await world.person();
  await saveContacts(world, owner, [
    {
      name: 'Álvaro Núñez',
      company: 'Metro Transit',
      notes: [{ text: 'Runs the night-bus pilot.' }],
    },
    { name: 'Søren Kjær', phones: ['+1 (202) 555-0142'] },
    { name: 'Hanna Müller' },
    ...Array.from({ length: 120 }, (_item, index) => ({ name: `Ortiz ${101 + index}` })),
  ]);
  const phone = await openPhone(owner, { link: MY_CONTACTS_LINK });
  const { page } = phone;
  const searchBox = page.getByRole('searchbox');
  const mountedRows = page.getByTestId('contact-row');
  const rows = mountedRows.filter({ visible: true });

  await test.step('a name matches without its accents', async () => {
    await searchBox.pressSequentially('muller');
    await expect(rows).toHaveText([/Hanna Müller/]);
  });

  await test.step('digits match a formatted phone number', async () => {
    await searchBox.fill('5550142');
    await expect(rows).toHaveText([/Søren Kjær.*555-0142/]);
  });

  await test.step('a selection continues across searches', async () => {
    await rows.hover();
    await page.mouse.down();
    await expect(getHeading(phone, '1 selected')).toBeVisible();
    await page.mouse.up();
    await searchBox.fill('hanna');
    await page.getByRole('checkbox', { name: 'Select all 1', exact: true }).click();
    await expect(getHeading(phone, '2 selected')).toBeVisible();
    await pressButtons(phone, 'Back');
  });

  await test.step('scrolling reaches the last match with fewer than 100 rows mounted', async () => {
    await searchBox.fill('ortiz');
    await getButton(phone, 'Ortiz 107').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(getButton(phone, 'Ortiz 220')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await expect(page.getByText('120 results')).toBeVisible();
    expect(await mountedRows.count()).toBeLessThan(100);
  });

  await test.step('the next keystroke returns to the first match', async () => {
    await searchBox.fill('orti');
    await expect(getButton(phone, 'Ortiz 101')).toBeInViewport({ ratio: 1 });
  });

  await test.step('clearing a search without matches lists every contact', async () => {
    await searchBox.fill('ferry');
    await expect(page.getByText('No one matches "ferry"')).toBeVisible();
    await pressButtons(phone, 'Clear search');
    await expect(page.getByText('No one matches "ferry"')).toBeHidden();
    await expect(searchBox).toHaveValue('');
    await expect(rows.first()).toContainText('Added');
  });

  await test.step('words from several fields show the note and open its contact', async () => {
    await searchBox.fill('pilot metro night');
    await expect(rows).toHaveText([/Álvaro Núñez.*Runs the night-bus pilot/]);
    await rows.click();
    await expect(getHeading(phone, 'Álvaro Núñez')).toBeVisible();
  });
});
