export const getTextDraftKey = (conversationId) => `message-text:${conversationId}`;
export const getReplyDraftKey = (conversationId) => `message-reply:${conversationId}`;
export const getEditDraftKey = (messageId) => `message-edit:${messageId}`;
export const getGroupPeopleDraftKey = (orgId) => `new-group-people:${orgId}`;
