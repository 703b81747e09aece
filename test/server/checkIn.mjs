import { randomUUID } from 'node:crypto';
import { HOUR } from '../../functions/shared/dates.js';
import { getSeatId, getSeatPath } from '../../functions/shared/paths/tickets.js';
import { createEvent } from './event.mjs';

/** An event that starts in two hours, so that its sales and its check-in are both open. */
export const createImminentEvent = (world, organization, options) =>
  createEvent(world, organization, { startAt: Number(world.now) + 2 * HOUR, ...options });

/** The input of `checkInSeat` and `undoCheckIn` for a camera scan of one seat of `ticket`. */
export const buildScan = (world, ticket, { seatIndex = 0, ...overrides } = {}) => ({
  orgId: ticket.orgId,
  eventId: ticket.eventId,
  scanId: randomUUID(),
  token: ticket.seats[seatIndex].token,
  scannedAt: Number(world.now),
  ...overrides,
});

export const readSeat = (world, { id, orgId, eventId }, seatIndex = 0) =>
  world.store.get(getSeatPath(orgId, eventId, getSeatId(id, seatIndex)));
