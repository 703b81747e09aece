import { MEMBERSHIPS, eventsPath } from '../paths/core.js';

// Existence checks for the first steps of a new organization. Only staff may run them.

/** Returns two records once anyone has joined the founder. */
export const buildFirstMembershipsQuery = ({ orgId }) => ({
  path: MEMBERSHIPS,
  where: [['orgId', '==', orgId]],
  limit: 2,
});

export const buildFirstEventQuery = ({ orgId }) => ({
  path: eventsPath(orgId),
  where: [['status', 'in', ['published', 'ended', 'cancelled']]],
  limit: 1,
});
