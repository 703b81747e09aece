import { expect } from '../fixtures.mjs';

export const FAULTS_TAG = { tag: '@faults' };
export const SLOW_ROUND_TRIP_MS = 500;

/** Returns the values in the device's storage whose keys contain `keyPart`, concatenated. */
export function readStorage({ page }, keyPart) {
  return page.evaluate(async (part) => {
    const { storage } = window.lapelDev.device;
    const keys = (await storage.getAllKeys()).filter((key) => key.includes(part));
    const entries = await storage.multiGet(keys);
    return entries.map(([, value]) => value).join('');
  }, keyPart);
}

export const expectEmptyOutbox = (phone) =>
  expect.poll(() => readStorage(phone, '/outbox/')).toBe('');

/** Closes the app before the connection recovers, so that it never sees the lost response. */
export async function restartAfterLostResponse(phone, link) {
  await phone.page.goto('about:blank');
  phone.setDroppingResponses(false);
  await phone.restart({ link });
}
