import { userPath } from '../../shared/paths/core.js';
import { buildAuthorPostsQuery } from '../../shared/queries/news.js';
import { randomToken, startJob } from '../platform/index.js';

const PAGE_SIZE = 200;

/** Trigger on `users/{uid}`: posts hold a copy of their author's name and photo. */
export async function handleAuthorChange({ params: { uid }, before, after }, ctx) {
  if (!before || !after) return;
  if (before.name === after.name && before.photoUrl === after.photoUrl) return;
  if ((await ctx.store.count(buildAuthorPostsQuery({ uid, limit: 1 }))) === 0) return;
  await startJob(ctx.store, ctx, {
    id: `post-author-${randomToken()}`,
    name: 'updatePostAuthor',
    input: { uid },
  });
}

/** Job step: copies the current profile to one page of the author's posts. */
export function updatePostAuthor({ input: { uid }, cursor }, { store }) {
  return store.transaction(async (tx) => {
    const user = await tx.get(userPath(uid));
    if (!user) return null;
    const query = buildAuthorPostsQuery({ uid, afterPath: cursor, limit: PAGE_SIZE });
    const paths = await tx.findPaths(query);
    for (const path of paths) {
      tx.update(path, { authorName: user.name, authorPhotoUrl: user.photoUrl ?? null });
    }
    return paths.length === PAGE_SIZE ? paths.at(-1) : null;
  });
}
