import { formatTime } from '@lapel/functions/shared/format';
import PickerField from './PickerField';
import TimeSheet from './TimeSheet';

export default function TimeField({ value, onChange, ...field }) {
  return (
    <PickerField
      text={value && formatTime(value)}
      placeholder="Pick a time"
      icon="time-outline"
      {...field}
    >
      {(sheet) => <TimeSheet {...sheet} value={value} onChange={onChange} />}
    </PickerField>
  );
}
