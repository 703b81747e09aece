import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import Fab, { EndClearanceContext, FAB_CLEARANCE } from './Fab';
import Gutter from './Gutter';
import { OfflineNote, useStripHeight } from './OfflineStrip';
import ScreenHeader from './ScreenHeader';
import { useHardwareBack } from './useHardwareBack';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * When the keyboard opens, a scrolling screen brings the focused field into view and lifts its
 * footer. Any other screen shrinks, so that a list or a thread keeps its end in sight.
 */
export default function Screen({
  title,
  header,
  actions,
  onBack,
  top,
  footer,
  fab,
  scroll = false,
  padded = scroll,
  gutter,
  onRefresh,
  offlineNote,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stripHeight = useStripHeight();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  useHardwareBack(onBack);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const goBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : undefined;
  const endClearance = fab ? FAB_CLEARANCE : space.xl;
  const content = (
    <Gutter
      width={gutter}
      padded={padded}
      style={[
        padded && styles.padded,
        scroll ? { flexGrow: 1, paddingBottom: endClearance } : styles.fill,
      ]}
    >
      <EndClearanceContext value={endClearance}>{children}</EndClearanceContext>
    </Gutter>
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {offlineNote ? <OfflineNote note={offlineNote} /> : null}
      <ScreenHeader title={title} actions={actions} onBack={onBack ?? goBack}>
        {header}
      </ScreenHeader>
      {top ? <Gutter style={styles.top}>{top}</Gutter> : null}
      <KeyboardAvoidingView
        enabled={!scroll}
        behavior="padding"
        keyboardVerticalOffset={stripHeight}
        style={styles.fill}
      >
        <View style={styles.fill}>
          {scroll ? (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + space.xxl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
              contentContainerStyle={styles.grow}
              tabIndex={0}
            >
              {content}
            </KeyboardAwareScrollView>
          ) : (
            content
          )}
          {fab?.icon ? <Fab {...fab} /> : fab}
        </View>
        {footer ? (
          <KeyboardStickyView enabled={scroll} offset={{ opened: tabBarHeight ?? bottomInset }}>
            <Gutter
              width={gutter}
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Gutter>
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  top: { gap: space.sm, paddingVertical: space.xs },
  padded: { gap: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
