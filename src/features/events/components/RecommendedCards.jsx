import { View, useWindowDimensions } from 'react-native';
import { Card, Carousel, Cover, DateTile, GroupLabel, Pill, Row } from '../../../components';
import { useNow } from '../../../data';
import { space } from '../../../theme';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { formatRecommendationReason, getEventBadge } from '../services/labels';

const MAX_CARD_WIDTH = 360;
const NEXT_CARD_PEEK = 28;

function RecommendedCard({ event, now, width }) {
  const openEvent = useOpenEvent();
  return (
    <Card padded={false} onPress={() => openEvent(event)} style={{ width }}>
      <Cover id={event.id} path={event.coverUrl} height={112} />
      <Row
        leading={<DateTile date={event.startAt} timezone={event.timezone} />}
        title={event.title}
        subtitle={formatRecommendationReason(event)}
        lines={2}
        trailing={<Pill {...getEventBadge(event, null, now)} />}
      />
    </Card>
  );
}

export default function RecommendedCards({ events }) {
  const now = useNow();
  const window = useWindowDimensions();
  const width = Math.min(MAX_CARD_WIDTH, window.width - 2 * space.gutter - NEXT_CARD_PEEK);

  return (
    <View style={{ marginVertical: -space.sm }}>
      <GroupLabel>Recommended</GroupLabel>
      {events.length === 1 ? (
        <RecommendedCard event={events[0]} now={now} />
      ) : (
        <Carousel>
          {events.map((event) => (
            <RecommendedCard key={event.id} event={event} now={now} width={width} />
          ))}
        </Carousel>
      )}
    </View>
  );
}
