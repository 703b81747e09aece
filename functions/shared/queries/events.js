import { MAX_TICKET_TYPES } from '../events/schema.js';
import { REGISTRATIONS, eventsPath, ticketTypesPath } from '../paths/core.js';

const buildEventListQuery = (status, { orgId, openOnly, tagKeys }) => ({
  path: eventsPath(orgId),
  where: [
    ['status', '==', status],
    ...(openOnly ? [['openToGuests', '==', true]] : []),
    ...(tagKeys ? [['tagKeys', 'array-contains-any', tagKeys]] : []),
  ],
  limit: 25,
});

/** The rules let a guest list events only with `openOnly`. */
export const buildUpcomingEventsQuery = (filter) => ({
  ...buildEventListQuery('published', filter),
  orderBy: [['startAt', 'asc']],
});

export const buildPastEventsQuery = (filter) => ({
  ...buildEventListQuery('ended', filter),
  orderBy: [['startAt', 'desc']],
});

export const buildDraftEventsQuery = ({ orgId }) => ({
  ...buildEventListQuery('draft', { orgId }),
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

export const storage = { events: { unindexed: ['description'] } };
