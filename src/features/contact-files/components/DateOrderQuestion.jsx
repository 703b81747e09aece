import { formatDate } from '@lapel/functions/shared/format';
import { Card, IconTile, Row } from '../../../components';
import SelectableRow from './SelectableRow';

const ORDERS = [
  { value: 'dayFirst', hint: 'Day first' },
  { value: 'monthFirst', hint: 'Month first' },
];

/** `ambiguity` is the example `{ text, dayFirst, monthFirst }` from `parseDateColumn`. */
export default function DateOrderQuestion({ ambiguity, value, onChange }) {
  const question = `Which date is ${ambiguity.text}?`;
  return (
    <Card divided role="radiogroup" aria-label={question}>
      <Row
        leading={<IconTile icon="calendar-outline" tone={value ? 'accent' : 'warning'} />}
        title={question}
        subtitle="The dates in this file can be read both ways."
        lines={3}
      />
      {ORDERS.map((order) => (
        <SelectableRow
          key={order.value}
          role="radio"
          title={formatDate(ambiguity[order.value], { style: 'long' })}
          subtitle={order.hint}
          isSelected={value === order.value}
          onPress={() => onChange(order.value)}
        />
      ))}
    </Card>
  );
}
