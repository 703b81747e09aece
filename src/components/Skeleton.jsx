import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space, themedStyles } from '../theme';
import { useFullBleed } from './Gutter';

const PULSE_MS = 800;
const TITLE_WIDTHS = ['58%', '44%', '66%'];

export default function Skeleton({ shape = 'row', count = shape === 'row' ? 6 : 2 }) {
  const styles = useStyles();
  const fullBleed = useFullBleed();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[fullBleed, pulse]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.item, shape === 'row' && styles.row]}>
          <View style={shape === 'row' ? styles.avatar : styles.cover} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: { gap: space.md, paddingVertical: 9 },
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: { width: 47, height: 47, borderRadius: radius.pill, backgroundColor: colors.field },
  cover: { height: 144, borderRadius: radius.card, backgroundColor: colors.field },
  lines: { flexGrow: 1, gap: space.sm },
  line: { height: 13, borderRadius: radius.pill, backgroundColor: colors.field },
  subtitle: { width: '82%', height: 10 },
}));
