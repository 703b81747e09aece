import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orgPath, userPath } from '../../../functions/shared/paths/core.js';
import {
  IMAGE_SWEEP_PAGE_SIZE,
  UNATTACHED_IMAGE_LIFETIME_MS,
} from '../../../functions/src/images/abandonedImages.js';
import { createEvent } from '../event.mjs';
import { createGroup, openDirectChat, reportMessage, sendMessage } from '../message.mjs';
import { createChatWorld, getImageStatus } from '../messages/support.mjs';
import { createPost } from '../post.mjs';
import { upload } from './pictures.mjs';

function sweepAfter(world, durationMs) {
  world.advance(durationMs);
  return world.sweep();
}

test('an unattached image is deleted only after its lifetime', async () => {
  const { world, ada } = await createChatWorld();
  const path = await upload(ada);
  await sweepAfter(world, UNATTACHED_IMAGE_LIFETIME_MS);
  assert.equal(await getImageStatus(world, path), 200);
  await sweepAfter(world, 1);
  assert.equal(await getImageStatus(world, path), 404);
});

test('a full page of attached images does not stop the sweep', async () => {
  const { world, ada, mei } = await createChatWorld();
  const conversationId = await openDirectChat(ada, mei);
  for (let index = 0; index < IMAGE_SWEEP_PAGE_SIZE; index += 1) {
    await sendMessage(world, ada, conversationId, { imageUrl: await upload(ada, { use: 'chat' }) });
  }
  world.advance(1);
  const path = await upload(ada);
  await sweepAfter(world, UNATTACHED_IMAGE_LIFETIME_MS + 1);
  await world.sweep();
  assert.equal(await getImageStatus(world, path), 404);
});

test('an attached image is kept', async (context) => {
  const { world, organization, orgId, ada, mei } = await createChatWorld();
  const { staff } = organization;
  const paths = { profile: await upload(ada), chat: await upload(ada, { use: 'chat' }) };
  for (const use of ['logo', 'cover', 'speaker', 'post', 'group']) {
    paths[use] = await upload(staff, { use, orgId });
  }

  await world.store.update(userPath(ada.uid), { photoUrl: paths.profile });
  await world.store.update(orgPath(orgId), { logoUrl: paths.logo });
  const event = await createEvent(world, organization, { coverUrl: paths.cover, draft: true });
  await event.saveSpeaker({ photoUrl: paths.speaker });
  await createPost(world, organization, { coverUrl: paths.post, draft: true });
  await createGroup(staff, { orgId, members: [ada, mei], photoUrl: paths.group });
  const conversationId = await openDirectChat(ada, mei);
  const message = await sendMessage(world, ada, conversationId, { imageUrl: paths.chat });
  const reportPath = await reportMessage(world, mei, message);
  await world.settle();
  paths.report = (await world.store.get(reportPath)).message.imageUrl;

  await sweepAfter(world, UNATTACHED_IMAGE_LIFETIME_MS + 1);
  for (const [name, path] of Object.entries(paths)) {
    await context.test(name, async () => assert.equal(await getImageStatus(world, path), 200));
  }
});
