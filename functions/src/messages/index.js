// Direct chats, groups and event rooms. Senders write their messages; the server writes the rest.
import { deleteConversation } from './conversationStore.js';
import { openDirectChat } from './directChats.js';
import {
  addGroupAdmin,
  addGroupMembers,
  createGroup,
  leaveGroup,
  leaveGroupsOnCancellation,
  removeGroupMember,
  updateGroup,
} from './groups.js';
import { syncMemberProfiles } from './memberProfiles.js';
import { handleMessageChange } from './messageChanges.js';
import { personalData } from './personalData.js';
import { syncEventRoom } from './rooms.js';

export { findChatOrgId } from './directChats.js';
export { sharesConversation } from './sharedConversations.js';

export const area = {
  commands: {
    openDirectChat,
    createGroup,
    updateGroup,
    addGroupMembers,
    addGroupAdmin,
    removeGroupMember,
    leaveGroup,
  },
  triggers: {
    'conversations/{conversationId}/messages/{messageId}': handleMessageChange,
    'organizations/{orgId}/events/{eventId}': syncEventRoom,
    'memberships/{membershipId}': leaveGroupsOnCancellation,
    'users/{uid}': syncMemberProfiles,
  },
  jobs: { deleteConversation },
  personalData,
};
