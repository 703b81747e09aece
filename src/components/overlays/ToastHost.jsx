import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { FADE_MS, radius, space, themedStyles } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { resumeToast } from '../toast';
import Touchable from '../Touchable';

const ABOVE_FOOTER = 86;
const SLIDE = { type: 'timing', duration: FADE_MS };
const APPEAR = { type: 'timing', duration: 0 };

const renderCard = (toast) => (toast.isVisible ? <ToastCard {...toast} /> : null);
const CARDS = { info: renderCard, error: renderCard };

export default function ToastHost({ position }) {
  const insets = useSafeAreaInsets();
  const reducesMotion = useReducedMotion();
  // The library avoids the keyboard only on iOS, and there it covers the composer.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useEffect(resumeToast, []);
  return (
    <Toast
      type="info"
      config={CARDS}
      position={isKeyboardVisible ? 'top' : position}
      topOffset={Math.max(insets.top, space.xxl) + space.md}
      bottomOffset={insets.bottom + ABOVE_FOOTER}
      animationConfig={reducesMotion ? APPEAR : SLIDE}
    />
  );
}

function ToastCard({ type, text1, props: { action }, hide }) {
  const styles = useStyles();
  const isError = type === 'error';

  function act() {
    hide();
    action.onPress();
  }

  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.card, !action && styles.passive]}>
      {isError && <Icon name="alert-circle" size={20} tone="gold" />}
      <Text tone="onDark" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text weight="bold" tone="gold">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: space.target,
    minHeight: space.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
