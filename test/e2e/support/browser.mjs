import { findChromium } from '../../../dev/stack/prerequisites.mjs';

export const PHONE_SCREEN = { width: 390, height: 844 };

/** The emulator runs one function at a time, so a command can queue behind a test's triggers. */
export const STEP_TIMEOUT_MS = Number(process.env.E2E_TIMEOUT_MS) || 45_000;

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
});
