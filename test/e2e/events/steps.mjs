import { getButton } from '../support/locators.mjs';

export const closeDialog = (page, name) =>
  getButton(page.getByRole('dialog', { name }), 'Close').last().click();

export async function pickHour(page, fieldLabel, hourLabel) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole('radio', { name: hourLabel, exact: true }).click();
  await getButton(page, 'Done').click();
}
