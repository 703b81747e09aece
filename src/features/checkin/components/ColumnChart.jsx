import { StyleSheet, View } from 'react-native';
import { Inline, Stack, Text } from '../../../components';
import { space, themedStyles } from '../../../theme';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

/** Each of `columns` is `{ label, axisLabel, value }`, and at least one `value` is above 0. */
export default function ColumnChart({ title, columns, formatValue }) {
  const styles = useStyles();
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const peakColumn = columns.findLast(({ value }) => value === maxValue);
  const description = columns
    .filter(({ value }) => value > 0)
    .map(({ label, value }) => `${label}: ${formatValue(value)}`)
    .join('; ');

  function renderColumn(column, index) {
    const height = Math.max(MIN_BAR_HEIGHT, (column.value / maxValue) * PLOT_HEIGHT);
    return (
      <View
        key={index}
        style={[
          styles.bar,
          { height },
          column === peakColumn && styles.peakBar,
          column.value === 0 && styles.emptyBar,
        ]}
      />
    );
  }

  return (
    <Stack gap="sm" accessible role="img" aria-label={`${title}. ${description}`}>
      <Inline wrap gap="xs" align="baseline">
        <Text variant="rowTitle">{formatValue(maxValue)}</Text>
        <Text variant="secondary">{`at the peak, ${peakColumn.label}`}</Text>
      </Inline>
      <View style={styles.plot}>{columns.map(renderColumn)}</View>
      <Inline justify="space-between">
        <Text variant="caption">{columns[0].axisLabel}</Text>
        <Text variant="caption">{columns.at(-1).axisLabel}</Text>
      </Inline>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.accent, opacity: 0.7 },
  peakBar: { opacity: 1 },
  emptyBar: { backgroundColor: colors.border, opacity: 1 },
}));
