import { eventIdsSchema } from '../../shared/events/schema.js';
import { isPublicEvent, isUpcoming } from '../../shared/events/status.js';
import { isAffiliated } from '../../shared/membership.js';
import { pickPublicOrgFields } from '../../shared/organization.js';
import { eventPath, membershipPath, orgPath, userPath } from '../../shared/paths/core.js';
import { refuse } from '../../shared/refusal.js';
import {
  buildGuestMembership,
  buildMembershipFields,
  getStoredTerm,
  refuseIfAtMembershipLimit,
  refuseIfBarred,
} from '../organizations/index.js';
import { command, signedIn } from '../platform/index.js';
import { readChildRecords } from './eventStore.js';

/** Returns `{ org, event }`, or null alike for a missing event and one that is not public. */
async function readPublicEvent(store, { orgId, eventId }) {
  const [org, event] = await store.getAll([orgPath(orgId), eventPath(orgId, eventId)]);
  if (!isPublicEvent(event) || !org || org.closed) return null;
  return { org: pickPublicOrgFields(org), event };
}

/** Everything that a holder of the link may read, or null. Presentation links are withheld. */
export async function readPublicView(store, ids) {
  const publicEvent = await readPublicEvent(store, ids);
  if (!publicEvent) return null;
  const { ticketTypes, sessions, speakers } = await readChildRecords(store, ids);
  return {
    ...publicEvent,
    ticketTypes,
    speakers,
    sessions: sessions.map((session) => ({ ...session, presentationUrl: null })),
  };
}

/** Writes nothing: the organization learns of a guest only through `joinAsGuest`. */
export const viewOpenEvent = command({
  input: eventIdsSchema,
  allow: signedIn,
  run: (ids, { store }) => readPublicView(store, ids),
});

/** A former member keeps their number and dates, so that rejoining never starts a new term. */
const buildReturningGuestFields = (membership) => ({
  ...buildMembershipFields({ ...getStoredTerm(membership), approved: false }),
  guest: true,
});

export const joinAsGuest = command({
  input: eventIdsSchema,
  allow: signedIn,
  async run({ orgId, eventId }, ctx) {
    const { store, uid, now } = ctx;
    const publicEvent = await readPublicEvent(store, { orgId, eventId });
    if (!publicEvent || !isUpcoming(publicEvent.event, now)) {
      refuse('closed', "This event isn't open to guests.");
    }

    await store.transaction(async (tx) => {
      const path = membershipPath(orgId, uid);
      const [user, existing] = await tx.getAll([userPath(uid), path]);
      if (isAffiliated(existing)) return;
      refuseIfBarred(existing, publicEvent.org);
      if (existing) {
        tx.update(path, buildReturningGuestFields(existing));
        return;
      }
      await refuseIfAtMembershipLimit({ store: tx, uid });
      tx.set(path, buildGuestMembership({ orgId, user, now }));
    });
  },
});
