import { CURRENCIES } from '@lapel/functions/shared/money';
import SelectField from './SelectField';

const OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
})).sort((a, b) => (a.label < b.label ? -1 : 1));

export default function CurrencyField(field) {
  return (
    <SelectField label="Currency" placeholder="Pick a currency" options={OPTIONS} {...field} />
  );
}
