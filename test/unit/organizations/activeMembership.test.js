import { activeMembership } from '../../../src/features/organizations/services/memberships';

const membership = (orgId, createdAt, fields) => ({
  orgId,
  createdAt,
  status: 'active',
  guest: false,
  ...fields,
});

const cancelled = membership('cancelled', 1, { status: 'cancelled' });
const visited = membership('visited', 2, { status: 'pending', guest: true });
const older = membership('older', 3, { status: 'expired' });
const newer = membership('newer', 4);
const all = [newer, cancelled, visited, older];

test('the chosen organization is the active one, for a guest too', () => {
  expect(activeMembership(all, 'newer')).toBe(newer);
  expect(activeMembership(all, 'visited')).toBe(visited);
});

test.each([null, 'cancelled', 'unknown'])(
  'choosing %s falls back to the oldest membership',
  (id) => {
    expect(activeMembership(all, id)).toBe(older);
  },
);

test('a guest place is the last resort, and a cancelled one none', () => {
  expect(activeMembership([cancelled, visited], null)).toBe(visited);
  expect(activeMembership([cancelled], 'cancelled')).toBeNull();
});
