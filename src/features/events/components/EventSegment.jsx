import { ChipBar } from '../../../components';
import { useSegmentEvents } from '../hooks/useSegmentEvents';
import { EMPTY_STATES } from '../services/emptyStates';
import EventList from './EventList';
import RecommendedCards from './RecommendedCards';

const ALL_TAGS = { value: null, label: 'All' };

export default function EventSegment({ segment, emptyAction }) {
  const { events, recommendedEvents, tagOptions, tagKey, setTagKey } = useSegmentEvents(segment);
  const showsRecommended = !tagKey && recommendedEvents.length > 0;

  return (
    <>
      {tagOptions.length > 0 && (
        <ChipBar
          label="Filter by interest"
          options={[ALL_TAGS, ...tagOptions]}
          value={tagKey}
          onChange={setTagKey}
        />
      )}
      <EventList
        key={tagKey}
        events={events}
        showsTickets={segment === 'registered'}
        header={showsRecommended && <RecommendedCards events={recommendedEvents} />}
        empty={{ ...EMPTY_STATES[segment], action: emptyAction }}
      />
    </>
  );
}
