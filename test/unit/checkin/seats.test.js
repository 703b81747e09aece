import { searchSeats, sortSeats } from '../../../src/features/checkin/services/seats';
import { buildSeat } from './fixtures';

const SEATS = [
  buildSeat({ attendeeName: 'Álvaro Núñez', attendeeEmail: 'planner@metro.example' }),
  buildSeat({ attendeeName: "Colm O'Brien" }),
  buildSeat({ attendeeName: 'Rosa Field' }),
  buildSeat({ attendeeName: '田中 芽衣' }),
];

test.each([
  ['nunez alv', ['Álvaro Núñez']],
  ['obrien', ["Colm O'Brien"]],
  [' Planner@Metro', ['Álvaro Núñez']],
  ['中', ['田中 芽衣']],
  ['ro', ['Rosa Field', 'Álvaro Núñez']],
  ['zed', []],
])('searchSeats for "%s" returns %j', (text, expectedNames) => {
  expect(searchSeats(SEATS, text).map(({ attendeeName }) => attendeeName)).toEqual(expectedNames);
});

test("sortSeats ignores accents and keeps a registration's seats in order", () => {
  const seats = [
    buildSeat({ id: 'b_1', attendeeName: 'Bea' }),
    buildSeat({ id: 'z_0', attendeeName: 'Álvaro' }),
    buildSeat({ id: 'b_0', attendeeName: 'Bea' }),
  ];
  expect(sortSeats(seats).map(({ id }) => id)).toEqual(['z_0', 'b_0', 'b_1']);
});
