import { createHash } from 'node:crypto';

export const TOKEN = 'a1'.repeat(16);

// 09:00 to 17:00 in Kolkata, whose offset is not a whole hour.
export const EVENT = {
  id: 'forum',
  orgId: 'harbor',
  status: 'published',
  startAt: Date.parse('2027-03-18T03:30:00Z'),
  endAt: Date.parse('2027-03-18T11:30:00Z'),
  timezone: 'Asia/Kolkata',
  currency: 'USD',
};

export const buildSeat = (overrides) => ({
  id: 'order_0',
  registrationId: 'order',
  seatIndex: 0,
  seatCount: 1,
  tokenHash: createHash('sha256').update(TOKEN).digest('hex'),
  attendeeName: 'Ada Okafor',
  attendeeEmail: null,
  ticketTypeName: 'Standard',
  source: 'app',
  price: 0,
  status: 'confirmed',
  confirmedAt: Date.parse('2027-03-01T20:00:00Z'),
  checkedInAt: null,
  ...overrides,
});
