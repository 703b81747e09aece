import { readFile } from 'node:fs/promises';
import { createCardOwners } from '../../server/card.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText } from '../support/locators.mjs';
import { fillField, getCardUrl, pressButton, tag } from './steps.mjs';

test(
  'someone without the app saves a card and sends their details back',
  { tag },
  async ({ world, browser, openPhone }) => {
    const { ada } = await createCardOwners(world);
    const phone = await openPhone(ada, { link: '/card/replies' });
    const page = await browser.newPage({ javaScriptEnabled: false });
    const visitor = { page };

    await page.goto(getCardUrl(ada));
    await expect(page.getByRole('heading', { name: 'Ada Okafor' })).toBeVisible();
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Save contact' }).click();
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('Ada Okafor.vcf');
    expect(await readFile(await download.path(), 'utf8')).toContain('TEL:+1 202 555 0142');

    await page.getByText('Send your details back').click();
    await fillField(visitor, 'Your name', 'Imani Brooks');
    await fillField(visitor, 'Message (optional)', 'We spoke after your talk.');
    await pressButton(visitor, 'Send my details');
    await expectText(visitor, 'Enter an email address or a phone number.');
    await fillField(visitor, 'Email', 'imani@alder.example');
    await pressButton(visitor, 'Send my details');
    await expectText(visitor, 'Details sent');

    await phone.page.getByRole('switch', { name: 'Let people send details' }).click();
    await expect(async () => {
      await page.goto(getCardUrl(ada));
      expect(await page.locator('form').count()).toBe(0);
    }).toPass();
    await page.close();

    await pressButton(phone, 'Add to contacts');
    await pressButton(phone, 'View');
    await expect(phone.page.getByRole('heading', { name: 'Imani Brooks' })).toBeVisible();
    await expectText(phone, 'imani@alder.example');
    await expectText(phone, 'They wrote: We spoke after your talk.');
  },
);
