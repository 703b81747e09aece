import { visitorUrl } from '../../../dev/stack/addresses.mjs';
import { announceAirplaneMode, installAirplaneMode } from './airplaneMode.mjs';
import { PHONE_SCREEN, STEP_TIMEOUT_MS } from './browser.mjs';
import { installCamera, showToCamera } from './camera.mjs';
import { createConnection } from './connection.mjs';
import { watchErrors } from './errors.mjs';
import { createListenTargetTracker } from './listenTargets.mjs';

const APP_URL = visitorUrl('webExport');

const DEFAULTS = {
  timezone: 'America/Chicago',
  locale: 'en-US',
  colorScheme: 'light',
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  width: PHONE_SCREEN.width,
  pixelRatio: 1,
};

async function createContext(browser, connection, options) {
  const context = await browser.newContext({
    proxy: { server: connection.proxyUrl },
    viewport: { ...PHONE_SCREEN, width: options.width ?? DEFAULTS.width },
    deviceScaleFactor: options.pixelRatio ?? DEFAULTS.pixelRatio,
    timezoneId: options.timezone ?? DEFAULTS.timezone,
    locale: options.locale ?? DEFAULTS.locale,
    colorScheme: options.colorScheme ?? DEFAULTS.colorScheme,
    permissions: options.permissions ?? DEFAULTS.permissions,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(3 * STEP_TIMEOUT_MS);
  await Promise.all([installAirplaneMode(context), installCamera(context)]);
  return context;
}

/**
 * Runs in the page. The app paints a record before it saves it, and saves one entry at a time. A
 * read queues behind the write in progress, so an unchanged key count means no new entry is pending.
 */
async function waitForStorageWrites() {
  const storage = window.lapelDev?.device?.storage;
  if (!storage) return;
  let previousKeyCount;
  let stableReadCount = 0;
  while (stableReadCount < 10) {
    const keyCount = (await storage.getAllKeys()).length;
    stableReadCount = keyCount === previousKeyCount ? stableReadCount + 1 : 0;
    previousKeyCount = keyCount;
  }
}

/** A phone with its own storage, camera and connection, with Lapel installed but not yet open. */
export async function createPhone({ browser, world }, options = {}) {
  const listenTargets = createListenTargetTracker();
  const connection = await createConnection({ onDelivered: listenTargets.trackRequest });
  const context = await createContext(browser, connection, options);
  const errors = watchErrors(context);
  const page = await context.newPage();

  async function restart({ link = '/' } = {}) {
    await page.evaluate(waitForStorageWrites);
    // Without this, a link that differs only by its fragment wouldn't load the app afresh.
    if (link.includes('#')) await page.goto('about:blank');
    await listenTargets.removeTargetsAfter(() => page.goto(new URL(link, APP_URL).href));
  }

  async function signIn({ uid }) {
    const token = await world.auth.createCustomToken(uid);
    await page.evaluate(async (value) => void (await window.lapelDev.backend.signIn(value)), token);
  }

  return {
    page,
    context,
    errors: errors.seen,
    allowError: errors.allow,
    restart,
    signIn,

    async open(person, { link } = {}) {
      await restart({ link });
      if (person) await signIn(person);
    },
    openLink: (url) => page.evaluate((value) => window.lapelDev.openLink(value), url),
    tab: (name) =>
      page
        .getByRole('tab', { name: new RegExp(`^${name}\\b`) })
        .last()
        .click(),
    showToCamera: (subject) => showToCamera(page, subject),
    /** What a device stand-in recorded: 'shared', 'opened', 'copied', 'calendar' and so on. */
    recorded: (name) => page.evaluate((key) => window.lapelDev[key], name),

    async setOffline(isOffline = true) {
      errors.allowNetworkErrors();
      connection.setCut(isOffline);
      await announceAirplaneMode(page, isOffline);
    },
    /** The phone believes that it is online, and no answer comes. */
    setHanging(isHanging = true) {
      errors.allowNetworkErrors();
      connection.setHanging(isHanging);
    },
    /** Requests reach the server, and its responses are lost without an error. */
    setDroppingResponses(isDropping) {
      errors.allowNetworkErrors();
      connection.setDroppingResponses(isDropping);
    },
    setLatency: connection.setLatency,
    setStorageFull: (isFull) =>
      page.evaluate((value) => (window.lapelDev.storageFull = value), isFull),

    async close() {
      errors.allowNetworkErrors();
      await listenTargets.removeTargetsAfter(() => context.close());
      connection.close();
    },
  };
}
