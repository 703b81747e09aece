import { formatDate } from '@lapel/functions/shared/format';
import DateSheet from './DateSheet';
import PickerField from './PickerField';

export default function DateField({
  value,
  onChange,
  min,
  max,
  presets,
  clearable,
  timezone,
  ...field
}) {
  return (
    <PickerField
      text={value && formatDate(value)}
      placeholder="Pick a date"
      icon="calendar-outline"
      {...field}
    >
      {(sheet) => (
        <DateSheet {...sheet} {...{ value, onChange, min, max, presets, clearable, timezone }} />
      )}
    </PickerField>
  );
}
