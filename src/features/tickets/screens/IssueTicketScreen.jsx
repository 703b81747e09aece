import IssueTicketForm from '../components/IssueTicketForm';
import OfferGate from '../components/OfferGate';
import { useEventOffer } from '../hooks/useEventOffer';

export default function IssueTicketScreen({ route }) {
  const offer = useEventOffer(route.params);
  return (
    <OfferGate title="Issue a ticket" offer={offer}>
      {({ event, ticketTypes }) => <IssueTicketForm event={event} ticketTypes={ticketTypes} />}
    </OfferGate>
  );
}
