import { dateIn } from '@lapel/functions/shared/dates';
import { formatDateTime, formatTime, formatTimeRange } from '@lapel/functions/shared/format';
import { countOf } from '@lapel/functions/shared/text';
import { useMemo } from 'react';
import { Card, Section } from '../../../components';
import { buildArrivalBuckets } from '../services/report';
import ColumnChart from './ColumnChart';

function buildColumns(buckets, timezone) {
  const withDate =
    dateIn(timezone, buckets[0].startAt) !== dateIn(timezone, buckets.at(-1).startAt);
  const formatAxisLabel = withDate ? formatDateTime : formatTime;
  return buckets.map(({ startAt, endAt, arrivedCount }) => ({
    label: formatTimeRange(startAt, endAt, { timezone, withDate }),
    axisLabel: formatAxisLabel(startAt, { timezone }),
    value: arrivedCount,
  }));
}

export default function ArrivalsSection({ event: { timezone }, seats }) {
  const buckets = useMemo(() => buildArrivalBuckets(seats, timezone), [seats, timezone]);
  if (buckets.length === 0) return null;
  return (
    <Section title="Arrivals">
      <Card>
        <ColumnChart
          title="Arrivals by time"
          columns={buildColumns(buckets, timezone)}
          formatValue={(value) => countOf(value, 'arrival')}
        />
      </Card>
    </Section>
  );
}
