import { countEventSeatsLeft, hasSeatsOnSale } from '@lapel/functions/shared/events/seats';
import { isHold } from '@lapel/functions/shared/tickets/registration';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';

/** The main action of an upcoming event. `registration` is a live one, a hold or null. */
export default function RegisterButton({ event, registration, now, isBusy, onRegister }) {
  const navigation = useNavigation();

  if (registration && isHold(registration)) {
    return <Button title="Finish payment" onPress={onRegister} />;
  }
  if (registration) {
    const openTicket = () => navigation.navigate('Ticket', { registrationId: registration.id });
    return <Button icon="qr-code-outline" title="Show ticket" onPress={openTicket} />;
  }
  if (hasSeatsOnSale(event, now)) {
    return <Button title="Register" busy={isBusy} onPress={onRegister} />;
  }
  const title = countEventSeatsLeft(event) === 0 ? 'Sold out' : 'Sales have ended';
  return <Button kind="neutral" title={title} disabled />;
}
