import { z } from 'zod';
import { isPublicEvent, isUpcoming } from '../../shared/events/status.js';
import { isAffiliated } from '../../shared/membership.js';
import { eventPath, membershipPath, orgPath, userPath } from '../../shared/paths/core.js';
import { buildTicketTypesQuery } from '../../shared/queries/events.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import {
  guestMembership,
  refuseIfAtMembershipLimit,
  refuseIfBarred,
} from '../organizations/index.js';
import { command, signedIn } from '../platform/index.js';

const eventIds = z.object({ orgId: id, eventId: id });

/** What anyone with the link may know. A closed event and a missing one both give null. */
export async function readPublicEvent(store, ids) {
  if (!eventIds.safeParse(ids).success) return null;
  const [org, event] = await store.getAll([orgPath(ids.orgId), eventPath(ids.orgId, ids.eventId)]);
  if (!isPublicEvent(event) || !org || org.closed) return null;
  const ticketTypes = await store.find(buildTicketTypesQuery(ids));
  return { org: { id: org.id, name: org.name, logoUrl: org.logoUrl }, event, ticketTypes };
}

/** Looking leaves no trace: the organization learns of a guest only when they go on to register. */
export const viewOpenEvent = command({
  input: eventIds,
  allow: signedIn,
  run: (ids, { store }) => readPublicEvent(store, ids),
});

/** Someone who left keeps their number and dates, so that coming back never renews. */
const pickRetainedFields = ({
  memberNumber,
  tierId,
  tier,
  startDate,
  expiryDate,
  eventIds: tickets,
}) => ({
  memberNumber,
  tierId,
  tier,
  startDate,
  expiryDate,
  eventIds: tickets,
});

export const joinAsGuest = command({
  input: eventIds,
  allow: signedIn,
  async run({ orgId, eventId }, ctx) {
    const { store, uid, now } = ctx;
    const open = await readPublicEvent(store, { orgId, eventId });
    if (!open || !isUpcoming(open.event, now)) refuse('closed', "This event isn't open to guests.");

    await store.transaction(async (tx) => {
      const [user, existing] = await tx.getAll([userPath(uid), membershipPath(orgId, uid)]);
      if (isAffiliated(existing)) return;
      refuseIfBarred(existing, open.org);
      if (!existing) await refuseIfAtMembershipLimit({ store: tx, uid });
      tx.set(membershipPath(orgId, uid), {
        ...guestMembership({ orgId, user, now }),
        ...(existing && pickRetainedFields(existing)),
      });
    });
  },
});
