import { expect } from '@playwright/test';

/** Signs in from the welcome screen as a person does, with the code that was mailed to them. */
export async function signInByCode({ page }, world, email) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeAttached();
  await codeField.fill(await world.mail.latestCode(email));
}
