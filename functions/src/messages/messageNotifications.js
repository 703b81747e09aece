import { buildExcerpt, canChat, getThreadLink, shouldNotify } from '../../shared/messages/index.js';
import { membershipPath } from '../../shared/paths/core.js';
import { getConversationStatePath } from '../../shared/paths/messages.js';
import { notify, reviseNotifications } from '../notifications/index.js';

const getCause = (message) => `message/${message.conversationId}/${message.id}`;

// Rooms notify nobody, which keeps a message's cost independent of the number of registrants.
const hasNotifications = ({ conversation, message }) =>
  conversation.kind !== 'eventRoom' && Boolean(message.senderId);

function formatBody({ conversation, message }) {
  const { text } = buildExcerpt(message);
  const needsSenderName = conversation.kind === 'group' && !message.deleted;
  return needsSenderName ? `${message.senderName}: ${text}` : text;
}

async function findRecipientIds({ store, now }, { conversation, message }) {
  const userIds = conversation.memberIds.filter((uid) => uid !== message.senderId);
  const [states, memberships] = await Promise.all([
    store.getAll(userIds.map((uid) => getConversationStatePath(uid, conversation.id))),
    store.getAll(userIds.map((uid) => membershipPath(conversation.orgId, uid))),
  ]);
  return userIds.filter(
    (_uid, index) =>
      canChat(memberships[index], now) && shouldNotify({ state: states[index], message, now }),
  );
}

export async function notifyRecipients(ctx, { conversation, message }) {
  if (message.deleted || !hasNotifications({ conversation, message })) return;
  const isGroup = conversation.kind === 'group';
  await notify(ctx, {
    userIds: await findRecipientIds(ctx, { conversation, message }),
    cause: getCause(message),
    kind: 'message',
    title: isGroup ? conversation.name : message.senderName,
    body: formatBody({ conversation, message }),
    link: getThreadLink(conversation.id),
    // A direct chat is listed in every organization, so opening it switches to none.
    orgId: isGroup ? conversation.orgId : null,
    aboutUserId: message.senderId,
  });
}

export async function reviseMessageNotifications(ctx, { conversation, message }) {
  if (!hasNotifications({ conversation, message })) return;
  await reviseNotifications(ctx, {
    cause: getCause(message),
    changes: { body: formatBody({ conversation, message }) },
    aboutUserId: message.senderId,
  });
}
