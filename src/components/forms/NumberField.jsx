import { refuse } from '@lapel/functions/shared/refusal';
import Text from '../Text';
import TextField from './TextField';
import { useParsedText } from './useParsedText';

function parseInteger(text) {
  if (!/^-?\d+$/.test(text.trim())) refuse('invalid', 'Enter a whole number, in digits only.');
  return Number(text);
}

export default function NumberField({ unit, ...field }) {
  const text = useParsedText({ ...field, parse: parseInteger, write: String });
  return (
    <TextField
      inputMode="numeric"
      trailing={unit ? <Text tone="secondary">{unit}</Text> : null}
      {...field}
      {...text}
    />
  );
}
