import { DAY, HOUR, addDays, dateIn } from '../../../functions/shared/dates.js';
import { buildEventRecords } from '../../../functions/shared/events/records.js';
import {
  BLANK_EVENT,
  BLANK_TICKET_TYPE,
  eventSchema,
  getScheduleFields,
} from '../../../functions/shared/events/schema.js';
import {
  buildDraftFields,
  writeEvent,
  writeTicketTypes,
} from '../../../functions/src/events/eventStore.js';
import { makersEvents, northshoreEvents } from '../events.mjs';
import { makers, northshore } from '../organizations.mjs';

function buildSchedule({ inDays, days = 1, hours }, timezone, now) {
  if (!hours) {
    const startAt = Math.floor(now / HOUR) * HOUR - HOUR;
    return getScheduleFields({ startAt, endAt: startAt + 7 * HOUR, timezone });
  }
  const startDate = addDays(dateIn(timezone, now), inDays);
  const [startTime, endTime] = hours;
  return { startDate, startTime, endDate: addDays(startDate, days - 1), endTime, timezone };
}

function addEvent(writer, { id: orgId, timezone, currency }, [eventId, sample], now) {
  const details = eventSchema.parse({
    ...BLANK_EVENT,
    ...sample,
    ...buildSchedule(sample, timezone, now),
    ticketTypes: sample.ticketTypes.map((type) => ({ ...BLANK_TICKET_TYPE, ...type })),
  });
  const { event, ticketTypes } = buildEventRecords(details, currency);
  const publishedAt = new Date(Math.min(event.startAt, now) - 30 * DAY);
  const published = { status: now < event.endAt ? 'published' : 'ended', publishedAt };

  const record = {
    ...buildDraftFields(orgId, publishedAt),
    ...event,
    ...(!sample.draft && published),
  };
  writeEvent(writer, { ...record, id: eventId }, publishedAt);
  writeTicketTypes(writer, { orgId, eventId }, ticketTypes);
}

export default async function addEvents({ store, now }) {
  await store.batch((writer) => {
    for (const entry of Object.entries(northshoreEvents)) addEvent(writer, northshore, entry, now);
    for (const entry of Object.entries(makersEvents)) addEvent(writer, makers, entry, now);
  });
}
