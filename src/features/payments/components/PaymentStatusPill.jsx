import { isRefundPending } from '@lapel/functions/shared/payments';
import { Pill } from '../../../components';

/** For a `payment` that was charged. */
export default function PaymentStatusPill({ payment }) {
  if (payment.status === 'refunded') return <Pill label="Refunded" tone="neutral" />;
  if (isRefundPending(payment)) return <Pill label="Refund in progress" tone="warning" />;
  return <Pill label="Paid" />;
}
