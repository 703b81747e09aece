import { useMemo } from 'react';
import { PanResponder } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, IconTile, Stack, Text, Touchable, useAnnouncement } from '../../../components';
import { FADE_MS, radius, space, themedStyles } from '../../../theme';
import { iconFor } from '../services/kinds';

const ENTRANCE = FadeInUp.duration(FADE_MS);

export default function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { kind, title, body } = notification;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeUp = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) => dy < -space.md,
        onPanResponderGrant: onDismiss,
      }),
    [onDismiss],
  );

  useAnnouncement(`${title}. ${body}`);

  return (
    <Animated.View
      role="status"
      aria-label="New notification"
      entering={ENTRANCE}
      style={[styles.banner, { top: insets.top + space.xs }]}
      {...swipeUp.panHandlers}
    >
      <Touchable onPress={onOpen} style={styles.opener}>
        <IconTile icon={iconFor(kind)} />
        <Stack gap={1} fill>
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          {body ? (
            <Text variant="secondary" numberOfLines={2}>
              {body}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <IconButton icon="close" label="Dismiss" size={20} onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
  },
}));
