import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';

export default function TicketButton({ registration }) {
  const navigation = useNavigation();
  return (
    <Button
      title="Ticket"
      label={`Ticket for ${registration.eventTitle}`}
      kind="tinted"
      size="small"
      onPress={() => navigation.navigate('Ticket', { registrationId: registration.id })}
    />
  );
}
