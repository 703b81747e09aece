import { formatListTime } from '@lapel/functions/shared/format';
import { Button } from '../../../components';
import { TicketStatusPill } from '../../tickets';
import { formatSeat, isLiveSeat } from '../services/seats';
import SeatRow from './SeatRow';

export default function CheckInRow({ item: seat, timezone, now, onCheckIn, onUndo }) {
  function renderAction() {
    if (!isLiveSeat(seat)) return <TicketStatusPill status={seat.status} />;
    if (!seat.checkedInAt) {
      return (
        <Button
          size="small"
          title="Check in"
          label={`Check in ${formatSeat(seat)}`}
          onPress={() => onCheckIn(seat)}
        />
      );
    }
    const arrivalTime = formatListTime(seat.checkedInAt, now, { timezone });
    return (
      <Button
        size="small"
        kind="neutral"
        icon="checkmark"
        title={arrivalTime}
        label={`Undo ${formatSeat(seat)}, checked in ${arrivalTime}`}
        onPress={() => onUndo(seat)}
      />
    );
  }

  return <SeatRow seat={seat} trailing={renderAction()} />;
}
