import { canChat, isReadOnlyRoom, ROOM_OPEN_DAYS } from '@lapel/functions/shared/messages';

// A restriction replaces the composer. Unless `canRead` is set, it also replaces the messages.

export const BLOCKED = {
  icon: 'ban-outline',
  title: "This chat isn't available",
  hint: "You can't message this person.",
};
export const NOT_REGISTERED = {
  icon: 'ticket-outline',
  title: 'This room is for attendees',
  hint: 'It opens to everyone with a confirmed ticket.',
};
export const NOT_IN_GROUP = {
  icon: 'people-outline',
  title: "You're not in this group",
  hint: 'Anyone in it can add you, as long as your membership is active.',
};
export const MEMBERSHIP_REQUIRED = {
  icon: 'lock-closed-outline',
  title: 'Chats are for active members',
  hint: 'Direct messages and groups open while your membership is active.',
};
const NOT_PUBLISHED = {
  icon: 'time-outline',
  title: "This room isn't open yet",
  hint: 'It opens when the event is published.',
};
const READ_ONLY = {
  canRead: true,
  icon: 'lock-closed-outline',
  title: 'This room is read-only',
  hint: `Rooms close ${ROOM_OPEN_DAYS} days after the event, or when it is canceled.`,
};
const MUTED_BY_STAFF = {
  canRead: true,
  icon: 'mic-off-outline',
  title: "You can't post in this room",
  hint: 'Staff have muted you here. You can still read along.',
};
const ACCOUNT_DELETED = {
  canRead: true,
  icon: 'person-remove-outline',
  title: 'This account was deleted',
  hint: "You can't send new messages here.",
};

export function getMembershipRestriction({ conversation, memberships, now }) {
  // `orgId` is null while a direct chat's creation is still in the outbox.
  if (!conversation?.orgId || !memberships) return null;
  const membership = memberships.find(({ orgId }) => orgId === conversation.orgId);
  return canChat(membership, now) ? null : MEMBERSHIP_REQUIRED;
}

/** `refusal` is the answer of `openDirectChat`, which alone knows the other user's standing. */
export function getDirectChatRestriction({ conversation, memberships, refusal, now }) {
  const membershipRestriction = getMembershipRestriction({ conversation, memberships, now });
  if (membershipRestriction) return membershipRestriction;
  if (conversation?.memberIds.length === 1) return ACCOUNT_DELETED;
  if (!refusal) return null;
  return {
    canRead: true,
    icon: 'lock-closed-outline',
    title: "You can't send messages here",
    hint: refusal.message,
  };
}

export function getRoomRestriction({ conversation, isMutedByStaff, now }) {
  if (conversation === null) return NOT_PUBLISHED;
  if (conversation && isReadOnlyRoom(conversation, now)) return READ_ONLY;
  return isMutedByStaff ? MUTED_BY_STAFF : null;
}
