import { defineConfig } from '@playwright/test';
import { launchOptions, STEP_TIMEOUT_MS, PHONE_SCREEN } from './test/e2e/support/browser.mjs';

// `npm test -- e2e` starts the backend and serves the app before it runs this.
export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.mjs',
  outputDir: 'reports/e2e',
  reporter: [['list'], ['json', { outputFile: 'reports/e2e.json' }]],
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 1,
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS, toPass: { timeout: STEP_TIMEOUT_MS } },
  // Plain modules, which Node loads sooner than Playwright's compiler does.
  build: { external: ['**/functions/**', '**/dev/**'] },
  use: {
    launchOptions: launchOptions(),
    viewport: PHONE_SCREEN,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: STEP_TIMEOUT_MS,
  },
});
