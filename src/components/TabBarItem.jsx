import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_MS, radius, space, themedStyles } from '../theme';
import Badge from './Badge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const useNoBadge = () => 0;

function TabBarItem({ index, label, icon, renderIcon, useBadge = useNoBadge, focused, onSelect }) {
  const styles = useStyles();
  const count = useBadge();
  const tone = focused ? 'accent' : 'icon';
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(focused ? 1 : 0, { duration: FADE_MS }),
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      accessibilityHint={count ? `${count} unread` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(index)}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.pill, fade]} />
        <View>
          {renderIcon ? (
            renderIcon({ focused, size: 24 })
          ) : (
            <Icon name={focused ? icon : `${icon}-outline`} tone={tone} />
          )}
        </View>
        <Badge aria-hidden count={count} size="small" style={styles.badge} />
      </View>
      <Text
        weight={focused ? 'bold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

// Memoized, so that a tab change renders two items and doesn't rerun the other badges' hooks.
export default memo(TabBarItem);

const useStyles = themedStyles((colors) => ({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, paddingVertical: space.sm },
  icon: { width: space.target, height: 32, alignItems: 'center', justifyContent: 'center' },
  pill: { marginHorizontal: -3, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: 0, right: 3 },
  label: { fontSize: 11, lineHeight: 14 },
}));
