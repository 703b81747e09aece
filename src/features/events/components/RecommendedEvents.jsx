import { QueryView, Section } from '../../../components';
import { useUpcomingEvents } from '../hooks/useEventLists';
import { useRecommendedEvents } from '../hooks/useRecommendedEvents';
import { EMPTY_STATES } from '../services/emptyStates';
import { formatRecommendationReason } from '../services/labels';
import ComingUpRail from './ComingUpRail';
import EventRail from './EventRail';

/** Home's events section: recommendations, or the next events when no interest matches. */
export default function RecommendedEvents() {
  const upcoming = useUpcomingEvents();
  const recommendedEvents = useRecommendedEvents();

  if (recommendedEvents.length > 0) {
    return (
      <EventRail
        title="Recommended for you"
        events={recommendedEvents}
        getCaption={formatRecommendationReason}
      />
    );
  }
  if (upcoming.data?.length > 0) return <ComingUpRail prefersSuggestions />;
  return (
    <Section title="Coming up">
      <QueryView compact query={upcoming} empty={EMPTY_STATES.upcoming} />
    </Section>
  );
}
