import {
  buildExcerpt,
  countUnreadMessages,
  DELETED_ACCOUNT_NAME,
  getPeerId,
  isReadOnlyRoom,
} from '@lapel/functions/shared/messages';
import { fold, words } from '@lapel/functions/shared/text';

const FILTER_PREDICATES = {
  all: () => true,
  unread: (item) => item.unreadCount > 0,
  groups: (item) => item.conversation.kind === 'group',
  rooms: (item) => item.conversation.kind === 'eventRoom',
};

/** Returns the `{ kind, id, name, photoUrl }` that represents `conversation` to the user `uid`. */
export function getConversationIdentity(conversation, uid) {
  const { kind, id, eventId, name, photoUrl } = conversation;
  if (kind !== 'direct') return { kind, id: eventId ?? id, name, photoUrl };
  const peerId = getPeerId(id, uid);
  const peer = conversation.members[peerId];
  return { kind, id: peerId, name: peer?.name ?? DELETED_ACCOUNT_NAME, photoUrl: peer?.photoUrl };
}

export function formatSenderName({ senderId, senderName }, uid) {
  if (senderId === uid) return 'You';
  return senderName || DELETED_ACCOUNT_NAME;
}

export function formatPreview({ preview, kind, uid }) {
  if (preview.kind === 'deleted') return preview.text;
  if (preview.senderId === uid) return `You: ${preview.text}`;
  if (kind === 'direct' || !preview.senderName) return preview.text;
  const [firstName] = preview.senderName.split(' ');
  return `${firstName}: ${preview.text}`;
}

/** `unsentMessage` is the conversation's newest message in the outbox, if it has one. */
export function buildListItem({ conversation, state, unsentMessage, uid, hiddenIds }) {
  const preview = unsentMessage
    ? buildExcerpt(unsentMessage)
    : conversation.previews.find(({ senderId }) => !hiddenIds.has(senderId));
  // A new group is listed first, and a room in which nobody has written is listed last.
  const fallbackTime = conversation.kind === 'group' ? conversation.createdAt : 0;
  return {
    id: conversation.id,
    conversation,
    identity: getConversationIdentity(conversation, uid),
    preview,
    unsentMessage,
    sortTime: preview?.sentAt ?? fallbackTime,
    isMuted: Boolean(state?.muted),
    unreadCount: countUnreadMessages({ conversation, state, uid, hiddenIds }),
  };
}

export function isListed({ conversation, identity, preview }, { hiddenIds, now }) {
  if (conversation.kind === 'direct') return Boolean(preview) && !hiddenIds.has(identity.id);
  return Boolean(preview) || !isReadOnlyRoom(conversation, now);
}

function matchesSearch({ identity, preview }, searchWords) {
  const searchableText = fold(`${identity.name} ${preview?.text ?? ''}`);
  return searchWords.every((word) => searchableText.includes(word));
}

export function filterListItems(items, { filter, searchText }) {
  const searchWords = words(searchText);
  return items.filter(
    (item) => FILTER_PREDICATES[filter](item) && matchesSearch(item, searchWords),
  );
}
