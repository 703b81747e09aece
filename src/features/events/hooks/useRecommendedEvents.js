import { recommendEvents } from '@lapel/functions/shared/events/recommendations';
import { buildRecommendationCandidatesQuery } from '@lapel/functions/shared/queries/events';
import { fold } from '@lapel/functions/shared/text';
import { useNow } from '../../../data';
import { useProfile } from '../../profile';
import { selectSuggestions } from '../services/registrations';
import { useEventList, useUpcomingEvents } from './useEventLists';
import { useMyRegistrations } from './useRegistrations';

export const useInterests = () => useProfile().data?.interests ?? [];

/** Future events that match the user's interests, excluding those already registered for. */
export function useRecommendedEvents() {
  const interests = useInterests();
  const upcoming = useUpcomingEvents();
  const { data: registrations = [] } = useMyRegistrations();
  const now = useNow();

  // A query by tag is needed only when the best match may lie beyond the first page.
  const needsQuery = upcoming.hasMore && interests.length > 0;
  const matching = useEventList(needsQuery && buildRecommendationCandidatesQuery, {
    tagKeys: interests.map(fold),
  });

  const candidates = matching.data ?? upcoming.data ?? [];
  return recommendEvents(selectSuggestions(candidates, registrations, now), interests);
}
