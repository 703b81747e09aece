import { dateIn } from '../dates.js';
import { compareText } from '../text.js';

// Derives what the agenda shows, for the app and the event's public page.

const compareByTimeThenRoom = (a, b) =>
  a.startAt - b.startAt || a.endAt - b.endAt || compareText(a.room, b.room);

/** Sorts `sessions` and gives each its `speakers` records, in the order of `speakerIds`. */
export function attachSpeakers(sessions, speakers) {
  const speakersById = new Map(speakers.map((speaker) => [speaker.id, speaker]));
  return sessions
    .map((session) => ({
      ...session,
      speakers: session.speakerIds.map((speakerId) => speakersById.get(speakerId)).filter(Boolean),
    }))
    .sort(compareByTimeThenRoom);
}

/** Returns `[{ date, sessions }]` for sorted `sessions`, by their start date in `timezone`. */
export function groupSessionsByDay(sessions, timezone) {
  const days = [];
  for (const session of sessions) {
    const date = dateIn(timezone, session.startAt);
    if (days.at(-1)?.date !== date) days.push({ date, sessions: [] });
    days.at(-1).sessions.push(session);
  }
  return days;
}

/** The first other session in `sessions` that overlaps `session`, or undefined. */
export const findOverlappingSession = (session, sessions) =>
  sessions.find(
    (other) =>
      other.id !== session.id && other.startAt < session.endAt && session.startAt < other.endAt,
  );

export const formatSpeakerNames = (speakers) => speakers.map((speaker) => speaker.name).join(', ');
