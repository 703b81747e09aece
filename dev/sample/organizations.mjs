import { people } from './people.mjs';

const tier = (name, price, periodMonths, benefits) => ({
  name,
  price,
  periodMonths,
  benefits: benefits.join('\n'),
  selectable: true,
});

const ONLY_IN_BERLIN = ['jurgen', 'aylin'];

// Everyone else is an active Professional. `expiresIn` counts days from today.
const NORTHSHORE_EXCEPTIONS = {
  ada: { memberNumber: '00412', expiresIn: 52 },
  nora: { memberNumber: '00001', role: 'staff' },
  tomas: { role: 'staff' },
  bilal: { expiresIn: 12 },
  cora: { expiresIn: 25 },
  jo: { tierId: 'student' },
  lucia: { tierId: 'student' },
  amara: { tierId: 'free' },
  gus: { tierId: 'free' },
  yara: { tierId: 'free' },
  colm: { expiresIn: -10 },
  uma: { expiresIn: -24 },
  marcus: { expiresIn: -75 },
  oscar: { expiresIn: -210 },
  sam: { expiresIn: null },
  zoe: { tierId: 'student', expiresIn: null, approved: false },
  victor: { cancelledBy: 'staff' },
  quinn: { guest: true },
};

export const northshore = {
  id: 'northshore',
  name: 'Northshore Planners',
  currency: 'USD',
  timezone: 'America/Los_Angeles',
  inviteCode: 'PARK47',
  tiers: {
    free: tier('Friend', 0, 12, ['The monthly newsletter', 'A listing in the member directory']),
    student: tier('Student', 2500, 12, [
      'Member prices at every event',
      'A mentor from the profession',
      'The monthly newsletter',
    ]),
    professional: tier('Professional', 9500, 12, [
      'Member prices at every event',
      'A listing in the member directory',
      'The monthly newsletter',
      'A vote in board elections',
    ]),
  },
  members: people
    .filter(({ uid }) => !ONLY_IN_BERLIN.includes(uid))
    .map(({ uid }) => ({ uid, tierId: 'professional', ...NORTHSHORE_EXCEPTIONS[uid] })),
};

export const makers = {
  id: 'makers',
  name: 'Kreuzberg Makers',
  currency: 'EUR',
  timezone: 'Europe/Berlin',
  inviteCode: 'MAKE36',
  tiers: {
    free: tier('Neighbor', 0, 12, ['Open workshop every Tuesday', 'The monthly repair café']),
    keyholder: tier('Keyholder', 6000, 3, ['Your own key', 'A shelf for your projects']),
  },
  members: [
    { uid: 'jurgen', tierId: 'keyholder', role: 'staff', expiresIn: 64 },
    { uid: 'aylin', tierId: 'keyholder', expiresIn: 41 },
    // The app opens in a person's oldest membership, and Ada's is Northshore.
    { uid: 'ada', tierId: 'free', role: 'staff', years: 1 },
    { uid: 'petra', tierId: 'free' },
    { uid: 'lukasz', tierId: 'free' },
    { uid: 'soren', tierId: 'free' },
  ],
};

/** Mei's `cardToken` in Northshore, fixed so that the catalog can scan her card. */
export const MEI_CARD_TOKEN = 'SampleCardOfMeiTanakaNorthshore0';
