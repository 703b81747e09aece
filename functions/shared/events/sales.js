import { countOf } from '../text.js';

// What sales forbid an edit to do. Each gives the sentence to show, or null.

export const getSeatCountError = (seats, sold) =>
  seats !== null && seats < sold
    ? `${countOf(sold, 'seat is', 'seats are')} already taken, so this can't be lower.`
    : null;

export const getRemovalError = ({ name, sold }) =>
  sold > 0 ? `"${name}" has sales, so it can't be removed. End its sales instead.` : null;
