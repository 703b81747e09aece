import { joinLabels } from '@lapel/functions/shared/events/labels';
import { isInProgress } from '@lapel/functions/shared/events/status';
import { useNavigation } from '@react-navigation/native';
import { Button, DateTile, Row } from '../../../components';
import { useNow } from '../../../data';
import { formatStart } from '../services/labels';

export default function NextEventRow({ registration }) {
  const navigation = useNavigation();
  const now = useNow();
  const { id: registrationId, orgId, eventId, eventTitle, startAt, timezone } = registration;
  const start = formatStart(registration, now, 'weekdayShort');
  const subtitle = isInProgress(registration, now)
    ? joinLabels(start, registration.venueName)
    : joinLabels('Your next event', start);

  return (
    <Row
      leading={<DateTile date={startAt} timezone={timezone} />}
      title={eventTitle}
      subtitle={subtitle}
      lines={2}
      trailing={
        <Button
          title="Ticket"
          label={`Ticket for ${eventTitle}`}
          kind="tinted"
          size="small"
          onPress={() => navigation.navigate('Ticket', { registrationId })}
        />
      }
      onPress={() => navigation.navigate('EventDetail', { orgId, eventId })}
    />
  );
}
