import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Stack, Text, Touchable } from '../../../components';
import { radius, space, useTheme } from '../../../theme';

// The banner overlays the camera and cannot scroll.
const MAX_FONT_SCALE = 1.4;

const APPEARANCES = {
  admitted: { background: 'admitted', foreground: 'onDark', icon: 'checkmark-circle' },
  unverified: { background: 'gold', foreground: 'ink', icon: 'help-circle' },
  refused: { background: 'refused', foreground: 'onDark', icon: 'close-circle' },
  previous: { background: 'toast', foreground: 'onDark', icon: 'time-outline' },
  undone: { background: 'toast', foreground: 'onDark', icon: 'arrow-undo-circle' },
};

export default function VerdictBanner({ verdict, onUndo, onDismiss }) {
  const { colors } = useTheme();
  const { background, foreground, icon } = APPEARANCES[verdict.kind];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={48} tone={foreground} />
      <Stack fill gap={2}>
        <Text
          variant="headline"
          weight="bold"
          tone={foreground}
          numberOfLines={5}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {verdict.title}
        </Text>
        {verdict.detail ? (
          <Text tone={foreground} numberOfLines={4} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {verdict.detail}
          </Text>
        ) : null}
      </Stack>
      {verdict.scan ? (
        <Touchable onPress={onUndo} style={styles.undo}>
          <Text variant="rowTitle" tone={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Undo
          </Text>
        </Touchable>
      ) : (
        <IconButton icon="close" label="Dismiss" tone={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.dialog,
  },
  undo: { minHeight: 64, justifyContent: 'center', paddingHorizontal: space.md },
});
