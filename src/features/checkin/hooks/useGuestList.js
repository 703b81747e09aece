import { getSeatsPath } from '@lapel/functions/shared/paths/tickets';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSyncedCollection } from '../../../data';
import { sortSeats } from '../services/seats';

/** The seat records of `event` in no order, kept on the phone, with queued scans applied. */
export function useGuestList(event) {
  const query = useSyncedCollection(getSeatsPath(event.orgId, event.id));
  return useMemo(() => {
    // The preview of a scan creates a partial record when its seat has not synced yet.
    const seats = query.data?.filter((seat) => seat.tokenHash);
    // Offline, a list that was never downloaded reads as empty, which would show as "0 sold".
    const isMissing = !query.isFresh && !seats?.length;
    return { ...query, data: isMissing ? undefined : seats };
  }, [query]);
}

/** The guest list by name. It pauses under another screen, so that it never slows the scanner. */
export function useSortedGuestList(event) {
  const latestQuery = useGuestList(event);
  const isFocused = useIsFocused();
  const [query, setQuery] = useState(latestQuery);
  if (isFocused && query !== latestQuery) setQuery(latestQuery);
  return useMemo(() => ({ ...query, data: query.data && sortSeats(query.data) }), [query]);
}
