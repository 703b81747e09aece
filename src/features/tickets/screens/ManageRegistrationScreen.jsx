import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { formatDateTime } from '@lapel/functions/shared/format';
import { formatPaymentTotal, isCharged, isRefundPending } from '@lapel/functions/shared/payments';
import { formatOrder, SOURCE_LABELS } from '@lapel/functions/shared/tickets/registration';
import {
  Avatar,
  Button,
  Notice,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components';
import { PaymentStatusPill, SummaryCard } from '../../payments';
import TicketStatusPill from '../components/TicketStatusPill';
import { useManagedRegistration } from '../hooks/useManagedRegistration';
import { describeArrivals } from '../services/labels';

export default function ManageRegistrationScreen({ route }) {
  const { registration, revokeTicket, isRevoking } = useManagedRegistration(route.params);
  const canRevoke = registration.data && isLiveRegistration(registration.data);
  const payment = registration.data?.payment;
  const revokeTitle = payment ? `Refund ${formatPaymentTotal(payment)}` : 'Cancel ticket';

  return (
    <Screen
      title="Registration"
      scroll
      onRefresh={registration.refetch}
      footer={
        canRevoke && (
          <Button title={revokeTitle} kind="danger" busy={isRevoking} onPress={revokeTicket} />
        )
      }
    >
      <QueryView query={registration}>
        {(record) => (
          <>
            <AttendeeHeader registration={record} />
            <SummaryCard
              rows={[
                { label: 'Event', value: record.eventTitle },
                { label: 'Tickets', value: formatOrder(record) },
                { label: 'Source', value: SOURCE_LABELS[record.source] },
                {
                  label: 'Registered',
                  value: formatDateTime(record.createdAt, { timezone: record.timezone }),
                },
                { label: 'Checked in', value: canRevoke && describeArrivals(record) },
              ]}
            />
            {payment && isCharged(payment) && <PaymentSection payment={payment} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AttendeeHeader({ registration: { id, userId, attendeeName, attendeeEmail, status } }) {
  return (
    <Stack align="center" gap="sm">
      <Avatar id={userId ?? id} name={attendeeName} size={72} />
      <Stack gap={2}>
        <Text variant="title" align="center">
          {attendeeName}
        </Text>
        {attendeeEmail ? (
          <Text tone="secondary" align="center" selectable>
            {attendeeEmail}
          </Text>
        ) : null}
      </Stack>
      <TicketStatusPill status={status} />
    </Stack>
  );
}

function PaymentSection({ payment }) {
  return (
    <Section title="Payment" action={<PaymentStatusPill payment={payment} />}>
      <Stack gap="md">
        {isRefundPending(payment) && (
          <Notice
            tone="neutral"
            message="Lapel keeps trying until the payment provider accepts the refund."
          />
        )}
        <SummaryCard
          rows={[
            { label: 'Total', value: formatPaymentTotal(payment) },
            { label: 'Receipt number', value: payment.receiptNumber },
          ]}
        />
      </Stack>
    </Section>
  );
}
