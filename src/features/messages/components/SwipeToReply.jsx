import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components';
import { useDevice } from '../../../data';
import { FADE_MS, space } from '../../../theme';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
// The left edge belongs to the system's back gesture.
const BACK_GESTURE_WIDTH = 28;

export default function SwipeToReply({ isEnabled, onReply, children }) {
  const { haptics } = useDevice();
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, offset.get() / REPLY_DISTANCE),
  }));

  function handleReply() {
    haptics.select();
    onReply();
  }

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(handleReply);
      offset.set(withTiming(0, { duration: FADE_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={20} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', overflow: 'hidden' },
  icon: { position: 'absolute', left: space.lg },
});
