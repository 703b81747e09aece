import { HOUR } from '../../../functions/shared/dates.js';
import { eventPath } from '../../../functions/shared/paths/core.js';
import {
  getSessionPath,
  getSpeakerPath,
  getStarPath,
} from '../../../functions/shared/paths/events.js';
import { sessionsByEvent, speakers } from '../agendas.mjs';
import { northshore } from '../organizations.mjs';

const SESSION_DEFAULTS = { description: '', speakerIds: [], presentationUrl: null };
const STARRED_SESSION_IDS = ['keynote', 'infill', 'night-buses', 'shade'];

function addAgenda(writer, { id: eventId, orgId, startAt }) {
  const sessions = sessionsByEvent[eventId];
  const getInstant = (hourOffset) => new Date(Number(startAt) + hourOffset * HOUR);

  for (const [sessionId, { hours, ...fields }] of Object.entries(sessions)) {
    writer.set(getSessionPath(orgId, eventId, sessionId), {
      ...SESSION_DEFAULTS,
      ...fields,
      orgId,
      eventId,
      startAt: getInstant(hours[0]),
      endAt: getInstant(hours[1]),
    });
  }

  const speakerIds = Object.values(sessions).flatMap((session) => session.speakerIds ?? []);
  for (const speakerId of new Set(speakerIds)) {
    const speaker = { ...speakers[speakerId], orgId, eventId, photoUrl: null };
    writer.set(getSpeakerPath(orgId, eventId, speakerId), speaker);
  }
}

export default async function addAgendas({ store }) {
  const orgId = northshore.id;
  const paths = Object.keys(sessionsByEvent).map((eventId) => eventPath(orgId, eventId));
  const events = await store.getAll(paths);

  await store.batch((writer) => {
    for (const event of events) addAgenda(writer, event);
    for (const sessionId of STARRED_SESSION_IDS) {
      const eventId = 'cities-forward';
      writer.set(getStarPath('ada', eventId, sessionId), { orgId, eventId, sessionId });
    }
  });
}
