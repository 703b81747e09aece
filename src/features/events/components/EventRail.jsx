import { useNavigation } from '@react-navigation/native';
import { Carousel, Section } from '../../../components';
import { useNow } from '../../../data';
import EventTile from './EventTile';

/** A titled section of event tiles. `getCaption(event)` supplies each tile's last line. */
export default function EventRail({ title, events, getCaption }) {
  const navigation = useNavigation();
  const now = useNow();
  const isSingle = events.length === 1;

  function openEventsTab() {
    const destination = { screen: 'Events', params: { segment: 'upcoming' } };
    navigation.navigate('Tabs', destination, { pop: true });
  }

  const tiles = events.map((event) => (
    <EventTile
      key={event.id}
      event={event}
      caption={getCaption(event)}
      now={now}
      isFullWidth={isSingle}
    />
  ));
  return (
    <Section title={title} action={{ title: 'All events', onPress: openEventsTab }}>
      {isSingle ? tiles : <Carousel>{tiles}</Carousel>}
    </Section>
  );
}
