import { formatMoney } from '@lapel/functions/shared/money';
import { formatCount, joinLabels } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Card, Inline, ProgressBar, Section, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { useTicketTypes } from '../../events';
import { summarizeSeats } from '../services/report';

export default function TicketTypesSection({ event, seats }) {
  const { data: ticketTypes = [] } = useTicketTypes({ orgId: event.orgId, eventId: event.id });
  if (ticketTypes.length === 0) return null;
  return (
    <Section title="Ticket types">
      <Card divided>
        {ticketTypes.map((ticketType) => (
          <TicketTypeTotals
            key={ticketType.id}
            ticketType={ticketType}
            seats={seats.filter(({ ticketTypeId }) => ticketTypeId === ticketType.id)}
          />
        ))}
      </Card>
    </Section>
  );
}

function TicketTypeTotals({ ticketType: { name, quantity, sold, currency }, seats }) {
  const { soldCount, arrivedCount, revenue } = summarizeSeats(seats);
  // `sold` includes holds, which have no seat records.
  const heldCount = sold - soldCount;
  return (
    <Stack gap="sm" style={styles.row}>
      <Inline gap="md">
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {revenue > 0 && <Text weight="medium">{formatMoney(revenue, currency)}</Text>}
      </Inline>
      <ProgressBar value={soldCount} max={quantity} label={`${name} tickets sold`} />
      <Text variant="secondary">
        {joinLabels(
          `${formatCount(soldCount)} of ${formatCount(quantity)} sold`,
          heldCount > 0 && `${formatCount(heldCount)} awaiting payment`,
          arrivedCount > 0 && `${formatCount(arrivedCount)} checked in`,
        )}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  name: { flex: 1 },
});
