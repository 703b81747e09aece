import { formatTime } from '@lapel/functions/shared/format';
import { announceMessage } from '../announce';
import Button from '../Button';
import IconButton from '../IconButton';
import Inline from '../Inline';
import Sheet from '../Sheet';
import Stack from '../Stack';
import Text from '../Text';
import { addMinutes, sequence, twoDigits } from './calendar';
import Grid from './Grid';
import GridCell from './GridCell';

const HOURS = sequence(24, twoDigits);
const MINUTES = sequence(12, (index) => twoDigits(index * 5));
const SUGGESTED = '09:00';

/** Each tap takes effect at once, so closing the sheet in any way keeps the choice. */
export default function TimeSheet({ value, onChange, onClose, ...sheet }) {
  const time = value || SUGGESTED;
  const [hour, minute] = time.split(':');

  function shiftTime(minuteCount) {
    const nextTime = addMinutes(time, minuteCount);
    onChange(nextTime);
    announceMessage(formatTime(nextTime));
  }

  function finish() {
    if (!value) onChange(time);
    onClose();
  }

  return (
    <Sheet {...sheet} onClose={onClose} footer={<Button title="Done" onPress={finish} />}>
      <Inline justify="space-evenly">
        <IconButton icon="remove" label="One minute earlier" onPress={() => shiftTime(-1)} />
        <Text variant="hero" tone="accent">
          {formatTime(time)}
        </Text>
        <IconButton icon="add" label="One minute later" onPress={() => shiftTime(1)} />
      </Inline>
      <Choices
        label="Hour"
        items={HOURS}
        value={hour}
        textOf={(each) => formatTime(`${each}:00`, { style: 'hour' })}
        onPick={(each) => onChange(`${each}:${minute}`)}
      />
      <Choices
        label="Minute"
        items={MINUTES}
        value={minute}
        textOf={(each) => `:${each}`}
        onPick={(each) => onChange(`${hour}:${each}`)}
      />
    </Sheet>
  );
}

function Choices({ label, items, value, textOf, onPick }) {
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Grid label={label} items={items} columns={6}>
        {(item) => (
          <GridCell
            key={item}
            text={textOf(item)}
            isChosen={item === value}
            onPress={() => onPick(item)}
          />
        )}
      </Grid>
    </Stack>
  );
}
