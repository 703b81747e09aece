import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../functions/shared/dates.js';
import { upload } from '../images/pictures.mjs';
import { createPost } from '../post.mjs';
import { refused } from '../world.mjs';
import {
  createNewsFixture,
  findPostNotifications,
  listNotifiedUserIds,
  listUserIds,
} from './support.mjs';

// The world's clock is in February, and Los Angeles is on daylight time by this date.
const SCHEDULE = { date: '2027-03-20', time: '10:00' };
const SCHEDULED_AT = Date.parse('2027-03-20T17:00:00Z');

test('a retried publishPost notifies each person once', async () => {
  const { world, organization, staff, member } = await createNewsFixture();
  const ada = await member();
  const post = await createPost(world, organization);
  await world.settle();
  await staff.run('publishPost', post.edit);
  await world.settle();

  assert.deepEqual(await listNotifiedUserIds(world), listUserIds([staff, ada]));
});

test("a schedule is read in the organization's time zone", async () => {
  const { world, organization } = await createNewsFixture();
  const post = await createPost(world, organization, { schedule: SCHEDULE });
  assert.equal(Number((await post.readPost()).scheduledAt), SCHEDULED_AT);
});

test('the sweep leaves a post scheduled until its time', async () => {
  const { world, organization } = await createNewsFixture();
  const post = await createPost(world, organization, { schedule: SCHEDULE });
  world.setNow(SCHEDULED_AT - 1);
  await world.sweep();
  assert.equal((await post.readPost()).status, 'scheduled');
});

test('two concurrent sweeps publish a post once, with one notification a person', async () => {
  const { world, organization, staff, member } = await createNewsFixture();
  const people = [staff, await member(), await member()];
  const post = await createPost(world, organization, { schedule: SCHEDULE });
  await world.settle();

  world.setNow(SCHEDULED_AT);
  await Promise.all([world.server.sweep(), world.server.sweep()]);
  await world.redeliver(await world.settle());

  const { status, publicationCount } = await post.readPost();
  assert.deepEqual({ status, publicationCount }, { status: 'published', publicationCount: 1 });
  assert.deepEqual(await listNotifiedUserIds(world), listUserIds(people));
  const pushes = world.push.sent.filter(({ payload }) => payload.kind === 'post');
  assert.deepEqual(pushes.map(({ userId }) => userId).sort(), listUserIds(people));
});

test('the sweep skips a post that was unscheduled', async () => {
  const { world, organization, staff } = await createNewsFixture();
  const post = await createPost(world, organization, { schedule: SCHEDULE });
  await staff.run('unschedulePost', post.ids);
  world.setNow(SCHEDULED_AT);
  await world.sweep();
  assert.equal((await post.readPost()).status, 'draft');
});

test('editPublishedPost', async (context) => {
  const { world, organization } = await createNewsFixture();
  const post = await createPost(world, organization, { title: 'Doors at six' });
  await world.settle();
  const publishedAt = world.now;
  world.advance(HOUR);
  await post.editPost({ title: 'Doors at seven' });
  await world.settle();
  const editedPost = await post.readPost();

  await context.test('sets editedAt', () => assert.deepEqual(editedPost.editedAt, world.now));
  await context.test('keeps publishedAt', () =>
    assert.deepEqual(editedPost.publishedAt, publishedAt),
  );
  await context.test('sends no second push', () => assert.equal(world.push.sent.length, 1));
  await context.test('rewords the existing notification', async () => {
    const titles = (await findPostNotifications(world)).map(({ title }) => title);
    assert.deepEqual(titles, ['Doors at seven']);
  });
  await context.test('refuses a change of audience', () =>
    refused(post.editPost({ audience: 'members' }), 'delivered'),
  );
});

test('changing only isPublic does not mark a post as edited', async () => {
  const { world, organization } = await createNewsFixture();
  const post = await createPost(world, organization);
  await post.editPost({ isPublic: true });
  assert.equal((await post.readPost()).editedAt, null);
});

test('withdrawPost removes the notifications', async () => {
  const { world, organization } = await createNewsFixture();
  const post = await createPost(world, organization);
  await world.settle();
  await post.withdrawPost();
  assert.deepEqual(await findPostNotifications(world), []);
});

test('a withdrawn post notifies again when it is republished', async () => {
  const { world, organization, staff } = await createNewsFixture();
  const post = await createPost(world, organization);
  await world.settle();
  await post.withdrawPost();
  await post.publishPost();
  await world.settle();
  assert.deepEqual(await listNotifiedUserIds(world), [staff.uid]);
});

test('refusals', async (context) => {
  const { world, organization, staff } = await createNewsFixture();
  const cases = [
    ['a blank title', { title: ' ' }, 'invalid'],
    ['a blank body', { body: '' }, 'invalid'],
    ['an oversized body', { body: 'a'.repeat(20_001) }, 'invalid'],
    ['an unknown audience kind', { audience: 'donors' }, 'invalid'],
    ['a past schedule', { schedule: { date: '2027-02-01', time: '03:59' } }, 'past'],
    ['a missing tier', { audience: 'tier:missing' }, 'missingTier'],
    ['a missing event', { audience: 'event:missing' }, 'missingEvent'],
    ['an image uploaded for another use', { coverUrl: await upload(staff) }, 'missingImage'],
  ];
  for (const [name, fields, reason] of cases) {
    await context.test(`publishing with ${name}`, () =>
      refused(createPost(world, organization, fields), reason),
    );
  }

  const draft = await createPost(world, organization, { draft: true });
  await context.test('pinning a draft', () =>
    refused(staff.run('pinPost', { ...draft.ids, pinned: true }), 'notPublished'),
  );
  await context.test('editing a draft as published', () =>
    refused(draft.editPost(), 'notPublished'),
  );
  await context.test('unscheduling a published post', async () => {
    const post = await createPost(world, organization);
    await refused(staff.run('unschedulePost', post.ids), 'published');
  });
  await context.test('pinning a fourth post', async () => {
    async function pinNewPost() {
      const post = await createPost(world, organization);
      await staff.run('pinPost', { ...post.ids, pinned: true });
    }
    for (let index = 0; index < 3; index += 1) await pinNewPost();
    await refused(pinNewPost(), 'pinLimit');
  });
});
