import { useMemo, useState } from 'react';
import SelectField from './SelectField';
import { zoneOptions } from './zoneOptions';

/** `at` is the instant whose offsets are shown, such as an event's start. */
export default function TimeZoneField({ value, at, ...field }) {
  const [openedAt] = useState(Date.now);
  const instant = Number(at ?? openedAt);
  const options = useMemo(() => zoneOptions(value, instant), [value, instant]);
  const chosen = options.find((option) => option.value === value);
  return (
    <SelectField
      label="Time zone"
      placeholder="Pick a time zone"
      text={chosen && `${chosen.label} (${chosen.offset})`}
      options={options}
      value={value}
      {...field}
    />
  );
}
