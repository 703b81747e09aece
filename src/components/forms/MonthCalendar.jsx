import { addMonths } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import { clampDate, monthOf } from './calendar';
import DayGrid from './DayGrid';
import MonthGrid from './MonthGrid';

const BY_MONTH = {
  name: 'month',
  months: 1,
  titleOf: (month) => formatDate(month, { style: 'monthYear' }),
};
const BY_YEAR = { name: 'year', months: 12, titleOf: (month) => month.slice(0, 4) };

/** Pressing the title trades the days for the year's months, and the arrows then move by years. */
export default function MonthCalendar({ value, range, timezone, onPick }) {
  const today = useToday(timezone);
  const [month, setMonth] = useState(monthOf(clampDate(value || today, range)));
  const [page, setPage] = useState(BY_MONTH);
  const title = page.titleOf(month);

  function arrowTo(direction) {
    const next = monthOf(clampDate(addMonths(month, direction * page.months), range));
    return { disabled: page.titleOf(next) === title, onPress: () => setMonth(next) };
  }

  function showMonth(next) {
    setMonth(next);
    setPage(BY_MONTH);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          role="button"
          aria-label={`${title}, choose month and year`}
          aria-expanded={page === BY_YEAR}
          onPress={() => setPage(page === BY_YEAR ? BY_MONTH : BY_YEAR)}
          style={styles.title}
        >
          <Text variant="rowTitle">{title}</Text>
          <Icon name={page === BY_YEAR ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
        </Touchable>
        <IconButton icon="chevron-back" label={`Previous ${page.name}`} {...arrowTo(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${page.name}`} {...arrowTo(1)} />
      </View>
      <View style={styles.grid}>
        {page === BY_YEAR ? (
          <MonthGrid month={month} range={range} onPick={showMonth} />
        ) : (
          <DayGrid month={month} value={value} today={today} range={range} onPick={onPick} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 44 },
  grid: { height: 304 },
});
