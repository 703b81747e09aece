import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import Gutter from '../Gutter';
import IconButton from '../IconButton';
import Text from '../Text';
import SheetScrollView from './SheetScrollView';

const CLOSING_DRAG = 80;
const CLOSING_SPEED = 800;

export default function SheetPanel({ title, onClose, footer, scroll = true, tall, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragged = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
      dragged.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={styles.dock}
    >
      <Animated.View
        style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }, follow]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <Text
                role={title ? 'heading' : undefined}
                variant="headline"
                numberOfLines={2}
                maxFontSizeMultiplier={1.7}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scroll ? (
          <SheetScrollView>
            <Gutter style={styles.content}>{children}</Gutter>
          </SheetScrollView>
        ) : (
          <Gutter style={styles.fixedContent}>{children}</Gutter>
        )}
        {footer ? <Gutter style={[styles.footer, tall && styles.ruled]}>{footer}</Gutter> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: '85%' },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: 6,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingBottom: space.lg },
  fixedContent: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  footer: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  ruled: {
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
