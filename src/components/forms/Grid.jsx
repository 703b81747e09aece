import { StyleSheet, View } from 'react-native';
import { sequence } from './calendar';

export default function Grid({ label, items, columns, children: cellFor }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {sequence(items.length / columns, (row) => (
        <View key={row} style={styles.row}>
          {items.slice(row * columns, (row + 1) * columns).map(cellFor)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
