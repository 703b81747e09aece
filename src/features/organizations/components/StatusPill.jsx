import { Pill } from '../../../components';

const PILLS = {
  active: { label: 'Active', tone: 'accent' },
  grace: { label: 'Grace period', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
  pending: { label: 'Pending', tone: 'warning' },
  cancelled: { label: 'Canceled', tone: 'neutral' },
  guest: { label: 'Guest', tone: 'neutral' },
};

export default function StatusPill({ status, guest }) {
  return <Pill {...PILLS[guest && status !== 'cancelled' ? 'guest' : status]} />;
}
