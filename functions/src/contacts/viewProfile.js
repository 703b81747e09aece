import { z } from 'zod';
import { isAffiliated, isStaff } from '../../shared/membership.js';
import { getHeldCardPath } from '../../shared/paths/contacts.js';
import { eventPath, membershipPath, userPath } from '../../shared/paths/core.js';
import { publicProfile } from '../../shared/profile.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { canViewInDirectory } from '../directory/index.js';
import { findChatOrgId, sharesConversation } from '../messages/index.js';
import { command, signedIn } from '../platform/index.js';
import { isBlocked } from '../privacy/index.js';

const MAX_SHARED_EVENTS = 20;

/** The same refusal for a missing, private or blocking user, so that the cause isn't disclosed. */
const refuseUnavailable = () => refuse('notFound', "This profile isn't available.");

/** Returns both users' memberships for each organization to which both are affiliated. */
async function readMembershipPairs({ store, uid }, userId) {
  const viewerMemberships = (await store.find(membershipsOf({ uid }))).filter(isAffiliated);
  const userMemberships = await store.getAll(
    viewerMemberships.map(({ orgId }) => membershipPath(orgId, userId)),
  );
  return viewerMemberships
    .map((viewer, index) => ({ viewer, user: userMemberships[index] }))
    .filter(({ user }) => isAffiliated(user));
}

async function readSharedEvents(store, membershipPairs) {
  const eventPaths = membershipPairs.flatMap(({ viewer, user }) =>
    viewer.eventIds
      .filter((eventId) => user.eventIds.includes(eventId))
      .slice(-MAX_SHARED_EVENTS)
      .map((eventId) => eventPath(viewer.orgId, eventId)),
  );
  const events = await store.getAll(eventPaths);
  return events
    .filter((event) => event && event.status !== 'cancelled')
    .sort((a, b) => b.startAt - a.startAt)
    .slice(0, MAX_SHARED_EVENTS)
    .map(({ orgId, id: eventId, title, startAt, endAt, timezone }) => ({
      orgId,
      eventId,
      title,
      startAt,
      endAt,
      timezone,
    }));
}

/** Omits the fields that a card's owner can switch off: a holder reads those from the card. */
const getCardHolderProfile = ({ name, bio, interests }) => publicProfile({ name, bio, interests });

export const viewProfile = command({
  input: z.object({ userId: id }),
  allow: signedIn,
  async run({ userId }, ctx) {
    const { store, uid } = ctx;
    const [user, heldCard] = await store.getAll([userPath(userId), getHeldCardPath(uid, userId)]);
    if (!user) refuseUnavailable();
    if (userId === uid)
      return { profile: publicProfile(user), sharedEvents: [], canMessage: false };

    const [hasBlock, isListed, membershipPairs, chatOrgId] = await Promise.all([
      isBlocked(store, uid, userId),
      canViewInDirectory(ctx, { viewerId: uid, userId }),
      readMembershipPairs(ctx, userId),
      findChatOrgId(ctx, uid, userId),
    ]);
    if (hasBlock) refuseUnavailable();

    // Only the server writes a held card, so it proves an exchange where a Connection doesn't.
    const isExchanged = Boolean(heldCard) && !heldCard.deleted;
    const isOnRoster = membershipPairs.some(({ viewer }) => isStaff(viewer));
    const hasFullAccess = isListed || isOnRoster || (await sharesConversation(store, uid, userId));
    if (!hasFullAccess && !isExchanged) refuseUnavailable();

    return {
      profile: hasFullAccess ? publicProfile(user) : getCardHolderProfile(user),
      sharedEvents: isListed || isExchanged ? await readSharedEvents(store, membershipPairs) : [],
      canMessage: chatOrgId !== null,
    };
  },
});
