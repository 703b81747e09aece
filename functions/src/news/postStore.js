import { extractPlainText } from '../../shared/news/markdown.js';
import { getPostPath, getPostSearchPath } from '../../shared/paths/news.js';
import { buildPostsWithImageQuery } from '../../shared/queries/news.js';
import { refuse } from '../../shared/refusal.js';
import { deleteImage } from '../images/index.js';
import { prefixMap } from '../platform/index.js';

const MAX_SEARCH_PREFIXES = 10_000;
const MAX_EPOCH_MS = 9_999_999_999_999;

/** The server-owned fields of a new draft. `author` is a membership. */
export const createDraftRecord = ({ orgId, postId, author, now }) => ({
  id: postId,
  orgId,
  status: 'draft',
  pinned: false,
  authorId: author.userId,
  authorName: author.name,
  authorPhotoUrl: author.photoUrl ?? null,
  imagePaths: [],
  revision: 0,
  editSessionId: null,
  updatedById: author.userId,
  publicationCount: 0,
  createdAt: now,
  scheduledAt: null,
  publishedAt: null,
  editedAt: null,
  withdrawnAt: null,
});

export async function requirePost(reader, { orgId, postId }) {
  const post = await reader.get(getPostPath(orgId, postId));
  return post ?? refuse('notFound', 'That post no longer exists.');
}

/** Search returns entries in id order, so the id starts with the inverted `publishedAt`. */
function getSearchEntryPath({ orgId, id, publishedAt }) {
  return `${getPostSearchPath(orgId)}/${MAX_EPOCH_MS - publishedAt}-${id}`;
}

/** Writes the whole record, and its search entry if `status` is "published". */
export function writePost(writer, post, now) {
  const { id, ...fields } = post;
  writer.set(getPostPath(post.orgId, id), { ...fields, updatedAt: now });
  if (post.status !== 'published') return;
  writer.set(getSearchEntryPath(post), {
    postId: id,
    audience: post.audience,
    prefixes: prefixMap([post.title, extractPlainText(post.body)], { max: MAX_SEARCH_PREFIXES }),
  });
}

export const removeSearchEntry = (writer, post) => writer.remove(getSearchEntryPath(post));

/** Deletes each of `imagePaths` that no post references. Duplicates share their images. */
export async function deleteUnusedImages(ctx, { orgId, imagePaths }) {
  for (const imagePath of imagePaths) {
    const referenceCount = await ctx.store.count(buildPostsWithImageQuery({ orgId, imagePath }));
    if (referenceCount === 0) await deleteImage(ctx, { path: imagePath, orgId, use: 'post' });
  }
}
