import { HOUR, timeZoneNames } from '@lapel/functions/shared/dates';
import { buildEventRecords, getEventFormValues } from '@lapel/functions/shared/events/records';
import {
  BLANK_EVENT,
  BLANK_TICKET_TYPE,
  eventSchema,
  getScheduleFields,
} from '@lapel/functions/shared/events/schema';
import fc from 'fast-check';
import { shiftEnd, shiftSalesEndDate } from '../../../src/features/events/services/editorValues';
import { anyInstant, forAll } from '../shared/property';
import { buildEvent } from './fixtures';

const TICKET_TYPE = { ...BLANK_TICKET_TYPE, id: 'standard', name: 'Standard', quantity: 40 };
const VALUES = {
  ...BLANK_EVENT,
  ...getScheduleFields(buildEvent()),
  title: 'Spring Forum',
  ticketTypes: [TICKET_TYPE],
};

test('form values survive a round trip through the records, in any zone', () => {
  forAll(anyInstant, fc.constantFrom(...timeZoneNames()), (startAt, timezone) => {
    const values = {
      ...VALUES,
      ...getScheduleFields({ startAt, endAt: startAt + 5 * HOUR, timezone }),
    };
    const { event, ticketTypes } = buildEventRecords(values, 'USD');
    expect(getEventFormValues(event, ticketTypes)).toEqual(values);
  });
});

test('a null capacity is stored as the sum of the quantities', () => {
  const ticketTypes = [TICKET_TYPE, { ...TICKET_TYPE, id: 'student', quantity: 5 }];
  expect(buildEventRecords({ ...VALUES, ticketTypes }, 'USD').event.capacity).toBe(45);
});

test("a sales end after the event is clamped to the event's end", () => {
  const values = { ...VALUES, ticketTypes: [{ ...TICKET_TYPE, salesEndDate: '2027-04-01' }] };
  const { event, ticketTypes } = buildEventRecords(values, 'USD');
  expect(ticketTypes[0].salesEndAt).toEqual(event.endAt);
});

test.each([
  ['endTime', { endTime: '10:00' }],
  ['endDate', { endDate: '2027-03-19' }],
  ['title', { title: ' ' }],
  ['lng', { lat: 47.6 }],
  ['capacity', { capacity: 0 }],
  ['timezone', { timezone: 'Mountain' }],
  ['ticketTypes', { ticketTypes: [TICKET_TYPE, TICKET_TYPE] }],
])('eventSchema reports an invalid %s on that field alone', (field, overrides) => {
  const { error } = eventSchema.safeParse({ ...VALUES, ...overrides });
  expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
});

test('an early end is reported while another field is still invalid', () => {
  const { error } = eventSchema.safeParse({ ...VALUES, endTime: '09:00', capacity: NaN });
  expect(error.issues.map((issue) => issue.path)).toContainEqual(['endTime']);
});

test('shiftEnd keeps the duration across midnight', () => {
  expect(shiftEnd(VALUES, { ...VALUES, startTime: '23:00' })).toEqual({
    endDate: '2027-03-21',
    endTime: '01:00',
  });
});

test('shiftSalesEndDate keeps the distance from the start date', () => {
  expect(shiftSalesEndDate('2027-03-13', VALUES, { startDate: '2027-04-20' })).toBe('2027-04-13');
});
