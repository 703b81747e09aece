import { addMonths, daysBetween, weekdayOf } from '@lapel/functions/shared/dates';
import fc from 'fast-check';
import {
  firstWeekdayIn,
  hasDaysWithin,
  monthOf,
  weeksOf,
} from '../../../src/components/forms/calendar';
import { anyDate, forAll } from '../shared/property';

test('six weeks hold every day of any month, under the right weekday', () => {
  forAll(anyDate.map(monthOf), fc.constantFrom(0, 1, 6), (month, firstWeekday) => {
    const weeks = weeksOf(month, firstWeekday);
    const days = new Set(weeks.flat().filter((date) => monthOf(date) === month));
    expect(days.size).toBe(daysBetween(month, addMonths(month, 1)));
    expect(weeks.map(([first]) => weekdayOf(first))).toEqual(Array(6).fill(firstWeekday));
  });
});

test("the week starts on the region's first day", () => {
  expect(['US', 'GB', 'EG', null].map(firstWeekdayIn)).toEqual([0, 1, 6, 1]);
});

test('a month is offered when any of its days is', () => {
  const range = { min: '2027-03-31', max: '2027-04-01' };
  const months = ['2027-02-01', '2027-03-01', '2027-04-01', '2027-05-01'];
  expect(months.map((month) => hasDaysWithin(month, range))).toEqual([false, true, true, false]);
});
