import { DAY, HOUR } from '../../shared/dates.js';
import { isLiveRegistration } from '../../shared/events/status.js';
import { eventLink } from '../../shared/links.js';
import { eventPath } from '../../shared/paths/core.js';
import { buildEventRegistrationsQuery } from '../../shared/queries/tickets.js';
import { notify } from '../notifications/index.js';
import { getNextCursor, startJob } from '../platform/index.js';
import { formatTimeAndVenue, getUserIds } from './notices.js';

const PAGE_SIZE = 500;

// A reminder that an outage delayed by more than `maxDelayMs` is dropped, as its text would be wrong.
const REMINDERS = {
  day: { leadTimeMs: DAY, maxDelayMs: 3 * HOUR, phrase: 'is tomorrow' },
  hour: { leadTimeMs: HOUR, maxDelayMs: HOUR, phrase: 'starts within the hour' },
};

/** Job ids include `startAt`: a move schedules new jobs, and the outdated ones send nothing. */
export function scheduleReminders(writer, ctx, event) {
  const { orgId, id: eventId } = event;
  const startAt = Number(event.startAt);

  for (const [reminderKey, { leadTimeMs }] of Object.entries(REMINDERS)) {
    const runAt = startAt - leadTimeMs;
    if (runAt < ctx.now) continue;
    startJob(writer, ctx, {
      id: `event-reminder-${orgId}_${eventId}_${startAt}_${reminderKey}`,
      name: 'sendEventReminder',
      input: { orgId, eventId, startAt, reminderKey },
      runAt,
    });
  }
}

export async function sendEventReminder({ input, cursor }, ctx) {
  const { orgId, eventId, startAt, reminderKey } = input;
  const { leadTimeMs, maxDelayMs, phrase } = REMINDERS[reminderKey];
  const event = await ctx.store.get(eventPath(orgId, eventId));
  if (event?.status !== 'published' || Number(event.startAt) !== startAt) return null;
  if (ctx.now >= startAt - leadTimeMs + maxDelayMs) return null;

  const registrations = await ctx.store.find(
    buildEventRegistrationsQuery({ orgId, eventId, afterId: cursor, limit: PAGE_SIZE }),
  );
  await notify(ctx, {
    userIds: getUserIds(registrations.filter(isLiveRegistration)),
    cause: `event-reminder/${orgId}/${eventId}/${startAt}/${reminderKey}`,
    kind: 'event',
    title: `${event.title} ${phrase}`,
    body: formatTimeAndVenue(event),
    link: eventLink(orgId, eventId),
    orgId,
  });
  return getNextCursor(registrations, PAGE_SIZE);
}
