import { isLiveRegistration } from '../../shared/events/status.js';
import {
  eventPath,
  membershipPath,
  registrationPath,
  ticketTypePath,
} from '../../shared/paths/core.js';
import { getSeatId, getSeatPath } from '../../shared/paths/tickets.js';
import { buildBuyerRegistrationsQuery } from '../../shared/queries/tickets.js';
import { refuse } from '../../shared/refusal.js';
import {
  arrayRemove,
  arrayUnion,
  findInChunks,
  increment,
  pathOf,
  serverTime,
} from '../platform/index.js';
import { buildSeatRecord, buildTicket } from './records.js';

// The only module that writes registrations, seat records, `sold` and `membership.eventIds`.

export function refuseOnError(error) {
  if (error) refuse(error.reason, error.message);
}

/** Refuses unless the registration exists and its `field` ('userId' or 'orgId') equals `value`. */
export async function requireRegistration(reader, registrationId, field, value) {
  const registration = await reader.get(registrationPath(registrationId));
  if (registration?.[field] !== value) refuse('notFound', "We couldn't find that ticket.");
  return registration;
}

export const findBuyerRegistrations = (reader, { orgId, eventId }, buyerIds) =>
  findInChunks(reader, buyerIds, (userIds) =>
    buildBuyerRegistrationsQuery({ orgId, eventId, userIds }),
  );

function adjustSold(tx, registrations, sign) {
  const deltas = new Map();
  for (const { orgId, eventId, ticketTypeId, quantity } of registrations) {
    for (const path of [eventPath(orgId, eventId), ticketTypePath(orgId, eventId, ticketTypeId)]) {
      deltas.set(path, (deltas.get(path) ?? 0) + sign * quantity);
    }
  }
  for (const [path, delta] of deltas) tx.update(path, { sold: increment(delta) });
}

/** `tx` must have read the event and ticket types, and checked that the seats are available. */
export const takeSeats = (tx, registrations) => adjustSold(tx, registrations, 1);

const returnSeats = (tx, registrations) => adjustSold(tx, registrations, -1);

const getSeatPaths = ({ id, orgId, eventId, seats }) =>
  seats.map((seat, seatIndex) => getSeatPath(orgId, eventId, getSeatId(id, seatIndex)));

export function saveRegistration(tx, { id, ...registration }, now) {
  tx.set(registrationPath(id), { ...registration, updatedAt: now });
}

export function updateRegistration(tx, { id }, changes, now) {
  tx.update(registrationPath(id), { ...changes, updatedAt: now });
}

export function updateSeatRecords(tx, registration, changes) {
  for (const path of getSeatPaths(registration)) {
    tx.update(path, { ...changes, updatedAt: serverTime() });
  }
}

/** Issues the tokens of a hold and returns the ticket. `membership` is null without an account. */
export function confirmHold(tx, hold, membership, now) {
  const ticket = buildTicket(hold, now);
  saveRegistration(tx, ticket, now);
  getSeatPaths(ticket).forEach((path, seatIndex) =>
    tx.set(path, buildSeatRecord(ticket, seatIndex)),
  );
  if (membership) tx.update(pathOf(membership), { eventIds: arrayUnion(ticket.eventId) });
  return ticket;
}

/** A registration is checked in while any of its seats is, from the time of the earliest arrival. */
function updateArrival(tx, ticket, seatIndex, seatChanges, now) {
  const seats = ticket.seats.with(seatIndex, {
    ...ticket.seats[seatIndex],
    checkedInAt: seatChanges.checkedInAt,
  });
  const arrivalTimes = seats.map(({ checkedInAt }) => checkedInAt).filter(Boolean);
  const hasArrival = arrivalTimes.length > 0;
  const liveStatus = hasArrival ? 'checkedIn' : 'confirmed';
  const changes = {
    seats,
    status: isLiveRegistration(ticket) ? liveStatus : ticket.status,
    checkedInAt: hasArrival ? new Date(Math.min(...arrivalTimes)) : null,
    checkedInBy: hasArrival ? (ticket.checkedInBy ?? seatChanges.checkedInBy) : null,
  };
  updateRegistration(tx, ticket, changes, now);
  tx.update(getSeatPaths(ticket)[seatIndex], { ...seatChanges, updatedAt: serverTime() });
}

export function recordCheckIn(tx, ticket, seatIndex, { scanId, checkedInAt, checkedInBy }, now) {
  updateArrival(tx, ticket, seatIndex, { scanId, checkedInAt, checkedInBy }, now);
}

/** Remembers the seat's `scanId`, so that a late retry of that scan changes nothing. */
export function clearCheckIn(tx, ticket, { seatIndex, scanId }, now) {
  const seatChanges = {
    scanId: null,
    checkedInAt: null,
    checkedInBy: null,
    undoneScanIds: arrayUnion(scanId),
  };
  updateArrival(tx, ticket, seatIndex, seatChanges, now);
}

/** It only writes. */
export function endHolds(tx, holds, endReason, now) {
  returnSeats(tx, holds);
  for (const hold of holds) {
    updateRegistration(tx, hold, { status: 'cancelled', holdExpiresAt: null, endReason }, now);
  }
}

/** The memberships of people who hold no live ticket for the event other than `tickets`. */
async function findMembershipsLosingAccess(tx, tickets) {
  const [{ orgId, eventId }] = tickets;
  const ticketIds = new Set(tickets.map(({ id }) => id));
  const userIds = new Set(tickets.map(({ userId }) => userId).filter(Boolean));

  for (const other of await findBuyerRegistrations(tx, { orgId, eventId }, userIds)) {
    if (isLiveRegistration(other) && !ticketIds.has(other.id)) userIds.delete(other.userId);
  }
  const memberships = await tx.getAll([...userIds].map((userId) => membershipPath(orgId, userId)));
  return memberships.filter(Boolean);
}

/** Invalidates live `tickets` of one event. It reads before it writes, and moves no money. */
export async function voidTickets(tx, tickets, endReason, now) {
  if (tickets.length === 0) return;
  for (const membership of await findMembershipsLosingAccess(tx, tickets)) {
    tx.update(pathOf(membership), { eventIds: arrayRemove(tickets[0].eventId) });
  }
  returnSeats(tx, tickets);
  for (const ticket of tickets) {
    const status = ticket.paymentId ? 'refunded' : 'cancelled';
    updateRegistration(tx, ticket, { status, endReason }, now);
    updateSeatRecords(tx, ticket, { status, voidedAt: now });
  }
}
