import { MAX_TICKET_TYPES } from '../events/schema.js';
import { REGISTRATIONS, eventsPath, ticketTypesPath } from '../paths/core.js';

export const EVENT_PAGE_SIZE = 25;
const MAX_RECOMMENDATION_CANDIDATES = 100;

const buildEventListQuery = (statusFilter, { orgId, openOnly, tagKeys }) => ({
  path: eventsPath(orgId),
  where: [
    statusFilter,
    ...(openOnly ? [['openToGuests', '==', true]] : []),
    ...(tagKeys ? [['tagKeys', 'array-contains-any', tagKeys]] : []),
  ],
  limit: EVENT_PAGE_SIZE,
});

/** The rules let a guest list events only with `filter.openOnly`. */
export const buildUpcomingEventsQuery = (filter) => ({
  ...buildEventListQuery(['status', '==', 'published'], filter),
  orderBy: [['startAt', 'asc']],
});

export const buildRecommendationCandidatesQuery = (filter) => ({
  ...buildUpcomingEventsQuery(filter),
  limit: MAX_RECOMMENDATION_CANDIDATES,
});

export function buildPastEventsQuery(filter) {
  const statuses = filter.includeCancelled ? ['ended', 'cancelled'] : ['ended'];
  return {
    ...buildEventListQuery(['status', 'in', statuses], filter),
    orderBy: [['startAt', 'desc']],
  };
}

export const buildDraftEventsQuery = (filter) => ({
  ...buildEventListQuery(['status', '==', 'draft'], filter),
  orderBy: [['startAt', 'asc']],
});

export const buildEventsToEndQuery = ({ now }) => ({
  group: 'events',
  where: [
    ['status', '==', 'published'],
    ['endAt', '<=', now],
  ],
  limit: 200,
});

export const buildEventsByCoverQuery = ({ orgId, coverUrl }) => ({
  path: eventsPath(orgId),
  where: [['coverUrl', '==', coverUrl]],
  limit: 1,
});

export const buildTicketTypesQuery = ({ orgId, eventId }) => ({
  path: ticketTypesPath(orgId, eventId),
  orderBy: [['position', 'asc']],
  limit: MAX_TICKET_TYPES,
});

export const buildUserRegistrationsQuery = ({ uid }) => ({
  path: REGISTRATIONS,
  where: [['userId', '==', uid]],
  orderBy: [['startAt', 'desc']],
  limit: 200,
});

export const storage = {
  events: { unindexed: ['description'] },
  eventSearch: { searchable: true },
};
