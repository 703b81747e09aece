import { memo } from 'react';
import { View } from 'react-native';
import { fonts, radius, space, themedStyles, type } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';
import { useValueAfterPaint } from './useValueAfterPaint';

const ICON_INSET = 42;

const ClearButton = memo(function ClearButton({ onChange }) {
  const styles = useStyles();
  return (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={18}
      onPress={() => onChange('')}
      style={styles.clear}
    />
  );
});

export default function SearchBar({
  value,
  onChange,
  placeholder = 'Search',
  label = placeholder,
  style,
  ...props
}) {
  const styles = useStyles();
  // The first keystroke paints its results before the button mounts.
  const isClearable = useValueAfterPaint(Boolean(value));
  return (
    <View style={[styles.bar, style]}>
      <Icon name="search" size={18} style={styles.lens} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[styles.input, isClearable && styles.clearable]}
        {...props}
      />
      {isClearable && <ClearButton onChange={onChange} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.field },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  input: {
    minHeight: space.target,
    paddingLeft: ICON_INSET,
    paddingRight: space.lg,
    paddingVertical: 0,
    borderRadius: radius.pill,
    outlineColor: colors.accent,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
  clearable: { paddingRight: ICON_INSET },
  clear: { position: 'absolute', right: 0 },
}));
