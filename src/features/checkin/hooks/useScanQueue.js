import { getSeatPath } from '@lapel/functions/shared/paths/tickets';
import { mergeChange, useData, useOutbox } from '../../../data';
import { CHECK_IN_COMMAND, filterEventScans, UNDO_COMMAND } from '../services/scanOperations';
import { formatSeat } from '../services/seats';

/** The outbox's scans for `event`. `seat` is undefined for a code that the guest list lacks. */
export function useScanQueue(event) {
  const { orgId, id: eventId } = event;
  const data = useData();
  const { waiting, refused, discard } = useOutbox();

  function enqueueScan({ command, label, scan, seat, seatChanges }) {
    const input = { orgId, eventId, ...scan };
    return data.enqueue(command, input, {
      label,
      text: seat ? formatSeat(seat) : 'Unknown ticket',
      preview: seat ? [mergeChange(getSeatPath(orgId, eventId, seat.id), seatChanges)] : [],
      orderKey: scan.scanId,
      retainPreview: true,
      quiet: true,
    });
  }

  function enqueueCheckIn(scan, seat) {
    const seatChanges = { scanId: scan.scanId, checkedInAt: scan.scannedAt };
    return enqueueScan({ command: CHECK_IN_COMMAND, label: 'Check-in', scan, seat, seatChanges });
  }

  function enqueueUndo(scan, seat) {
    const seatChanges = { scanId: null, checkedInAt: null };
    return enqueueScan({ command: UNDO_COMMAND, label: 'Undo check-in', scan, seat, seatChanges });
  }

  return {
    queuedOperations: filterEventScans(waiting, event),
    refusedOperations: filterEventScans(refused, event),
    enqueueCheckIn,
    enqueueUndo,
    discardOperation: discard,
  };
}
