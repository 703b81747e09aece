import { formatMoney } from '@lapel/functions/shared/money';
import { formatCount, joinLabels } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Card, Inline, ProgressBar, Stack, Text } from '../../../components';
import { summarizeSeats } from '../services/report';

export default function ReportTotals({ event, seats }) {
  const totals = summarizeSeats(seats);
  const formatAmount = (amount) => formatMoney(amount, event.currency);
  const isPaidEvent = event.highestPrice > 0 || totals.revenue + totals.refundedAmount > 0;

  return (
    <Stack gap="sm">
      <Inline wrap align="stretch">
        <CountTile label="Sold" count={totals.soldCount} total={event.capacity} />
        <CountTile label="Checked in" count={totals.arrivedCount} total={totals.soldCount} />
      </Inline>
      {isPaidEvent && (
        <Card accessible>
          <Text variant="label">Revenue</Text>
          <Text variant="hero">{formatAmount(totals.revenue)}</Text>
          <Text variant="secondary">{describeRevenue(totals, formatAmount)}</Text>
        </Card>
      )}
    </Stack>
  );
}

function describeRevenue(
  { revenue, doorRevenue, refundedAmount, complimentaryCount },
  formatAmount,
) {
  return joinLabels(
    `${formatAmount(revenue - doorRevenue)} in the app`,
    doorRevenue > 0 && `${formatAmount(doorRevenue)} at the door`,
    complimentaryCount > 0 && `${formatCount(complimentaryCount)} complimentary`,
    refundedAmount > 0 && `after ${formatAmount(refundedAmount)} in refunds`,
  );
}

function CountTile({ label, count, total }) {
  const totalLabel = `of ${formatCount(total)}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(count)} ${totalLabel}`}
      style={styles.tile}
    >
      <Text variant="label">{label}</Text>
      <Inline wrap gap="xs" align="baseline">
        <Text variant="hero">{formatCount(count)}</Text>
        <Text variant="secondary">{totalLabel}</Text>
      </Inline>
      <ProgressBar value={count} max={total} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
});
