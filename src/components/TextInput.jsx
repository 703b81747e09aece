import { Platform, TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../theme';

/** An unstyled input whose caret, selection, placeholder and keyboard follow the theme. */
export default function TextInput(props) {
  const { colors, isDark } = useTheme();
  // iOS derives the caret and a translucent highlight from `selectionColor`. Android paints it as is.
  const selectionColor = Platform.OS === 'ios' ? colors.accent : colors.highlight;
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={selectionColor}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
