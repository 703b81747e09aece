import { writeCsv } from '@lapel/functions/shared/csv';
import { dateIn, timeIn } from '@lapel/functions/shared/dates';
import { decimalsOf } from '@lapel/functions/shared/money';
import { SOURCE_LABELS } from '@lapel/functions/shared/tickets/registration';
import { getDisplayStatus } from './seats';

const STATUS_LABELS = {
  confirmed: 'Confirmed',
  checkedIn: 'Checked in',
  cancelled: 'Canceled',
  refunded: 'Refunded',
};

const buildHeaderRow = ({ currency, timezone }) => [
  'Name',
  'Email',
  'Ticket type',
  'Status',
  `Price (${currency})`,
  'Source',
  `Registered (${timezone})`,
  `Checked in (${timezone})`,
  'Registration',
  'Seat',
];

const formatTimestamp = (instant, timezone) =>
  instant ? `${dateIn(timezone, instant)} ${timeIn(timezone, instant)}` : '';

const buildRow = (seat, { currency, timezone }) => [
  seat.attendeeName,
  seat.attendeeEmail ?? '',
  seat.ticketTypeName,
  STATUS_LABELS[getDisplayStatus(seat)],
  seat.price / 10 ** decimalsOf(currency),
  SOURCE_LABELS[seat.source],
  formatTimestamp(seat.confirmedAt, timezone),
  formatTimestamp(seat.checkedInAt, timezone),
  seat.registrationId,
  seat.seatIndex + 1,
];

/** One row for each of `seats`, with times in the zone of `event`. */
export const writeAttendeeCsv = (seats, event) =>
  writeCsv([buildHeaderRow(event), ...seats.map((seat) => buildRow(seat, event))]);
