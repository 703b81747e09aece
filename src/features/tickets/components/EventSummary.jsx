import { formatVenueTime } from '@lapel/functions/shared/events/labels';
import { Cover, Inline, Stack, Text } from '../../../components';
import { useNow } from '../../../data';

export default function EventSummary({ event }) {
  const now = useNow();
  return (
    <Inline gap="md">
      <Cover id={event.id} path={event.coverUrl} size={60} />
      <Stack fill gap={1}>
        <Text variant="section" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="secondary">{formatVenueTime(event, now)}</Text>
        {event.venueName ? <Text variant="secondary">{event.venueName}</Text> : null}
      </Stack>
    </Inline>
  );
}
