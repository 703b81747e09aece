import { formatMoney } from '@lapel/functions/shared/money';
import { HOLD_DURATION_MS, HOLD_MINUTES } from '@lapel/functions/shared/tickets/limits';
import { formatOrder } from '@lapel/functions/shared/tickets/registration';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Inline,
  ProgressBar,
  Screen,
  Stack,
  Text,
  useDialogs,
} from '../../../components';
import { useNow } from '../../../data';
import { PaymentStatus, SummaryCard } from '../../payments';
import { formatCountdown } from '../services/labels';
import EventSummary from './EventSummary';

const TICK_MS = 1000;
const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** The Register screen while `flow.hold` awaits its payment, and after it has expired. */
export default function HoldCheckout({ event, flow }) {
  const { hold, payment } = flow;
  const { confirm } = useDialogs();
  const now = useNow(TICK_MS);
  const remainingMs = hold.holdExpiresAt ? Math.min(hold.holdExpiresAt - now, HOLD_DURATION_MS) : 0;
  const total = formatMoney(hold.amount, hold.currency);
  const isPaying = payment.isBusy || payment.phase === 'paid';

  async function confirmRelease() {
    const isConfirmed = await confirm({
      title: 'Give up your seats?',
      message: 'They go back on sale straight away.',
      action: 'Give up',
      cancel: 'Keep them',
      danger: true,
    });
    if (isConfirmed) await flow.releaseHold();
  }

  if (remainingMs <= 0 && !isPaying) return <ExpiredHold flow={flow} />;
  return (
    <Screen
      title="Register"
      scroll
      offlineNote="Paying needs a connection."
      footer={
        <>
          <PaymentStatus payment={payment} />
          <Button
            title={`Pay ${total}`}
            icon="lock-closed"
            busy={isPaying}
            disabled={!payment.isAvailable || flow.isReleasing}
            onPress={() => payment.pay({ registrationId: hold.id })}
          />
          <Button
            title="Give up these seats"
            kind="plain"
            busy={flow.isReleasing}
            disabled={isPaying}
            onPress={confirmRelease}
          />
        </>
      }
    >
      <EventSummary event={event} />
      {remainingMs > 0 && <Countdown remainingMs={remainingMs} />}
      <SummaryCard
        rows={[
          { label: 'Tickets', value: formatOrder(hold) },
          { label: 'Attendee', value: hold.attendeeName },
          { label: 'Email', value: hold.attendeeEmail },
          { label: 'Total', value: total },
        ]}
      />
    </Screen>
  );
}

function Countdown({ remainingMs }) {
  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon="hourglass-outline" />
          <Stack fill gap={1}>
            <Text variant="rowTitle">Your seats are held</Text>
            <Text variant="secondary">Pay before the time runs out.</Text>
          </Stack>
          <Text role="timer" variant="title" style={TABULAR_DIGITS}>
            {formatCountdown(remainingMs)}
          </Text>
        </Inline>
        <ProgressBar label="Time left" value={remainingMs} max={HOLD_DURATION_MS} />
      </Stack>
    </Card>
  );
}

function ExpiredHold({ flow }) {
  return (
    <Screen
      title="Register"
      scroll
      footer={
        <>
          {flow.payment.phase === 'refunded' && <PaymentStatus payment={flow.payment} />}
          <Button title="Start again" busy={flow.isReleasing} onPress={flow.releaseHold} />
        </>
      }
    >
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title="Your hold ran out"
        hint={`Seats are held for ${HOLD_MINUTES} minutes, and then go back on sale.`}
      />
    </Screen>
  );
}
