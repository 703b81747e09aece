import { getDueDate, planReminder } from '@lapel/functions/shared/contacts/followUps';
import { addDays, dateIn, timeIn, timeZoneNames } from '@lapel/functions/shared/dates';
import fc from 'fast-check';
import { getDueStatus } from '../../../src/features/contacts/services/followUps';
import { anyInstant, forAll } from '../shared/property';

describe('getDueDate', () => {
  const contact = { keepInTouchDays: 7, createdAt: Date.parse('2027-01-01T12:00Z') };
  const lastNoteAt = Date.parse('2027-02-01T12:00Z');

  test.each([
    ['is null without a date or an interval', { keepInTouchDays: null }, null],
    ['prefers followUpAt to the interval', { followUpAt: '2027-06-01' }, '2027-06-01'],
    ['counts from createdAt without notes', {}, '2027-01-08'],
    ['counts from the last note', { lastNoteAt, followedUpOn: '2027-01-15' }, '2027-02-08'],
    ['counts from a later followedUpOn', { lastNoteAt, followedUpOn: '2027-02-10' }, '2027-02-17'],
  ])('%s', (_title, fields, expected) => {
    expect(getDueDate({ ...contact, ...fields }, 'UTC')).toBe(expected);
  });

  test("uses the note's date in the given time zone", () => {
    expect(getDueDate({ ...contact, lastNoteAt }, 'Pacific/Auckland')).toBe('2027-02-09');
  });
});

test('following remindAt ends at 08:00 on the due date in any time zone', () => {
  const anyTimeZone = fc.constantFrom(...timeZoneNames());
  forAll(anyTimeZone, anyInstant, fc.integer({ min: 1, max: 90 }), (timezone, start, dayCount) => {
    const dueDate = addDays(dateIn(timezone, start), dayCount);
    let now = start;
    let plan = planReminder({ dueDate, timezone, now });
    while (plan.remindAt) {
      now = plan.remindAt;
      plan = planReminder({ dueDate, timezone, now });
    }
    expect([plan.isDue, dateIn(timezone, now), timeIn(timezone, now)]).toEqual([
      true,
      dueDate,
      '08:00',
    ]);
  });
});

test.each([
  ['2027-03-08', '2 days late'],
  ['2027-03-09', '1 day late'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-17', 'In 7 days'],
])('getDueStatus labels %s as "%s" on 2027-03-10', (dueDate, expected) => {
  expect(getDueStatus(dueDate, '2027-03-10').label).toBe(expected);
});
