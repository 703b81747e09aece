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

export const SESSION_DEFAULTS = {
  title: 'Opening talk',
  description: '',
  startTime: '10:00',
  endTime: '11:00',
  room: '',
  speakerIds: [],
  presentationUrl: null,
};
export const SPEAKER_DEFAULTS = {
  name: 'Imani Carter',
  jobTitle: '',
  company: '',
  bio: '',
  photoUrl: null,
};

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
 * Saves and publishes an event as the staff of a `foundOrganization`, through the real commands.
 * Defaults: starts in 7 days, lasts 3 hours, 100 free seats. Times are truncated to the minute.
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

  /** Saves the current form values with `changes`, which may also hold `startAt` and `endAt`. */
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

  /** Returns the session's id. `date` defaults to the event's first day. */
  async function saveSession({ sessionId = randomUUID(), ...fields } = {}) {
    const { startDate: date } = getScheduleFields(await readEvent());
    await staff.run('saveSession', { ...SESSION_DEFAULTS, date, ...fields, ...ids, sessionId });
    return sessionId;
  }

  /** Returns the speaker's id. */
  async function saveSpeaker({ speakerId = randomUUID(), ...fields } = {}) {
    await staff.run('saveSpeaker', { ...SPEAKER_DEFAULTS, ...fields, ...ids, speakerId });
    return speakerId;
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
    saveSession,
    saveSpeaker,
    cancelEvent: (reason) => staff.run('cancelEvent', { ...ids, reason }),
  };
}
