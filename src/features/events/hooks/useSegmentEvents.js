import { isUpcoming } from '@lapel/functions/shared/events/status';
import {
  buildDraftEventsQuery,
  buildPastEventsQuery,
  buildUpcomingEventsQuery,
} from '@lapel/functions/shared/queries/events';
import { useState } from 'react';
import { useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';
import {
  addJustEndedEvents,
  buildRegisteredEvents,
  buildTagOptions,
  filterByTag,
  removeDuplicateEvents,
  sortUpcomingFirst,
} from '../services/listItems';
import { useEventList } from './useEventLists';
import { useInterests, useRecommendedEvents } from './useRecommendedEvents';
import { useMyRegistrations } from './useRegistrations';

const QUERY_BUILDERS = {
  upcoming: buildUpcomingEventsQuery,
  past: buildPastEventsQuery,
  drafts: buildDraftEventsQuery,
};

/** The events of one segment ('upcoming', 'registered', 'past' or 'drafts') and its tag filter. */
export function useSegmentEvents(segment) {
  const { orgId } = useActiveOrg();
  const interests = useInterests();
  const recommendations = useRecommendedEvents();
  const now = useNow();
  const [selectedTagKey, setTagKey] = useState(null);

  const isRegistered = segment === 'registered';
  const registrations = useMyRegistrations();
  const eventList = useEventList(QUERY_BUILDERS[segment]);
  const { data: publishedEvents = [] } = useEventList(buildUpcomingEventsQuery);
  const { data: pastEvents = [] } = useEventList(isRegistered && buildPastEventsQuery);

  function selectEvents(records) {
    switch (segment) {
      case 'upcoming':
        return records.filter((event) => isUpcoming(event, now));
      case 'past':
        return addJustEndedEvents(records, publishedEvents, now);
      case 'registered': {
        const orgRegistrations = records.filter((registration) => registration.orgId === orgId);
        const events = buildRegisteredEvents(orgRegistrations, [...publishedEvents, ...pastEvents]);
        return sortUpcomingFirst(events, now);
      }
      default:
        return records;
    }
  }

  const unfiltered = isRegistered ? registrations : eventList;
  const recommendedEvents = segment === 'upcoming' ? recommendations : [];
  const loadedEvents = [...selectEvents(unfiltered.data ?? []), ...recommendedEvents];
  const tagOptions = buildTagOptions(removeDuplicateEvents(loadedEvents), interests);
  const tagKey = tagOptions.find((option) => option.value === selectedTagKey)?.value ?? null;

  // The server filters only while pages remain. Until it answers, the loaded pages are filtered.
  const needsQuery = tagKey && eventList.hasMore;
  const tagged = useEventList(needsQuery && QUERY_BUILDERS[segment], { tagKeys: [tagKey] });
  const source = tagged.data ? tagged : unfiltered;
  const events = {
    ...source,
    data: source.data && filterByTag(selectEvents(source.data), tagKey),
    isLoading: source.isLoading || tagged.isLoading,
  };

  return { events, recommendedEvents, tagOptions, tagKey, setTagKey };
}
