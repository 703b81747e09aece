import { z } from 'zod';
import { canChat, getDirectChatId } from '../../shared/messages/index.js';
import { membershipPath, userPath } from '../../shared/paths/core.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { command, signedIn } from '../platform/index.js';
import { isBlocked } from '../privacy/index.js';
import { buildConversation, buildMemberFields } from './conversationStore.js';

/** Returns the id of an organization in which both users can chat, or null. Ignores blocks. */
export async function findChatOrgId({ store, now }, uid, otherUid) {
  const memberships = await store.find(membershipsOf({ uid }));
  const otherMembershipPaths = memberships
    .filter((membership) => canChat(membership, now))
    .map((membership) => membershipPath(membership.orgId, otherUid));
  const otherMemberships = await store.getAll(otherMembershipPaths);
  return otherMemberships.find((membership) => canChat(membership, now))?.orgId ?? null;
}

async function canAllChat({ store, now }, { orgId, userIds }) {
  const memberships = await store.getAll(userIds.map((uid) => membershipPath(orgId, uid)));
  return memberships.every((membership) => canChat(membership, now));
}

function saveDirectChat({ store, uid, now }, { path, orgId, userIds }) {
  return store.transaction(async (tx) => {
    const [conversation, ...users] = await tx.getAll([path, ...userIds.map(userPath)]);
    if (users.includes(null)) refuse('unavailable', "You can't message this person.");
    if (conversation) {
      tx.update(path, { orgId });
      return;
    }
    const fields = {
      kind: 'direct',
      orgId,
      createdBy: uid,
      // Sorts the chat after every one that has a message.
      lastActivityAt: new Date(0),
    };
    const directChat = buildConversation(fields, now);
    tx.set(path, { ...directChat, ...buildMemberFields(directChat, users, now) });
  });
}

/**
 * Creates the direct chat with `userId` if it is missing. The rules check a single `orgId`, so an
 * existing chat is moved to another shared organization when that one no longer qualifies.
 */
export const openDirectChat = command({
  input: z.object({ userId: id }),
  allow: signedIn,
  async run({ userId }, ctx) {
    const { store, uid } = ctx;
    if (userId === uid) refuse('invalid', "You can't message yourself.");
    if (await isBlocked(store, uid, userId))
      refuse('unavailable', "You can't message this person.");

    const conversationId = getDirectChatId(uid, userId);
    const path = getConversationPath(conversationId);
    const userIds = [uid, userId];
    const conversation = await store.get(path);
    if (conversation && (await canAllChat(ctx, { orgId: conversation.orgId, userIds }))) {
      return { conversationId };
    }

    const orgId = await findChatOrgId(ctx, uid, userId);
    if (!orgId) {
      refuse(
        'noSharedOrganization',
        'You both need an active membership of the same organization.',
      );
    }
    await saveDirectChat(ctx, { path, orgId, userIds });
    return { conversationId };
  },
});
