import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE = 'YYYY-MM-DD';

function zoneNamed(timezone) {
  if (!isTimeZone(timezone)) throw new RangeError(`Unknown time zone: ${timezone}`);
  return moment.tz.zone(timezone);
}

/** Minutes that a zone is ahead of UTC. With no zone named, it is the device's own. */
export function zoneOffset(timezone, instant) {
  if (!timezone) return -new Date(instant).getTimezoneOffset();
  return -zoneNamed(timezone).utcOffset(Number(instant));
}

/** A Date whose UTC fields read as a clock in that zone does. */
export const wallClock = (timezone, instant) =>
  new Date(Number(instant) + zoneOffset(timezone, instant) * MINUTE);

export const dateIn = (timezone, instant) =>
  wallClock(timezone, instant).toISOString().slice(0, 10);

export const timeIn = (timezone, instant) =>
  wallClock(timezone, instant).toISOString().slice(11, 16);

/** A time that the clocks skip moves forward with them; one that they repeat is its first pass. */
export function instantAt({ date, time = '00:00', timezone }) {
  const clock = `${date}T${time}`;
  return (timezone ? moment.tz(clock, zoneNamed(timezone).name) : moment(clock)).toDate();
}

export const addDays = (date, days) => dateIn('UTC', Date.parse(date) + days * DAY);

/** Clamps at the month's end: 31 March plus one month is 30 April. */
export const addMonths = (date, months) => moment.utc(date).add(months, 'months').format(DATE);

/** Positive when `to` is the later date. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const isTimeZone = (name) => typeof name === 'string' && moment.tz.zone(name)?.name === name;

/** The zones worth offering: those of today's countries, without their old aliases. */
export function timeZoneNames() {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(names), 'UTC'].sort();
}

/** "GMT+5:30". */
export function offsetName(timezone, instant) {
  const offset = zoneOffset(timezone, instant);
  if (offset === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return `GMT${offset < 0 ? '-' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** "MDT", or the offset where a zone has no letters of its own. */
export function zoneAbbreviation(timezone, instant) {
  const letters = isTimeZone(timezone) ? moment.tz.zone(timezone).abbr(Number(instant)) : '';
  return /^[A-Z]/.test(letters) ? letters : offsetName(timezone, instant);
}
