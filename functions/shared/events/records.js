import { dateIn, instantAt, timeIn } from '../dates.js';
import { fold } from '../text.js';
import {
  BLANK_EVENT,
  BLANK_TICKET_TYPE,
  getScheduleInstants,
  getScheduleFields,
} from './schema.js';

// Between the editor's values (`details`) and the stored records.

function getSalesEnd({ salesEndDate: date, salesEndTime: time }, { endAt, timezone }) {
  return date ? new Date(Math.min(instantAt({ date, time, timezone }), endAt)) : endAt;
}

/** The fields that staff decide. `sold` and `status` are never among them. */
export function buildEventRecords(details, currency) {
  const { startDate, startTime, endDate, endTime, ticketTypes: types, ...plain } = details;
  const times = { ...getScheduleInstants(details), timezone: details.timezone };
  const ticketTypes = types.map(({ salesEndDate, salesEndTime, ...type }, position) => ({
    ...type,
    currency,
    position,
    salesEndAt: getSalesEnd({ salesEndDate, salesEndTime }, times),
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

const pickFields = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record[name] ?? empty]));

export function getEventFormValues(event, ticketTypes) {
  const { timezone, endAt } = event;
  return {
    ...pickFields(BLANK_EVENT, event),
    ...getScheduleFields(event),
    capacity: event.hasOwnCapacity ? event.capacity : null,
    ticketTypes: ticketTypes.map((type) => ({
      id: type.id,
      ...pickFields(BLANK_TICKET_TYPE, type),
      ...(type.salesEndAt < endAt && {
        salesEndDate: dateIn(timezone, type.salesEndAt),
        salesEndTime: timeIn(timezone, type.salesEndAt),
      }),
    })),
  };
}
