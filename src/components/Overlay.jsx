import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FADE_MS, themedStyles } from '../theme';
import { useWindowInsets } from './OfflineStrip';
import Outlet from './overlays/Outlet';
import { useLayer } from './overlays/useLayer';

/**
 * The base of every modal. It waits for a closing one, and shows dialogs and toasts above its
 * content, which fades in and rises by `rise` points. `onClosed` fires once it has left the screen.
 */
export default function Overlay({
  visible,
  label,
  isDialog,
  onClose,
  onClosed,
  rise = 0,
  children,
}) {
  const layer = useLayer({ visible: Boolean(visible), isDialog, onClosed });
  const navigation = useContext(NavigationContext);
  const windowInsets = useWindowInsets();
  const handleScreenBlur = useEffectEvent(() => onClose());

  useEffect(() => {
    if (!visible) return undefined;
    Keyboard.dismiss();
    // A modal is above the navigator, so it would hide the screen that a link or a push opens.
    return navigation?.addListener('blur', () => handleScreenBlur());
  }, [visible, navigation]);

  if (!layer.isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!layer.isOnTop && !layer.isLeaving}
      visible={layer.isPresented}
      onRequestClose={onClose}
      onDismiss={layer.onDismiss}
    >
      <SafeAreaInsetsContext value={windowInsets}>
        <Stage isLeaving={layer.isLeaving} rise={rise} onClose={onClose}>
          {children}
        </Stage>
        <Outlet layerId={layer.id} />
      </SafeAreaInsetsContext>
    </Modal>
  );
}

function Stage({ isLeaving, rise, onClose, children }) {
  const styles = useStyles();
  const shown = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * rise }] }));

  useEffect(() => {
    shown.set(withTiming(isLeaving ? 0 : 1, { duration: FADE_MS }));
  }, [isLeaving, shown]);

  // On Android a modal is its own window, which the app's gesture root doesn't reach.
  return (
    <GestureHandlerRootView style={[styles.stage, isLeaving && styles.inert]}>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.scrim, fade]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View pointerEvents="box-none" style={[styles.stage, slide]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
