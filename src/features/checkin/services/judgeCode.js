import {
  buildDuplicateError,
  findCheckInError,
  findWindowError,
} from '@lapel/functions/shared/checkin/admission';
import { parseTicketCode } from '@lapel/functions/shared/tickets/registration';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import { findQueuedScan } from './scanOperations';

const NOT_A_TICKET = {
  reason: 'notTicket',
  message: 'Not a ticket',
  hint: 'Ask for the QR code under Me › My tickets.',
};
const OTHER_EVENT = {
  reason: 'otherEvent',
  message: 'Ticket for another event',
  hint: 'Ask if they have another, or search by name.',
};

const hashToken = (token) => bytesToHex(sha256(utf8ToBytes(token)));

/**
 * Judges a scanned `code` without the network, and returns `{ error, seat, token }`. With neither
 * `error` nor `seat`, the code is missing from `seats` and only the server can decide.
 */
export function judgeCode({ code, event, seats, queuedOperations, scannedAt }) {
  const ticketCode = parseTicketCode(code);
  if (!ticketCode) return { error: NOT_A_TICKET };
  if (ticketCode.eventId !== event.id) return { error: OTHER_EVENT };

  const { token } = ticketCode;
  const tokenHash = hashToken(token);
  const seat = seats.find((record) => record.tokenHash === tokenHash);
  const error = seat
    ? findCheckInError({ event, seat, scannedAt })
    : findWindowError(event, scannedAt);
  if (error) return { error, seat };

  // The scan of a code that was missing from `seats` left no mark there.
  const queuedScan = findQueuedScan(queuedOperations, token);
  if (!queuedScan) return { seat, token };
  const timeOptions = { timezone: event.timezone, now: scannedAt };
  return { error: buildDuplicateError(queuedScan.scannedAt, timeOptions), seat };
}
