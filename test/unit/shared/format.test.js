import { DAY, HOUR, MINUTE, timeZoneNames } from '@lapel/functions/shared/dates';
import {
  formatDate,
  formatDay,
  formatListTime,
  formatRelative,
  formatTime,
  formatTimeRange,
} from '@lapel/functions/shared/format';
import fc from 'fast-check';
import { anyDate, anyInstant, forAll } from './property';

const BRITISH = { locale: 'en-GB', timezone: 'America/Denver' };
const AMERICAN = { ...BRITISH, locale: 'en-US' };
const THURSDAY_AT_TEN = Date.parse('2027-03-18T16:00Z');
const plainSpaces = (text) => text.replace(/\s/g, ' ');

describe('formatDate', () => {
  test.each([
    ['short', '18 Mar'],
    [undefined, '18 Mar 2027'],
    ['long', '18 March 2027'],
    ['withWeekday', 'Thu 18 Mar'],
    ['weekday', 'Thursday'],
    ['weekdayShort', 'Thu'],
    ['dayOfMonth', '18'],
    ['month', 'March'],
    ['monthShort', 'Mar'],
    ['monthYear', 'March 2027'],
  ])('style %s reads %s', (style, expected) => {
    expect(formatDate(THURSDAY_AT_TEN, { ...BRITISH, style })).toBe(expected);
  });

  test('an instant takes the date of its zone', () => {
    const tonga = { ...AMERICAN, timezone: 'Pacific/Tongatapu' };
    expect(formatDate(new Date(THURSDAY_AT_TEN), tonga)).toBe('Mar 19, 2027');
  });

  test('a calendar date never shifts with the zone', () => {
    forAll(anyDate, fc.constantFrom(...timeZoneNames()), (date, timezone) => {
      const day = formatDate(date, { ...BRITISH, timezone, style: 'dayOfMonth' });
      expect(Number(day)).toBe(Number(date.slice(8)));
    });
  });
});

describe('times', () => {
  test("agree with the runtime's own zone data", () => {
    const zones = fc.constantFrom('America/Denver', 'Europe/London', 'Australia/Lord_Howe');
    forAll(anyInstant, zones, (instant, timezone) => {
      const clock = { hour: 'numeric', minute: '2-digit', timeZone: timezone };
      const expected = new Intl.DateTimeFormat('en-GB', clock).format(instant);
      expect(formatTime(instant, { ...BRITISH, timezone })).toBe(expected);
    });
  });

  test("a time of day follows the locale's clock", () => {
    expect(formatTime('18:05', BRITISH)).toBe('18:05');
    expect(plainSpaces(formatTime('18:05', AMERICAN))).toBe('6:05 PM');
  });

  test('a range names its zone once, and both dates when it spans days', () => {
    const range = (length, options) =>
      formatTimeRange(THURSDAY_AT_TEN, THURSDAY_AT_TEN + length, { ...BRITISH, ...options });
    expect(range(7 * HOUR)).toBe('10:00–17:00');
    expect(range(7 * HOUR, { withDate: true, withZone: true })).toBe('Thu 18 Mar, 10:00–17:00 MDT');
    expect(range(DAY)).toBe('Thu 18 Mar, 10:00 – Fri 19 Mar, 10:00');
  });
});

describe('relative times', () => {
  test.each([
    [-MINUTE, 'Just now'],
    [59_000, 'Just now'],
    [12 * MINUTE, '12 min ago'],
    [3 * HOUR, '3 hr ago'],
    [11 * HOUR, 'Yesterday'],
    [3 * DAY, 'Monday'],
    [7 * DAY, '11 Mar'],
    [100 * DAY, '8 Dec 2026'],
    [-20 * MINUTE, 'In 20 min'],
    [-DAY, 'Tomorrow'],
    [-3 * DAY, '21 Mar'],
  ])('%i ms ago reads %s', (elapsed, expected) => {
    expect(formatRelative(THURSDAY_AT_TEN - elapsed, THURSDAY_AT_TEN, BRITISH)).toBe(expected);
  });

  test("a list shows today's time, and the day for anything older", () => {
    const now = THURSDAY_AT_TEN + HOUR;
    expect(formatListTime(THURSDAY_AT_TEN, now, BRITISH)).toBe('10:00');
    expect(formatListTime(THURSDAY_AT_TEN - DAY, now, BRITISH)).toBe('Yesterday');
    expect(formatDay('2027-03-18', now, BRITISH)).toBe('Today');
  });
});

test('formatTimeRange ignores the date `style` when it shows no date', () => {
  const [start, end] = [Date.parse('2027-03-18T10:00:00Z'), Date.parse('2027-03-18T17:00:00Z')];
  const options = { timezone: 'UTC', locale: 'en-GB', style: 'weekdayShort' };
  expect(formatTimeRange(start, end, options)).toBe('10:00–17:00');
});
