import { Screen } from '../../../components';
import { useAccount } from '../../auth';
import HoldCheckout from '../components/HoldCheckout';
import OfferGate from '../components/OfferGate';
import RegisterForm from '../components/RegisterForm';
import { useEventOffer } from '../hooks/useEventOffer';
import { useRegisterFlow } from '../hooks/useRegisterFlow';

export default function RegisterScreen({ route }) {
  const offer = useEventOffer(route.params);
  const flow = useRegisterFlow(route.params);
  const account = useAccount();

  if (flow.isConfirmed) return <Screen title="Register" />;
  return (
    // The form reads its defaults once, so it also waits for the account.
    <OfferGate title="Register" offer={account.data ? offer : account}>
      {({ event, ticketTypes }) =>
        flow.hold ? (
          <HoldCheckout event={event} flow={flow} />
        ) : (
          <RegisterForm
            event={event}
            ticketTypes={ticketTypes}
            defaultEmail={account.data.email}
            flow={flow}
          />
        )
      }
    </OfferGate>
  );
}
