import { DAY, addDays, dateIn, daysBetween, timeIn } from '@lapel/functions/shared/dates';
import { buildEventRecords } from '@lapel/functions/shared/events/records';
import { BLANK_EVENT } from '@lapel/functions/shared/events/schema';

const DEFAULT_LEAD_TIME_MS = 14 * DAY;

export function buildNewEventValues(timezone, now) {
  const date = dateIn(timezone, now + DEFAULT_LEAD_TIME_MS);
  return {
    ...BLANK_EVENT,
    startDate: date,
    startTime: '18:00',
    endDate: date,
    endTime: '20:00',
    timezone,
  };
}

const parseWallClock = (date, time) => Date.parse(`${date}T${time}:00Z`);

/** The `endDate` and `endTime` that keep the duration of `previous` for the start of `next`. */
export function shiftEnd(previous, next) {
  const shiftMs =
    parseWallClock(next.startDate, next.startTime) -
    parseWallClock(previous.startDate, previous.startTime);
  const end = parseWallClock(previous.endDate, previous.endTime) + shiftMs;
  return { endDate: dateIn('UTC', end), endTime: timeIn('UTC', end) };
}

/** Moves `salesEndDate`, which may be null, by as many days as the event's start moved. */
export function shiftSalesEndDate(salesEndDate, previous, next) {
  if (!salesEndDate) return null;
  return addDays(salesEndDate, daysBetween(previous.startDate, next.startDate));
}

/** The records that `values` would publish, with the sales of `stored` if there are any. */
export function buildPreviewRecords({ values, orgId, eventId, currency, stored }) {
  const { event, ticketTypes } = buildEventRecords(values, currency);
  const countSold = (typeId) => stored?.ticketTypes.find((type) => type.id === typeId)?.sold ?? 0;
  return {
    event: { ...event, id: eventId, orgId, status: 'published', sold: stored?.event.sold ?? 0 },
    ticketTypes: ticketTypes.map((type) => ({ ...type, sold: countSold(type.id) })),
  };
}
