import { fileURLToPath } from 'node:url';
import { expect } from '../fixtures.mjs';
import { getButton, getTextbox, getVisibleText } from '../support/locators.mjs';

const PHOTO_PATH = fileURLToPath(new URL('../../server/images/photo.jpg', import.meta.url));

/** A post's row or card. `name` also matches its accessible name, such as /Unread/. */
export const getPostButton = ({ page }, title, name) =>
  page.getByRole('button', { name }).filter({ has: page.getByText(title, { exact: true }) });

export const selectFilter = ({ page }, name) =>
  page.getByRole('radio', { name, exact: true }).click();

export async function fillPost(phone, { title, body }) {
  await getTextbox(phone, 'Title').fill(title);
  await getTextbox(phone, 'Text').fill(body);
}

export async function choosePhoto(phone, buttonName) {
  await getButton(phone, buttonName).click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await getButton(phone, 'Choose from library').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

export const expectDraftSaved = (phone) => expect(getVisibleText(phone, /^Saved$/)).toBeVisible();

/** Waits until the device's storage holds a key that contains `keyPart`. */
export async function waitForStoredKey({ page }, keyPart) {
  const listKeys = () => page.evaluate(() => window.lapelDev.device.storage.getAllKeys());
  await expect.poll(listKeys).toContainEqual(expect.stringContaining(keyPart));
}
