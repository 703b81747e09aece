import { DAY } from './dates.js';

export const NOTIFICATION_KINDS = [
  'message',
  'card',
  'followUp',
  'post',
  'event',
  'ticket',
  'membership',
  'staff',
];

/** The list's page, and how far back the badge and the read markers look. */
export const NOTIFICATION_PAGE = 50;

export const NOTIFICATION_LIFE = 90 * DAY;
// Firestore removes expired documents in no set order, and a marker must outlast what it marks.
const MARKER_LIFE = NOTIFICATION_LIFE + 7 * DAY;

const newestFirst = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

/** Each person's newest notification of each topic, newest first. */
export function newestOfEachTopic(notifications) {
  const newest = new Map();
  for (const notification of [...notifications].sort(newestFirst)) {
    const key = `${notification.userId}/${notification.topic}`;
    if (!newest.has(key)) newest.set(key, notification);
  }
  return [...newest.values()];
}

const markerAt = ({ createdAt }) => ({
  readThrough: Number(createdAt),
  expiresAt: new Date(Number(createdAt) + MARKER_LIFE),
});

/** Reads a notification, and the earlier ones of its topic. */
export const readMarkerFor = (notification) => ({
  id: notification.topic,
  everyTopic: false,
  ...markerAt(notification),
});

/** Reads everything up to a notification. Its id is new, so a late phone can't move it back. */
export const readMarkerThrough = (notification) => ({
  id: `all-${Number(notification.createdAt)}`,
  everyTopic: true,
  ...markerAt(notification),
});

/** Adds `isUnread` to each notification, given the person's latest page of read markers. */
export function withUnread(notifications, markers) {
  const byTopic = new Map(markers.map(({ id, readThrough }) => [id, readThrough]));
  // A full page may have left older markers out, so what lies beyond it counts as read.
  const horizon = markers.length < NOTIFICATION_PAGE ? 0 : Math.min(...byTopic.values());
  const allReadThrough = Math.max(
    horizon,
    ...markers.filter(({ everyTopic }) => everyTopic).map(({ readThrough }) => readThrough),
  );
  return notifications.map((notification) => ({
    ...notification,
    isUnread:
      !notification.silent &&
      notification.createdAt > Math.max(allReadThrough, byTopic.get(notification.topic) ?? 0),
  }));
}

const pathOf = (link) => link.split(/[?#]/)[0];

export const leadToSameScreen = (link, otherLink) => pathOf(link) === pathOf(otherLink);

/** A notification's link, naming its organization so that opening it switches there. */
export function destinationOf({ link, orgId }) {
  if (!orgId || /[?&]orgId=/.test(link) || pathOf(link).split('/').includes(orgId)) return link;
  return link.replace(
    /^[^#]*/,
    (start) => `${start}${start.includes('?') ? '&' : '?'}orgId=${orgId}`,
  );
}

export const pushIdOf = ({ userId, id }) => `${userId}_${id}`;
