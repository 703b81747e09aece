import { joinLabels, matchesPrefixes, words } from '@lapel/functions/shared/text';

// A seat record's `status` stays 'confirmed' when it is checked in.
export const isLiveSeat = ({ status }) => status === 'confirmed';

export function getDisplayStatus(seat) {
  return isLiveSeat(seat) && seat.checkedInAt ? 'checkedIn' : seat.status;
}

export const filterSeatsByStatus = (seats, status) =>
  seats.filter((seat) => getDisplayStatus(seat) === status);

export const countAttendance = (seats) => ({
  arrivedCount: filterSeatsByStatus(seats, 'checkedIn').length,
  soldCount: seats.filter(isLiveSeat).length,
});

export const formatAttendee = ({ attendeeName, ticketTypeName }) =>
  `${attendeeName}, ${ticketTypeName}`;

/** "Ticket 1 of 2", or null when the registration has one seat. */
export const formatSeatNumber = ({ seatIndex, seatCount }) =>
  seatCount > 1 ? `Ticket ${seatIndex + 1} of ${seatCount}` : null;

export const formatSeat = (seat) => joinLabels(formatAttendee(seat), formatSeatNumber(seat));

// An unchanged record keeps its identity, so a check-in does not fold 5,000 names again.
const searchKeyCache = new WeakMap();

function getSearchKeys(seat) {
  if (!searchKeyCache.has(seat)) {
    const nameWords = words(seat.attendeeName);
    searchKeyCache.set(seat, {
      sortKey: `${nameWords.join(' ')}\t${seat.id}`,
      compactName: nameWords.join(''),
      nameWords,
      email: seat.attendeeEmail ?? '',
    });
  }
  return searchKeyCache.get(seat);
}

const compareByName = (a, b) => (getSearchKeys(a).sortKey < getSearchKeys(b).sortKey ? -1 : 1);

/** By name, with the seats of a registration together and in order. */
export const sortSeats = (seats) => [...seats].sort(compareByName);

/** Names whose words start with the words of `text` come first, then other name and email matches. */
export function searchSeats(seats, text) {
  const queryWords = words(text);
  if (queryWords.length === 0) return seats;
  const compactQuery = queryWords.join('');
  const emailPrefix = text.trim().toLowerCase();

  const prefixMatches = [];
  const otherMatches = [];
  for (const seat of seats) {
    const { nameWords, compactName, email } = getSearchKeys(seat);
    if (matchesPrefixes(nameWords, queryWords)) {
      prefixMatches.push(seat);
    } else if (compactName.includes(compactQuery) || email.startsWith(emailPrefix)) {
      otherMatches.push(seat);
    }
  }
  return [...prefixMatches, ...otherMatches];
}
