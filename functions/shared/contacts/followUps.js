import { addDays, dateIn, HOUR, instantAt } from '../dates.js';
import { calendarDate } from '../schemas.js';

const REMINDER_TIME = '08:00';
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';
const TIME_ZONE_CHECK_INTERVAL_MS = 3 * HOUR;

/**
 * Returns the next follow-up date, or null. `followUpAt` takes precedence; `keepInTouchDays` counts
 * from the later of the last note and `followedUpOn`. `timezone` defaults to the device's.
 */
export function getDueDate(contact, timezone) {
  const { followUpAt, keepInTouchDays, followedUpOn, lastNoteAt, createdAt, updatedAt } = contact;
  if (followUpAt) return followUpAt;
  if (!keepInTouchDays) return null;

  const lastNoteDate = dateIn(timezone, lastNoteAt ?? createdAt ?? updatedAt);
  const startDate = followedUpOn && followedUpOn > lastNoteDate ? followedUpOn : lastNoteDate;
  return addDays(startDate, keepInTouchDays);
}

/**
 * Returns whether the reminder for `dueDate` is due at `now`, and the next `remindAt`. The owner may
 * travel, so `timezone` is rechecked once that morning has begun in the earliest time zone.
 */
export function planReminder({ dueDate, timezone, now }) {
  // The rules check only a date's format, so `dueDate` can be a day that doesn't exist.
  const isValidDate = calendarDate.safeParse(dueDate).success;
  if (!isValidDate || dueDate < dateIn(timezone, now)) return { isDue: false, remindAt: null };

  const getReminderMs = (zone) =>
    Number(instantAt({ date: dueDate, time: REMINDER_TIME, timezone: zone }));
  const reminderMs = getReminderMs(timezone);
  if (Number(now) >= reminderMs) return { isDue: true, remindAt: null };

  const nextCheckMs = Math.max(
    getReminderMs(EARLIEST_TIME_ZONE),
    Number(now) + TIME_ZONE_CHECK_INTERVAL_MS,
  );
  return { isDue: false, remindAt: new Date(Math.min(reminderMs, nextCheckMs)) };
}
