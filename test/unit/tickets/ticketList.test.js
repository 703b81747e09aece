import { buildTicketList } from '../../../src/features/tickets/services/ticketList';

const NOW = 100;

const buildTicket = (id, startAt, fields) => ({
  id,
  startAt,
  endAt: startAt + 10,
  status: 'confirmed',
  confirmedAt: 1,
  ...fields,
});

test('usable tickets come first, soonest at the top, and each group is labelled once', () => {
  const registrations = [
    buildTicket('later', 300),
    buildTicket('refunded', 200, { status: 'refunded' }),
    buildTicket('inProgress', 95),
    buildTicket('ended', 20),
  ];
  expect(buildTicketList(registrations, NOW).map(({ id, groupLabel }) => [id, groupLabel])).toEqual(
    [
      ['inProgress', 'Upcoming'],
      ['later', undefined],
      ['refunded', 'Past and canceled'],
      ['ended', undefined],
    ],
  );
});

test('a hold is listed only while it is pending', () => {
  const registrations = [
    buildTicket('pending', 200, { status: 'pendingPayment', confirmedAt: null }),
    buildTicket('expired', 200, { status: 'cancelled', confirmedAt: null }),
  ];
  expect(buildTicketList(registrations, NOW).map(({ id }) => id)).toEqual(['pending']);
});
