// Scans as the outbox holds them.

export const CHECK_IN_COMMAND = 'checkInSeat';
export const UNDO_COMMAND = 'undoCheckIn';

export const filterEventScans = (operations, event) =>
  operations.filter(
    ({ command, input }) =>
      [CHECK_IN_COMMAND, UNDO_COMMAND].includes(command) &&
      input.orgId === event.orgId &&
      input.eventId === event.id,
  );

/** The input of the check-in of `token` among `operations`, unless an undo follows it. */
export function findQueuedScan(operations, token) {
  const undoneScanIds = operations
    .filter(({ command }) => command === UNDO_COMMAND)
    .map(({ input }) => input.scanId);
  return operations
    .map(({ input }) => input)
    .find((scan) => scan.token === token && !undoneScanIds.includes(scan.scanId));
}

/** By route key, the event id of the focused check-in screen, which shows its own refusals. */
export const focusedEventIds = new Map();
