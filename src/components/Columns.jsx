import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import Stack from './Stack';

/** Gives each child an equal share of a row. With large text, the children stack. */
export default function Columns({ gap = 'sm', style, children }) {
  const { isLargeText } = useTheme();
  return (
    <Stack gap={gap} style={[!isLargeText && styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
