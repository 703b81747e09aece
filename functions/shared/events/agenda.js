import { z } from 'zod';
import { DAY, addDays, dateIn, daysBetween, instantAt, timeIn, wallClock } from '../dates.js';
import { calendarDate, clockTime, httpsUrl, id, imagePath, personName, text } from '../schemas.js';

export const MAX_SESSIONS = 200;
export const MAX_SPEAKERS = 200;
export const MAX_SESSION_TITLE_LENGTH = 120;
export const MAX_SESSION_DESCRIPTION_LENGTH = 1000;
export const MAX_BIO_LENGTH = 2000;

/** A session from 17:00 on may end by 05:00 the next day. Any other earlier `endTime` is invalid. */
const isOvernightSession = ({ startTime, endTime }) => startTime >= '17:00' && endTime <= '05:00';

export function getSessionInstants(session, timezone) {
  const { date, startTime, endTime } = session;
  const endDate = isOvernightSession(session) ? addDays(date, 1) : date;
  return {
    startAt: instantAt({ date, time: startTime, timezone }),
    endAt: instantAt({ date: endDate, time: endTime, timezone }),
  };
}

export const sessionSchema = z
  .object({
    title: text(MAX_SESSION_TITLE_LENGTH).min(1, 'Give the session a title.'),
    description: text(MAX_SESSION_DESCRIPTION_LENGTH),
    date: calendarDate,
    startTime: clockTime,
    endTime: clockTime,
    room: text(80),
    speakerIds: z.array(id).max(20, 'Choose at most 20 speakers.'),
    presentationUrl: z
      .string()
      .nullable()
      .transform((url) => url?.trim() || null)
      .pipe(httpsUrl.nullable()),
  })
  .refine((session) => session.endTime > session.startTime || isOvernightSession(session), {
    path: ['endTime'],
    error: 'The end must be after the start.',
  });

export const speakerSchema = z.object({
  name: personName,
  jobTitle: text(120),
  company: text(120),
  bio: text(MAX_BIO_LENGTH),
  photoUrl: imagePath.nullable(),
});

/**
 * The wall-clock offset to apply to sessions. It is the event's own when both of its ends moved
 * equally, whole days when both moved to other dates in one direction, and otherwise zero.
 */
function getAgendaShiftMs(before, after) {
  const getShiftMs = (field) =>
    wallClock(after.timezone, after[field]) - wallClock(before.timezone, before[field]);
  const getShiftDays = (field) =>
    daysBetween(dateIn(before.timezone, before[field]), dateIn(after.timezone, after[field]));

  if (getShiftMs('startAt') === getShiftMs('endAt')) return getShiftMs('startAt');
  const isSameDirection = Math.sign(getShiftDays('startAt')) === Math.sign(getShiftDays('endAt'));
  return isSameDirection ? getShiftDays('startAt') * DAY : 0;
}

/** The `startAt` and `endAt` of `session` after its event changed from `before` to `after`. */
export function rescheduleSession(session, before, after) {
  const shiftMs = getAgendaShiftMs(before, after);

  function shiftInstant(instant) {
    const clock = Number(wallClock(before.timezone, instant)) + shiftMs;
    const { timezone } = after;
    return instantAt({ date: dateIn('UTC', clock), time: timeIn('UTC', clock), timezone });
  }

  return { startAt: shiftInstant(session.startAt), endAt: shiftInstant(session.endAt) };
}
