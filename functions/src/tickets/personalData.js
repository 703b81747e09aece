import { isLiveRegistration } from '../../shared/events/status.js';
import { buildRegistrationsByUserQuery } from '../../shared/queries/tickets.js';
import { findCancellationError, isHold } from '../../shared/tickets/registration.js';
import {
  endHolds,
  updateRegistration,
  updateSeatRecords,
  voidTickets,
} from './registrationStore.js';

const MAX_COLLECTED = 5000;
const ERASE_PAGE_SIZE = 25;
const ANONYMOUS_FIELDS = { userId: null, attendeeName: 'Deleted account', attendeeEmail: null };

async function collect(uid, { store }) {
  const registrations = await store.find(
    buildRegistrationsByUserQuery({ uid, limit: MAX_COLLECTED }),
  );
  // An export may be passed on, so it leaves out the tokens that admit its holder.
  return { registrations: registrations.map(({ qrToken, seats, ...fields }) => fields) };
}

/** Holds and unused free tickets return their seats. A paid ticket stays, so staff can refund it. */
async function anonymizeRegistration(tx, path, now) {
  const registration = await tx.get(path);
  if (isHold(registration)) {
    endHolds(tx, [registration], 'released', now);
  } else if (isLiveRegistration(registration) && !findCancellationError(registration, now)) {
    await voidTickets(tx, [registration], 'attendee', now);
  }
  updateRegistration(tx, registration, ANONYMOUS_FIELDS, now);
  updateSeatRecords(tx, registration, ANONYMOUS_FIELDS);
}

async function erase({ uid }, { store, now }) {
  const paths = await store.findPaths(
    buildRegistrationsByUserQuery({ uid, limit: ERASE_PAGE_SIZE }),
  );
  for (const path of paths) await store.transaction((tx) => anonymizeRegistration(tx, path, now));
  return paths.length < ERASE_PAGE_SIZE;
}

export const personalData = { collect, erase };
