import { isDeepStrictEqual } from 'node:util';
import {
  hasTimeOrVenueChanged,
  isLiveRegistration,
  isUpcoming,
} from '../../shared/events/status.js';
import { eventPath } from '../../shared/paths/core.js';
import { buildEventRegistrationsQuery } from '../../shared/queries/tickets.js';
import { isHold, occupiesSeats } from '../../shared/tickets/registration.js';
import { getNextCursor, startJob } from '../platform/index.js';
import { voidAndRefundTickets } from './cancellation.js';
import { queueEventCancelledNotices, queueEventMovedNotices } from './notices.js';
import { buildEventCopy } from './records.js';
import { endHolds, updateRegistration } from './registrationStore.js';
import { scheduleReminders } from './reminders.js';

// Cancelling one registration takes up to 12 writes.
const PAGE_SIZE = 40;

/** Only starts jobs. Each reads the current event, so the order of delivery does not matter. */
export async function followEventChange({ params, before, after }, ctx) {
  // A sale changes `sold` and leaves `revision` as it is.
  if (!after || after.status === 'draft' || before?.revision === after.revision) return;
  const { orgId, eventId } = params;

  await ctx.store.batch((writer) => {
    const startEventJob = (name) =>
      startJob(writer, ctx, {
        id: `${name}-${orgId}_${eventId}_${after.revision}`,
        name,
        input: params,
      });

    if (after.status === 'published') scheduleReminders(writer, ctx, after);
    if (after.status === 'cancelled') startEventJob('cancelEventRegistrations');
    if (before && !isDeepStrictEqual(buildEventCopy(before), buildEventCopy(after))) {
      startEventJob('updateEventCopies');
    }
  });
}

/** Builds a job that calls `processPage(tx, ctx, event, registrations)` for each page of an event. */
function createRegistrationsJob(processPage) {
  return ({ input: { orgId, eventId }, cursor }, ctx) =>
    ctx.store.transaction(async (tx) => {
      const query = buildEventRegistrationsQuery({
        orgId,
        eventId,
        afterId: cursor,
        limit: PAGE_SIZE,
      });
      const event = await tx.get(eventPath(orgId, eventId));
      if (!event) return null;
      const registrations = await tx.find(query);
      await processPage(tx, ctx, event, registrations);
      return getNextCursor(registrations, PAGE_SIZE);
    });
}

// A registration's copy is what its holder was last told, so a repeated step notifies nobody.
export const updateEventCopies = createRegistrationsJob((tx, ctx, event, registrations) => {
  for (const registration of registrations) {
    updateRegistration(tx, registration, buildEventCopy(event), ctx.now);
  }
  if (!isUpcoming(event, ctx.now)) return;
  const movedTickets = registrations
    .filter(isLiveRegistration)
    .filter((ticket) => hasTimeOrVenueChanged(ticket, event));
  queueEventMovedNotices(tx, ctx, event, movedTickets);
});

export const cancelEventRegistrations = createRegistrationsJob(
  async (tx, ctx, event, registrations) => {
    await voidAndRefundTickets(tx, ctx, registrations.filter(isLiveRegistration), {
      endReason: 'eventCancelled',
      refundReason: `${event.title} was canceled.`,
    });
    endHolds(tx, registrations.filter(isHold), 'eventCancelled', ctx.now);
    queueEventCancelledNotices(tx, ctx, event, registrations.filter(occupiesSeats));
  },
);
