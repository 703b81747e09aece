import { DAY } from '@lapel/functions/shared/dates';
import { isInProgress } from '@lapel/functions/shared/events/status';
import { joinLabels } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { DateTile, Row } from '../../../components';
import { useNow } from '../../../data';
import { useKeepEventOffline } from '../hooks/useEvent';
import { formatStart } from '../services/labels';
import TicketButton from './TicketButton';

const PREFETCH_WINDOW_MS = 3 * DAY;

export default function NextEventRow({ registration }) {
  const navigation = useNavigation();
  const now = useNow();
  const { orgId, eventId, eventTitle, startAt, timezone, venueName } = registration;
  useKeepEventOffline({ orgId, eventId }, startAt - now < PREFETCH_WINDOW_MS);

  const start = formatStart(registration, now, 'weekdayShort');
  const subtitle = isInProgress(registration, now)
    ? joinLabels(start, venueName)
    : joinLabels('Your next event', start);

  return (
    <Row
      leading={<DateTile date={startAt} timezone={timezone} />}
      title={eventTitle}
      subtitle={subtitle}
      lines={2}
      trailing={<TicketButton registration={registration} />}
      onPress={() => navigation.navigate('EventDetail', { orgId, eventId })}
    />
  );
}
