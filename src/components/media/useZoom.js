import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double-tap for a view of this size, which never leaves its own edges. */
export function useZoom({ width, height }) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveTo = (nextX, nextY) => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    x.set(clamp(nextX, -width * slack, width * slack));
    y.set(clamp(nextY, -height * slack, height * slack));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const next = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = next / scale.get();
    scale.set(next);
    moveTo(
      x.get() * growth + (focalX - width / 2) * (1 - growth),
      y.get() * growth + (focalY - height / 2) * (1 - growth),
    );
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveTo(x.get() + changeX, y.get() + changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((tap) => {
      const next = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(next));
      x.set(withTiming((tap.x - width / 2) * (1 - next)));
      y.set(withTiming((tap.y - height / 2) * (1 - next)));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), style };
}
