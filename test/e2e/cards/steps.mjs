import { visitorUrl } from '../../../dev/stack/addresses.mjs';
import { buildExchangeUrl } from '../../../functions/shared/cards/links.js';
import { cardLink } from '../../../functions/shared/links.js';
import { expect } from '../fixtures.mjs';
import { getTextbox } from '../support/locators.mjs';

export const tag = '@cards';

const publicUrl = visitorUrl('publicOrigin');

export const getCardUrl = ({ token }) => `${publicUrl}${cardLink(token)}`;

export const getExchangeUrl = ({ token, uid, name }) =>
  buildExchangeUrl({ publicUrl, token, ownerId: uid, name });

export const pressButton = ({ page }, name) => page.getByRole('button', { name }).first().click();

export const fillField = (phone, name, value) => getTextbox(phone, name).fill(value);

export const getExchangeCode = ({ page }) =>
  page.getByRole('img', { name: 'QR code to exchange cards' });

export async function pressSheetButton({ page }, name) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

export async function openContactFromList(phone, name) {
  await phone.tab('Community');
  await phone.page.getByRole('tab', { name: 'My contacts' }).click();
  await phone.page.getByRole('button', { name }).click();
  await expect(phone.page.getByRole('heading', { name })).toBeVisible();
}
