import { describeAvailability, formatTicketPrice } from '@lapel/functions/shared/events/labels';
import { Card, Row, Text } from '../../../components';

export default function TicketTypeList({ event, ticketTypes, now }) {
  function renderTicketType(ticketType) {
    const { label, isLow } = describeAvailability(event, ticketType, now);
    return (
      <Row
        key={ticketType.id}
        title={ticketType.name}
        subtitle={label}
        subtitleTone={isLow ? 'warning' : undefined}
        lines={2}
        trailing={<Text variant="rowTitle">{formatTicketPrice(ticketType)}</Text>}
      />
    );
  }

  return <Card divided>{ticketTypes.map(renderTicketType)}</Card>;
}
