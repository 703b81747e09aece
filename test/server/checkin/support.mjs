import { buildScan, createImminentEvent } from '../checkIn.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPaymentWorld } from '../payment.mjs';
import { buyTicket, registerAttendee } from '../ticket.mjs';

/** A world in which check-in is open and `ada` holds `ticket`, for `quantity` seats at `price`. */
export async function createDoor({ quantity = 1, price = 0 } = {}) {
  const world = await createPaymentWorld();
  const organization = await foundOrganization(world);
  const event = await createImminentEvent(world, organization, { ticketTypes: [{ price }] });
  const ada = await organization.member({ name: 'Ada Okafor' });
  const createTicket = price > 0 ? buyTicket : registerAttendee;
  const ticket = await createTicket(world, ada, event, { quantity });
  const { staff } = organization;

  /** Checks in a seat of `ticket` as `staff`, and returns the scan. */
  async function scanTicket(overrides) {
    const scan = buildScan(world, ticket, overrides);
    await staff.run('checkInSeat', scan);
    return scan;
  }

  return { world, organization, event, ada, staff, ticket, scanTicket };
}
