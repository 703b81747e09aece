import { CONNECTIONS, NOTES, getNotesPath } from '../paths/contacts.js';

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
