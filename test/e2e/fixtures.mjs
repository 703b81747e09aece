import '../../dev/stack/emulatorEnvironment.mjs';
import { test as base, expect } from '@playwright/test';
import { openLiveWorld } from './support/liveWorld.mjs';
import { attachEvidence } from './support/evidence.mjs';
import { createPhone } from './support/phone.mjs';

export { expect };
export { readQr } from './support/qr.mjs';
export { signInByCode } from './support/signInByCode.mjs';

export const test = base.extend({
  /** The server's own modules on the running backend's data, for arranging and checking. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async world({}, use) {
    const world = await openLiveWorld();
    await use(world);
    await world.close();
  },

  /** `openPhone(person | null, options)`. An error in any phone's console fails the test. */
  async openPhone({ browser, world }, use, testInfo) {
    const phones = [];
    await use(async (person, options) => {
      const phone = await createPhone({ browser, world }, options);
      phones.push(phone);
      await phone.open(person, options);
      return phone;
    });

    const hasFailed = testInfo.status !== testInfo.expectedStatus;
    for (const [index, phone] of phones.entries()) {
      if (hasFailed) await attachEvidence(testInfo, phone, `phone-${index + 1}`);
      await phone.close();
    }
    const errors = phones.flatMap((phone) => phone.errors);
    expect(errors, "errors in the phones' consoles").toEqual([]);
  },
});
