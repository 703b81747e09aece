import { createCardOwners, readConnection, readHeldCard } from '../../server/card.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText } from '../support/locators.mjs';
import { pictureOf } from '../support/qr.mjs';
import { getCardUrl, getExchangeUrl, pressButton, pressSheetButton, tag } from './steps.mjs';

test('the camera distinguishes each kind of code', { tag }, async ({ world, openPhone }) => {
  const { ada, mei } = await createCardOwners(world);
  await ada.run('resetCardLink', { token: ada.token });
  const phone = await openPhone(mei, { link: '/card/scan' });
  await pressButton(phone, 'Turn on light');
  await expectText(phone, 'Turn off light');

  for (const [code, expected] of [
    [getExchangeUrl(mei), "That's your own card."],
    [`evt:forum:${'x'.repeat(32)}`, "That's an event ticket."],
    ['WIFI:S:Hall;;', "That isn't a business card."],
    [getExchangeUrl(ada), 'This card is no longer shared.'],
  ]) {
    await phone.showToCamera(code);
    await expectText(phone, expected);
    expect((await phone.recorded('haptics')).at(-1)).toBe('error');
  }
  await pressSheetButton(phone, 'Remove from contacts');

  await phone.showToCamera('MECARD:N:Ricci,Paolo;EMAIL:paolo@ricci.example;;');
  const sheet = phone.page.getByRole('dialog', { name: 'Paolo Ricci' });
  await expect(sheet).toContainText('paolo@ricci.example');
  expect((await phone.recorded('haptics')).at(-1)).toBe('success');
});

test(
  'with the camera denied, a picture and a pasted link still work',
  { tag },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createCardOwners(world);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const phone = await openPhone(mei, { link: '/card/scan', permissions });
    const { page } = phone;
    await expectText(phone, 'Camera access is off');
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

    const buffer = await pictureOf('BEGIN:VCARD\nVERSION:3.0\nFN:李雷\nTEL:5550129\nEND:VCARD');
    const chooserEvent = page.waitForEvent('filechooser');
    await pressButton(phone, 'From a picture');
    await (await chooserEvent).setFiles({ name: 'card.png', mimeType: 'image/png', buffer });
    await expect(page.getByRole('dialog', { name: '李雷' })).toContainText(
      'Added to your contacts',
    );
    await pressSheetButton(phone, 'Close');

    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      `My card: ${getCardUrl(ada)}`,
    );
    await pressButton(phone, 'Paste a link');
    await expectText(phone, 'ada@harbor.example');
    expect(await readConnection(world, mei, ada)).toBeNull();
    await pressButton(phone, 'Save without sending mine');
    await expectText(phone, 'You have their card');
    expect(await readHeldCard(world, ada, mei)).toBeNull();
  },
);
