import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { getRoomId } from '../../../functions/shared/messages/index.js';
import { membershipPath } from '../../../functions/shared/paths/core.js';
import { sharesConversation } from '../../../functions/src/messages/index.js';
import { createEvent } from '../event.mjs';
import { readConversation, sendMessage } from '../message.mjs';
import { registerAttendee } from '../ticket.mjs';
import { createChatWorld } from './support.mjs';

async function createRoomWorld(eventOptions) {
  const chatWorld = await createChatWorld();
  const { world, organization } = chatWorld;
  const event = await createEvent(world, organization, eventOptions);
  await world.settle();
  const roomId = getRoomId(event);
  return { ...chatWorld, event, roomId, readRoom: () => readConversation(world, roomId) };
}

test('a draft event has no room', async () => {
  const { readRoom } = await createRoomWorld({ draft: true });
  assert.equal(await readRoom(), null);
});

test("a published event's room closes 7 days after its end", async () => {
  const { event, readRoom } = await createRoomWorld();
  assert.equal((await readRoom()).closesAt - event.event.endAt, 7 * DAY);
});

test("a room follows its event's title and end time", async () => {
  const { world, event, readRoom } = await createRoomWorld();
  const endAt = Number(event.event.endAt) + 2 * HOUR;
  await event.updateEvent({ title: 'Summer Forum', endAt });
  await world.settle();

  const { name, closesAt } = await readRoom();
  assert.deepEqual([name, Number(closesAt)], ['Summer Forum', endAt + 7 * DAY]);
});

test('cancelling an event closes its room immediately', async () => {
  const { world, event, readRoom } = await createRoomWorld();
  await event.cancelEvent();
  await world.settle();

  assert.deepEqual((await readRoom()).closesAt, world.now);
});

test('a room reveals the profiles only of attendees who have posted', async () => {
  const { world, event, roomId, ada, mei } = await createRoomWorld();
  await registerAttendee(world, ada, event);
  await registerAttendee(world, mei, event);
  await sendMessage(world, ada, roomId, { text: 'Hello' });

  assert.equal(await sharesConversation(world.store, mei.uid, ada.uid), true);
  assert.equal(await sharesConversation(world.store, ada.uid, mei.uid), false);
});

test('a message to a room of 5,000 costs two writes', async () => {
  const { world, organization, orgId, event, roomId, ada } = await createRoomWorld();
  await registerAttendee(world, ada, event);
  await world.settle();
  const { status, eventIds } = await organization.membershipOf(ada);
  await world.quietStore.batch((writer) => {
    for (let index = 1; index < 5000; index += 1) {
      const userId = `attendee-${index}`;
      writer.set(membershipPath(orgId, userId), { orgId, userId, status, eventIds });
    }
  });

  const previousWriteCount = world.store.usage.writes;
  await sendMessage(world, ada, roomId, { text: 'Doors are open' });
  await world.settle();

  assert.equal(world.store.usage.writes - previousWriteCount, 2);
});
