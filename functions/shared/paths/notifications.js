import { userPath } from './core.js';

export const NOTIFICATIONS = 'notifications';
export const notificationsPath = (uid) => `${userPath(uid)}/${NOTIFICATIONS}`;
export const notificationPath = (uid, id) => `${notificationsPath(uid)}/${id}`;

export const NOTIFICATION_READS = 'notificationReads';
export const notificationReadsPath = (uid) => `${userPath(uid)}/${NOTIFICATION_READS}`;
export const notificationReadPath = (uid, id) => `${notificationReadsPath(uid)}/${id}`;

export const PENDING_PUSHES = 'pendingPushes';
export const pendingPushPath = (uid, notificationId) =>
  `${PENDING_PUSHES}/${uid}_${notificationId}`;

export const NOTIFICATION_REVISIONS = 'notificationRevisions';
export const notificationRevisionPath = (notificationId) =>
  `${NOTIFICATION_REVISIONS}/${notificationId}`;
