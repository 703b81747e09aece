import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card, Carousel, Cover, DateTile, GroupLabel, Pill, Row } from '../../../components';
import { useNow } from '../../../data';
import { space } from '../../../theme';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { formatRecommendationReason, getEventBadge } from '../services/labels';

const MAX_CARD_WIDTH = 380;
const NEXT_CARD_VISIBLE_WIDTH = 20;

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
      />
      <Pill {...getEventBadge(event, null, now)} style={styles.badge} />
    </Card>
  );
}

export default function RecommendedCards({ events }) {
  const now = useNow();
  const contentWidth = useWindowDimensions().width - 2 * space.gutter;
  const cardWidth = Math.min(MAX_CARD_WIDTH, contentWidth - NEXT_CARD_VISIBLE_WIDTH);

  return (
    <View style={styles.section}>
      <GroupLabel>Recommended</GroupLabel>
      {events.length === 1 ? (
        <RecommendedCard event={events[0]} now={now} />
      ) : (
        <Carousel>
          {events.map((event) => (
            <RecommendedCard key={event.id} event={event} now={now} width={cardWidth} />
          ))}
        </Carousel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -space.md, marginBottom: -space.xs },
  badge: { position: 'absolute', top: 10, right: 10 },
});
