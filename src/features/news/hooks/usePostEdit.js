import {
  draftContentSchema,
  getPostContent,
  normalizeContent,
} from '@lapel/functions/shared/news/post';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '../../../components';
import { newId, useDraft } from '../../../data';
import { useDraftQueue } from './useDraftQueue';

const AUTOSAVE_INTERVAL_MS = 2000;

const createEdit = (post) => ({
  content: getPostContent(post),
  baseRevision: post.revision ?? 0,
  editSessionId: newId(),
});

const isBlank = ({ title, body, coverUrl }) => !title.trim() && !body.trim() && !coverUrl;

/**
 * Holds the composer's edit of `post`, which is null until a new post's first save. Each change
 * goes to disk at once, and a draft's changes go on to the outbox every `AUTOSAVE_INTERVAL_MS`.
 * Changes to a scheduled or published post stay on the device until they are submitted.
 */
export function usePostEdit({ orgId, postId, post, initialContent }) {
  const draftKey = `post:${orgId}:${post ? postId : `new:${initialContent.audience}`}`;
  const [localEdit, setLocalEdit, clearLocalEdit] = useDraft(draftKey, null);
  const queue = useDraftQueue({ orgId, postId, isOnServer: post?.revision > 0 });
  const unsavedEdit = localEdit ?? queue.queuedEdit;
  const [edit, setEdit] = useState(() => unsavedEdit ?? createEdit(post ?? initialContent));
  const isFinishedRef = useRef(false);

  const isOutdated =
    post?.revision > edit.baseRevision && post.editSessionId !== edit.editSessionId;
  if (isOutdated && !unsavedEdit) setEdit(createEdit(post));

  const status = post?.status ?? 'draft';
  const hasConflict = isOutdated && Boolean(unsavedEdit);
  const shouldAutosave = Boolean(localEdit) && status === 'draft' && !hasConflict;

  function storeEdit(nextEdit) {
    setEdit(nextEdit);
    setLocalEdit(nextEdit);
  }

  /** Moves the edit from the local draft to the outbox, and back if storage is full. */
  function enqueueEdit(targetPostId) {
    queue.enqueueSave(edit, targetPostId).catch((error) => {
      setLocalEdit(edit);
      toast.error(error);
    });
    clearLocalEdit();
  }

  const autosaveDraft = useEffectEvent(() => {
    if (!shouldAutosave || isFinishedRef.current) return;
    if (!post && isBlank(edit.content)) return;
    if (draftContentSchema.safeParse(edit.content).success) enqueueEdit(postId);
  });
  useEffect(() => {
    const timer = setInterval(autosaveDraft, AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      autosaveDraft();
    };
  }, []);

  function discardChanges() {
    clearLocalEdit();
    return queue.discardQueuedSaves();
  }

  return {
    edit,
    content: edit.content,
    status,
    hasConflict,
    hasUnsavedChanges: Boolean(unsavedEdit),
    discardChanges,
    updateContent: (changes) =>
      storeEdit({ ...edit, content: normalizeContent({ ...edit.content, ...changes }) }),
    overwriteStoredPost: () => storeEdit({ ...edit, baseRevision: post.revision }),
    saveAsCopy: () => enqueueEdit(newId()),
    deleteDraft: queue.enqueueDelete,

    /** Stops autosaving and drops the unsaved edit, before the composer closes. */
    finishEdit() {
      isFinishedRef.current = true;
      return discardChanges();
    },
  };
}
