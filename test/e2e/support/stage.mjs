import { ensureBackend } from '../../../dev/stack/backend.mjs';
import { onEnd } from '../../../dev/stack/lifetime.mjs';
import { findChromium } from '../../../dev/stack/prerequisites.mjs';
import { ensureWebExport } from '../../../dev/stack/webExport.mjs';
import { ensureSample } from '../../../dev/sample/load.mjs';
import { launchOptions } from './browser.mjs';

/** Readies all that a phone in the browser needs. `withSample` may be a promise. */
export async function prepareStage({ withSample }) {
  findChromium();
  const prepareData = async () => {
    const [needsSample] = await Promise.all([withSample, ensureBackend()]);
    if (needsSample) await ensureSample();
  };
  await Promise.all([prepareData(), ensureWebExport()]);
}

/** A browser for tools that run outside Playwright's test runner. */
export async function launchBrowser() {
  const { chromium } = await import('@playwright/test');
  // Playwright's own handler would exit before the emulators have stopped.
  const browser = await chromium.launch({ ...launchOptions(), handleSIGINT: false });
  onEnd(() => browser.close());
  return browser;
}
