import { getConversationPath, getMessagesPath } from '../../shared/paths/messages.js';
import { deleteImage } from '../images/index.js';
import { startJob } from '../platform/index.js';

export const buildConversation = (fields, now) => ({
  eventId: null,
  name: null,
  photoUrl: null,
  memberIds: [],
  members: {},
  adminIds: [],
  createdBy: null,
  createdAt: now,
  previews: [],
  recentSendTimes: {},
  lastActivityAt: now,
  ...fields,
});

/** A direct chat always keeps a preview for each member who has written in it. */
export const hasPreviewFrom = ({ previews }, uid) =>
  previews.some((preview) => preview.senderId === uid);

/**
 * Returns the part of `user`'s profile that the other members of `conversation` can read. Anyone
 * can open a direct chat, so a user hidden from the directory shows only a name until they write.
 */
export function pickMemberProfile(user, conversation) {
  const { name, photoUrl = null, jobTitle = '', company = '' } = user;
  const isHidden =
    conversation.kind === 'direct' &&
    !user.directoryVisible &&
    !hasPreviewFrom(conversation, user.id);
  if (isHidden) return { name, photoUrl: null, jobTitle: '', company: '' };
  return { name, photoUrl, jobTitle, company };
}

/** Returns the `memberIds` and `members` of `conversation` after `users` join it. */
export function buildMemberFields(conversation, users, now) {
  const members = { ...conversation.members };
  for (const user of users) {
    members[user.id] = { ...pickMemberProfile(user, conversation), joinedAt: now };
  }
  return { memberIds: [...conversation.memberIds, ...users.map((user) => user.id)], members };
}

/**
 * When the last admin is removed, the longest-standing member becomes admin. When the last member
 * is removed, a job deletes the content.
 */
export function removeMember(tx, ctx, { conversation, uid }) {
  const memberIds = conversation.memberIds.filter((memberId) => memberId !== uid);
  const adminIds = conversation.adminIds.filter((adminId) => adminId !== uid);
  const { [uid]: _removedMember, ...members } = conversation.members;
  const needsAdmin = conversation.kind === 'group' && adminIds.length === 0;

  tx.update(getConversationPath(conversation.id), {
    memberIds,
    members,
    adminIds: needsAdmin ? memberIds.slice(0, 1) : adminIds,
  });
  if (memberIds.length > 0) return;
  startJob(tx, ctx, {
    id: `delete-conversation-${conversation.id}`,
    name: 'deleteConversation',
    input: { conversationId: conversation.id },
  });
}

/** Keeps an empty record, so that nobody can create a group with the same id. */
export async function deleteConversation({ input: { conversationId } }, ctx) {
  const path = getConversationPath(conversationId);
  const conversation = await ctx.store.get(path);
  await deleteGroupPhoto(ctx, conversation);
  await ctx.store.removeTree(getMessagesPath(conversationId));
  const { kind, orgId } = conversation;
  await ctx.store.set(path, buildConversation({ kind, orgId }, ctx.now));
  return null;
}

export async function deleteGroupPhoto(ctx, { photoUrl, orgId }) {
  if (photoUrl) await deleteImage(ctx, { path: photoUrl, use: 'group', orgId });
}
