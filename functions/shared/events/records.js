import { dateIn, instantAt, timeIn } from '../dates.js';
import { fold } from '../text.js';
import { BLANK_EVENT, BLANK_TICKET_TYPE, instantsOf, scheduleOf } from './schema.js';

// Between the editor's values (`details`) and the stored records.

function salesEnd({ salesEndDate: date, salesEndTime: time }, { endAt, timezone }) {
  return date ? new Date(Math.min(instantAt({ date, time, timezone }), endAt)) : endAt;
}

/** The fields that staff decide. `sold` and `status` are never among them. */
export function fieldsFrom(details, currency) {
  const { startDate, startTime, endDate, endTime, ticketTypes: types, ...plain } = details;
  const times = { ...instantsOf(details), timezone: details.timezone };
  const ticketTypes = types.map(({ salesEndDate, salesEndTime, ...type }, position) => ({
    ...type,
    currency,
    position,
    salesEndAt: salesEnd({ salesEndDate, salesEndTime }, times),
  }));
  const summary = (pick, field) =>
    types.length > 0 ? pick(...ticketTypes.map((type) => type[field])) : null;
  const ticketQuantity = types.reduce((sum, type) => sum + type.quantity, 0);

  return {
    ticketTypes,
    event: {
      ...plain,
      ...times,
      tagKeys: details.tags.map(fold),
      capacity: details.capacity ?? ticketQuantity,
      hasOwnCapacity: details.capacity !== null,
      // A list shows these without reading each event's ticket types.
      currency,
      ticketQuantity,
      lowestPrice: summary(Math.min, 'price'),
      highestPrice: summary(Math.max, 'price'),
      salesEndAt: new Date(summary(Math.max, 'salesEndAt') ?? times.endAt),
    },
  };
}

const pickLike = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record[name] ?? empty]));

export function detailsOf(event, ticketTypes) {
  const { timezone, endAt } = event;
  return {
    ...pickLike(BLANK_EVENT, event),
    ...scheduleOf(event),
    capacity: event.hasOwnCapacity ? event.capacity : null,
    ticketTypes: ticketTypes.map((type) => ({
      id: type.id,
      ...pickLike(BLANK_TICKET_TYPE, type),
      ...(type.salesEndAt < endAt && {
        salesEndDate: dateIn(timezone, type.salesEndAt),
        salesEndTime: timeIn(timezone, type.salesEndAt),
      }),
    })),
  };
}
