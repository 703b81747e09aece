import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLink } from '../../../functions/shared/links.js';
import { getPostReadPath } from '../../../functions/shared/paths/news.js';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPost, seedPosts } from '../post.mjs';
import { refused } from '../world.mjs';
import { createNewsFixture, findPostNotifications, listUserIds } from './support.mjs';

const { world, organization, orgId, staff, member, addTier } = await createNewsFixture();
await addTier({ id: 'student', name: 'Student' });
await createEvent(world, organization, { eventId: 'gala' });

const active = await member();
const student = await member({ tierId: 'student' });
const grace = await member({ status: 'grace' });
const pendingStudent = await member({ status: 'pending', tierId: 'student' });
const expiredStudent = await member({ status: 'expired', tierId: 'student', eventIds: ['gala'] });
const guest = await member({ status: 'guest', eventIds: ['gala'] });
const cancelled = await member({ status: 'cancelled', eventIds: ['gala'] });

const IN_STANDING = [staff, active, student, grace];
const NON_STAFF = [active, student, grace, pendingStudent, expiredStudent, guest];
const AUDIENCES = [
  {
    audience: 'everyone',
    title: 'Alpha',
    people: [...IN_STANDING, pendingStudent, expiredStudent],
  },
  { audience: 'members', title: 'Bravo', people: IN_STANDING },
  { audience: 'tier:student', title: 'Charlie', people: [student] },
  { audience: 'event:gala', title: 'Delta', people: [expiredStudent, guest] },
];

async function searchTitles(person, text) {
  const { items } = await person.run('searchPosts', { orgId, text });
  return items.map(({ title }) => title);
}

for (const { audience, title, people } of AUDIENCES) {
  test(`audience "${audience}"`, async (context) => {
    const post = await createPost(world, organization, { audience, title });
    await world.settle();

    await context.test('is counted before sending', async () => {
      const result = await staff.run('countPostAudience', { orgId, audience });
      assert.deepEqual(result, { count: people.length });
    });
    await context.test('is exactly who is notified', async () => {
      const notifications = await findPostNotifications(world);
      const userIds = notifications
        .filter(({ link }) => link === postLink(orgId, post.postId))
        .map(({ userId }) => userId);
      assert.deepEqual(userIds.sort(), listUserIds(people));
    });
    await context.test('is exactly who finds the post by search', async () => {
      for (const person of NON_STAFF) {
        const expected = people.includes(person) ? [title] : [];
        assert.deepEqual(await searchTitles(person, title), expected);
      }
    });
  });
}

test('search omits drafts, scheduled posts and withdrawn posts', async () => {
  const schedule = { date: '2027-03-01', time: '09:00' };
  await createPost(world, organization, { title: 'Echo draft', draft: true });
  await createPost(world, organization, { title: 'Echo scheduled', schedule });
  await (await createPost(world, organization, { title: 'Echo withdrawn' })).withdrawPost();
  await createPost(world, organization, { title: 'Echo published' });
  assert.deepEqual(await searchTitles(active, 'echo'), ['Echo published']);
});

test("search omits another organization's posts", async () => {
  await createPost(world, await foundOrganization(world), { title: 'Foxtrot' });
  assert.deepEqual(await searchTitles(staff, 'foxtrot'), []);
});

test('search refuses outsiders and cancelled members', async () => {
  const { staff: otherStaff } = await foundOrganization(world);
  await refused(searchTitles(otherStaff, 'alpha'), 'forbidden');
  await refused(searchTitles(cancelled, 'alpha'), 'forbidden');
});

test('search covers every event of a member with many tickets', async () => {
  const laterEventIds = Array.from({ length: 40 }, (_, index) => `event-${index}`);
  await createEvent(world, organization, { eventId: 'first' });
  const frequentAttendee = await member({ eventIds: ['first', ...laterEventIds] });
  await createPost(world, organization, { title: 'Golf', audience: 'event:first' });
  assert.deepEqual(await searchTitles(frequentAttendee, 'golf'), ['Golf']);
});

test('search finds the last word of a long body, ignoring accents', async () => {
  const filler = Array.from({ length: 2400 }, (_, index) => `${index.toString(36)}ing`).join(' ');
  await createPost(world, organization, { title: 'Long', body: `${filler} meet at the Café` });
  const { items } = await active.run('searchPosts', { orgId, text: 'cafe' });
  assert.match(items[0].excerpt, /^….* meet at the Café$/);
});

test('search follows an edit', async () => {
  const post = await createPost(world, organization, { title: 'Hotel' });
  await post.editPost({ title: 'India' });
  assert.deepEqual(await searchTitles(active, 'hotel'), []);
  assert.deepEqual(await searchTitles(active, 'india'), ['India']);
});

test('search pages through the archive, newest first', async () => {
  await seedPosts(world, organization, { count: 25, getFields: () => ({ body: 'Juliett' }) });
  const input = { orgId, text: 'juliett' };
  const firstPage = await active.run('searchPosts', input);
  const lastPage = await active.run('searchPosts', { ...input, cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
  assert.deepEqual(
    titles,
    Array.from({ length: 25 }, (_, index) => `Post ${index + 1}`),
  );
  assert.equal(lastPage.nextCursor, null);
});

test('countPostReads returns a count and nothing about the readers', async () => {
  const { ids, postId } = await createPost(world, organization);
  for (const { uid } of [active, grace])
    await world.store.set(getPostReadPath(uid, orgId, postId), ids);
  assert.deepEqual(await staff.run('countPostReads', ids), { count: 2 });
});
