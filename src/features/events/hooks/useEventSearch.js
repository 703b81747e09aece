import {
  buildPastEventsQuery,
  buildUpcomingEventsQuery,
} from '@lapel/functions/shared/queries/events';
import { useCommandQuery, useDebouncedValue, useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { filterByText, removeDuplicateEvents, sortUpcomingFirst } from '../services/listItems';
import { useEventList } from './useEventLists';

/** Matches among the mirrored lists show immediately; the server adds those of the whole archive. */
export function useEventSearch(text) {
  const { orgId } = useActiveOrg();
  const now = useNow();
  const debouncedText = useDebouncedValue(text);
  const search = useCommandQuery('searchEvents', { orgId, text: debouncedText });
  const { data: publishedEvents = [] } = useEventList(buildUpcomingEventsQuery);
  const { data: pastEvents = [] } = useEventList(buildPastEventsQuery);

  const candidates = [...publishedEvents, ...pastEvents, ...(search.data?.events ?? [])];
  const matches = sortUpcomingFirst(filterByText(removeDuplicateEvents(candidates), text), now);
  const isSearching = !search.error && (search.isLoading || text !== debouncedText);

  return {
    events: { data: matches, isLoading: isSearching, error: null, refetch: search.refetch },
    isLocalOnly: Boolean(search.error),
    isTruncated: Boolean(search.data?.isTruncated),
  };
}
