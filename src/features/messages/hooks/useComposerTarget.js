import { buildExcerpt } from '@lapel/functions/shared/messages';
import { useState } from 'react';
import { useDraft } from '../../../data';
import { getReplyDraftKey } from '../services/draftKeys';

/** The message that the composer replies to (`replyTo`, an excerpt) or edits (`editedMessage`). */
export function useComposerTarget({ conversationId, rows, inputRef }) {
  const [savedReplyTo, setReplyTo, clearReplyTo] = useDraft(getReplyDraftKey(conversationId), null);
  const [editedMessage, setEditedMessage] = useState(null);
  // The source may have been edited or deleted since the draft was saved.
  const sourceRow = rows.find((row) => row.id === savedReplyTo?.id);

  function startReply(message) {
    setEditedMessage(null);
    setReplyTo(buildExcerpt(message));
    inputRef.current?.focus();
  }

  function startEdit(message) {
    setEditedMessage(message);
    inputRef.current?.focus();
  }

  return {
    replyTo: sourceRow ? buildExcerpt(sourceRow.message) : savedReplyTo,
    editedMessage,
    startReply,
    startEdit,
    endReply: clearReplyTo,
    endEdit: () => setEditedMessage(null),
  };
}
