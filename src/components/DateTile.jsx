import { dateIn } from '@lapel/functions/shared/dates';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import Text from './Text';

// A 'YYYY-MM-DD' date parses as midnight UTC, so it is named in UTC too.
const CAPTIONS = {
  month: new Intl.DateTimeFormat(undefined, { month: 'short', timeZone: 'UTC' }),
  weekday: new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' }),
};

/** `date` is a calendar date, or an instant given with its `timezone`. */
export default function DateTile({ date, timezone, caption = 'month' }) {
  const styles = useStyles();
  const day = new Date(typeof date === 'string' ? date : dateIn(timezone, date));
  return (
    <View style={styles.tile}>
      <Text
        variant="label"
        weight="bold"
        tone="accent"
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {CAPTIONS[caption].format(day)}
      </Text>
      <Text variant="section" tone="accent" maxFontSizeMultiplier={1.3} style={styles.day}>
        {day.getUTCDate()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: 47,
    minHeight: 49,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  caption: { fontSize: 10, lineHeight: 13 },
  day: { fontSize: 19 },
}));
