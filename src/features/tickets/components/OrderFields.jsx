import { describeAvailability, formatTicketPrice } from '@lapel/functions/shared/events/labels';
import { MAX_SEATS_PER_REGISTRATION } from '@lapel/functions/shared/tickets/limits';
import { StyleSheet } from 'react-native';
import { Card, FormField, Icon, RadioMark, Row, Stepper, Text } from '../../../components';
import { useNow } from '../../../data';

/** The ticket type and quantity of a `useOrderForm` result. */
export default function OrderFields({ event, order }) {
  return (
    <>
      <FormField
        form={order.form}
        name="ticketTypeId"
        as={TicketTypeField}
        label="Ticket type"
        event={event}
        options={order.options}
      />
      <FormField
        form={order.form}
        name="quantity"
        as={Stepper}
        label="Quantity"
        hint={`Up to ${MAX_SEATS_PER_REGISTRATION}, each with its own QR code`}
        min={1}
        max={MAX_SEATS_PER_REGISTRATION}
      />
    </>
  );
}

function TicketTypeField({ label, event, options, value, onChange }) {
  const now = useNow();
  return (
    <Card divided role="radiogroup" aria-label={label}>
      {options.map(({ ticketType, error }) => {
        const isSelected = ticketType.id === value;
        const textTone = error ? 'secondary' : 'text';
        const availability = describeAvailability(event, ticketType, now);
        return (
          <Row
            key={ticketType.id}
            role="radio"
            aria-checked={isSelected}
            label={[
              ticketType.name,
              formatTicketPrice(ticketType),
              error?.message ?? availability.label,
            ].join(', ')}
            disabled={Boolean(error)}
            style={styles.option}
            titleTone={textTone}
            leading={
              error ? <Icon name="remove-circle-outline" /> : <RadioMark isSelected={isSelected} />
            }
            title={ticketType.name}
            subtitle={error?.message ?? availability.label}
            subtitleTone={availability.isLow && !error ? 'warning' : undefined}
            lines={2}
            trailing={
              <Text variant="rowTitle" tone={textTone}>
                {formatTicketPrice(ticketType)}
              </Text>
            }
            onPress={() => onChange(ticketType.id)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A disabled row is not dimmed, because its subtitle explains why it is unavailable.
  option: { opacity: 1 },
});
