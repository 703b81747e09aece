import { MINUTE } from '../../../functions/shared/dates.js';
import { registrationPath } from '../../../functions/shared/paths/core.js';
import { recordCheckIn } from '../../../functions/src/tickets/index.js';
import { getSampleRegistrationId, sampleOrders } from '../tickets.mjs';

// Minutes from the event's start, assigned to its orders in rotation. Null is a person who is absent.
const ARRIVAL_OFFSETS = [-8, -3, -22, 6, null, -12, 2, -38, 19, -6, null, 11, -17, 41, -1, null];

// By event, the people who have not arrived. Ada's open-studio ticket is there to be scanned.
const ABSENT_UIDS = { 'curb-workshop': [], 'members-mixer': [], 'open-studio': ['ada'] };

function addArrival(writer, ticket, offsetMinutes) {
  const checkedInAt = new Date(Number(ticket.startAt) + offsetMinutes * MINUTE);
  const checkIn = { scanId: ticket.id, checkedInAt, checkedInBy: 'nora' };
  recordCheckIn(writer, ticket, 0, checkIn, checkedInAt);
}

export default async function addCheckIns({ quietStore: store }) {
  for (const [eventId, absentUids] of Object.entries(ABSENT_UIDS)) {
    const paths = sampleOrders.northshore[eventId]
      .filter(({ uid }) => !absentUids.includes(uid))
      .map(({ uid }) => registrationPath(getSampleRegistrationId(eventId, uid)));
    const tickets = await store.getAll(paths);

    await store.batch((writer) => {
      tickets.forEach((ticket, index) => {
        const offsetMinutes = ARRIVAL_OFFSETS[index % ARRIVAL_OFFSETS.length];
        if (offsetMinutes !== null) addArrival(writer, ticket, offsetMinutes);
      });
    });
  }
}
