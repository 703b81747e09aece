import { REPLIES_LINK } from '../../../functions/shared/cards/reply.js';
import { getContactLink } from '../../../functions/shared/contacts/connection.js';
import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { postLink } from '../../../functions/shared/links.js';
import { readMarkerThrough } from '../../../functions/shared/notifications.js';
import { getPostPath } from '../../../functions/shared/paths/news.js';
import { notificationReadPath } from '../../../functions/shared/paths/notifications.js';
import { getTicketLink } from '../../../functions/shared/tickets/registration.js';
import { buildNotificationText } from '../../../functions/src/news/delivery.js';
import { notify } from '../../../functions/src/notifications/index.js';
import { makers, northshore } from '../organizations.mjs';

const orgId = northshore.id;

/** Ada has read the notifications that are older than this. */
const UNREAD_AGE_MS = 12 * HOUR;

const NOTIFICATIONS = [
  {
    ageMs: 3 * HOUR,
    kind: 'card',
    title: 'Imani Brooks sent you their details',
    body: "From your card's web page.",
    link: REPLIES_LINK,
  },
  {
    ageMs: 5 * HOUR,
    kind: 'followUp',
    title: 'Follow up with Mei Tanaka today',
    body: 'GIS Lead · Metro Transit',
    link: getContactLink('mei'),
  },
  {
    ageMs: 2 * DAY,
    kind: 'ticket',
    title: 'You have a ticket for Cities Forward',
    body: 'Harbor Convention Center',
    link: getTicketLink('cities-forward-ada'),
    orgId,
  },
  {
    ageMs: 20 * DAY,
    kind: 'membership',
    title: 'Your membership is approved',
    body: `Welcome to ${makers.name}.`,
    link: '/home',
    orgId: makers.id,
  },
];

export default async function addNotifications({ ctx, store, now }) {
  const post = await store.get(getPostPath(orgId, 'housing-newsletter'));
  const postNotification = {
    ...buildNotificationText(post, northshore),
    ageMs: now - post.publishedAt,
    kind: 'post',
    link: postLink(orgId, post.id),
    orgId,
  };

  for (const { ageMs, ...content } of [...NOTIFICATIONS, postNotification]) {
    const pastContext = { ...ctx, now: new Date(now - ageMs) };
    await notify(pastContext, { ...content, userIds: ['ada'], cause: `sample/${content.kind}` });
  }

  const { id: markerId, ...marker } = readMarkerThrough({ createdAt: now - UNREAD_AGE_MS });
  await store.set(notificationReadPath('ada', markerId), marker);
}
