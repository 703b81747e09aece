import {
  EMPTY_READER_STATE,
  getUnreadCutoff,
  isPostUnread,
  MAX_SAVED_POSTS,
} from '@lapel/functions/shared/news/readerState';
import { getReaderStatePath } from '@lapel/functions/shared/paths/news';
import { refuse } from '@lapel/functions/shared/refusal';
import { useMemo } from 'react';
import { useData, useDocument, useNow } from '../../../data';
import {
  buildMarkAllReadChanges,
  buildMarkReadChanges,
  buildSaveChanges,
} from '../services/readerChanges';

/** The user's unread marks and saved posts in `orgId`, with the actions that change them. */
export function useReaderState(orgId) {
  const data = useData();
  const now = useNow();
  const { data: record, isLoading } = useDocument(orgId && getReaderStatePath(data.uid, orgId), {
    keep: true,
  });

  return useMemo(() => {
    const readerState = { ...EMPTY_READER_STATE, ...record };
    const context = { uid: data.uid, orgId, readerState };
    const writeReadChanges = (changes) => data.write(changes, { label: 'Read posts', quiet: true });

    async function setSaved(postId, isSaved) {
      if (isSaved && readerState.savedIds.length >= MAX_SAVED_POSTS) {
        refuse('saveLimit', `You can save ${MAX_SAVED_POSTS} posts. Remove one first.`);
      }
      await data.write(buildSaveChanges({ ...context, postId, isSaved }), { label: 'Saved posts' });
    }

    return {
      isLoading,
      savedIds: readerState.savedIds,
      unreadCutoff: getUnreadCutoff(readerState, now),
      // False until the record loads, so that read posts never flash as unread.
      isUnread: (post) =>
        record !== undefined && post.authorId !== data.uid && isPostUnread(post, readerState, now),
      hasOpened: (postId) => readerState.readIds.includes(postId),
      markRead: (post) => writeReadChanges(buildMarkReadChanges({ ...context, post })),
      markReadThrough: (publishedAt) =>
        writeReadChanges(buildMarkAllReadChanges({ ...context, publishedAt })),
      setSaved,
    };
  }, [data, orgId, record, isLoading, now]);
}
