import { findTicketTypeError } from '@lapel/functions/shared/tickets/eligibility';
import { registrationSchema } from '@lapel/functions/shared/tickets/schema';
import { Button, Screen, Section } from '../../../components';
import { useNow } from '../../../data';
import { useMemberships } from '../../organizations';
import { PaymentStatus } from '../../payments';
import { useProfile } from '../../profile';
import { useOrderForm } from '../hooks/useOrderForm';
import AttendeeFields from './AttendeeFields';
import EventSummary from './EventSummary';
import OrderFields from './OrderFields';
import OrderTotal from './OrderTotal';

export default function RegisterForm({ event, ticketTypes, defaultEmail, flow }) {
  const now = useNow();
  const { data: profile } = useProfile();
  const { data: memberships } = useMemberships();
  const membership = memberships.find(({ orgId }) => orgId === event.orgId);

  const order = useOrderForm({
    schema: registrationSchema,
    defaultValues: { attendeeName: profile.name, attendeeEmail: defaultEmail },
    draftKey: `register:${event.orgId}:${event.id}`,
    ticketTypes,
    findError: (ticketType, quantity) =>
      findTicketTypeError({ event, ticketType, quantity, membership, now }),
    onSubmit: flow.submitRegistration,
  });
  const amount = (order.ticketType?.price ?? 0) * order.quantity;
  const isPaymentBlocked = amount > 0 && !flow.payment.isAvailable;

  return (
    <Screen
      title="Register"
      scroll
      offlineNote="Registering needs a connection."
      footer={
        <>
          {isPaymentBlocked && <PaymentStatus payment={flow.payment} />}
          <OrderTotal order={order} amount={amount} />
          <Button
            title={amount > 0 ? 'Continue to payment' : 'Confirm registration'}
            busy={order.isBusy}
            disabled={!order.canSubmit || isPaymentBlocked}
            onPress={order.submit}
          />
        </>
      }
    >
      <EventSummary event={event} />
      <OrderFields event={event} order={order} />
      <Section title="Attendee">
        <AttendeeFields
          form={order.form}
          emailHint="For your confirmation. The organizers can see it."
        />
      </Section>
    </Screen>
  );
}
