import { formatCount } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { announceMessage } from '../announce';
import IconButton from '../IconButton';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';
import { useSelect } from '../useSelect';
import Field from './Field';

export default function Stepper({
  label,
  value,
  onChange,
  error,
  hint,
  min = 0,
  max = Infinity,
  style,
}) {
  const styles = useStyles();
  const count = value ?? min;
  const changeCount = useSelect((delta) => {
    const nextCount = Math.min(max, Math.max(min, count + delta));
    onChange(nextCount);
    announceMessage(`${label}: ${nextCount}`);
  });
  const name = label.toLowerCase();
  return (
    <Field error={error} style={style}>
      <Inline>
        <Stack fill gap={1}>
          <Text variant="rowTitle">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Stack>
        <View role="group" aria-label={label} style={styles.control}>
          <IconButton
            icon="remove"
            tone="accent"
            label={`Decrease ${name}`}
            disabled={count <= min}
            onPress={() => changeCount(-1)}
          />
          <Text variant="section" align="center" style={styles.count}>
            {formatCount(count)}
          </Text>
          <IconButton
            icon="add"
            tone="accent"
            label={`Increase ${name}`}
            disabled={count >= max}
            onPress={() => changeCount(1)}
          />
        </View>
      </Inline>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  count: { minWidth: 32 },
}));
