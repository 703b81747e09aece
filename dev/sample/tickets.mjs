import { northshore } from './organizations.mjs';

const isActive = ({ expiresIn = 1, guest, cancelledBy }) => expiresIn > 0 && !guest && !cancelledBy;

// These people's orders are listed one by one.
const EXCLUDED_UIDS = ['ada', 'nora', 'mei', 'jo', 'lucia', 'bilal', 'gus'];

const activeUids = northshore.members
  .filter(isActive)
  .map(({ uid }) => uid)
  .filter((uid) => !EXCLUDED_UIDS.includes(uid));

/** One order for every `step`th active member. */
const buildMemberOrders = (step, fields) =>
  activeUids.filter((uid, index) => index % step === 0).map((uid) => ({ uid, ...fields }));

export const getSampleRegistrationId = (eventId, uid) => `${eventId}-${uid}`;

// By organization and event. An order is one Standard seat unless its fields say otherwise.
export const sampleOrders = {
  northshore: {
    'curb-workshop': [{ uid: 'ada' }, { uid: 'mei' }, ...buildMemberOrders(5)],
    'members-mixer': [{ uid: 'ada' }, { uid: 'mei' }, { uid: 'nora' }, ...buildMemberOrders(3)],
    'open-studio': [{ uid: 'ada' }, { uid: 'mei', quantity: 2 }, ...buildMemberOrders(2)],
    'cities-forward': [
      { uid: 'mei', ticketTypeId: 'member' },
      { uid: 'gus', ticketTypeId: 'member', outcome: 'refunded' },
      { uid: 'jo', ticketTypeId: 'student' },
      ...buildMemberOrders(1, { ticketTypeId: 'member' }),
      { uid: 'ada', ticketTypeId: 'member', quantity: 2 },
      { uid: 'lucia', ticketTypeId: 'student' },
      { uid: 'marcus', quantity: 3 },
      { uid: 'quinn', source: 'complimentary' },
    ],
    'walking-tour': buildMemberOrders(6),
    'awards-dinner': [
      ...buildMemberOrders(7, { quantity: 2 }),
      { uid: 'bilal', quantity: 2, outcome: 'held' },
    ],
  },
  makers: {
    'repair-cafe': [{ uid: 'aylin' }, { uid: 'petra', quantity: 2 }],
  },
};
