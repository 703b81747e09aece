import { findCheckInError } from '@lapel/functions/shared/checkin/admission';
import { newId, useOnline } from '../../../data';
import { judgeCode } from '../services/judgeCode';
import {
  buildAdmittedVerdict,
  buildRefusedVerdict,
  buildServerRefusalVerdict,
  buildUndoneVerdict,
  buildUnverifiedVerdict,
} from '../services/verdicts';
import { useScanQueue } from './useScanQueue';
import { useVerdict } from './useVerdict';

/** Shows each verdict from `seats` at once, and corrects it if the server answers differently. */
export function useCheckIn(event, seats = []) {
  const isOnline = useOnline();
  const { queuedOperations, enqueueCheckIn, enqueueUndo } = useScanQueue(event);
  const { verdict, showVerdict, replaceVerdict, clearVerdict } = useVerdict();

  function showStorageError(error) {
    showVerdict(buildRefusedVerdict({ message: 'Not saved', hint: error.message }));
  }

  async function submitScan({ seat, token, scannedAt }) {
    const scan = { scanId: newId(), seatId: seat?.id, token, scannedAt };
    const localVerdict = seat
      ? buildAdmittedVerdict(scan, seat)
      : buildUnverifiedVerdict(scan, { isOnline });
    showVerdict(localVerdict);

    const { settled } = await enqueueCheckIn(scan, seat);
    const { result, refusal } = await settled;
    if (refusal) replaceVerdict(localVerdict, buildServerRefusalVerdict(refusal, { event, scan }));
    else if (!seat) replaceVerdict(localVerdict, buildAdmittedVerdict(scan, result.seat));
  }

  // Returns no promise: the scanner would stay locked until the server answered.
  function applyJudgement({ error, seat, token }, scannedAt) {
    if (error) showVerdict(buildRefusedVerdict(error, seat));
    else submitScan({ seat, token, scannedAt }).catch(showStorageError);
  }

  function checkInCode(code) {
    const scannedAt = Date.now();
    applyJudgement(judgeCode({ code, event, seats, queuedOperations, scannedAt }), scannedAt);
  }

  function checkInSeat(seat) {
    const scannedAt = Date.now();
    applyJudgement({ error: findCheckInError({ event, seat, scannedAt }), seat }, scannedAt);
  }

  function undoScan(scan, seat) {
    showVerdict(buildUndoneVerdict(seat));
    enqueueUndo(scan, seat).catch(showStorageError);
  }

  return {
    verdict,
    checkInCode,
    checkInSeat,
    clearVerdict,
    undoVerdict: () => undoScan(verdict.scan, verdict.seat),
    undoSeat: (seat) => undoScan({ scanId: seat.scanId, seatId: seat.id }, seat),
  };
}
