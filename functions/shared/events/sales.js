import { countOf } from '../text.js';

// Constraints that sales put on an edit. Each function returns the message to show, or null.

/** A null `seatCount` means no limit. */
export function getSeatCountError(seatCount, soldCount) {
  if (seatCount === null || seatCount >= soldCount) return null;
  return `${countOf(soldCount, 'seat is', 'seats are')} already taken, so this can't be lower.`;
}

export function getRemovalError({ name, sold }) {
  return sold > 0 ? `"${name}" has sales, so it can't be removed. End its sales instead.` : null;
}
