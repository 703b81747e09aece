import { Pill } from '../../../components';

const PILL_PROPS = {
  pendingPayment: { label: 'Payment due', tone: 'warning' },
  confirmed: { label: 'Confirmed' },
  checkedIn: { label: 'Checked in', icon: 'checkmark' },
  cancelled: { label: 'Canceled', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

/** `status` is that of a registration or of one seat. */
export default function TicketStatusPill({ status }) {
  return <Pill {...PILL_PROPS[status]} />;
}
