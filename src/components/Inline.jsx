import { StyleSheet } from 'react-native';
import Stack from './Stack';

export default function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
