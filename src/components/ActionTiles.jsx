import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const MIN_TILE_WIDTH = 72;

/** Falsy entries are skipped, so an action can be written as `canCall && { … }`. */
export default function ActionTiles({ actions, maxFontScale = 2 }) {
  const styles = useStyles();
  const fontScale = Math.min(useTheme().fontScale, maxFontScale);
  return (
    <View style={styles.tiles}>
      {actions.filter(Boolean).map(({ icon, title, label = title, busy, disabled, onPress }) => (
        <Touchable
          key={title}
          label={label}
          disabled={Boolean(disabled || busy)}
          onPress={onPress}
          style={[
            styles.tile,
            { flexBasis: MIN_TILE_WIDTH * fontScale },
            disabled && styles.disabled,
          ]}
        >
          {busy ? (
            <Spinner aria-hidden style={styles.spinner} />
          ) : (
            <Icon name={icon} tone="accent" />
          )}
          <Text
            variant="caption"
            weight="medium"
            tone="text"
            align="center"
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.45 },
  spinner: { height: 24 },
}));
