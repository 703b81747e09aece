import { findCheckInError } from '@lapel/functions/shared/checkin/admission';
import { formatAttendee, formatSeatNumber } from './seats';

// A verdict is `{ kind, title, detail }`. One that can be undone also has its `scan` and `seat`.

const formatSeatLines = (seat) =>
  [formatAttendee(seat), formatSeatNumber(seat)].filter(Boolean).join('\n');

export const buildAdmittedVerdict = (scan, seat) => ({
  kind: 'admitted',
  title: `Checked in: ${formatAttendee(seat)}`,
  detail: formatSeatNumber(seat),
  scan,
  seat,
});

export const buildUnverifiedVerdict = (scan, { isOnline }) => ({
  kind: 'unverified',
  title: "Not on this phone's list",
  detail: isOnline
    ? 'It may be a new ticket. Checking…'
    : 'It may be a new ticket. Saved to check when online.',
  scan,
});

export const buildRefusedVerdict = (error, seat) => ({
  kind: 'refused',
  title: error.message,
  detail: seat ? formatSeatLines(seat) : error.hint,
});

export const buildUndoneVerdict = (seat) => ({
  kind: 'undone',
  title: 'Check-in undone',
  detail: seat && formatSeatLines(seat),
});

/** Rebuilds the server's `refusal` of `scan`, so that its time is in the phone's locale. */
export function buildServerRefusalVerdict(refusal, { event, scan }) {
  const seat = refusal.details?.seat;
  const localError = seat && findCheckInError({ event, seat, scannedAt: scan.scannedAt });
  return buildRefusedVerdict(localError?.reason === refusal.reason ? localError : refusal, seat);
}
