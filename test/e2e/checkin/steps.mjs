import { eventLink } from '../../../functions/shared/links.js';
import { formatTicketCode } from '../../../functions/shared/tickets/registration.js';
import { createImminentEvent } from '../../server/checkIn.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect } from '../fixtures.mjs';

const VERDICT_COLORS = {
  green: 'rgb(19, 122, 63)',
  amber: 'rgb(255, 209, 102)',
  red: 'rgb(198, 40, 40)',
};

export function expectVerdict({ page }, color, text) {
  const verdict = page.getByRole('alert').filter({ hasText: text });
  return expect(verdict).toHaveCSS('background-color', VERDICT_COLORS[color]);
}

export const getTicketCode = ({ eventId, qrToken }) => formatTicketCode(eventId, qrToken);

/** An event whose check-in is open. `addAttendee` returns a new member and their ticket. */
export async function createDoor(world, eventOptions) {
  const organization = await foundOrganization(world);
  const event = await createImminentEvent(world, organization, eventOptions);

  async function addAttendee(name, overrides) {
    const person = await organization.member({ name });
    return { person, ticket: await registerAttendee(world, person, event, overrides) };
  }

  const detailLink = eventLink(event.orgId, event.eventId);
  return { ...organization, event, addAttendee, detailLink, doorLink: `${detailLink}/check-in` };
}

/** Waits until `expectedCount` outbox operations are on disk, so that a restart finds them. */
export async function waitForStoredOperations({ page }, expectedCount) {
  async function countOperations() {
    const keys = await page.evaluate(() => window.lapelDev.device.storage.getAllKeys());
    return keys.filter((key) => key.includes('/outbox/')).length;
  }
  await expect.poll(countOperations).toBeGreaterThanOrEqual(expectedCount);
}

export async function countGuestListKeys({ page }) {
  const keys = await page.evaluate(() => window.lapelDev.device.storage.getAllKeys());
  return keys.filter((key) => key.includes('/seats/')).length;
}
