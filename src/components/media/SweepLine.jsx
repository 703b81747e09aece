import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { themedStyles } from '../../theme';

const SWEEP_MS = 2000;

/** With reduced motion the line rests in the middle. */
export default function SweepLine({ span }) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const position = useSharedValue(isStill ? 0 : -0.5);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateY: position.get() * span }] }));

  useEffect(() => {
    if (isStill) return undefined;
    position.set(withRepeat(withTiming(0.5, { duration: SWEEP_MS }), -1, true));
    return () => cancelAnimation(position);
  }, [isStill, position]);

  return <Animated.View style={[styles.line, { width: span }, sweep]} />;
}

const useStyles = themedStyles((colors) => ({
  line: { height: 2, borderRadius: 1, backgroundColor: colors.brandAccent },
}));
