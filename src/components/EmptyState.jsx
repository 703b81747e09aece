import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** `action` holds a Button's props. `compact` suits one section of a longer screen. */
export default function EmptyState({
  icon = 'file-tray-outline',
  tone,
  title,
  hint,
  action,
  compact,
}) {
  return (
    <View style={[styles.state, !compact && styles.roomy]}>
      <IconTile icon={icon} tone={tone} size={compact ? 52 : 96} />
      <View style={styles.words}>
        <Text variant={compact ? 'rowTitle' : 'headline'} weight="bold" align="center">
          {title}
        </Text>
        {hint ? (
          <Text variant={compact ? 'secondary' : 'body'} tone="secondary" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          kind="tinted"
          size={compact ? 'small' : undefined}
          style={!compact && styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  roomy: { flexGrow: 1, gap: 20, paddingVertical: space.xxl },
  words: { maxWidth: 300, gap: 6 },
  action: { minWidth: 180 },
});
