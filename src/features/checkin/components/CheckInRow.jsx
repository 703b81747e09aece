import { formatArrivalTime } from '@lapel/functions/shared/checkin/admission';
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
    const arrivalTime = formatArrivalTime(seat.checkedInAt, { timezone, now });
    return (
      <Button
        size="small"
        kind="neutral"
        icon="checkmark"
        title={formatListTime(seat.checkedInAt, now, { timezone })}
        label={`Undo ${formatSeat(seat)}, checked in ${arrivalTime}`}
        onPress={() => onUndo(seat)}
      />
    );
  }

  return <SeatRow seat={seat} trailing={renderAction()} />;
}
