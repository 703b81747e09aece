import { getReadThrough } from '@lapel/functions/shared/messages';
import { buildLatestMessagesQuery } from '@lapel/functions/shared/queries/messages';
import { useMemo, useState } from 'react';
import { useOutbox, usePagedCollection, useUid } from '../../../data';
import { useHiddenIds } from '../../privacy';
import { listUnsentMessages } from '../services/messageWrites';
import { buildThreadRows, mergeUnsentMessages } from '../services/threadRows';
import { useConversationStates } from './useConversationStates';

/** Freezes the read marker once it has loaded, so that the unread line stays while the user reads. */
function useUnreadRange({ id, record }) {
  const uid = useUid();
  const states = useConversationStates();
  const [openedAt] = useState(Date.now);
  const [readThrough, setReadThrough] = useState(null);
  if (readThrough === null && states && record) {
    setReadThrough(getReadThrough({ conversation: record, state: states.get(id), uid }));
  }
  return useMemo(
    () => ({ after: readThrough ?? openedAt, through: openedAt }),
    [readThrough, openedAt],
  );
}

/** Returns the thread's `rows`, newest first, and the paged `query` that they are built from. */
export function useThreadMessages(conversation) {
  const { id: conversationId, canRead } = conversation;
  const uid = useUid();
  const hiddenIds = useHiddenIds();
  const { operations } = useOutbox();
  const unreadRange = useUnreadRange(conversation);
  const query = usePagedCollection(canRead ? buildLatestMessagesQuery({ conversationId }) : null);
  const { data: loadedMessages, hasMore } = query;

  const rows = useMemo(() => {
    const unsentMessages = listUnsentMessages(operations).filter(
      (message) => message.conversationId === conversationId,
    );
    const messages = mergeUnsentMessages(loadedMessages ?? [], unsentMessages);
    return buildThreadRows({ messages, hasMore, uid, hiddenIds, unreadRange });
  }, [conversationId, loadedMessages, hasMore, operations, uid, hiddenIds, unreadRange]);

  return { query, rows };
}
