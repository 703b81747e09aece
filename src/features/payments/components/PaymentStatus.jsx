import { PAYMENTS_UNAVAILABLE_MESSAGE } from '@lapel/functions/shared/payments';
import { useEffect, useState } from 'react';
import { Notice } from '../../../components';
import { PAYMENT_FAILED_MESSAGE } from '../hooks/usePayment';

const SLOW_CONFIRMATION_MS = 20_000;

function ConfirmingNotice() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const message = isSlow
    ? "This is taking longer than usual. You can leave: we'll email your receipt when it's through."
    : 'This usually takes a few seconds.';
  return (
    <Notice isAnnounced icon="time-outline" title="Confirming your payment" message={message} />
  );
}

/** Shows the state of a `usePayment` result, or nothing when there is nothing to report. */
export default function PaymentStatus({ payment: { isAvailable, phase, error, record } }) {
  if (!isAvailable) return <Notice tone="neutral" message={PAYMENTS_UNAVAILABLE_MESSAGE} />;
  if (error) return <Notice tone="danger" message={error.message} />;
  if (phase === 'confirming') return <ConfirmingNotice />;
  if (phase === 'failed') return <Notice tone="danger" message={PAYMENT_FAILED_MESSAGE} />;
  if (phase === 'refunded') {
    return (
      <Notice
        isAnnounced
        tone="warning"
        title="We're refunding this payment"
        message={record.refundReason}
      />
    );
  }
  return null;
}
