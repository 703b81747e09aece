import { truncateLine } from '../text.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const DELETED_MESSAGE_TEXT = 'Message deleted';
export const DELETED_ACCOUNT_NAME = 'Deleted account';

const MAX_EXCERPT_LENGTH = 140;

const EMPTY_MESSAGE_CONTENT = {
  text: '',
  imageUrl: null,
  imageAspectRatio: null,
  card: null,
  replyToId: null,
  quote: null,
};

/** Merging these fields into a message deletes it. The trigger then removes its copies and image. */
export const DELETED_MESSAGE_FIELDS = { ...EMPTY_MESSAGE_CONTENT, deleted: true };

/** `content` holds any of `text`, `imageUrl`, `imageAspectRatio`, `card` and `replyToId`. */
export const buildMessage = ({ conversationId, sender, sentAt, content }) => ({
  ...EMPTY_MESSAGE_CONTENT,
  ...content,
  conversationId,
  senderId: sender.id,
  senderName: sender.name,
  senderPhotoUrl: sender.photoUrl ?? null,
  sentAt,
  editedAt: null,
  deleted: false,
});

function getMessageKind(message) {
  if (message.deleted) return 'deleted';
  if (message.card) return 'card';
  return message.imageUrl ? 'photo' : 'text';
}

const FALLBACK_TEXTS = { deleted: DELETED_MESSAGE_TEXT, card: 'Business card', photo: 'Photo' };

/** Returns the one-line copy of `message` that previews, quotes and notifications show. */
export function buildExcerpt(message) {
  const { id, senderId, senderName, sentAt } = message;
  const kind = getMessageKind(message);
  const text = truncateLine(message.text, MAX_EXCERPT_LENGTH) || (FALLBACK_TEXTS[kind] ?? '');
  return { id, senderId, senderName, sentAt, kind, text };
}
