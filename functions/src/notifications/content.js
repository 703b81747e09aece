import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../../shared/notifications.js';
import { truncateLine } from '../../shared/text.js';
import { hashOf } from '../platform/index.js';

// Short enough for any push provider's 4 KB payload.
const title = z.string().transform((text) => truncateLine(text, 120));
const body = z.string().transform((text) => truncateLine(text, 240));
const link = z.string().regex(/^\/(?!\/)/, 'A link is an app path, such as /membership.');
const optionalId = z.string().nullable().default(null);

export const notificationContent = z.object({
  cause: z.string().min(1),
  kind: z.enum(NOTIFICATION_KINDS),
  title,
  body: body.default(''),
  link,
  orgId: optionalId,
  aboutUserId: optionalId,
});

export const contentChanges = z.strictObject({ title, body, link }).partial();

export const notificationIdFor = (cause) => hashOf(cause);

/** A conversation's messages share a topic. Anything else is a topic of its own. */
export const topicFor = ({ kind, link, cause }) =>
  kind === 'message' ? hashOf(`conversation ${link}`) : notificationIdFor(cause);
