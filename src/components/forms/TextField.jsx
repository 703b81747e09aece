import { formatCount } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles, type } from '../../theme';
import Text from '../Text';
import TextInput from '../TextInput';
import Field from './Field';
import Underline from './Underline';

const LINE_HEIGHT = 22;
const PADDING = 11;
const MAX_LINES = 12;
const COUNT_FROM = 0.8;

/** `maxLength` is counted, not enforced: cutting pasted text would lose it without a word. */
export default function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  icon,
  trailing,
  above,
  maxLength,
  multiline = false,
  minLines = 2,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const text = value ?? '';
  const { length } = [...text];
  const counter = length >= maxLength * COUNT_FROM && (
    <Text variant="secondary" tone={length > maxLength ? 'danger' : 'secondary'}>
      {`${formatCount(length)} / ${formatCount(maxLength)}`}
    </Text>
  );

  return (
    <Field label={label} error={error} hint={hint} note={counter} isActive={isActive} style={style}>
      {above}
      <Underline icon={icon} isActive={isActive} error={error}>
        <View style={styles.box}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || hint}
            value={text}
            onChangeText={onChange}
            multiline={multiline}
            onFocus={(event) => {
              setIsActive(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsActive(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              multiline && [styles.lines, { minHeight: heightOf(minLines) }],
              inputStyle,
            ]}
            {...inputProps}
          />
        </View>
        {trailing}
      </Underline>
    </Field>
  );
}

const heightOf = (lines) => lines * LINE_HEIGHT + 2 * PADDING;

const useStyles = themedStyles((colors) => ({
  box: { flex: 1 },
  input: {
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: PADDING,
    fontFamily: type.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    // The underline shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {
    lineHeight: LINE_HEIGHT,
    maxHeight: heightOf(MAX_LINES),
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
}));
