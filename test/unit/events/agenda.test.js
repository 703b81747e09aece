import { HOUR, dateIn, timeIn } from '@lapel/functions/shared/dates';
import {
  getSessionInstants,
  rescheduleSession,
  sessionSchema,
} from '@lapel/functions/shared/events/agenda';
import {
  findOverlappingSession,
  groupSessionsByDay,
} from '@lapel/functions/shared/events/agendaView';
import { getScheduleInstants } from '@lapel/functions/shared/events/schema';
import { findCollapsibleSessions } from '../../../src/features/agenda/services/agendaItems';
import {
  buildNewSessionValues,
  shiftEndTime,
} from '../../../src/features/agenda/services/formValues';
import { buildEvent, getIds } from './fixtures';

const buildSession = (id, startAt) => ({ id, startAt, endAt: startAt + HOUR });

describe('rescheduleSession, for a 10:00 session of a 9:00–17:00 event on 20 March', () => {
  const SCHEDULE = {
    startDate: '2027-03-20',
    startTime: '09:00',
    endDate: '2027-03-20',
    endTime: '17:00',
    timezone: 'America/Denver',
  };
  const buildRecord = (schedule) => ({
    ...getScheduleInstants(schedule),
    timezone: schedule.timezone,
  });
  const session = getSessionInstants(
    { date: '2027-03-20', startTime: '10:00', endTime: '11:00' },
    SCHEDULE.timezone,
  );

  test.each([
    ['2027-03-27 10:00', { startDate: '2027-03-27', endDate: '2027-03-27' }],
    ['2027-03-27 10:00', { startDate: '2027-03-27', endDate: '2027-03-28' }],
    ['2027-03-20 11:00', { startTime: '10:00', endTime: '18:00' }],
    ['2027-03-20 10:00', { startTime: '08:00' }],
    ['2027-03-20 10:00', { startDate: '2027-03-19' }],
    ['2027-03-20 10:00', { timezone: 'Europe/Berlin' }],
  ])('gives %s after %j', (expected, changes) => {
    const after = buildRecord({ ...SCHEDULE, ...changes });
    const { startAt } = rescheduleSession(session, buildRecord(SCHEDULE), after);
    expect(`${dateIn(after.timezone, startAt)} ${timeIn(after.timezone, startAt)}`).toBe(expected);
  });
});

describe('session times', () => {
  const VALUES = { ...buildNewSessionValues(buildEvent(), []), title: 'Party' };

  test('an evening session may end after midnight', () => {
    const values = sessionSchema.parse({ ...VALUES, startTime: '22:00', endTime: '01:00' });
    const { startAt, endAt } = getSessionInstants(values, 'UTC');
    expect(endAt - startAt).toBe(3 * HOUR);
  });

  test('a daytime session may not end before it starts', () => {
    const { error } = sessionSchema.safeParse({ ...VALUES, startTime: '14:00', endTime: '03:00' });
    expect(error.issues).toMatchObject([{ path: ['endTime'] }]);
  });

  test('a new session starts when the last one ends', () => {
    const event = buildEvent();
    const values = buildNewSessionValues(event, [buildSession('first', event.startAt)]);
    expect(values).toMatchObject({ date: '2027-03-20', startTime: '11:00', endTime: '12:00' });
  });

  test('shiftEndTime keeps the duration', () => {
    expect(shiftEndTime({ startTime: '10:00', endTime: '10:45' }, '23:30')).toBe('00:15');
  });
});

test("sessions are grouped by their date in the venue's zone", () => {
  const sessions = [
    buildSession('morning', Date.parse('2027-03-20T16:00:00Z')),
    buildSession('evening', Date.parse('2027-03-21T02:00:00Z')),
  ];
  expect(groupSessionsByDay(sessions, 'America/Denver')).toEqual([
    { date: '2027-03-20', sessions },
  ]);
});

describe('findOverlappingSession', () => {
  const session = buildSession('first', 0);

  test('finds a partial overlap', () => {
    expect(findOverlappingSession(session, [session, buildSession('second', HOUR / 2)]).id).toBe(
      'second',
    );
  });

  test('ignores a back-to-back session', () => {
    expect(
      findOverlappingSession(session, [session, buildSession('second', HOUR)]),
    ).toBeUndefined();
  });
});

describe('findCollapsibleSessions, for 6 consecutive one-hour sessions', () => {
  const event = { startAt: 0, endAt: 8 * HOUR };
  const sessions = [0, 1, 2, 3, 4, 5].map((index) => buildSession(index, index * HOUR));

  test.each([
    [2, []],
    [4, [0, 1, 2, 3]],
    [7, []],
    [9, []],
  ])('at hour %d returns %j', (hour, expected) => {
    expect(getIds(findCollapsibleSessions(sessions, event, hour * HOUR))).toEqual(expected);
  });
});
