import { randomUUID } from 'node:crypto';
import { HOUR } from '../../functions/shared/dates.js';
import { BLANK_CONTENT, getPostContent } from '../../functions/shared/news/post.js';
import { accountPath, membershipPath } from '../../functions/shared/paths/core.js';
import { getDeliveryPath, getPostPath } from '../../functions/shared/paths/news.js';
import { applyEdit } from '../../functions/src/news/edits.js';
import { writePost } from '../../functions/src/news/postStore.js';
import { buildTestMembership } from '../memberships.mjs';

export const buildContent = (fields) => ({
  ...BLANK_CONTENT,
  title: 'Spring update',
  body: 'Doors open at six.',
  ...fields,
});

/** The input of the commands that save a post, in a new edit session. */
export function buildEdit({
  orgId,
  postId = randomUUID(),
  baseRevision = 0,
  editSessionId = randomUUID(),
  ...fields
}) {
  return { orgId, postId, baseRevision, editSessionId, content: buildContent(fields) };
}

/**
 * Publishes a post through the real commands, as the staff of a `foundOrganization`. With `draft`
 * or `schedule` it stays unpublished. The other options are content fields.
 */
export async function createPost(world, { orgId, staff }, { draft, schedule, ...fields } = {}) {
  const edit = buildEdit({ orgId, ...fields });
  await staff.run(draft ? 'savePostDraft' : 'publishPost', { ...edit, schedule });
  const ids = { orgId, postId: edit.postId };
  const readPost = () => world.store.get(getPostPath(orgId, edit.postId));

  /** Runs `commandName` on the current revision with `changes` applied. */
  async function submitChanges(commandName, changes) {
    const post = await readPost();
    const content = { ...getPostContent(post), ...changes };
    return staff.run(commandName, buildEdit({ ...ids, baseRevision: post.revision, ...content }));
  }

  return {
    ...ids,
    ids,
    edit,
    readPost,
    readDelivery: () => world.store.get(getDeliveryPath(orgId, edit.postId)),
    editPost: (changes) => submitChanges('editPublishedPost', changes),
    publishPost: (changes) => submitChanges('publishPost', changes),
    withdrawPost: () => staff.run('withdrawPost', ids),
  };
}

/** Writes `count` published posts an hour apart, with no delivery. "Post 1" is the newest. */
export function seedPosts(world, { orgId, staff }, { count, getFields = () => ({}) }) {
  const { now } = world;
  const ctx = { membership: { userId: staff.uid, name: staff.name }, now };
  return world.quietStore.batch((writer) => {
    for (let number = 1; number <= count; number += 1) {
      const content = buildContent({ title: `Post ${number}`, ...getFields(number) });
      const draft = applyEdit(null, { orgId, postId: `post-${number}`, content }, ctx);
      const publishedAt = content.publishedAt ?? new Date(now - number * HOUR);
      writePost(writer, { ...draft, status: 'published', publishedAt }, publishedAt);
    }
  });
}

/** Writes `count` accounts with active memberships, and returns their uids. */
export async function seedMembers(world, { orgId, org }, count) {
  const uids = Array.from({ length: count }, (_, index) => `${orgId.slice(0, 8)}-member-${index}`);
  const template = buildTestMembership('active', {
    org,
    user: { id: '', name: '' },
    tier: { id: 'free', name: 'Member' },
    now: world.now,
  });
  await world.quietStore.batch((writer) => {
    for (const uid of uids) {
      writer.set(accountPath(uid), { email: `${uid}@lapel.example`, hiddenIds: [] });
      writer.set(membershipPath(orgId, uid), { ...template, userId: uid, name: uid });
    }
  });
  return uids;
}
