import { writeFile } from 'node:fs/promises';

/** Saves what a phone showed when its test failed: a picture, and an outline of roles and names. */
export async function attachEvidence(testInfo, { page }, name) {
  if (page.isClosed()) return;
  const picture = testInfo.outputPath(`${name}.png`);
  const outline = testInfo.outputPath(`${name}.yml`);
  await page.screenshot({ path: picture });
  await writeFile(outline, await page.locator('body').ariaSnapshot());
  testInfo.attachments.push(
    { name, path: picture, contentType: 'image/png' },
    { name: `${name} outline`, path: outline, contentType: 'application/yaml' },
  );
}
