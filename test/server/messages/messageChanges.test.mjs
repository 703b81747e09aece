import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRoomId } from '../../../functions/shared/messages/index.js';
import { getMessagePath } from '../../../functions/shared/paths/messages.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import {
  deleteMessage,
  editMessage,
  openDirectChat,
  readConversation,
  readMessage,
  sendMessage,
} from '../message.mjs';
import {
  countUnread,
  createChatWorld,
  getImageStatus,
  listMessageNotifications,
} from './support.mjs';

/** Ada's message, with Mei's reply to it. `readCopies` lists its preview, quote and notification. */
async function createQuotedMessage() {
  const { world, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  const message = await sendMessage(world, ada, conversationId, { text: 'Meet at nine' });
  const changes = await world.settle();
  const reply = await sendMessage(world, mei, conversationId, {
    text: 'Fine',
    replyToId: message.id,
  });
  changes.push(...(await world.settle()));

  async function readCopies() {
    const { previews } = await readConversation(world, conversationId);
    const { quote } = await readMessage(world, reply);
    const [notification] = await listMessageNotifications(world, mei);
    return [previews.find(({ id }) => id === message.id).text, quote.text, notification.body];
  }
  return { world, mei, conversationId, message, changes, readCopies };
}

test('a redelivered trigger does not raise the unread count', async () => {
  const { world, mei, conversationId, changes } = await createQuotedMessage();
  assert.equal(await countUnread(world, mei, conversationId), 1);

  await world.redeliver(changes);

  assert.equal(await countUnread(world, mei, conversationId), 1);
});

test('a redelivered trigger sends no second push', async () => {
  const { world, mei, changes } = await createQuotedMessage();
  await world.redeliver(changes);

  assert.equal(world.push.sent.filter(({ userId }) => userId === mei.uid).length, 1);
});

test('an edit updates the preview, the quote and the notification', async () => {
  const { world, message, readCopies } = await createQuotedMessage();
  await editMessage(world, message, 'Meet at ten');
  await world.settle();

  assert.deepEqual(await readCopies(), ['Meet at ten', 'Meet at ten', 'Meet at ten']);
});

test('a deletion replaces every copy, even when earlier triggers are redelivered', async () => {
  const { world, message, changes, readCopies } = await createQuotedMessage();
  await deleteMessage(world, message);
  await world.settle();
  await world.redeliver(changes);

  assert.deepEqual(await readCopies(), ['Message deleted', 'Message deleted', 'Message deleted']);
});

async function sendAndDeleteImage({ world, sender, recipient, imageUrl }) {
  const message = await sendMessage(world, sender, await openDirectChat(sender, recipient), {
    imageUrl,
  });
  await world.settle();
  await deleteMessage(world, message);
  await world.settle();
}

test('deleting a message deletes its image', async () => {
  const { world, ada, mei } = await createChatWorld();
  const imageUrl = await upload(ada, { use: 'chat' });
  await sendAndDeleteImage({ world, sender: ada, recipient: mei, imageUrl });

  assert.equal(await getImageStatus(world, imageUrl), 404);
});

test('deleting a message keeps an image that another user uploaded', async () => {
  const { world, ada, mei } = await createChatWorld();
  const imageUrl = await upload(mei, { use: 'chat' });
  await sendAndDeleteImage({ world, sender: ada, recipient: mei, imageUrl });

  assert.equal(await getImageStatus(world, imageUrl), 200);
});

test('a burst of messages shares transactions on its conversation', async () => {
  const { world, organization, orgId, ada, mei } = await createChatWorld();
  const { eventId } = await createEvent(world, organization);
  await world.settle();
  const roomId = getRoomId({ orgId, eventId });
  const changes = [];
  for (let index = 0; index < 20; index += 1) {
    const message = await sendMessage(world, ada, roomId, { text: `Question ${index}` });
    changes.push({ path: getMessagePath(roomId, message.id), before: null, after: message });
  }

  const previousWriteCount = world.store.usage.writes;
  await Promise.all(changes.map((change) => world.server.runTriggers(change)));
  assert.equal(world.store.usage.writes - previousWriteCount, 2);
  assert.equal(await countUnread(world, mei, roomId), 20);
});
