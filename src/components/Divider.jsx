import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme';

export default function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
}

const useStyles = themedStyles((colors) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
