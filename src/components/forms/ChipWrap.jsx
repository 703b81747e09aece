import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Chips over as many lines as they need. Their touch targets already space the lines. */
export default function ChipWrap(props) {
  return <View style={styles.wrap} {...props} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
