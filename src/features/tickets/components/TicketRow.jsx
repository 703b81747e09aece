import { formatOrder, isHold } from '@lapel/functions/shared/tickets/registration';
import { useNavigation } from '@react-navigation/native';
import { DateTile, Row } from '../../../components';
import TicketStatusPill from './TicketStatusPill';

export default function TicketRow({ item: registration }) {
  const navigation = useNavigation();
  const { id, orgId, eventId, eventTitle, startAt, timezone, status } = registration;

  function openRegistration() {
    if (isHold(registration)) navigation.push('Register', { orgId, eventId });
    else navigation.push('Ticket', { registrationId: id });
  }

  return (
    <Row
      leading={<DateTile date={startAt} timezone={timezone} caption="month" />}
      title={eventTitle}
      subtitle={formatOrder(registration)}
      trailing={<TicketStatusPill status={status} />}
      onPress={openRegistration}
    />
  );
}
