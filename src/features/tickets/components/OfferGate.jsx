import { findEventError } from '@lapel/functions/shared/tickets/eligibility';
import { EmptyState, QueryView, Screen } from '../../../components';
import { useNow } from '../../../data';

/** Renders `children(offer.data)` once the event has loaded and accepts registrations. */
export default function OfferGate({ title, offer, children }) {
  const now = useNow();
  const error = offer.data && findEventError(offer.data.event, now);
  if (offer.data && !error) return children(offer.data);
  return (
    <Screen title={title}>
      <QueryView query={offer}>
        {() => (
          <EmptyState
            icon="ticket-outline"
            tone="neutral"
            title="Registration is closed"
            hint={error.message}
          />
        )}
      </QueryView>
    </Screen>
  );
}
