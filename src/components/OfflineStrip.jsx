import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { useAnnouncement } from './announce';
import Icon from './Icon';
import Text from './Text';
import { useConnectionNotice } from './useConnectionNotice';

const HEIGHT = 30;
const USUAL_NOTE = "Showing what's saved.";
const SUMMARIES = { offline: "You're offline.", restored: 'Back online' };

const StripContext = createContext({ height: 0, windowInsets: null, setNote: () => {} });

/** How far the strip has pushed the app down from the top of the window. */
export const useStripHeight = () => useContext(StripContext).height;

/** The safe area insets of the whole window, for a modal, which covers the strip. */
export function useWindowInsets() {
  const insets = useSafeAreaInsets();
  return useContext(StripContext).windowInsets ?? insets;
}

/** Puts a screen's own words on the strip while that screen is focused. */
export function OfflineNote({ note }) {
  const { setNote } = useContext(StripContext);
  useFocusEffect(
    useCallback(() => {
      const own = { text: note };
      setNote(own);
      return () => setNote((current) => (current === own ? null : current));
    }, [note, setNote]),
  );
  return null;
}

/** Wraps the navigator. While the strip shows, it takes over the top safe area from the screens. */
export default function OfflineStrip({ isOnline, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useConnectionNotice(isOnline);
  const [note, setNote] = useState(null);

  const height = notice ? insets.top + HEIGHT : 0;
  const strip = useMemo(() => ({ height, windowInsets: insets, setNote }), [height, insets]);
  const insetsBelow = useMemo(() => (height ? { ...insets, top: 0 } : insets), [height, insets]);
  const isRestored = notice === 'restored';
  const tone = isRestored ? 'onAccent' : 'onDark';
  useAnnouncement(SUMMARIES[notice]);

  return (
    <View style={styles.app}>
      {notice && (
        <View
          role="status"
          style={[styles.strip, isRestored && styles.restored, { height, paddingTop: insets.top }]}
        >
          <StatusBar style="light" />
          <Icon
            name={isRestored ? 'cloud-done-outline' : 'cloud-offline-outline'}
            size={15}
            tone={tone}
          />
          <Text
            variant="secondary"
            weight="medium"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.words}
          >
            {isRestored ? SUMMARIES.restored : `${SUMMARIES.offline} ${note?.text ?? USUAL_NOTE}`}
          </Text>
        </View>
      )}
      <StripContext value={strip}>
        <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
      </StripContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.page },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    backgroundColor: colors.offline,
  },
  restored: { backgroundColor: colors.accent },
  words: { flexShrink: 1 },
}));
