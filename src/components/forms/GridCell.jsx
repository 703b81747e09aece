import { View } from 'react-native';
import { themedStyles } from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import { useSelect } from '../useSelect';

/** One choice in a picker's grid: a day (`round`), a month, an hour or a minute. */
export default function GridCell({ text, label, round, isChosen, isCurrent, disabled, onPress }) {
  const styles = useStyles();
  const select = useSelect(onPress);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={select}
      style={[styles.cell, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.face,
          round ? styles.disc : styles.tile,
          isCurrent && styles.current,
          isChosen && styles.chosen,
        ]}
      >
        <Text
          tone={isChosen ? 'onAccent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={!round && styles.tileText}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, height: 46, paddingHorizontal: 2, justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  face: { height: 42, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 42, borderRadius: 21, alignSelf: 'center' },
  tile: { borderRadius: 12, backgroundColor: colors.field },
  tileText: { fontSize: 13.5 },
  current: { borderWidth: 1.5, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
}));
