import { formatDate } from '@lapel/functions/shared/format';
import { formatMoney } from '@lapel/functions/shared/money';
import { countOf } from '@lapel/functions/shared/text';
import { useMemo, useState } from 'react';
import { Card, Section, Segments, Stack } from '../../../components';
import { buildSalesBuckets } from '../services/report';
import ColumnChart from './ColumnChart';

const METRIC_OPTIONS = [
  { value: 'soldCount', label: 'Tickets' },
  { value: 'revenue', label: 'Revenue' },
];

function buildColumn(bucket, metric) {
  const startLabel = formatDate(bucket.startDate, { style: 'short' });
  const endLabel = formatDate(bucket.endDate, { style: 'short' });
  return {
    label: startLabel === endLabel ? startLabel : `${startLabel} – ${endLabel}`,
    axisLabel: startLabel,
    value: bucket[metric],
  };
}

export default function SalesSection({ event: { timezone, currency }, seats }) {
  const [selectedMetric, setSelectedMetric] = useState('soldCount');
  const buckets = useMemo(() => buildSalesBuckets(seats, timezone), [seats, timezone]);
  if (buckets.length === 0) return null;

  const hasRevenue = buckets.some(({ revenue }) => revenue > 0);
  const metric = hasRevenue ? selectedMetric : 'soldCount';
  const formatValue = (value) =>
    metric === 'revenue' ? formatMoney(value, currency) : countOf(value, 'ticket');

  return (
    <Section title="Sales">
      <Card>
        <Stack gap="md">
          {hasRevenue && (
            <Segments
              label="Chart"
              options={METRIC_OPTIONS}
              value={metric}
              onChange={setSelectedMetric}
            />
          )}
          <ColumnChart
            title="Sales by date"
            columns={buckets.map((bucket) => buildColumn(bucket, metric))}
            formatValue={formatValue}
          />
        </Stack>
      </Card>
    </Section>
  );
}
