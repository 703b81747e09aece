import { expect, test } from '../fixtures.mjs';
import { createCatalogNavigator, groupByPerson, readCatalog } from '../support/catalog.mjs';
import { createPhone } from '../support/phone.mjs';
import { findAccessibilityViolations } from './axe.mjs';

const catalog = await readCatalog();

const isFirstOfRoute = (entry) => entry === catalog.find(({ route }) => route === entry.route);
const auditedEntries = catalog.filter((entry) => entry.audit || isFirstOfRoute(entry));

/** Resolves after React has committed and the browser has painted the new color scheme. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(window.requestAnimationFrame);
    await new Promise(window.requestAnimationFrame);
  });
}

async function auditEntry(page, entry) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark']) {
    await setColorScheme(page, colorScheme);
    const findings = await findAccessibilityViolations(page);
    expect.soft(findings, `axe findings on "${entry.name}", ${colorScheme}`).toEqual([]);
  }
}

test('axe reports a button that has no name', { tag: '@a11y' }, async ({ page }) => {
  await page.setContent('<html lang="en"><title>Sample</title><button></button></html>');

  const findings = await findAccessibilityViolations(page);

  expect(findings).toEqual([expect.stringMatching(/^button-name: /)]);
});

for (const [person, entries] of groupByPerson(auditedEntries)) {
  const title = `axe passes each screen opened as ${person?.uid ?? 'a signed-out user'}`;

  test(title, { tag: '@a11y' }, async ({ browser, world }) => {
    test.slow();
    const phone = await createPhone({ browser, world });
    const showEntry = createCatalogNavigator(phone, person);

    for (const entry of entries) {
      const audit = showEntry(entry).then(() => auditEntry(phone.page, entry));
      await expect.soft(audit, `"${entry.name}" opens`).resolves.toBeUndefined();
      expect.soft(phone.errors.splice(0), `console errors on "${entry.name}"`).toEqual([]);
    }
    await phone.close();
  });
}
