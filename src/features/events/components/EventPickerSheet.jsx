import { formatDateTime } from '@lapel/functions/shared/format';
import {
  buildPastEventsQuery,
  buildUpcomingEventsQuery,
} from '@lapel/functions/shared/queries/events';
import { joinLabels } from '@lapel/functions/shared/text';
import { DateTile, PickerSheet } from '../../../components';
import { useCollection } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useEventList } from '../hooks/useEventLists';

const MAX_UPCOMING_OPTIONS = 200;

const buildOption = ({ id, title, status, startAt, timezone, venueName }) => ({
  value: id,
  label: title,
  hint: joinLabels(
    status === 'ended' && 'Ended',
    formatDateTime(startAt, { timezone, style: 'medium' }),
    venueName,
  ),
  leading: <DateTile date={startAt} timezone={timezone} />,
});

/** Picks an upcoming or recently ended event, and calls `onChange(eventId, event)`. */
export default function EventPickerSheet({
  visible,
  title = 'Choose an event',
  onChange,
  ...sheetProps
}) {
  const { orgId } = useActiveOrg();
  const firstPage = useEventList(buildUpcomingEventsQuery);
  const fullQuery = { ...buildUpcomingEventsQuery({ orgId }), limit: MAX_UPCOMING_OPTIONS };
  const fullList = useCollection(visible && firstPage.hasMore ? fullQuery : null);
  const { data: pastEvents = [] } = useEventList(visible && buildPastEventsQuery);

  const upcomingEvents = fullList.data ?? firstPage.data ?? [];
  const endedEvents = pastEvents.filter((event) => event.status === 'ended');
  const eventsById = new Map([...upcomingEvents, ...endedEvents].map((event) => [event.id, event]));

  return (
    <PickerSheet
      {...sheetProps}
      visible={visible}
      title={title}
      searchable
      options={[...eventsById.values()].map(buildOption)}
      onChange={(eventId) => onChange(eventId, eventsById.get(eventId))}
    />
  );
}
