import { getButton } from '../support/locators.mjs';

/** Presses `buttonName` and answers the file picker with a file of `content`, text or bytes. */
export async function pickFile(page, { name, content, buttonName = 'Choose a file' }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
