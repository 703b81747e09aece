import { randomUUID } from 'node:crypto';
import { emailCodePath } from '../../../functions/shared/paths/auth.js';
import { accountIdFor } from '../../../functions/src/auth/index.js';
import { otherThan } from '../../server/auth/support.mjs';
import { expect, signInByCode, test } from '../fixtures.mjs';
import { expectProfile, openMe } from '../profile/steps.mjs';

const tag = '@accounts';

test(
  'a first sign-in leads to a finished profile with a photo',
  { tag },
  async ({ world, openPhone }) => {
    const email = `${randomUUID()}@lapel.example`;
    const phone = await openPhone(null);
    const { page } = phone;
    const press = (name) => page.getByRole('button', { name }).click();
    const field = (name) => page.getByRole('textbox', { name });
    await signInByCode(phone, world, email.toUpperCase());

    await press('Save profile');
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await expect(page.getByText('Add at least one interest.')).toBeVisible();

    await press('Add photo');
    const chooser = page.waitForEvent('filechooser');
    await press('Choose from library');
    await (await chooser).setFiles('assets/icon.png');
    await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
    await field('Name').fill('Imani Bello');
    await field('Job title').fill('Planner');
    await field('Company').fill('Harbor Studio');
    await press('Add AI');
    await field('Interests').fill('ai, Night buses,');
    await press('Add a link');
    await field('Link').fill('http://example.org');
    await press('Save profile');
    await expect(page.getByText('Enter a link that starts with https://')).toBeVisible();
    await field('Website').fill('linkedin.com/in/x');
    await press('Save profile');

    await openMe(phone, { email });
    await expect(page.getByText('Planner · Harbor Studio')).toBeVisible();
    await expectProfile(world, await accountIdFor(world.store, email), {
      name: 'Imani Bello',
      interests: ['AI', 'Night buses'],
      socialLinks: [{ kind: 'linkedin', url: 'https://linkedin.com/in/x' }],
      directoryVisible: true,
      locale: 'en-US',
    });
    const servedPhoto = page.locator('img[src*="/i/"]').first();
    await expect.poll(() => servedPhoto.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  },
);

test(
  'wrong, sixth-try, expired and reused codes are refused',
  { tag },
  async ({ world, openPhone }) => {
    const { email } = await world.person();
    const phone = await openPhone(null);
    const { page } = phone;
    const codeField = page.getByRole('textbox', { name: 'Code' });

    async function expectRefusal(code, message) {
      await codeField.fill(code);
      await expect(codeField).toHaveValue('');
      await expect(page.getByText(message)).toBeVisible();
    }
    async function newCode() {
      await page.getByRole('button', { name: 'Send a new code' }).click();
      await expect(page.getByText('You can ask for a new code in')).toBeVisible();
      return world.mail.latestCode(email);
    }

    await page.getByRole('button', { name: 'Continue with email' }).click();
    await page.getByRole('textbox', { name: 'Email' }).fill('not an address');
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByText('Enter a valid email address.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(codeField).toBeAttached();

    const first = await world.mail.latestCode(email);
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await expectRefusal(otherThan(first), `That code isn't right. ${left} left.`);
    }
    await expectRefusal(otherThan(first), 'Too many wrong tries. Send a new code.');
    await expectRefusal(first, 'Too many wrong tries. Send a new code.');

    const expired = await newCode();
    await world.store.update(emailCodePath('signIn', email), { expiresAt: new Date(0) });
    await expectRefusal(expired, 'That code has expired. Send a new one.');

    const used = await newCode();
    await world.anonymous.run('verifySignInCode', { email, code: used });
    await expectRefusal(used, 'That code was already used. Send a new one.');

    await codeField.fill(` ${await newCode()} is your Lapel sign-in code`);
    await openMe(phone, { email });
  },
);

test(
  'sign-in says when it is offline, and picks up where it stopped',
  { tag },
  async ({ world, openPhone }) => {
    const { email } = await world.person();
    const phone = await openPhone(null);
    const { page } = phone;
    const start = page.getByRole('button', { name: 'Continue with email' });

    await phone.setOffline(true);
    await expect(page.getByText("You're offline. Sign-in needs a connection.")).toBeVisible();
    await expect(start).toBeDisabled();
    await phone.setOffline(false);

    // The code is accepted, and then the connection drops before Auth answers.
    await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });
    await signInByCode(phone, world, email);
    await expect(page.getByText("Lapel can't be reached.")).toBeVisible();
    await page.getByRole('button', { name: 'Try again' }).click();
    await openMe(phone, { email });
  },
);
