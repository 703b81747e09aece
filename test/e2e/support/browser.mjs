import { findChromium } from '../../../dev/stack/prerequisites.mjs';

export const PHONE_SCREEN = { width: 390, height: 844 };

/** Long enough for a busy two-core machine. Nothing that passes waits for it. */
export const PATIENCE_MS = Number(process.env.E2E_PATIENCE_MS) || 30_000;

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
});
