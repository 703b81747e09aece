import { formatDate } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Card, DateTile, Icon, Row, Section } from '../../../../components';
import { useNow } from '../../../../data';

export default function SharedEventsSection({ events }) {
  const navigation = useNavigation();
  const now = useNow();
  if (events.length === 0) return null;

  return (
    <Section title="Shared events">
      <Card divided>
        {events.map(({ orgId, eventId, title, startAt, endAt, timezone }) => (
          <Row
            key={`${orgId}/${eventId}`}
            leading={<DateTile date={startAt} timezone={timezone} />}
            title={title}
            subtitle={endAt > now ? "You're both going" : formatDate(startAt, { timezone })}
            trailing={<Icon name="chevron-forward" size={18} />}
            onPress={() => navigation.navigate('EventDetail', { orgId, eventId })}
          />
        ))}
      </Card>
    </Section>
  );
}
