import { userPath } from '../../../functions/shared/paths/core.js';
import { expect } from '../fixtures.mjs';

/** Opens the Me tab, and waits until the person's records have reached the phone. */
export async function openMe(phone, person) {
  await phone.tab('Me');
  await expect(phone.page.getByText(person.email)).toBeVisible();
}

export async function saveHeadline({ page }, headline) {
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Headline' }).fill(headline);
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('button', { name: 'Save profile' })).toBeHidden();
}

export const expectProfile = (world, uid, fields) =>
  expect.poll(() => world.store.get(userPath(uid))).toMatchObject(fields);
