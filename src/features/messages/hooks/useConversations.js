import {
  buildDirectChatsQuery,
  buildGroupsQuery,
  buildRoomsQuery,
} from '@lapel/functions/shared/queries/messages';
import { useMemo } from 'react';
import { useNow, useOutbox, usePagedCollection, useUid } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useHiddenIds } from '../../privacy';
import { buildListItem, isListed } from '../services/conversationList';
import { listUnsentMessages } from '../services/messageWrites';
import { useCanChat } from './useCanChat';
import { useConversationStates } from './useConversationStates';

function selectRoomsQuery({ orgId, membership, isStaff }) {
  if (isStaff) return buildRoomsQuery({ orgId });
  const eventIds = membership?.eventIds ?? [];
  return eventIds.length > 0 ? buildRoomsQuery({ orgId, eventIds }) : null;
}

/**
 * A read result with one list item, newest first, for each of the user's direct chats and for their
 * groups and rooms in the active organization.
 */
export function useConversations() {
  const uid = useUid();
  const activeOrg = useActiveOrg();
  const groupsQuery = useCanChat() ? buildGroupsQuery({ uid, orgId: activeOrg.orgId }) : null;
  const directChats = usePagedCollection(buildDirectChatsQuery({ uid }));
  const groups = usePagedCollection(groupsQuery);
  const rooms = usePagedCollection(selectRoomsQuery(activeOrg));
  const states = useConversationStates();
  const hiddenIds = useHiddenIds();
  const { operations } = useOutbox();
  const now = useNow();

  const items = useMemo(() => {
    // Without the read markers, every message would count as unread.
    if (!states) return [];
    const unsentMessages = listUnsentMessages(operations);
    const conversations = [directChats.data ?? [], groups.data ?? [], rooms.data ?? []].flat();
    return conversations
      .map((conversation) => {
        const state = states.get(conversation.id);
        const unsentMessage = unsentMessages.find(
          (message) => message.conversationId === conversation.id,
        );
        return buildListItem({ conversation, state, unsentMessage, uid, hiddenIds });
      })
      .filter((item) => isListed(item, { hiddenIds, now }))
      .sort((first, second) => second.sortTime - first.sortTime);
  }, [directChats.data, groups.data, rooms.data, states, operations, uid, hiddenIds, now]);

  const queries = [directChats, groups, rooms];
  return {
    data: items,
    isLoading: !states || queries.some((query) => query.isLoading),
    error: queries.find((query) => query.error)?.error ?? null,
    hasMore: queries.some((query) => query.hasMore),
    isLoadingMore: queries.some((query) => query.isLoadingMore),
    loadMore: () => queries.forEach((query) => query.loadMore()),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** The tab's badge: unread messages in conversations that are not muted. */
export function useUnreadMessageCount() {
  const unmutedItems = useConversations().data.filter((item) => !item.isMuted);
  return unmutedItems.reduce((total, item) => total + item.unreadCount, 0);
}
