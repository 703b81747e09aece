import { amountText, decimalsOf, parseMoney } from '@lapel/functions/shared/money';
import Text from '../Text';
import TextField from './TextField';
import { useParsedText } from './useParsedText';

/** The value is in the currency's minor unit. */
export default function MoneyField({ currency, ...field }) {
  const text = useParsedText({
    ...field,
    parse: (typed) => parseMoney(typed, currency),
    write: (amount) => amountText(amount, currency),
  });
  return (
    <TextField
      inputMode={decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
      trailing={<Text tone="secondary">{currency}</Text>}
      {...field}
      {...text}
    />
  );
}
