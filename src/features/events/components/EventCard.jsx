import { formatPriceRange } from '@lapel/functions/shared/events/labels';
import { hasSeatsOnSale } from '@lapel/functions/shared/events/seats';
import { isUpcoming } from '@lapel/functions/shared/events/status';
import { formatDateTime } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { Card, DateTile, IconTile, Pill, Row, Text } from '../../../components';
import { isRefusal, useNow } from '../../../data';
import { useEvent } from '../hooks/useEvent';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { useEventRegistration } from '../hooks/useRegistrations';
import { formatStartTime, getEventBadge } from '../services/labels';

function getPlaceholderText({ isLoading, error }) {
  if (isLoading) return 'Loading…';
  if (error && !isRefusal(error)) return 'It will load when you have a connection.';
  return "It isn't available to you, or it has been removed.";
}

/** A live summary of an event, for embedding in a post. */
export default function EventCard({ orgId, eventId }) {
  const query = useEvent({ orgId, eventId });
  const registration = useEventRegistration({ orgId, eventId });
  const openEvent = useOpenEvent();
  const now = useNow();
  const event = query.data;

  if (!event) {
    return (
      <Card divided>
        <Row
          leading={<IconTile icon="calendar-outline" tone="neutral" size={47} />}
          title="Event"
          subtitle={getPlaceholderText(query)}
          lines={2}
        />
      </Card>
    );
  }

  const canRegister = !registration && hasSeatsOnSale(event, now);
  const badge = canRegister ? { label: 'Register' } : getEventBadge(event, registration, now);
  const isMoved = Boolean(event.movedFrom) && isUpcoming(event, now);
  const subtitle = (
    <>
      <Text variant="secondary" numberOfLines={2}>
        {joinLabels(
          formatStartTime(event),
          event.venueName,
          canRegister && formatPriceRange(event),
        )}
      </Text>
      {isMoved && (
        <Text variant="secondary" tone="warning" weight="medium">
          Moved from {formatDateTime(event.movedFrom, { timezone: event.timezone })}
        </Text>
      )}
    </>
  );

  return (
    <Card divided>
      <Row
        leading={<DateTile date={event.startAt} timezone={event.timezone} />}
        title={event.title}
        subtitle={subtitle}
        trailing={<Pill {...badge} />}
        lines={2}
        onPress={() => openEvent(event)}
      />
    </Card>
  );
}
