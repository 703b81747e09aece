import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useTheme } from '../theme';
import { useAnnouncement } from './announce';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export default function Notice({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  action,
  style,
  children,
  message = children,
  isAnnounced = tone === 'danger',
}) {
  const { colors, isLargeText } = useTheme();
  const { ink, ground } = tones[tone];
  const spokenParts = [title, message].filter((part) => part && typeof part === 'string');
  useAnnouncement(isAnnounced && spokenParts.join('. '));
  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      style={[styles.action, !isLargeText && styles.sideAction]}
    >
      <Text
        weight="semiBold"
        tone={ink}
        align={isLargeText ? 'left' : 'center'}
        style={styles.message}
      >
        {action.title}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <Icon name={icon} size={20} tone={ink} />
      <View style={styles.words}>
        {title ? <Text variant="rowTitle">{title}</Text> : null}
        {message ? <Text style={styles.message}>{message}</Text> : null}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  message: { fontSize: 14, lineHeight: 19 },
  action: { minHeight: space.target, minWidth: space.target, justifyContent: 'center' },
  sideAction: { maxWidth: '35%' },
});
