import { isAffiliated } from '../../shared/membership.js';
import { getDirectChatId, getRoomId } from '../../shared/messages/index.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { buildGroupsQuery, buildSentMessagesQuery } from '../../shared/queries/messages.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { hasPreviewFrom } from './conversationStore.js';

async function hasSentDirectMessage(store, uid, otherUid) {
  const conversation = await store.get(getConversationPath(getDirectChatId(uid, otherUid)));
  return Boolean(conversation) && hasPreviewFrom(conversation, otherUid);
}

async function hasCommonGroup(store, uid, otherUid) {
  const groups = await store.find(buildGroupsQuery({ uid }));
  return groups.some((group) => group.memberIds.includes(otherUid));
}

async function hasPostedInCommonRoom(store, uid, otherUid) {
  const memberships = await store.find(membershipsOf({ uid }));
  const conversationIds = memberships
    .filter(isAffiliated)
    .flatMap(({ orgId, eventIds }) => eventIds.map((eventId) => getRoomId({ orgId, eventId })));
  if (conversationIds.length === 0) return false;
  const query = buildSentMessagesQuery({ uid: otherUid, conversationIds, limit: 1 });
  return (await store.findPaths(query)).length > 0;
}

/**
 * Whether a conversation entitles `uid` to the profile of `otherUid`. In a direct chat or a room,
 * `otherUid` must have written: opening a chat or holding a ticket reveals nobody.
 */
export async function sharesConversation(store, uid, otherUid) {
  return (
    (await hasSentDirectMessage(store, uid, otherUid)) ||
    (await hasCommonGroup(store, uid, otherUid)) ||
    (await hasPostedInCommonRoom(store, uid, otherUid))
  );
}
