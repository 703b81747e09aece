import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import Text from './Text';

const MAX_COUNT = 99;

/** An unread count, or with `dot` a plain unread mark. Draws nothing at zero. */
export default function Badge({ count, dot, size, style, ...props }) {
  const styles = useStyles();
  if (dot)
    return (
      <View accessible role="img" aria-label="Unread" style={[styles.dot, style]} {...props} />
    );
  if (!count) return null;
  const isSmall = size === 'small';
  return (
    <View style={[styles.badge, isSmall && styles.small, style]} {...props}>
      <Text
        variant="caption"
        weight="bold"
        tone="onAccent"
        maxFontSizeMultiplier={1.2}
        style={isSmall && styles.smallCount}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.accent },
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  small: { minWidth: 17, minHeight: 17, paddingHorizontal: 4 },
  smallCount: { fontSize: 10, lineHeight: 14 },
}));
