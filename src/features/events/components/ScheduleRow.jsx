import { isTimeZone } from '@lapel/functions/shared/dates';
import { IconTile, Row, Text } from '../../../components';
import { useDevice } from '../../../data';
import { formatDateRange, formatLocalHours, formatVenueHours } from '../services/labels';

/** `schedule` is `{ startAt, endAt, timezone }`, of an event or a session. */
export default function ScheduleRow({ schedule, now, trailing }) {
  const { timezone } = useDevice().locale();
  const localHours = formatLocalHours(schedule, isTimeZone(timezone) ? timezone : undefined);
  return (
    <Row
      leading={<IconTile icon="calendar-outline" />}
      title={formatDateRange(schedule, now)}
      subtitle={
        <>
          <Text variant="secondary" tone="text">
            {formatVenueHours(schedule)}
          </Text>
          {localHours && <Text variant="secondary">{localHours}</Text>}
        </>
      }
      lines={3}
      trailing={trailing}
    />
  );
}
