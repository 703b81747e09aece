import ICAL from 'ical.js';
import { getCardSettingsPath } from '../../../functions/shared/paths/cards.js';
import { userPath } from '../../../functions/shared/paths/core.js';
import { createCardOwner, createShownEntries, readToken } from '../../server/card.mjs';
import { upload } from '../../server/images/pictures.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, readQr, test } from '../fixtures.mjs';
import { expectText, getVisibleText } from '../support/locators.mjs';
import {
  fillField,
  getCardUrl,
  getExchangeCode,
  getExchangeUrl,
  pressButton,
  pressSheetButton,
  tag,
} from './steps.mjs';

/** Decodes the drawn code with jsQR and parses it with ical.js: neither is the app's code. */
async function decodeContactCode({ page }) {
  const text = await readQr(page.getByRole('img', { name: 'QR code with your contact details' }));
  const [, properties] = ICAL.parse(text);
  return Object.fromEntries(properties.map(([name, , , value]) => [name, value]));
}

/** Closes the system share sheet and returns what the app handed to it. */
async function closeShareSheet(phone) {
  const sheet = phone.page.getByRole('dialog', { name: 'Share', exact: true });
  await sheet.getByRole('button', { name: 'Close' }).click();
  return (await phone.recorded('shared')).at(-1);
}

test(
  'a card is designed offline, survives a restart and syncs',
  { tag },
  async ({ world, openPhone }) => {
    const { member } = await foundOrganization(world, { name: 'Harbor Guild' });
    const person = await member({ name: 'Ada Okafor', company: 'Harbor Studio' });
    const ada = await createCardOwner(world, { person });
    const phone = await openPhone(ada);
    const { page } = phone;
    await pressButton(phone, 'Share my card');
    await expect(getExchangeCode(phone)).toBeVisible();

    await phone.setOffline(true);
    await pressButton(phone, 'Edit card');
    await page.getByRole('radio', { name: 'Mosaic' }).click();
    await page.getByRole('radio', { name: 'Your own color' }).click();
    await fillField(phone, 'Color code', 'ff7a00');
    await pressButton(phone, `Use ${ada.email}`);
    await fillField(phone, 'Phone', '(202) 555-0142');
    await fillField(phone, 'Pronouns', 'she/her');
    await page.getByRole('switch', { name: 'Show Company' }).click();
    await page.getByRole('switch', { name: 'Show Harbor Guild badge' }).click();
    await expectText(phone, 'she/her');
    await expect(getVisibleText(phone, 'Harbor Studio')).toHaveCount(0);
    await pressButton(phone, 'Save card');
    await expectText(phone, 'Card saved.');

    await phone.restart();
    await phone.tab('Me');
    await pressButton(phone, /^My card/);
    await expect(getExchangeCode(phone)).toBeVisible();
    await pressButton(phone, 'See it as others do');
    const preview = page.getByRole('dialog', { name: 'As others see it' });
    await expect(preview).toContainText('+1 202 555 0142');
    await expect(preview).toContainText('Harbor Guild');
    await expect(preview).not.toContainText('Harbor Studio');

    await phone.setOffline(false);
    await expect
      .poll(() => world.store.get(getCardSettingsPath(ada.uid)))
      .toMatchObject({
        design: 'mosaic',
        accent: '#FF7A00',
        emails: createShownEntries(ada.email),
      });
  },
);

test('both QR codes decode from their pixels', { tag }, async ({ world, openPhone }) => {
  const zoe = await createCardOwner(world, {
    name: "Zoë Müller-O'Neil",
    jobTitle: 'Head of R&D, Europe',
    company: 'Stone; Paper, Scissors',
    settings: {
      emails: createShownEntries('zoe@stone.example'),
      phones: createShownEntries('+49 30 23125118'),
      website: 'https://stone.example/zoe',
    },
  });
  const phone = await openPhone(zoe, { link: '/card', pixelRatio: 2 });

  await test.step('the exchange code follows a reset of the link', async () => {
    expect(await readQr(getExchangeCode(phone))).toBe(getExchangeUrl(zoe));
    await pressButton(phone, 'Reset my link');
    await pressSheetButton(phone, 'Reset link');
    await expectText(phone, 'Your new link and code are ready.');
    const token = await readToken(world, zoe);
    expect(token).not.toBe(zoe.token);
    await expect.poll(() => readQr(getExchangeCode(phone))).toBe(getExchangeUrl({ ...zoe, token }));
  });

  await test.step('the contact code keeps every field', async () => {
    await phone.page.getByRole('tab', { name: 'Contact only' }).click();
    expect(await decodeContactCode(phone)).toEqual({
      version: '3.0',
      n: ["Müller-O'Neil", 'Zoë', '', '', ''],
      fn: "Zoë Müller-O'Neil",
      org: 'Stone; Paper, Scissors',
      title: 'Head of R&D, Europe',
      email: 'zoe@stone.example',
      tel: '+49 30 23125118',
      url: 'https://stone.example/zoe',
    });
    await world.store.update(userPath(zoe.uid), { name: '李雷' });
    await expectText(phone, '李雷');
    const { n: nameParts, fn: fullName } = await decodeContactCode(phone);
    expect([nameParts.join(''), fullName]).toEqual(['李雷', '李雷']);
  });
});

test(
  'a card is shared as a link, an image and a .vcf file',
  { tag },
  async ({ world, openPhone }) => {
    const ada = await createCardOwner(world, { name: 'Ada Okafor' });
    await world.store.update(userPath(ada.uid), { photoUrl: await upload(ada) });
    const phone = await openPhone(ada, { link: '/card' });

    await pressButton(phone, /^Share$/);
    expect((await closeShareSheet(phone)).message).toContain(getCardUrl(ada));

    await pressButton(phone, 'As vCard');
    const vCardFile = await closeShareSheet(phone);
    expect(vCardFile.name).toBe('Ada Okafor.vcf');
    expect(vCardFile.text).toContain('PHOTO;ENCODING=b;TYPE=JPEG:/9j/');

    await pressButton(phone, 'As image');
    await pressButton(phone, 'Share image');
    const { base64 } = await closeShareSheet(phone);
    expect(await readQr(Buffer.from(base64, 'base64'))).toBe(getExchangeUrl(ada));
    await pressSheetButton(phone, 'Close');

    await pressButton(phone, 'Copy link');
    expect(await phone.recorded('copied')).toEqual([getCardUrl(ada)]);
  },
);
