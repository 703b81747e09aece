import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '../theme';
import TabBarItem from './TabBarItem';
import { useSelect } from './useSelect';
import { useStableCallback } from './useStableCallback';

/** Each route's options hold `{ icon, useBadge, renderIcon }`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const current = state.routes[state.index];

  const openTab = useSelect((index) => {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  });
  const handleSelect = useStableCallback(openTab);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, icon, useBadge, renderIcon } = descriptors[route.key].options;
        return (
          <TabBarItem
            key={route.key}
            index={index}
            label={title}
            icon={icon}
            useBadge={useBadge}
            renderIcon={renderIcon}
            focused={route === current}
            onSelect={handleSelect}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
