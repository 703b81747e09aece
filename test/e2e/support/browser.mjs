import { findChromium } from '../../../dev/stack/prerequisites.mjs';

export const PHONE_SCREEN = { width: 390, height: 844 };

/** How long one step may take: in CI, long enough for a busy two-core machine. */
export const PATIENCE_MS =
  Number(process.env.E2E_PATIENCE_MS) || (process.env.CI ? 45_000 : 15_000);

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
});
