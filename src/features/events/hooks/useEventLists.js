import { isUpcoming } from '@lapel/functions/shared/events/status';
import { buildUpcomingEventsQuery } from '@lapel/functions/shared/queries/events';
import { useMemo } from 'react';
import { useNow, usePagedCollection } from '../../../data';
import { useActiveOrg } from '../../organizations';

/** A paged list of the active organization's events. A falsy `buildQuery` reads nothing. */
export function useEventList(buildQuery, { tagKeys } = {}) {
  const { orgId, membership, isStaff } = useActiveOrg();
  const filter = { orgId, openOnly: membership?.guest, includeCancelled: isStaff, tagKeys };
  return usePagedCollection(orgId && buildQuery ? buildQuery(filter) : null);
}

/** The active organization's published events that have not ended, earliest first. */
export function useUpcomingEvents() {
  const events = useEventList(buildUpcomingEventsQuery);
  const now = useNow();
  return useMemo(
    () => ({ ...events, data: events.data?.filter((event) => isUpcoming(event, now)) }),
    [events, now],
  );
}
