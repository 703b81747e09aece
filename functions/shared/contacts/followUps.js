import { addDays, dateIn, HOUR, instantAt } from '../dates.js';

const MORNING = '08:00';
const FIRST_ZONE_TO_WAKE = 'Pacific/Kiritimati';
const BETWEEN_ZONE_CHECKS = 3 * HOUR;

/** A date that was picked wins. An interval counts from the last note or finished follow-up. */
export function dueDate(contact, timezone) {
  const { followUpAt, keepInTouchDays, followedUpOn, lastNoteAt, createdAt, updatedAt } = contact;
  if (followUpAt) return followUpAt;
  if (!keepInTouchDays) return null;
  const noted = dateIn(timezone, lastNoteAt ?? createdAt ?? updatedAt);
  return addDays(followedUpOn && followedUpOn > noted ? followedUpOn : noted, keepInTouchDays);
}

/**
 * Whether to remind of a date now, or else when to look again. The person may yet travel, so their
 * zone is looked at afresh from the moment that the date's morning begins anywhere.
 */
export function reminderStep({ date, timezone, now }) {
  const today = dateIn(timezone, now);
  if (!date || date < today) return { isDue: false, remindAt: null };

  const morningIn = (zone) => Number(instantAt({ date, time: MORNING, timezone: zone }));
  const morning = morningIn(timezone);
  const isAhead = Number(now) < morning;
  if (!isAhead) return { isDue: date === today, remindAt: null };

  const nextCheck = Math.max(morningIn(FIRST_ZONE_TO_WAKE), Number(now) + BETWEEN_ZONE_CHECKS);
  return { isDue: false, remindAt: new Date(Math.min(morning, nextCheck)) };
}
