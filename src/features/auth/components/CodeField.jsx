import { CODE_LENGTH } from '@lapel/functions/shared/signIn';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { Text, useAnnouncement } from '../../../components';
import { radius, themedStyles, type, useTheme } from '../../../theme';

/** Six cells for an emailed code. It needs a ref object, which gets `clear()` and `focus()`. */
export default function CodeField({ ref, onChange, onFilled, error }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        onTextChange={onChange}
        onFilled={onFilled}
        hideStick
        focusColor={error ? colors.danger : colors.accent}
        textInputProps={{
          'aria-label': 'Code',
          autoComplete: 'one-time-code',
          keyboardAppearance: isDark ? 'dark' : 'light',
          // A pasted code may bring spaces, or the rest of the mail's subject.
          maxLength: undefined,
          onChangeText: (text) => ref.current.setValue(text.replace(/\D/g, '')),
        }}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {error && (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 12 },
  cells: { gap: 8 },
  cell: {
    flex: 1,
    height: 58,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  digit: { ...type.hero, color: colors.text },
}));
