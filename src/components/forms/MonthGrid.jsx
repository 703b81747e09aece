import { formatDate } from '@lapel/functions/shared/format';
import { hasDaysWithin, sequence, twoDigits } from './calendar';
import Grid from './Grid';
import GridCell from './GridCell';

/** The twelve months of the year that `month` is in. */
export default function MonthGrid({ month, range, onPick }) {
  const months = sequence(12, (index) => `${month.slice(0, 4)}-${twoDigits(index + 1)}-01`);
  return (
    <Grid label="Month" items={months} columns={2}>
      {(each) => (
        <GridCell
          key={each}
          text={formatDate(each, { style: 'month' })}
          label={formatDate(each, { style: 'monthYear' })}
          isChosen={each === month}
          disabled={!hasDaysWithin(each, range)}
          onPress={() => onPick(each)}
        />
      )}
    </Grid>
  );
}
