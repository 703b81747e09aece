import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components';
import { useDevice } from '../../../../data';
import { radius, space, themedStyles } from '../../../../theme';

const LABEL_HEIGHT = 16;
const PREVIEW_SIZE = 64;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A strip of section initials. Touching or dragging calls `onJump` with a target's `itemIndex`. */
export default function JumpIndex({ targets, onJump }) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const stripPageY = useRef(0);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  // When the labels don't all fit, some are skipped; dragging still reaches every target.
  const maxLabelCount = Math.max(1, Math.floor(availableHeight / LABEL_HEIGHT));
  const labelStride = Math.max(1, Math.ceil(targets.length / maxLabelCount));
  const labeledTargets = targets.filter((_target, index) => index % labelStride === 0);
  const stripHeight = labeledTargets.length * LABEL_HEIGHT;

  const clampIndex = (index) => Math.min(Math.max(index, 0), targets.length - 1);
  const activeInitial = targets[clampIndex(activeIndex)].initial;

  // On Android a move's `locationY` is relative to the view under the finger, so `pageY` is used.
  function getTouchedIndex({ nativeEvent }) {
    const offsetY = nativeEvent.pageY - stripPageY.current;
    return clampIndex(Math.floor((offsetY / stripHeight) * targets.length));
  }

  function jumpToTarget(index) {
    haptics.select();
    setActiveIndex(index);
    onJump(targets[index].itemIndex);
  }

  function handleTouchStart(event) {
    stripPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    setIsDragging(true);
    jumpToTarget(getTouchedIndex(event));
  }

  function handleTouchMove(event) {
    const index = getTouchedIndex(event);
    if (index !== activeIndex) jumpToTarget(index);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    jumpToTarget(clampIndex(activeIndex + offset));
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {isDragging && (
        <View aria-hidden style={styles.preview}>
          <Text variant="hero" tone="onAccent" allowFontScaling={false}>
            {activeInitial}
          </Text>
        </View>
      )}
      <View
        accessible
        // VoiceOver sends increment and decrement only to this role, and not to `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={targets.length - 1}
        aria-valuenow={clampIndex(activeIndex)}
        aria-valuetext={activeInitial}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={styles.strip}
      >
        {labeledTargets.map(({ initial }) => (
          <Text
            key={initial}
            weight="semiBold"
            tone="accent"
            allowFontScaling={false}
            style={styles.label}
          >
            {initial}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // 'box-only' makes `locationY` relative to the strip and not to the touched label.
  strip: { width: space.target, alignItems: 'flex-end', pointerEvents: 'box-only' },
  label: {
    width: 20,
    height: LABEL_HEIGHT,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
    userSelect: 'none',
  },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.dialog,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
