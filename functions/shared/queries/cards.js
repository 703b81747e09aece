import { MAX_WAITING_REPLIES } from '../cards/reply.js';
import {
  CARD_HOLDERS,
  CARD_LINKS,
  CARD_REPLIES,
  CARD_SETTINGS,
  getHoldersPath,
  getRepliesPath,
} from '../paths/cards.js';

export const storage = {
  [CARD_SETTINGS]: { unindexed: ['emails', 'phones', 'hiddenLinks'] },
  [CARD_REPLIES]: { unindexed: ['message'] },
};

export const buildCardLinkQuery = ({ token }) => ({
  path: CARD_LINKS,
  where: [['token', '==', token]],
  limit: 1,
});

export const buildRecentHoldersQuery = ({ ownerId, status, limit }) => ({
  path: getHoldersPath(ownerId),
  where: [['status', '==', status]],
  orderBy: [['sharedAt', 'desc']],
  limit,
});

export const buildHolderPageQuery = ({ ownerId, afterId, limit }) => ({
  path: getHoldersPath(ownerId),
  orderBy: [['__name__', 'asc']],
  startAfter: afterId && [afterId],
  limit,
});

/** The holder records of every card that `holderId` received. */
export const buildReceivedCardsQuery = ({ holderId, limit }) => ({
  group: CARD_HOLDERS,
  where: [['holderId', '==', holderId]],
  limit,
});

export const buildBadgeSettingsQuery = ({ orgId, afterId, limit }) => ({
  path: CARD_SETTINGS,
  where: [['badgeOrgId', '==', orgId]],
  orderBy: [['__name__', 'asc']],
  startAfter: afterId && [afterId],
  limit,
});

export const buildRepliesQuery = ({ ownerId }) => ({
  path: getRepliesPath(ownerId),
  orderBy: [['createdAt', 'desc']],
  limit: MAX_WAITING_REPLIES,
});

/** The waiting replies, on any card, that were sent with the lower-case address `email`. */
export const buildRepliesByEmailQuery = ({ email, limit }) => ({
  group: CARD_REPLIES,
  where: [['emailKey', '==', email]],
  limit,
});
