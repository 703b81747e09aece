import { formatCount } from '@lapel/functions/shared/text';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Columns,
  DateField,
  FormField,
  IconButton,
  Inline,
  MoneyField,
  NumberField,
  Stack,
  SwitchRow,
  TimeField,
} from '../../../../components';
import { space } from '../../../../theme';

export default function TicketTypeCard({ form, index, currency, soldCount, onRemove }) {
  const path = `ticketTypes.${index}`;
  const [price, salesEndDate, endDate, timezone] = useWatch({
    control: form.control,
    name: [`${path}.price`, `${path}.salesEndDate`, 'endDate', 'timezone'],
  });

  return (
    <Card>
      <Stack gap="lg">
        <Inline align="flex-start">
          <FormField
            form={form}
            name={`${path}.name`}
            label="Ticket name"
            placeholder="Student, Early bird…"
            style={styles.field}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            label={`Remove ticket type ${index + 1}`}
            onPress={onRemove}
            style={styles.remove}
          />
        </Inline>
        <Columns gap="lg">
          <FormField
            form={form}
            name={`${path}.price`}
            as={MoneyField}
            label="Price"
            currency={currency}
            hint={price === 0 ? 'Free' : undefined}
            selectTextOnFocus
          />
          <FormField
            form={form}
            name={`${path}.quantity`}
            as={NumberField}
            label="Quantity"
            hint={soldCount > 0 ? `${formatCount(soldCount)} taken` : undefined}
            selectTextOnFocus
          />
        </Columns>
        <Columns gap="lg">
          <FormField
            form={form}
            name={`${path}.salesEndDate`}
            as={DateField}
            label="Sales end"
            placeholder="When the event ends"
            max={endDate}
            timezone={timezone}
            clearable
          />
          {salesEndDate ? (
            <FormField
              form={form}
              name={`${path}.salesEndTime`}
              as={TimeField}
              label="Sales end time"
            />
          ) : null}
        </Columns>
      </Stack>
      <FormField
        form={form}
        name={`${path}.membersOnly`}
        as={SwitchRow}
        title="Members only"
        hint="Needs an active membership."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  remove: { marginTop: space.md, marginRight: -space.sm },
});
