import { View } from 'react-native';
import { fonts, radius, space, themedStyles, type } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

const ICON_INSET = 42;

/**
 * `onClose` replaces the search icon with a back button, and `onClear` adds a clear button. Other
 * props go to the input.
 */
export default function SearchField({
  placeholder = 'Search',
  label = placeholder,
  onClose,
  onClear,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[styles.input, onClear && styles.clearableInput]}
        {...props}
      />
      {onClose ? (
        <IconButton
          icon="arrow-back"
          label="Close search"
          tone="text"
          size={20}
          onPress={onClose}
          style={styles.closeButton}
        />
      ) : (
        <Icon name="search" size={18} style={styles.searchIcon} />
      )}
      {onClear && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.field },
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
  clearableInput: { paddingRight: ICON_INSET },
  searchIcon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  closeButton: { position: 'absolute', left: 0 },
  clearButton: { position: 'absolute', right: 0 },
}));
