import {
  buildMessage,
  DELETED_MESSAGE_FIELDS,
  getDirectChatId,
  parseConversationId,
} from '@lapel/functions/shared/messages';
import { getConversationPath, getMessagePath } from '@lapel/functions/shared/paths/messages';
import { getReportPath } from '@lapel/functions/shared/paths/moderation';
import { createChange, mergeChange, newId, SERVER_TIME } from '../../../data';

const DENIED_MESSAGES = {
  direct: "You can't message this person right now.",
  group: "You're no longer in this group, or your membership has ended.",
  eventRoom: 'You can no longer post in this room.',
};

function describeOperation({ conversationId, label, text }) {
  const { kind } = parseConversationId(conversationId);
  return { label, text, deniedMessage: DENIED_MESSAGES[kind] };
}

export function sendMessage(data, { conversationId, sender, content }) {
  const messageId = newId();
  const message = buildMessage({ conversationId, sender, sentAt: SERVER_TIME, content });
  return data.write([createChange(getMessagePath(conversationId, messageId), message)], {
    ...describeOperation({ conversationId, label: 'Message', text: message.text }),
    messageId,
  });
}

/** Returns the messages among the outbox's `operations`, newest first. */
export function listUnsentMessages(operations) {
  const messages = operations
    .filter((operation) => operation.messageId)
    .map(({ id, messageId, changes, createdAt, refusal }) => ({
      ...changes[0].fields,
      id: messageId,
      sentAt: createdAt,
      operationId: id,
      isPending: !refusal,
      refusal,
    }));
  return messages.reverse();
}

export function editMessage(data, { conversationId, id }, text) {
  const change = mergeChange(getMessagePath(conversationId, id), { text, editedAt: SERVER_TIME });
  return data.write([change], describeOperation({ conversationId, label: 'Edited message', text }));
}

export function deleteMessage(data, { conversationId, id }) {
  const change = mergeChange(getMessagePath(conversationId, id), DELETED_MESSAGE_FIELDS);
  return data.write([change], { label: 'Deleting a message' });
}

export function reportMessage(data, { conversationId, id: messageId }, { reason, details }) {
  const ids = { conversationId, messageId, reporterId: data.uid };
  const report = { ...ids, reason, details, createdAt: SERVER_TIME };
  return data.write([createChange(getReportPath(ids), report)], { label: 'Report', text: details });
}

/** Queues the creation of the chat with `peer`, so that a first message can be written offline. */
export function enqueueDirectChat(data, peer) {
  const path = getConversationPath(getDirectChatId(data.uid, peer.id));
  const expectedConversation = {
    kind: 'direct',
    orgId: null,
    memberIds: [data.uid, peer.id],
    members: { [peer.id]: { name: peer.name, photoUrl: peer.photoUrl } },
    previews: [],
    recentSendTimes: {},
    lastActivityAt: SERVER_TIME,
  };
  const preview = [createChange(path, expectedConversation)];
  return data.enqueue(
    'openDirectChat',
    { userId: peer.id },
    { label: 'New chat', quiet: true, discardOnRefusal: true, preview },
  );
}
