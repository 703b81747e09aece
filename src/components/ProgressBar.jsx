import { View } from 'react-native';
import { radius, themedStyles } from '../theme';

export default function ProgressBar({ value, max = 1, label = 'Progress' }) {
  const styles = useStyles();
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  done: { height: 4, backgroundColor: colors.accent },
}));
