export const CARD_SETTINGS = 'cardSettings';
export const getCardSettingsPath = (uid) => `${CARD_SETTINGS}/${uid}`;

export const CARD_LINKS = 'cardLinks';
export const getCardLinkPath = (uid) => `${CARD_LINKS}/${uid}`;

export const CARD_HOLDERS = 'cardHolders';
export const getHoldersPath = (ownerId) => `${getCardLinkPath(ownerId)}/${CARD_HOLDERS}`;
export const getHolderPath = (ownerId, holderId) => `${getHoldersPath(ownerId)}/${holderId}`;

export const CARD_REPLIES = 'cardReplies';
export const getRepliesPath = (ownerId) => `${getCardLinkPath(ownerId)}/${CARD_REPLIES}`;
export const getReplyPath = (ownerId, replyId) => `${getRepliesPath(ownerId)}/${replyId}`;
