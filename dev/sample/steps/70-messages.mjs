import { readFile } from 'node:fs/promises';
import { DAY } from '../../../functions/shared/dates.js';
import {
  applyMessageToSummary,
  buildExcerpt,
  buildMessage,
  DELETED_MESSAGE_FIELDS,
  getDirectChatId,
  getRoomId,
} from '../../../functions/shared/messages/index.js';
import { userPath } from '../../../functions/shared/paths/core.js';
import {
  getConversationPath,
  getConversationStatePath,
  getMessagePath,
} from '../../../functions/shared/paths/messages.js';
import {
  buildConversation,
  buildMemberFields,
} from '../../../functions/src/messages/conversationStore.js';
import { cardSnapshot, directChats, groups, rooms } from '../conversations.mjs';
import { northshore } from '../organizations.mjs';
import { person } from '../people.mjs';

const orgId = northshore.id;

async function uploadPhoto(run) {
  const base64 = await readFile(new URL('../network-map.jpg', import.meta.url), 'base64');
  const input = { id: 'sample-chat-network-map', use: 'chat', full: base64, thumbnail: base64 };
  const { path } = await run('mei', 'uploadImage', input);
  return { imageUrl: path, imageAspectRatio: 1.5 };
}

function buildMessages({ conversationId, sample, photo, now }) {
  const messages = [];
  for (const [senderId, ageMs, text, options = {}] of sample.messages) {
    const content = { text };
    const source = messages[options.replyToIndex];
    if (source) Object.assign(content, { replyToId: source.id, quote: buildExcerpt(source) });
    if (options.hasPhoto) Object.assign(content, photo);
    if (options.hasCard) content.card = cardSnapshot;

    const sender = { id: senderId, name: person(senderId).name };
    const message = buildMessage({
      conversationId,
      sender,
      sentAt: new Date(now - ageMs),
      content,
    });
    if (options.isDeleted) Object.assign(message, DELETED_MESSAGE_FIELDS);
    messages.push({ ...message, id: `message-${messages.length}` });
  }
  return messages;
}

function writeThread(writer, { conversation, sample, photo, now }) {
  const { id: conversationId, ...fields } = conversation;
  const messages = buildMessages({ conversationId, sample, photo, now });
  for (const message of messages) {
    const { id: messageId, ...messageFields } = message;
    writer.set(getMessagePath(conversationId, messageId), messageFields);
    Object.assign(fields, applyMessageToSummary(fields, message));
  }
  writer.set(getConversationPath(conversationId), fields);
  writer.set(getConversationStatePath('ada', conversationId), {
    readThrough: Number(messages.at(-1 - sample.unreadCount).sentAt),
    muted: sample.isMuted ?? false,
    updatedAt: now,
  });
}

export default async function addMessages({ quietStore, run, now }) {
  const photo = await uploadPhoto(run);
  const createdAt = new Date(now - 40 * DAY);

  function saveThread(conversation, sample) {
    return quietStore.batch((writer) => writeThread(writer, { conversation, sample, photo, now }));
  }

  async function saveChat({ memberIds, ...fields }, sample) {
    const users = await quietStore.getAll(memberIds.map(userPath));
    const chat = buildConversation({ ...fields, orgId, createdBy: memberIds[0] }, createdAt);
    await saveThread({ ...chat, ...buildMemberFields(chat, users, createdAt) }, sample);
  }

  for (const sample of directChats) {
    const id = getDirectChatId('ada', sample.peerId);
    await saveChat({ id, kind: 'direct', memberIds: ['ada', sample.peerId] }, sample);
  }
  for (const sample of groups) {
    const { id, name, memberIds } = sample;
    await saveChat({ id, kind: 'group', name, memberIds, adminIds: [memberIds[0]] }, sample);
  }
  for (const sample of rooms) {
    const roomId = getRoomId({ orgId, eventId: sample.eventId });
    await saveThread(await quietStore.get(getConversationPath(roomId)), sample);
  }
}
