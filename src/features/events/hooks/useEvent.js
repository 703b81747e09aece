import { eventPath } from '@lapel/functions/shared/paths/core';
import { buildSessionsQuery, buildSpeakersQuery } from '@lapel/functions/shared/queries/agenda';
import {
  buildPastEventsQuery,
  buildTicketTypesQuery,
  buildUpcomingEventsQuery,
} from '@lapel/functions/shared/queries/events';
import { isRefusal, useCollection, useCommandQuery, useDocument } from '../../../data';
import { useEventAccess } from './useEventAccess';
import { useEventList } from './useEventLists';

// Each hook takes `{ orgId, eventId }` and reads nothing while `eventId` is missing.

/** The rules deny outsiders, so they read an open event through `viewOpenEvent`. Null for others. */
export function usePublicView({ orgId, eventId }, field) {
  const { isOutsider } = useEventAccess(orgId);
  const input = isOutsider && eventId ? { orgId, eventId } : null;
  const view = useCommandQuery('viewOpenEvent', input, { mirror: true });
  return input && { ...view, data: view.data && view.data[field] };
}

/** A live event. Until the server confirms it, the copy in a mirrored list is used. */
export function useEvent({ orgId, eventId }, options) {
  const publicView = usePublicView({ orgId, eventId }, 'event');
  const path = eventId && !publicView ? eventPath(orgId, eventId) : null;
  const document = useDocument(path, options);

  const isUnconfirmed = Boolean(path) && !document.isFresh && !isRefusal(document.error);
  const isUnreachable = isUnconfirmed && Boolean(document.error);
  const { data: upcomingEvents = [] } = useEventList(isUnconfirmed && buildUpcomingEventsQuery);
  const { data: pastEvents = [] } = useEventList(isUnreachable && buildPastEventsQuery);
  const listedEvent = [...upcomingEvents, ...pastEvents].find(
    (event) => event.id === eventId && event.orgId === orgId,
  );

  if (listedEvent) return { ...document, data: listedEvent, isLoading: false, error: null };
  return publicView ?? document;
}

function useChildRecords({ orgId, eventId }, field, buildQuery, options) {
  const publicView = usePublicView({ orgId, eventId }, field);
  const query = eventId && !publicView ? buildQuery({ orgId, eventId }) : null;
  const records = useCollection(query, options);
  return publicView ?? records;
}

export const useTicketTypes = (ids, options) =>
  useChildRecords(ids, 'ticketTypes', buildTicketTypesQuery, options);

export const useSessions = (ids, options) =>
  useChildRecords(ids, 'sessions', buildSessionsQuery, options);

export const useSpeakers = (ids, options) =>
  useChildRecords(ids, 'speakers', buildSpeakersQuery, options);

/** While `isEnabled`, pins the event and its agenda in the mirror, for a venue with no signal. */
export function useKeepEventOffline({ orgId, eventId }, isEnabled) {
  const ids = { orgId, eventId: isEnabled ? eventId : null };
  useEvent(ids, { keep: true });
  useSessions(ids, { keep: true });
  useSpeakers(ids, { keep: true });
}
