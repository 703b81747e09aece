import { z } from 'zod';
import { listImagePaths, summarizeBody } from '../../shared/news/post.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { createDraftRecord } from './postStore.js';

export const postIdsSchema = z.object({ orgId: id, postId: id });

/**
 * `baseRevision` is the revision that the editor opened. `editSessionId` is client-made and lets
 * that editor overwrite its own later revisions, so saves can be queued and retried.
 */
export const editSchema = postIdsSchema.extend({
  baseRevision: z.int().min(0).max(1_000_000_000),
  editSessionId: id,
});

export function assertNoConflict(storedPost, { baseRevision, editSessionId }) {
  if (!storedPost) return;
  if (storedPost.revision === baseRevision || storedPost.editSessionId === editSessionId) return;
  refuse('conflict', 'A colleague has changed this post. Open it to compare the two versions.');
}

/** Returns the next revision of `storedPost`, or a new draft if it is null. */
export function applyEdit(storedPost, edit, { membership, now }) {
  const { orgId, postId, content, baseRevision = 0, editSessionId = null } = edit;
  const post = storedPost ?? createDraftRecord({ orgId, postId, author: membership, now });
  return {
    ...post,
    ...content,
    ...summarizeBody(content.body),
    imagePaths: listImagePaths(content),
    // A deleted draft that is saved again continues from `baseRevision`.
    revision: Math.max(post.revision, baseRevision) + 1,
    editSessionId,
    updatedById: membership.userId,
  };
}
