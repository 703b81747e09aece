import { addDays, MINUTE, timeIn, weekdayOf } from '@lapel/functions/shared/dates';

const SUNDAY_FIRST =
  'BR CA CO DO GT HK ID IL IN JM JP KE KR MX PE PH PK PR PT SA SG TH TW US VE ZA';
const SATURDAY_FIRST = 'AF BH DZ EG IQ IR JO KW LY OM QA SD SY';

export const sequence = (length, itemAt) => Array.from({ length }, (_, index) => itemAt(index));

export const twoDigits = (number) => String(number).padStart(2, '0');

/** The weekday that calendars start on in a region; 0 is Sunday. */
export function firstWeekdayIn(region) {
  if (SUNDAY_FIRST.split(' ').includes(region)) return 0;
  return SATURDAY_FIRST.split(' ').includes(region) ? 6 : 1;
}

/** A month is named by the date of its first day. */
export const monthOf = (date) => `${date.slice(0, 7)}-01`;

export const isWithin = (date, { min, max }) => (!min || date >= min) && (!max || date <= max);

export function clampDate(date, { min, max }) {
  if (min && date < min) return min;
  return max && date > max ? max : date;
}

export const hasDaysWithin = (month, range) => monthOf(clampDate(month, range)) === month;

/** Always six weeks, so that the sheet keeps its height from month to month. */
export function weeksOf(month, firstWeekday) {
  const start = addDays(month, -((weekdayOf(month) - firstWeekday + 7) % 7));
  return sequence(6, (week) => sequence(7, (day) => addDays(start, week * 7 + day)));
}

/** Moves an 'HH:mm' time, going round at midnight. */
export const addMinutes = (time, minutes) =>
  timeIn('UTC', Date.parse(`2000-01-01T${time}:00Z`) + minutes * MINUTE);
