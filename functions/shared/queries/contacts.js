import {
  CONNECTIONS,
  getConnectionsPath,
  getHeldCardsPath,
  getNotesPath,
  NOTES,
} from '../paths/contacts.js';

export const storage = {
  [CONNECTIONS]: { unindexed: ['emails', 'phones', 'urls', 'tags'] },
  [NOTES]: { unindexed: ['text'] },
};

export const buildDueRemindersQuery = ({ now, limit }) => ({
  group: CONNECTIONS,
  where: [['remindAt', '<=', now]],
  orderBy: [['remindAt', 'asc']],
  limit,
});

/** Other users' Connections whose `contactUserId` is `uid`. */
export const buildConnectionsToUserQuery = ({ uid, limit }) => ({
  group: CONNECTIONS,
  where: [['contactUserId', '==', uid]],
  limit,
});

export const buildLatestNoteQuery = ({ uid, contactId }) => ({
  path: getNotesPath(uid),
  where: [['contactId', '==', contactId]],
  orderBy: [['notedAt', 'desc']],
  limit: 1,
});

const buildPageQuery = (path, { afterId, limit }) => ({
  path,
  orderBy: [['__name__', 'asc']],
  startAfter: afterId && [afterId],
  limit,
});

export const buildConnectionsPageQuery = ({ uid, afterId, limit }) =>
  buildPageQuery(getConnectionsPath(uid), { afterId, limit });

export const buildNotesPageQuery = ({ uid, afterId, limit }) =>
  buildPageQuery(getNotesPath(uid), { afterId, limit });

export const buildHeldCardsPageQuery = ({ uid, afterId, limit }) =>
  buildPageQuery(getHeldCardsPath(uid), { afterId, limit });
