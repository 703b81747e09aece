import {
  findOverlappingSession,
  groupSessionsByDay,
} from '@lapel/functions/shared/events/agendaView';
import { isInProgress } from '@lapel/functions/shared/events/status';

const MIN_COLLAPSED_SESSIONS = 4;

/**
 * The finished sessions to collapse, so that the current ones are at the top during an event.
 * Empty when only a few have finished, or when all have.
 */
export function findCollapsibleSessions(sessions, event, now) {
  if (!isInProgress(event, now)) return [];
  const finished = sessions.filter((session) => session.endAt <= now);
  const isWorthCollapsing =
    finished.length >= MIN_COLLAPSED_SESSIONS && finished.length < sessions.length;
  return isWorthCollapsing ? finished : [];
}

/** List items `{ id, session, date, overlap }`. Only the first item of each day has a `date`. */
export function buildAgendaItems(sessions, timezone, { marksOverlaps = false } = {}) {
  return groupSessionsByDay(sessions, timezone).flatMap((day) =>
    day.sessions.map((session, index) => ({
      id: session.id,
      session,
      date: index === 0 ? day.date : null,
      overlap: marksOverlaps ? findOverlappingSession(session, sessions) : undefined,
    })),
  );
}
