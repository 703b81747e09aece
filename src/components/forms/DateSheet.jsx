import Button from '../Button';
import Chip from '../Chip';
import Sheet from '../Sheet';
import Stack from '../Stack';
import { isWithin } from './calendar';
import ChipWrap from './ChipWrap';
import MonthCalendar from './MonthCalendar';

export default function DateSheet({
  title = 'Pick a date',
  value,
  onChange,
  min,
  max,
  presets = [],
  clearable,
  timezone,
  onClose,
  ...sheet
}) {
  const range = { min, max };

  function pick(date) {
    onChange(date);
    onClose();
  }

  const clear = clearable && value && (
    <Button kind="neutral" title="Clear date" onPress={() => pick(null)} />
  );
  return (
    <Sheet {...sheet} title={title} onClose={onClose} footer={clear}>
      <Stack gap="xs">
        <ChipWrap>
          {presets
            .filter((preset) => isWithin(preset.value, range))
            .map((preset) => (
              <Chip key={preset.label} label={preset.label} onPress={() => pick(preset.value)} />
            ))}
        </ChipWrap>
        <MonthCalendar value={value} range={range} timezone={timezone} onPick={pick} />
      </Stack>
    </Sheet>
  );
}
