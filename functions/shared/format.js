import { dateIn, daysBetween, HOUR, MINUTE, wallClock, zoneAbbreviation } from './dates.js';

// The examples are British English; order and punctuation follow the device's locale.
const STYLES = {
  short: { day: 'numeric', month: 'short' }, // 18 Mar
  medium: { day: 'numeric', month: 'short', year: 'numeric' }, // 18 Mar 2027
  long: { day: 'numeric', month: 'long', year: 'numeric' }, // 18 March 2027
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' }, // Thu 18 Mar
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  hour: { hour: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};
const formatters = new Map();

// Formatters stay in UTC and are handed wall clocks, so a cached one is still right after the phone
// changes zone, and the phone's own zone data can't disagree with the server's.
function write(clock, style, locale) {
  const key = `${locale} ${style}`;
  if (!formatters.has(key)) {
    if (!STYLES[style]) throw new RangeError(`Unknown date style: ${style}`);
    formatters.set(key, new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }));
  }
  return formatters.get(key).format(clock);
}

const dateOf = (value, timezone) => (typeof value === 'string' ? value : dateIn(timezone, value));

/** Takes an instant, or a 'YYYY-MM-DD' date, which no zone shifts. */
export const formatDate = (value, { timezone, style = 'medium', locale } = {}) =>
  write(new Date(dateOf(value, timezone)), style, locale);

/** Takes an instant or an 'HH:mm' time. `withZone` names an instant's zone: "9:00 PDT". */
export function formatTime(value, { timezone, withZone = false, style = 'time', locale } = {}) {
  if (typeof value === 'string') return write(new Date(`2000-01-01T${value}:00Z`), style, locale);
  const time = write(wallClock(timezone, value), style, locale);
  return withZone ? `${time} ${zoneAbbreviation(timezone, value)}` : time;
}

/** "Thu 18 Mar, 9:00". */
export const formatDateTime = (instant, { style = 'withWeekday', ...options } = {}) =>
  `${formatDate(instant, { ...options, style })}, ${formatTime(instant, options)}`;

/** "9:00–17:00", led by its date if `withDate`. A range over several days always has both dates. */
export function formatTimeRange(start, end, { withDate = false, withZone, ...options } = {}) {
  if (dateIn(options.timezone, start) !== dateIn(options.timezone, end)) {
    return `${formatDateTime(start, options)} – ${formatDateTime(end, { ...options, withZone })}`;
  }
  // `options.style` applies to the date only.
  const timeOptions = { ...options, style: 'time' };
  const startText = withDate ? formatDateTime(start, options) : formatTime(start, timeOptions);
  return `${startText}–${formatTime(end, { ...timeOptions, withZone })}`;
}

/** "Today", "Yesterday", "Tomorrow", a weekday of the past week, or else the date. */
export function formatDay(value, now, { timezone, locale } = {}) {
  const date = dateOf(value, timezone);
  const today = dateIn(timezone, now);
  const daysAgo = daysBetween(date, today);
  if (Math.abs(daysAgo) <= 1) return ['Tomorrow', 'Today', 'Yesterday'][daysAgo + 1];
  if (daysAgo > 0 && daysAgo < 7) return formatDate(date, { style: 'weekday', locale });
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, { style: isThisYear ? 'short' : 'medium', locale });
}

const isToday = (instant, now, timezone) => dateIn(timezone, instant) === dateIn(timezone, now);

/** "Just now", "12 min ago", "3 hr ago", "In 20 min", and beyond today as `formatDay`. */
export function formatRelative(instant, now, options = {}) {
  const elapsed = now - instant;
  const distance = Math.abs(elapsed);
  const say = (span) => (elapsed < 0 ? `In ${span}` : `${span} ago`);
  // `now` ticks by the minute on a phone, so something new can seem to lie a little ahead.
  if (elapsed > -2 * MINUTE && elapsed < MINUTE) return 'Just now';
  if (distance < HOUR) return say(`${Math.floor(distance / MINUTE)} min`);
  if (isToday(instant, now, options.timezone)) return say(`${Math.floor(distance / HOUR)} hr`);
  return formatDay(instant, now, options);
}

/** For a list of conversations: today's time, or else as `formatDay`. */
export const formatListTime = (instant, now, options = {}) =>
  isToday(instant, now, options.timezone)
    ? formatTime(instant, options)
    : formatDay(instant, now, options);
