import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '../../functions/shared/dates.js';
import { getEventFormValues } from '../../functions/shared/events/records.js';
import {
  BLANK_EVENT,
  BLANK_TICKET_TYPE,
  getScheduleFields,
} from '../../functions/shared/events/schema.js';
import { eventPath } from '../../functions/shared/paths/core.js';
import { buildTicketTypesQuery } from '../../functions/shared/queries/events.js';

function buildTicketTypeInput({ salesEndAt, ...fields }, timezone) {
  const end = salesEndAt && getScheduleFields({ startAt: salesEndAt, endAt: salesEndAt, timezone });
  return {
    ...BLANK_TICKET_TYPE,
    id: randomUUID(),
    name: 'Standard',
    quantity: 100,
    ...(end && { salesEndDate: end.endDate, salesEndTime: end.endTime }),
    ...fields,
  };
}

/**
 * An event that the staff of a `foundOrganization` saved and published through the real commands:
 * by default a week ahead, for three hours, with 100 free seats. Times are cut to the minute.
 */
export async function createEvent(
  world,
  { orgId, org, staff },
  {
    eventId = randomUUID(),
    startAt = Number(world.now) + 7 * DAY,
    endAt = Number(startAt) + 3 * HOUR,
    timezone = org.timezone,
    ticketTypes = [{}],
    draft = false,
    ...details
  } = {},
) {
  const ids = { orgId, eventId };
  const readEvent = () => world.store.get(eventPath(orgId, eventId));
  const readTicketTypes = () => world.store.find(buildTicketTypesQuery(ids));

  await staff.run('saveEvent', {
    ...BLANK_EVENT,
    ...ids,
    ...getScheduleFields({ startAt, endAt, timezone }),
    title: 'Spring Forum',
    venueName: 'Harbor Hall',
    address: '200 Quay Street',
    ticketTypes: ticketTypes.map((type) => buildTicketTypeInput(type, timezone)),
    ...details,
  });
  if (!draft) await staff.run('publishEvent', ids);

  /** Saves the editor's values with these changes, where `startAt` and `endAt` may be instants. */
  async function updateEvent(changes) {
    const event = await readEvent();
    const current = getEventFormValues(event, await readTicketTypes());
    const schedule = getScheduleFields({
      ...event,
      startAt: changes.startAt ?? event.startAt,
      endAt: changes.endAt ?? event.endAt,
    });
    return staff.run('saveEvent', { ...ids, ...current, ...schedule, ...changes });
  }

  const types = await readTicketTypes();
  return {
    ...ids,
    event: await readEvent(),
    ticketTypes: types,
    ticketTypeId: types[0]?.id,
    readEvent,
    readTicketTypes,
    updateEvent,
    cancelEvent: (reason) => staff.run('cancelEvent', { ...ids, reason }),
  };
}
