import { formatTicketPrice } from '@lapel/functions/shared/events/labels';
import { formatOrder } from '@lapel/functions/shared/tickets/registration';
import { FormError, Inline, Notice, Stack, Text } from '../../../components';

/** Shows the error of a `useOrderForm` result, if any, above its total `amount`. */
export default function OrderTotal({ order: { form, error, ticketType, quantity }, amount }) {
  return (
    <>
      {error ? <Notice tone="danger" message={error.message} /> : <FormError form={form} />}
      {ticketType && (
        <Inline gap="md">
          <Stack fill gap={0}>
            <Text variant="rowTitle">Total</Text>
            <Text variant="secondary" numberOfLines={1}>
              {formatOrder({ quantity, ticketTypeName: ticketType.name })}
            </Text>
          </Stack>
          <Text variant="title">
            {formatTicketPrice({ price: amount, currency: ticketType.currency })}
          </Text>
        </Inline>
      )}
    </>
  );
}
