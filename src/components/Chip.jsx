import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A checkbox when `selected` is given, and otherwise a button. */
export default function Chip({ label, icon, trailingIcon, selected, ...props }) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text
          variant="secondary"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: space.target,
    minWidth: space.target,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 15,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
