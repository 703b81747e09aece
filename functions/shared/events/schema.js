import { z } from 'zod';
import { dateIn, instantAt, timeIn } from '../dates.js';
import { amount, boundedDate, clockTime, id, imagePath, tags, text, timeZone } from '../schemas.js';
import { formatCount } from '../text.js';

export const MAX_TICKET_TYPES = 20;
export const MAX_EVENT_TAGS = 8;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_CANCEL_REASON_LENGTH = 300;
const MAX_SEATS = 100_000;

export const NO_TICKET_TYPES_MESSAGE = 'Add a ticket type, so that people can register.';

const seatCount = z
  .int('Enter a number of seats.')
  .min(1, 'Enter at least 1.')
  .max(MAX_SEATS, `Enter at most ${formatCount(MAX_SEATS)}.`);

const buildCoordinateSchema = (limit) => {
  const error = `Enter a number from -${limit} to ${limit}.`;
  return z.number(error).min(-limit, error).max(limit, error).nullable();
};

export const eventIdsSchema = z.object({ orgId: id, eventId: id });

export const cancellationSchema = z.object({ reason: text(MAX_CANCEL_REASON_LENGTH).default('') });

const ticketTypeSchema = z.object({
  id,
  name: text(60).min(1, 'Name this ticket.'),
  price: amount,
  quantity: seatCount,
  membersOnly: z.boolean(),
  // Null keeps the ticket on sale until the event ends.
  salesEndDate: boundedDate.nullable(),
  salesEndTime: clockTime,
});

/** Wall-clock values in `timezone`, so the zone of the editor's phone never shifts them. */
const scheduleSchema = z.object({
  startDate: boundedDate,
  startTime: clockTime,
  endDate: boundedDate,
  endTime: clockTime,
  timezone: timeZone,
});

export const getScheduleInstants = ({ startDate, startTime, endDate, endTime, timezone }) => ({
  startAt: instantAt({ date: startDate, time: startTime, timezone }),
  endAt: instantAt({ date: endDate, time: endTime, timezone }),
});

export const getScheduleFields = ({ startAt, endAt, timezone }) => ({
  startDate: dateIn(timezone, startAt),
  startTime: timeIn(timezone, startAt),
  endDate: dateIn(timezone, endAt),
  endTime: timeIn(timezone, endAt),
  timezone,
});

function isEndAfterStart(schedule) {
  const { startAt, endAt } = getScheduleInstants(schedule);
  return endAt > startAt;
}

const buildEndError = (field) => ({
  path: [field],
  error: 'The end must be after the start.',
  when: ({ value }) => scheduleSchema.safeParse(value).success,
});

export const eventSchema = scheduleSchema
  .extend({
    title: text(MAX_TITLE_LENGTH).min(1, 'Give the event a title.'),
    description: text(MAX_DESCRIPTION_LENGTH),
    coverUrl: imagePath.nullable(),
    tags: tags(MAX_EVENT_TAGS),
    venueName: text(120),
    address: text(200),
    lat: buildCoordinateSchema(90),
    lng: buildCoordinateSchema(180),
    // Null leaves the ticket types' quantities as the only limit.
    capacity: seatCount.nullable(),
    openToGuests: z.boolean(),
    ticketTypes: z
      .array(ticketTypeSchema)
      .max(MAX_TICKET_TYPES, `Use at most ${MAX_TICKET_TYPES} ticket types.`)
      .refine(
        (types) => new Set(types.map((type) => type.id)).size === types.length,
        'A ticket type is listed twice.',
      ),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, buildEndError('endDate'))
  .refine(
    (event) => event.endDate < event.startDate || isEndAfterStart(event),
    buildEndError('endTime'),
  )
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'Enter both coordinates, or neither.',
  });

export const BLANK_EVENT = {
  title: '',
  description: '',
  coverUrl: null,
  tags: [],
  venueName: '',
  address: '',
  lat: null,
  lng: null,
  capacity: null,
  openToGuests: false,
  ticketTypes: [],
};

export const BLANK_TICKET_TYPE = {
  name: '',
  price: 0,
  quantity: null,
  membersOnly: false,
  salesEndDate: null,
  salesEndTime: '23:59',
};
