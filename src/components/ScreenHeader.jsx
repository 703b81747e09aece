import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

export default function ScreenHeader({ title, actions, onBack, children }) {
  const { fontScale } = useTheme();
  if (!title && !actions && !onBack && !children) return null;
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-back" label="Back" tone="text" onPress={onBack} />}
      <View style={styles.middle}>
        {children ??
          (title ? (
            <Text
              role="heading"
              variant="title"
              numberOfLines={fontScale > 1 ? 2 : 1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      {Array.isArray(actions)
        ? actions.filter(Boolean).map((action) => <IconButton key={action.label} {...action} />)
        : actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: 6,
  },
  withBack: { paddingLeft: 6 },
  middle: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
