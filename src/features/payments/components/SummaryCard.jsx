import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components';
import { space } from '../../../theme';

/** A table of `rows`, each `{ label, value }`. A row with an empty `value` is omitted. */
export default function SummaryCard({ rows }) {
  return (
    <Card divided>
      {rows
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text tone="secondary" style={styles.label}>
              {label}
            </Text>
            <Text weight="medium" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg, padding: space.md },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
