import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../functions/shared/dates.js';
import { getPostPath } from '../../../functions/shared/paths/news.js';
import { readImage } from '../../../functions/src/images/index.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import { foundOrganization } from '../organization.mjs';
import { buildContent, buildEdit, createPost } from '../post.mjs';
import { refused } from '../world.mjs';
import { createNewsFixture } from './support.mjs';

const STAFF_COMMANDS = [
  'savePostDraft',
  'deletePostDraft',
  'duplicatePost',
  'startNewsletter',
  'publishPost',
  'editPublishedPost',
  'unschedulePost',
  'withdrawPost',
  'pinPost',
  'countPostAudience',
  'countPostReads',
  'sendPostTestMail',
  'retryPostMail',
];

const { world, organization, orgId, staff, member } = await createNewsFixture();
const colleague = await member({ role: 'staff', name: 'Tomás' });

const createDraft = (fields) => createPost(world, organization, { draft: true, ...fields });
const hasImage = async (path) => Boolean(await readImage(world.ctx, { path }));

test("members, another organization's staff and signed-out callers are refused", async () => {
  const { edit } = await createDraft();
  const input = { ...edit, copyId: 'copy', pinned: true, audience: 'everyone' };
  const callers = [await member(), (await foundOrganization(world)).staff];
  for (const commandName of STAFF_COMMANDS) {
    for (const caller of callers) await refused(caller.run(commandName, input), 'forbidden');
    await refused(world.anonymous.run(commandName, input), 'unauthenticated');
  }
});

test('one edit session saves repeatedly from the same baseRevision', async () => {
  const draft = await createDraft();
  await staff.run('savePostDraft', { ...draft.edit, content: buildContent({ title: 'Second' }) });
  assert.equal((await draft.readPost()).title, 'Second');
});

for (const commandName of ['savePostDraft', 'publishPost']) {
  test(`${commandName} never overwrites a colleague's newer revision`, async () => {
    const draft = await createDraft();
    const newerEdit = buildEdit({ ...draft.ids, baseRevision: 1, title: 'By the colleague' });
    await colleague.run('savePostDraft', newerEdit);

    await refused(staff.run(commandName, draft.edit), 'conflict');
    assert.equal((await draft.readPost()).title, 'By the colleague');
  });
}

test('an autosave that arrives after its session published changes nothing', async () => {
  const draft = await createDraft({ title: 'Half typed' });
  await staff.run('publishPost', { ...draft.edit, content: buildContent({ title: 'Final' }) });
  await staff.run('savePostDraft', draft.edit);

  const { title, status } = await draft.readPost();
  assert.deepEqual({ title, status }, { title: 'Final', status: 'published' });
});

test('a title may have 120 characters but not 121', async () => {
  await createDraft({ title: 'a'.repeat(120) });
  const refusal = await refused(createDraft({ title: 'a'.repeat(121) }), 'invalid');
  assert.equal(refusal.message, 'Use at most 120 characters.');
});

test('a published post cannot be deleted', async () => {
  const post = await createPost(world, organization);
  await refused(staff.run('deletePostDraft', post.ids), 'notDraft');
});

test('a duplicate is an unpinned draft by whoever duplicated it', async () => {
  const post = await createPost(world, organization, { title: 'Original' });
  await staff.run('pinPost', { ...post.ids, pinned: true });
  await colleague.run('duplicatePost', { ...post.ids, copyId: 'duplicate' });

  const { title, status, pinned, authorName } = await world.store.get(
    getPostPath(orgId, 'duplicate'),
  );
  assert.deepEqual(
    { title, status, pinned, authorName },
    { title: 'Original', status: 'draft', pinned: false, authorName: 'Tomás' },
  );
});

test('an image is deleted with the last post that references it', async () => {
  const coverUrl = await upload(staff, { use: 'post', orgId });
  const draft = await createDraft({ coverUrl });
  await staff.run('duplicatePost', { ...draft.ids, copyId: 'shares-cover' });

  await staff.run('deletePostDraft', draft.ids);
  assert.equal(await hasImage(coverUrl), true);
  await staff.run('deletePostDraft', { orgId, postId: 'shares-cover' });
  assert.equal(await hasImage(coverUrl), false);
});

test('an image removed from a draft is retained until the draft is published', async () => {
  const path = await upload(staff, { use: 'post', orgId });
  const draft = await createDraft({ body: `![](${path})` });

  await staff.run('savePostDraft', { ...draft.edit, content: buildContent() });
  assert.equal(await hasImage(path), true);
  await draft.publishPost();
  assert.equal(await hasImage(path), false);
});

test('startNewsletter', async (context) => {
  const guild = await foundOrganization(world);
  for (const fields of [
    { title: 'Before the last issue' },
    { title: 'Last issue', type: 'newsletter' },
    { title: 'New *office*' },
    { title: 'Board ballot', audience: 'members' },
  ]) {
    await createPost(world, guild, fields);
    world.advance(HOUR);
  }
  const { eventId } = await createEvent(world, guild, { title: 'Spring Forum' });
  await createEvent(world, guild, { title: 'Unannounced gala', draft: true });

  await guild.staff.run('startNewsletter', { orgId: guild.orgId, postId: 'next' });
  const { title, body } = await world.store.get(getPostPath(guild.orgId, 'next'));

  await context.test('names the month', () => assert.equal(title, 'February newsletter'));
  await context.test('lists only posts for everyone since the last newsletter', () => {
    assert.deepEqual(body.match(/^### .*/gm), ['### New \\*office\\*']);
  });
  await context.test('embeds only published upcoming events', () => {
    assert.deepEqual(body.match(/^\[.*/gm), [`[Spring Forum](/e/${guild.orgId}/${eventId})`]);
  });
});
