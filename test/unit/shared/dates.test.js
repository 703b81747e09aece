import {
  addDays,
  addMonths,
  dateIn,
  daysBetween,
  HOUR,
  instantAt,
  isTimeZone,
  offsetName,
  timeIn,
  timeZoneNames,
  weekdayOf,
  zoneAbbreviation,
} from '@lapel/functions/shared/dates';
import fc from 'fast-check';
import { anyDate, anyInstant, forAll } from './property';

const anyZone = fc.constantFrom(...timeZoneNames());

describe('instants in a zone', () => {
  test.each([
    ['2027-03-20', '10:00', 'America/Denver', '2027-03-20T16:00Z'],
    ['2027-02-20', '10:00', 'America/Denver', '2027-02-20T17:00Z'],
    ['2027-01-01', '08:00', 'Pacific/Tongatapu', '2026-12-31T19:00Z'],
    ['2027-01-01', '20:00', 'Pacific/Honolulu', '2027-01-02T06:00Z'],
    ['2027-06-01', '00:00', 'Asia/Kathmandu', '2027-05-31T18:15Z'],
  ])('%s at %s in %s is %s', (date, time, timezone, utc) => {
    expect(instantAt({ date, time, timezone })).toEqual(new Date(utc));
    expect(dateIn(timezone, new Date(utc))).toBe(date);
    expect(timeIn(timezone, Date.parse(utc))).toBe(time);
  });

  test('a skipped time moves forward and a repeated one is its first pass', () => {
    const at = (date, time) => instantAt({ date, time, timezone: 'America/Denver' });
    expect(timeIn('America/Denver', at('2027-03-14', '02:30'))).toBe('03:30');
    expect(at('2027-11-07', '01:30')).toEqual(new Date('2027-11-07T07:30Z'));
  });

  test('a day with no midnight still starts on its own date', () => {
    const timezone = 'America/Santiago';
    const start = instantAt({ date: '2024-09-08', timezone });
    expect([dateIn(timezone, start), timeIn(timezone, start)]).toEqual(['2024-09-08', '01:00']);
  });

  test('any clock reading leads back to an instant that reads the same', () => {
    forAll(anyZone, anyInstant, (timezone, instant) => {
      const clock = { date: dateIn(timezone, instant), time: timeIn(timezone, instant) };
      const back = instantAt({ ...clock, timezone });
      expect({ date: dateIn(timezone, back), time: timeIn(timezone, back) }).toEqual(clock);
      expect(Math.abs(instant - back)).toBeLessThan(3 * HOUR);
    });
  });

  test("with no zone it is the device's", () => {
    const evening = new Date(2027, 6, 4, 23, 30);
    expect([dateIn(undefined, evening), timeIn(null, evening)]).toEqual(['2027-07-04', '23:30']);
    expect(instantAt({ date: '2027-07-04', time: '23:30' })).toEqual(evening);
  });

  test('an unknown zone is an error, never silently UTC', () => {
    expect(() => dateIn('Mars/Olympus', 0)).toThrow('Unknown time zone');
    expect(() => instantAt({ date: '2027-01-01', timezone: 'Mars/Olympus' })).toThrow('Unknown');
  });
});

describe('calendar dates', () => {
  test.each([
    ['2027-03-31', 1, '2027-04-30'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-15', -2, '2026-11-15'],
  ])('%s plus %i months is %s', (date, months, expected) => {
    expect(addMonths(date, months)).toBe(expected);
  });

  test('added months land in the right month, never on a later day', () => {
    const monthNumber = (date) => date.slice(0, 4) * 12 + Number(date.slice(5, 7));
    forAll(anyDate, fc.integer({ min: -48, max: 48 }), (date, months) => {
      const moved = addMonths(date, months);
      expect(monthNumber(moved) - monthNumber(date)).toBe(months);
      expect(Number(moved.slice(8))).toBeLessThanOrEqual(Number(date.slice(8)));
    });
  });

  test('adding days and counting them agree', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(weekdayOf('2027-03-18')).toBe(4);
    forAll(anyDate, fc.integer({ min: -999, max: 999 }), (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    });
  });
});

describe('zone names', () => {
  test('old aliases that phones still report are accepted but not offered', () => {
    expect(isTimeZone('Asia/Calcutta')).toBe(true);
    expect(timeZoneNames()).toContain('Asia/Kolkata');
    expect(timeZoneNames()).not.toContain('Asia/Calcutta');
  });

  test.each(['', 'america/denver', 'constructor', '__proto__', null, 5])(
    '%p is no zone',
    (name) => {
      expect(isTimeZone(name)).toBe(false);
    },
  );

  test('abbreviations follow the season, and are offsets where a zone has no letters', () => {
    const [winter, summer] = [Date.UTC(2027, 0), Date.UTC(2027, 6)];
    expect(zoneAbbreviation('America/Denver', winter)).toBe('MST');
    expect(zoneAbbreviation('America/Denver', summer)).toBe('MDT');
    expect(zoneAbbreviation('Asia/Kathmandu', summer)).toBe('GMT+5:45');
    expect(offsetName('America/St_Johns', winter)).toBe('GMT-3:30');
    expect(offsetName('UTC', winter)).toBe('GMT');
  });
});
