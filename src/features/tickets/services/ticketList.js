import { isHold, occupiesSeats } from '@lapel/functions/shared/tickets/registration';

const addGroupLabel = (groupLabel, tickets) =>
  tickets.map((ticket, index) => (index === 0 ? { ...ticket, groupLabel } : ticket));

/**
 * Usable tickets, soonest first, then the rest, latest first. The first of each group has a
 * `groupLabel`. A hold that ended unpaid was never a ticket, and is omitted.
 */
export function buildTicketList(registrations, now) {
  const tickets = registrations.filter((record) => record.confirmedAt || isHold(record));
  const isUsable = (ticket) => occupiesSeats(ticket) && now < ticket.endAt;
  const upcoming = tickets.filter(isUsable).sort((a, b) => a.startAt - b.startAt);
  const past = tickets.filter((ticket) => !isUsable(ticket)).sort((a, b) => b.startAt - a.startAt);
  return [...addGroupLabel('Upcoming', upcoming), ...addGroupLabel('Past and canceled', past)];
}
