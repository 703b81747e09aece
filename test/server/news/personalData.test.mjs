import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userPath } from '../../../functions/shared/paths/core.js';
import {
  getPostReadPath,
  getPostsPath,
  getReaderStatePath,
  MAIL_RECIPIENTS,
} from '../../../functions/shared/paths/news.js';
import { personalData } from '../../../functions/src/news/personalData.js';
import { createPost, seedPosts } from '../post.mjs';
import { createNewsFixture } from './support.mjs';

/** The staff member writes, receives, reads and saves one newsletter. */
async function createActivityFixture() {
  const fixture = await createNewsFixture();
  const { world, organization, orgId, staff } = fixture;
  const post = await createPost(world, organization, { type: 'newsletter', sendEmail: true });
  await world.settle();
  await world.store.set(getPostReadPath(staff.uid, orgId, post.postId), post.ids);
  await world.store.set(getReaderStatePath(staff.uid, orgId), { savedIds: [post.postId] });
  return { ...fixture, post };
}

test('collect returns saved, read and authored posts and subscriptions', async () => {
  const { world, orgId, staff, post } = await createActivityFixture();
  assert.deepEqual(await personalData.collect(staff.uid, world.ctx), {
    savedPosts: [post.ids],
    readPosts: [post.ids],
    mailSubscriptions: [{ orgId, isSubscribed: true }],
    authoredPosts: [{ ...post.ids, title: 'Spring update', publishedAt: world.now }],
  });
});

test('erase', async (context) => {
  const { world, staff, post } = await createActivityFixture();
  assert.equal(await personalData.erase(staff, world.ctx), true);

  await context.test('leaves nothing to collect', async () => {
    assert.deepEqual(Object.values(await personalData.collect(staff.uid, world.ctx)).flat(), []);
  });
  await context.test('removes mail recipient records', async () => {
    assert.equal(await world.store.count({ group: MAIL_RECIPIENTS }), 0);
  });
  await context.test("keeps the post without its author's name or uid", async () => {
    const storedPost = await post.readPost();
    assert.equal(storedPost.authorName, 'Former staff');
    assert.ok(!JSON.stringify(storedPost).includes(staff.uid));
  });
});

test("a profile's new name reaches every page of its author's posts", async () => {
  const { world, organization, orgId, staff } = await createNewsFixture();
  await seedPosts(world, organization, { count: 201 });
  await world.settle();
  await world.store.update(userPath(staff.uid), { name: 'Nora Berg' });
  await world.settle();

  const query = { path: getPostsPath(orgId), where: [['authorName', '==', 'Nora Berg']] };
  assert.equal(await world.store.count(query), 201);
});
