import { StyleSheet, View } from 'react-native';
import { space, tones, useTheme } from '../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const HEIGHT = 50;
// Buttons are pinned in footers, where wrapped titles would leave no room above the keyboard.
const MAX_FONT_SCALE = 1.6;

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  tinted: tones.accent,
  neutral: tones.neutral,
  danger: tones.danger,
  plain: { ink: 'accent' },
};
// Dimming makes these titles unreadable, and a disabled title may say what is missing.
const GRAY_WHEN_DISABLED = ['primary', 'danger'];

export default function Button({
  title,
  label = title,
  icon,
  kind = 'primary',
  size,
  busy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isGray = disabled && GRAY_WHEN_DISABLED.includes(kind);
  const { ink, ground } = KINDS[isGray ? 'neutral' : kind];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={label}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      style={[styles.target, disabled && !isGray && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.pill, isSmall && styles.small, { backgroundColor: colors[ground] }]}>
        {busy ? (
          <Spinner aria-hidden tone={ink} />
        ) : (
          icon && <Icon name={icon} size={isSmall ? 15 : 19} tone={ink} />
        )}
        <Text
          variant={isSmall ? 'secondary' : 'body'}
          weight="medium"
          tone={ink}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, minWidth: space.target, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  pill: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: HEIGHT / 2,
  },
  small: { minHeight: 32, gap: space.xs, paddingHorizontal: space.md },
  title: { flexShrink: 1, textAlign: 'center' },
});
