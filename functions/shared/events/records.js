import { dateIn, instantAt, timeIn } from '../dates.js';
import { fold } from '../text.js';
import { BLANK_TICKET_TYPE, getScheduleFields, getScheduleInstants } from './schema.js';

// Converts between the editor's values (`eventSchema`) and the stored records.

function buildTicketTypeRecord({ salesEndDate, salesEndTime, ...fields }, { endAt, timezone }) {
  if (!salesEndDate) return { ...fields, salesEndAt: endAt };
  const salesEndAt = instantAt({ date: salesEndDate, time: salesEndTime, timezone });
  return { ...fields, salesEndAt: salesEndAt < endAt ? salesEndAt : endAt };
}

/** Denormalized onto the event, so that a list needs no read of its ticket types. */
function summarizeTicketTypes(ticketTypes, endAt) {
  if (ticketTypes.length === 0) {
    return { ticketQuantity: 0, lowestPrice: null, highestPrice: null, salesEndAt: endAt };
  }
  const prices = ticketTypes.map((type) => type.price);
  return {
    ticketQuantity: ticketTypes.reduce((sum, type) => sum + type.quantity, 0),
    lowestPrice: Math.min(...prices),
    highestPrice: Math.max(...prices),
    salesEndAt: new Date(Math.max(...ticketTypes.map((type) => type.salesEndAt))),
  };
}

/** Returns `{ event, ticketTypes }` with the fields that staff set, so without `sold` or `status`. */
export function buildEventRecords(values, currency) {
  const { startDate, startTime, endDate, endTime, ticketTypes: typeValues, ...fields } = values;
  const { startAt, endAt } = getScheduleInstants(values);
  const ticketTypes = typeValues.map((type, position) => ({
    ...buildTicketTypeRecord(type, { endAt, timezone: values.timezone }),
    currency,
    position,
  }));
  const summary = summarizeTicketTypes(ticketTypes, endAt);

  const event = {
    ...fields,
    ...summary,
    startAt,
    endAt,
    currency,
    tagKeys: values.tags.map(fold),
    capacity: values.capacity ?? summary.ticketQuantity,
    hasExplicitCapacity: values.capacity !== null,
  };
  return { event, ticketTypes };
}

function getTicketTypeFormValues(ticketType, { endAt, timezone }) {
  const { id, name, price, quantity, membersOnly, salesEndAt } = ticketType;
  const values = { ...BLANK_TICKET_TYPE, id, name, price, quantity, membersOnly };
  if (salesEndAt >= endAt) return values;
  return {
    ...values,
    salesEndDate: dateIn(timezone, salesEndAt),
    salesEndTime: timeIn(timezone, salesEndAt),
  };
}

export function getEventFormValues(event, ticketTypes) {
  const { title, description, coverUrl, tags, venueName, address, lat, lng, openToGuests } = event;
  return {
    title,
    description,
    coverUrl,
    tags,
    venueName,
    address,
    lat,
    lng,
    openToGuests,
    ...getScheduleFields(event),
    capacity: event.hasExplicitCapacity ? event.capacity : null,
    ticketTypes: ticketTypes.map((type) => getTicketTypeFormValues(type, event)),
  };
}
