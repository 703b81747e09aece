import { Icon } from '../../../components';
import { TicketStatusPill } from '../../tickets';
import { getDisplayStatus } from '../services/seats';
import SeatRow from './SeatRow';

export default function AttendeeRow({ item: seat, onPress }) {
  const status = getDisplayStatus(seat);
  // Most seats are confirmed, so only the other statuses get a pill.
  const trailing =
    status === 'confirmed' ? (
      <Icon name="chevron-forward" size={18} />
    ) : (
      <TicketStatusPill status={status} />
    );
  return <SeatRow seat={seat} trailing={trailing} onPress={() => onPress(seat)} />;
}
