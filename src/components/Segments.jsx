import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import Text from './Text';
import Touchable from './Touchable';
import { useSelect } from './useSelect';

export default function Segments({ options, value, onChange, label }) {
  const styles = useStyles();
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
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight="medium"
                tone={isSelected ? 'text' : 'secondary'}
                maxFontSizeMultiplier={1.4}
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
  target: { flex: 1, minHeight: space.target, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.shadow}` },
  label: { fontSize: 14, lineHeight: 18, textAlign: 'center' },
}));
