import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../theme';
import Text from './Text';
import Touchable from './Touchable';
import { useSelect } from './useSelect';

export default function Segments({ options, value, onChange, label }) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const select = useSelect(onChange);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => select(option.value)}
            style={[styles.target, fontScale > 1 ? styles.labelWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight="medium"
                tone={isSelected ? 'text' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.field },
  target: { minHeight: space.target, padding: 3 },
  equalWidth: { flex: 1 },
  // An enlarged label can exceed an equal share, and would break mid-word.
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.shadow}` },
  label: { fontSize: 14, lineHeight: 18, textAlign: 'center' },
}));
