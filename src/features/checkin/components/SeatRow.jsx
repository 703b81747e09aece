import { joinLabels } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { Avatar, Row, Text } from '../../../components';
import { formatSeatNumber } from '../services/seats';

/** Shows the email address, which distinguishes people with equal names. Other props go to `Row`. */
export default function SeatRow({ seat, ...props }) {
  return (
    <Row
      leading={<Avatar id={seat.userId ?? seat.registrationId} name={seat.attendeeName} />}
      title={seat.attendeeName}
      subtitle={
        <View>
          <Text variant="secondary" numberOfLines={1}>
            {joinLabels(formatSeatNumber(seat), seat.ticketTypeName)}
          </Text>
          {seat.attendeeEmail ? (
            <Text variant="caption" numberOfLines={1}>
              {seat.attendeeEmail}
            </Text>
          ) : null}
        </View>
      }
      {...props}
    />
  );
}
