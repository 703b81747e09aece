import { expect } from '../fixtures.mjs';
import { getButton, getTextbox } from '../support/locators.mjs';

export const MY_CONTACTS_LINK = '/community?pane=contacts';
export const CONTACTS_TAG = { tag: '@contacts' };

/** A contact, note or detail row whose accessible name contains `text`. */
export const getRow = ({ page }, text) => page.getByRole('button', { name: text });

export async function pressButtons(phone, ...names) {
  for (const name of names) await getButton(phone, name).click();
}

/** Presses the last button of a sheet and waits until the sheet has closed. */
export async function submitSheet({ page }, name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function addNote(phone, text) {
  await getTextbox(phone, 'Add a note').fill(text);
  await pressButtons(phone, 'Save note');
  await expect(getTextbox(phone, 'Add a note')).toHaveValue('');
}

export async function editNote(phone, previousText, nextText) {
  await getRow(phone, previousText).click();
  await getTextbox(phone, 'Note').fill(nextText);
  await submitSheet(phone, 'Save');
}

/** Adds `tag` in the open tags sheet. */
export async function saveTag(phone, tag) {
  await getTextbox(phone, 'Tags').fill(`${tag},`);
  await submitSheet(phone, 'Save tags');
}
