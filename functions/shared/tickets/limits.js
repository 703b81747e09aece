import { MINUTE } from '../dates.js';

export const HOLD_MINUTES = 15;
export const HOLD_DURATION_MS = HOLD_MINUTES * MINUTE;
export const MAX_SEATS_PER_REGISTRATION = 5;

// Per person and event.
export const MAX_SEATS_PER_PERSON = 10;
export const MAX_UNPAID_HOLDS_PER_DAY = 6;
export const MAX_REGISTRATIONS_PER_PERSON = 30;
