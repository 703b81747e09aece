import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, icon, tone = 'accent', style }) {
  const { colors, isLargeText } = useTheme();
  const { ink, ground } = tones[tone];
  // The outer row keeps the pill as wide as its label inside a column, which would stretch it.
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
        {icon && <Icon name={icon} size={13} tone={ink} />}
        <Text
          variant="caption"
          weight="medium"
          tone={ink}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.dialog,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
