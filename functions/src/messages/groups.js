import { z } from 'zod';
import { DAY } from '../../shared/dates.js';
import { isAffiliated } from '../../shared/membership.js';
import {
  canChat,
  getThreadLink,
  groupSchema,
  MAX_GROUP_SIZE,
} from '../../shared/messages/index.js';
import { membershipPath, userPath } from '../../shared/paths/core.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { buildGroupsQuery } from '../../shared/queries/messages.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { ownsImage } from '../images/index.js';
import { queueNotification } from '../notifications/index.js';
import { command, limit, signedIn } from '../platform/index.js';
import {
  buildConversation,
  buildMemberFields,
  deleteGroupPhoto,
  removeMember,
} from './conversationStore.js';
import { sharesConversation } from './sharedConversations.js';

const MAX_NEW_GROUPS_PER_DAY = 30;
const GROUP_FULL_MESSAGE = `A group can have at most ${MAX_GROUP_SIZE} people.`;

const userIdList = z.array(id).max(MAX_GROUP_SIZE, GROUP_FULL_MESSAGE);
const memberInput = z.object({ conversationId: id, userId: id });

async function assertCanChat(reader, { uid, now }, orgId) {
  const membership = await reader.get(membershipPath(orgId, uid));
  if (!canChat(membership, now)) refuse('forbidden', 'Groups need an active membership.');
}

/** `id` admits no underscore, so `conversationId` cannot name a direct chat or a room. */
async function requireGroup(reader, ctx, conversationId) {
  const group = await reader.get(getConversationPath(conversationId));
  if (!group?.memberIds.includes(ctx.uid)) refuse('notFound', "You're no longer in this group.");
  await assertCanChat(reader, ctx, group.orgId);
  return group;
}

function assertIsAdmin(group, uid) {
  if (!group.adminIds.includes(uid)) refuse('forbidden', "Only the group's admins can do that.");
}

function assertGroupSize(memberCount) {
  if (memberCount < 2) refuse('tooFewMembers', 'Choose at least one other person.');
  if (memberCount > MAX_GROUP_SIZE) refuse('groupFull', GROUP_FULL_MESSAGE);
}

async function assertOwnsPhoto(ctx, { photoUrl, orgId }) {
  if (!photoUrl) return;
  if (await ownsImage(ctx, { path: photoUrl, use: 'group', uploaderId: ctx.uid, orgId })) return;
  refuse('invalid', "That photo hasn't been uploaded. Choose it again.", { field: 'photoUrl' });
}

/** A group reveals its members' profiles, so `uid` can add only a `user` already visible to them. */
async function isVisibleTo(tx, user, uid) {
  return user.id === uid || user.directoryVisible || sharesConversation(tx, uid, user.id);
}

/** Returns the profiles of `userIds`, and refuses if the caller cannot add one of them. */
async function requireEligibleUsers(tx, { uid, account, now }, { orgId, userIds }) {
  const users = await tx.getAll(userIds.map(userPath));
  const memberships = await tx.getAll(userIds.map((userId) => membershipPath(orgId, userId)));
  for (const [index, userId] of userIds.entries()) {
    const isEligible =
      Boolean(users[index]) &&
      canChat(memberships[index], now) &&
      !account.hiddenIds.includes(userId) &&
      (await isVisibleTo(tx, users[index], uid));
    if (!isEligible) {
      refuse('unavailable', "Someone you chose can't be added to groups right now.", { userId });
    }
  }
  return users;
}

function notifyAddedMembers(tx, ctx, { group, userIds }) {
  queueNotification(tx, ctx, {
    userIds,
    cause: `group-added/${group.id}/${Number(ctx.now)}`,
    kind: 'message',
    title: group.name,
    body: `${group.members[ctx.uid].name} added you to this group.`,
    link: getThreadLink(group.id),
    orgId: group.orgId,
    aboutUserId: ctx.uid,
  });
}

export const createGroup = command({
  input: groupSchema.extend({ conversationId: id, orgId: id, userIds: userIdList }),
  allow: signedIn,
  async run({ conversationId, orgId, name, photoUrl, userIds }, ctx) {
    const { store, uid, now } = ctx;
    const memberIds = [...new Set([uid, ...userIds])];
    assertGroupSize(memberIds.length);
    await assertCanChat(store, ctx, orgId);
    await assertOwnsPhoto(ctx, { photoUrl, orgId });
    await limit(ctx, {
      key: `createGroup:${uid}`,
      max: MAX_NEW_GROUPS_PER_DAY,
      per: DAY,
      message: "That's a lot of new groups. Try again tomorrow.",
    });

    await store.transaction(async (tx) => {
      const existingGroup = await tx.get(getConversationPath(conversationId));
      if (existingGroup?.createdBy === uid) return;
      if (existingGroup) refuse('conflict', "That group couldn't be created. Start again.");

      const users = await requireEligibleUsers(tx, ctx, { orgId, userIds: memberIds });
      const fields = { kind: 'group', orgId, name, photoUrl, adminIds: [uid], createdBy: uid };
      const emptyGroup = buildConversation(fields, now);
      const group = { ...emptyGroup, ...buildMemberFields(emptyGroup, users, now) };
      tx.set(getConversationPath(conversationId), group);
      notifyAddedMembers(tx, ctx, {
        group: { ...group, id: conversationId },
        userIds: memberIds.filter((memberId) => memberId !== uid),
      });
    });
    return { conversationId };
  },
});

export const updateGroup = command({
  input: groupSchema.extend({ conversationId: id }),
  allow: signedIn,
  async run({ conversationId, name, photoUrl }, ctx) {
    const group = await requireGroup(ctx.store, ctx, conversationId);
    const hasPhotoChanged = photoUrl !== group.photoUrl;
    if (hasPhotoChanged) await assertOwnsPhoto(ctx, { photoUrl, orgId: group.orgId });
    await ctx.store.update(getConversationPath(conversationId), { name, photoUrl });
    if (hasPhotoChanged) await deleteGroupPhoto(ctx, group);
  },
});

export const addGroupMembers = command({
  input: z.object({ conversationId: id, userIds: userIdList }),
  allow: signedIn,
  run: ({ conversationId, userIds }, ctx) =>
    ctx.store.transaction(async (tx) => {
      const group = await requireGroup(tx, ctx, conversationId);
      const addedIds = [...new Set(userIds)].filter((userId) => !group.memberIds.includes(userId));
      if (addedIds.length === 0) return;
      assertGroupSize(group.memberIds.length + addedIds.length);

      const users = await requireEligibleUsers(tx, ctx, { orgId: group.orgId, userIds: addedIds });
      tx.update(getConversationPath(conversationId), buildMemberFields(group, users, ctx.now));
      notifyAddedMembers(tx, ctx, { group, userIds: addedIds });
    }),
});

export const addGroupAdmin = command({
  input: memberInput,
  allow: signedIn,
  run: ({ conversationId, userId }, ctx) =>
    ctx.store.transaction(async (tx) => {
      const group = await requireGroup(tx, ctx, conversationId);
      assertIsAdmin(group, ctx.uid);
      if (!group.memberIds.includes(userId)) refuse('notFound', "They're no longer in this group.");
      const adminIds = [...new Set([...group.adminIds, userId])];
      tx.update(getConversationPath(conversationId), { adminIds });
    }),
});

export const removeGroupMember = command({
  input: memberInput,
  allow: signedIn,
  run: ({ conversationId, userId }, ctx) =>
    ctx.store.transaction(async (tx) => {
      const group = await requireGroup(tx, ctx, conversationId);
      assertIsAdmin(group, ctx.uid);
      if (!group.memberIds.includes(userId)) return;
      removeMember(tx, ctx, { conversation: group, uid: userId });
    }),
});

/** Needs no standing, so that a lapsed member can leave too. */
export const leaveGroup = command({
  input: z.object({ conversationId: id }),
  allow: signedIn,
  run: ({ conversationId }, ctx) =>
    ctx.store.transaction(async (tx) => {
      const group = await tx.get(getConversationPath(conversationId));
      if (!group?.memberIds.includes(ctx.uid)) return;
      removeMember(tx, ctx, { conversation: group, uid: ctx.uid });
    }),
});

/** A cancelled membership leaves the organization's groups. An expired one stays, for a renewal. */
export async function leaveGroupsOnCancellation({ before, after }, ctx) {
  if (!isAffiliated(before) || isAffiliated(after)) return;
  const { orgId, userId: uid } = before;
  const query = buildGroupsQuery({ uid, orgId });

  let hasMoreGroups = true;
  while (hasMoreGroups) {
    hasMoreGroups = await ctx.store.transaction(async (tx) => {
      if (isAffiliated(await tx.get(membershipPath(orgId, uid)))) return false;
      const groups = await tx.find(query);
      for (const conversation of groups) removeMember(tx, ctx, { conversation, uid });
      return groups.length === query.limit;
    });
  }
}
