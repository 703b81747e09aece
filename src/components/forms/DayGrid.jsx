import { formatDate } from '@lapel/functions/shared/format';
import { formatCount } from '@lapel/functions/shared/text';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../data';
import Text from '../Text';
import { firstWeekdayIn, isWithin, monthOf, weeksOf } from './calendar';
import Grid from './Grid';
import GridCell from './GridCell';

export default function DayGrid({ month, value, today, range, onPick }) {
  const weeks = weeksOf(month, firstWeekdayIn(useDevice().locale().region));
  return (
    <View>
      <View style={styles.weekdays} aria-hidden>
        {weeks[0].map((date) => (
          <Text key={date} variant="label" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatDate(date, { style: 'weekdayShort' })}
          </Text>
        ))}
      </View>
      <Grid label="Day" items={weeks.flat()} columns={7}>
        {(date) =>
          monthOf(date) === month ? (
            <GridCell
              key={date}
              round
              text={formatCount(Number(date.slice(8)))}
              label={formatDate(date, { style: 'full' })}
              isChosen={date === value}
              isCurrent={date === today}
              disabled={!isWithin(date, range)}
              onPress={() => onPick(date)}
            />
          ) : (
            <View key={date} style={styles.blank} />
          )
        }
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', alignItems: 'center', height: 28 },
  weekday: { flex: 1, textAlign: 'center' },
  blank: { flex: 1, paddingHorizontal: 2 },
});
