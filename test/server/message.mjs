import { randomUUID } from 'node:crypto';
import { buildMessage, DELETED_MESSAGE_FIELDS } from '../../functions/shared/messages/index.js';
import { getConversationPath, getMessagePath } from '../../functions/shared/paths/messages.js';
import { getReportPath } from '../../functions/shared/paths/moderation.js';

// These write what a phone would, without the rules. Call `world.settle()` to run the triggers.

export async function openDirectChat(person, otherPerson) {
  const { conversationId } = await person.run('openDirectChat', { userId: otherPerson.uid });
  return conversationId;
}

export async function createGroup(creator, { orgId, members, ...overrides }) {
  const { conversationId } = await creator.run('createGroup', {
    conversationId: randomUUID(),
    orgId,
    name: 'Transit Committee',
    userIds: members.map((member) => member.uid),
    ...overrides,
  });
  return conversationId;
}

/** Advances the clock by 1 ms, so that each message has its own `sentAt`. */
export async function sendMessage(world, person, conversationId, content) {
  world.advance(1);
  const id = randomUUID();
  const sender = { id: person.uid, name: person.name };
  const message = buildMessage({ conversationId, sender, sentAt: world.now, content });
  await world.store.set(getMessagePath(conversationId, id), message);
  return { ...message, id };
}

export const editMessage = (world, { conversationId, id }, text) =>
  world.store.update(getMessagePath(conversationId, id), { text, editedAt: world.now });

export const deleteMessage = (world, { conversationId, id }) =>
  world.store.update(getMessagePath(conversationId, id), DELETED_MESSAGE_FIELDS);

/** Returns the path of the report. */
export async function reportMessage(world, reporter, { conversationId, id: messageId }, overrides) {
  const ids = { conversationId, messageId, reporterId: reporter.uid };
  const report = { ...ids, reason: 'spam', details: '', createdAt: world.now, ...overrides };
  await world.store.set(getReportPath(ids), report);
  return getReportPath(ids);
}

export const readMessage = (world, { conversationId, id }) =>
  world.store.get(getMessagePath(conversationId, id));

export const readConversation = (world, conversationId) =>
  world.store.get(getConversationPath(conversationId));
