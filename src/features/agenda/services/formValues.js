import { HOUR, dateIn, timeIn } from '@lapel/functions/shared/dates';

const BLANK_SPEAKER = { name: '', jobTitle: '', company: '', bio: '', photoUrl: null };

export function getSpeakerFormValues(speaker = BLANK_SPEAKER) {
  const { name, jobTitle, company, bio, photoUrl } = speaker;
  return { name, jobTitle, company, bio, photoUrl };
}

export function getSessionFormValues(session, timezone) {
  const { title, description, room, speakerIds, presentationUrl, startAt, endAt } = session;
  return {
    title,
    description,
    room,
    speakerIds,
    presentationUrl: presentationUrl ?? '',
    date: dateIn(timezone, startAt),
    startTime: timeIn(timezone, startAt),
    endTime: timeIn(timezone, endAt),
  };
}

/** A new session lasts an hour, and follows the last of `sessions` if `event` is still running. */
export function buildNewSessionValues(event, sessions) {
  const lastEnd = Math.max(event.startAt, ...sessions.map((session) => session.endAt));
  const startAt = lastEnd < event.endAt ? lastEnd : event.startAt;
  const session = {
    title: '',
    description: '',
    room: '',
    speakerIds: [],
    startAt,
    endAt: startAt + HOUR,
  };
  return getSessionFormValues(session, event.timezone);
}

const parseClockTime = (time) => Date.parse(`2000-01-01T${time}:00Z`);

/** The end time that keeps the duration of `{ startTime, endTime }` from `nextStartTime`. */
export function shiftEndTime({ startTime, endTime }, nextStartTime) {
  const durationMs = parseClockTime(endTime) - parseClockTime(startTime);
  return timeIn('UTC', parseClockTime(nextStartTime) + durationMs);
}
