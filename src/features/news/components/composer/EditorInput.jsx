import { TextInput } from '../../../../components';
import { themedStyles, type } from '../../../../theme';

/** A borderless input that grows with its text. `variant` is a name in the theme's `type`. */
export default function EditorInput({ label, variant = 'article', style, ...inputProps }) {
  const styles = useStyles();
  return (
    <TextInput
      multiline
      aria-label={label}
      scrollEnabled={false}
      style={[type[variant], styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 44,
    paddingHorizontal: 0,
    paddingTop: 9,
    paddingBottom: 9,
    color: colors.text,
    textAlignVertical: 'top',
    fieldSizing: 'content',
    // The caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
