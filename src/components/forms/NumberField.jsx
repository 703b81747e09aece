import { refuse } from '@lapel/functions/shared/refusal';
import Text from '../Text';
import TextField from './TextField';
import { useParsedText } from './useParsedText';

const WHOLE = {
  pattern: /^-?\d+$/,
  keypad: 'numeric',
  advice: 'Enter a whole number, in digits only.',
};
const DECIMAL = {
  pattern: /^-?(\d+[.,]?\d*|[.,]\d+)$/,
  keypad: 'decimal',
  advice: 'Enter a number.',
};

export default function NumberField({ decimal = false, signed = false, unit, ...field }) {
  const { pattern, keypad, advice } = decimal ? DECIMAL : WHOLE;
  const text = useParsedText({
    ...field,
    parse: (typed) =>
      pattern.test(typed.trim()) ? Number(typed.replace(',', '.')) : refuse('invalid', advice),
    write: String,
  });
  return (
    <TextField
      // An iPhone's number pads have no minus sign.
      inputMode={signed ? 'text' : keypad}
      trailing={unit ? <Text tone="secondary">{unit}</Text> : null}
      {...field}
      {...text}
    />
  );
}
