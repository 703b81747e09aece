import { MAX_READ_IDS } from '@lapel/functions/shared/news/readerState';
import { getPostReadPath, getReaderStatePath } from '@lapel/functions/shared/paths/news';
import { addToList, mergeChange, removeFromList, setChange } from '../../../data/changes';

/** One merge cannot both add to and remove from a list, so `removed` is a second change. */
function buildListChanges(path, field, { added, removed }) {
  const changes = [];
  if (removed.length > 0) changes.push(mergeChange(path, { [field]: removeFromList(removed) }));
  if (added.length > 0) changes.push(mergeChange(path, { [field]: addToList(added) }));
  return changes;
}

/** Drops the oldest `readIds` past `MAX_READ_IDS`. Staff's read count excludes the post's author. */
export function buildMarkReadChanges({ uid, orgId, post, readerState }) {
  const excessCount = Math.max(0, readerState.readIds.length + 1 - MAX_READ_IDS);
  const changes = buildListChanges(getReaderStatePath(uid, orgId), 'readIds', {
    added: [post.id],
    removed: readerState.readIds.slice(0, excessCount),
  });
  if (post.authorId === uid) return changes;
  return [...changes, setChange(getPostReadPath(uid, orgId, post.id), { orgId, postId: post.id })];
}

export function buildMarkAllReadChanges({ uid, orgId, publishedAt, readerState }) {
  return buildListChanges(getReaderStatePath(uid, orgId), 'readCursors', {
    added: [String(publishedAt)],
    removed: readerState.readCursors.filter((cursor) => Number(cursor) < publishedAt),
  });
}

export function buildSaveChanges({ uid, orgId, postId, isSaved }) {
  const savedIds = isSaved ? addToList([postId]) : removeFromList([postId]);
  return [mergeChange(getReaderStatePath(uid, orgId), { savedIds })];
}
