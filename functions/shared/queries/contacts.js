import { CONNECTIONS, NOTES, notesPath } from '../paths/contacts.js';

export const storage = {
  [CONNECTIONS]: { unindexed: ['emails', 'phones', 'urls', 'tags'] },
  [NOTES]: { unindexed: ['text'] },
};

export const connectionsToRemind = ({ now, limit }) => ({
  group: CONNECTIONS,
  where: [['remindAt', '<=', now]],
  orderBy: [['remindAt', 'asc']],
  limit,
});

export const connectionsTo = ({ uid, limit }) => ({
  group: CONNECTIONS,
  where: [['contactUserId', '==', uid]],
  limit,
});

export const latestNote = ({ uid, contactId }) => ({
  path: notesPath(uid),
  where: [['contactId', '==', contactId]],
  orderBy: [['notedAt', 'desc']],
  limit: 1,
});
