import { formatTime } from '@lapel/functions/shared/format';

const END_REASONS = {
  expired: "It wasn't paid for in time, so its seats were released.",
  released: 'You gave up these seats.',
  replaced: 'Your earlier payment went through, so these seats were released.',
  attendee: 'You canceled this ticket.',
  staff: 'The organizers canceled this ticket.',
  eventCancelled: 'The event was canceled.',
};

export const describeEndReason = ({ endReason }) => END_REASONS[endReason];

/** Formats `durationMs` as "14:05", rounding up to a whole second. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** The seats of a party are checked in separately, so each has its own status. */
export function getSeatStatus(registration, seat) {
  if (registration.endReason) return registration.status;
  return seat.checkedInAt ? 'checkedIn' : 'confirmed';
}

/** For staff: "Not yet", "9:12" for one seat, or "1 of 2". */
export function describeArrivals({ seats, timezone }) {
  const arrivals = seats.filter(({ checkedInAt }) => checkedInAt);
  if (arrivals.length === 0) return 'Not yet';
  if (seats.length === 1) return formatTime(arrivals[0].checkedInAt, { timezone });
  return `${arrivals.length} of ${seats.length}`;
}
