import { z } from 'zod';
import { DAY, addDays, dateIn, daysBetween, instantAt, timeIn, wallClock } from '../dates.js';
import { calendarDate, clockTime, httpsUrl, id, imagePath, personName, text } from '../schemas.js';

export const MAX_SESSIONS = 200;
export const MAX_SPEAKERS = 200;
export const MAX_SESSION_TEXT = 1000;
export const MAX_BIO = 2000;

export const sessionSchema = z
  .object({
    title: text(120).min(1, 'Give the session a title.'),
    description: text(MAX_SESSION_TEXT),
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
  bio: text(MAX_BIO),
  photoUrl: imagePath.nullable(),
});

/** An evening session may end in the small hours; any other early end is a slip. */
const isOvernightSession = ({ startTime, endTime }) => startTime >= '17:00' && endTime <= '05:00';

export function getSessionInstants(session, timezone) {
  const { date, startTime, endTime } = session;
  const endDate = isOvernightSession(session) ? addDays(date, 1) : date;
  return {
    startAt: instantAt({ date, time: startTime, timezone }),
    endAt: instantAt({ date: endDate, time: endTime, timezone }),
  };
}

/** How far the venue's clock moves the agenda. Making an event longer or shorter moves nothing. */
function getAgendaShiftMs(before, after) {
  const moved = (field) =>
    wallClock(after.timezone, after[field]) - wallClock(before.timezone, before[field]);
  const daysMoved = (field) =>
    daysBetween(dateIn(before.timezone, before[field]), dateIn(after.timezone, after[field]));

  if (moved('startAt') === moved('endAt')) return moved('startAt');
  return daysMoved('startAt') * daysMoved('endAt') > 0 ? daysMoved('startAt') * DAY : 0;
}

/** A session's times once its event has changed from `before` to `after`. */
export function rescheduleSession(session, before, after) {
  const shift = getAgendaShiftMs(before, after);
  const move = (instant) => {
    const clock = Number(wallClock(before.timezone, instant)) + shift;
    const { timezone } = after;
    return instantAt({ date: dateIn('UTC', clock), time: timeIn('UTC', clock), timezone });
  };
  return { startAt: move(session.startAt), endAt: move(session.endAt) };
}
