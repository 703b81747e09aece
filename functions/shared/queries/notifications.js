import { NOTIFICATION_PAGE } from '../notifications.js';
import {
  NOTIFICATION_READS,
  NOTIFICATION_REVISIONS,
  NOTIFICATIONS,
  notificationReadsPath,
  notificationsPath,
  PENDING_PUSHES,
} from '../paths/notifications.js';

export const storage = {
  [NOTIFICATIONS]: { expires: true, unindexed: ['title', 'body', 'link'] },
  [NOTIFICATION_READS]: { expires: true },
  [NOTIFICATION_REVISIONS]: { expires: true, unindexed: ['changes'] },
};

export const listedNotifications = ({ uid }) => ({
  path: notificationsPath(uid),
  where: [['listed', '==', true]],
  orderBy: [['createdAt', 'desc']],
  limit: NOTIFICATION_PAGE,
});

export const latestNotificationReads = ({ uid, limit = NOTIFICATION_PAGE }) => ({
  path: notificationReadsPath(uid),
  orderBy: [['readThrough', 'desc']],
  limit,
});

export const notificationsOf = ({ uid, limit = NOTIFICATION_PAGE }) => ({
  path: notificationsPath(uid),
  orderBy: [['createdAt', 'desc']],
  limit,
});

export const notificationsCausedBy = ({ cause, afterUserId, limit }) => ({
  group: NOTIFICATIONS,
  where: [['cause', '==', cause]],
  orderBy: [['userId', 'asc']],
  startAfter: [afterUserId],
  limit,
});

export const listedOnTopic = ({ topic, userIds, limit }) => ({
  group: NOTIFICATIONS,
  where: [
    ['topic', '==', topic],
    ['listed', '==', true],
    ['userId', 'in', userIds],
  ],
  limit,
});

export const notificationsAbout = ({ uid, limit }) => ({
  group: NOTIFICATIONS,
  where: [['aboutUserId', '==', uid]],
  limit,
});

export const buildNotificationsFromUserQuery = ({ uid, aboutUserId, kinds, limit }) => ({
  path: notificationsPath(uid),
  where: [
    ['aboutUserId', '==', aboutUserId],
    ['kind', 'in', kinds],
  ],
  limit,
});

export const revisionsAbout = ({ uid, limit }) => ({
  path: NOTIFICATION_REVISIONS,
  where: [['aboutUserId', '==', uid]],
  limit,
});

export const duePushes = ({ now, limit }) => ({
  path: PENDING_PUSHES,
  where: [['dueAt', '<=', now]],
  orderBy: [['dueAt', 'asc']],
  limit,
});

export const pendingPushesTo = ({ uid, limit }) => ({
  path: PENDING_PUSHES,
  where: [['userId', '==', uid]],
  limit,
});
