export const NOW = Date.parse('2027-02-01T12:00:00Z');

/** A published event as the app holds it: 10:00–12:00 on 20 March 2027 in Denver, 100 free seats. */
export const buildEvent = (fields) => ({
  id: 'forum',
  orgId: 'org',
  title: 'Spring Forum',
  description: '',
  status: 'published',
  startAt: Date.parse('2027-03-20T16:00:00Z'),
  endAt: Date.parse('2027-03-20T18:00:00Z'),
  salesEndAt: Date.parse('2027-03-20T18:00:00Z'),
  timezone: 'America/Denver',
  venueName: '',
  address: '',
  tags: [],
  currency: 'USD',
  lowestPrice: 0,
  highestPrice: 0,
  capacity: 100,
  ticketQuantity: 100,
  sold: 0,
  ...fields,
});

export const getIds = (records) => records.map((record) => record.id);
