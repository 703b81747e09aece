import { DELETED_MESSAGE_FIELDS } from './message.js';

const REDACTION = '[removed]';
const EMAIL_PATTERN = /[^\s@<>(),;:]{1,64}@[\w-]+(\.[\w-]+)+/g;
// Seven or more digits, with the separators that phone numbers are written with.
const PHONE_PATTERN = /\+?\(?\d([ ().-]{0,2}\d){6,}/g;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}( \d{1,2})?$/;
const MIN_NAME_PART_LENGTH = 3;

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

function redactWord(text, word, flags) {
  // Only Latin letters form a boundary: scripts such as Chinese put no space around a name.
  const pattern = `(?<!\\p{Script=Latin})${escapeRegExp(word)}(?!\\p{Script=Latin})`;
  return text.replace(new RegExp(pattern, flags), REDACTION);
}

function redactName(text, name) {
  const nameParts = name.split(/\s+/).filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  let redactedText = redactWord(text, name, 'giu');
  // Parts match by case, so that the name "Will" leaves the verb "will" alone.
  for (const part of nameParts) redactedText = redactWord(redactedText, part, 'gu');
  return redactedText;
}

/** Removes `name`, and every email address and phone number, from `text`. */
export function redactIdentity(text, name) {
  const withoutContactDetails = text
    .replace(EMAIL_PATTERN, REDACTION)
    .replace(PHONE_PATTERN, (match) => (ISO_DATE_PATTERN.test(match) ? match : REDACTION));
  return name ? redactName(withoutContactDetails, name) : withoutContactDetails;
}

/** Returns the fields that make `message` anonymous. One with only a photo or a card is deleted. */
export function buildAnonymousFields(message) {
  const senderFields = { senderId: null, senderName: '', senderPhotoUrl: null };
  if (!message.text) return { ...senderFields, ...DELETED_MESSAGE_FIELDS };
  return {
    ...senderFields,
    text: redactIdentity(message.text, message.senderName),
    imageUrl: null,
    imageAspectRatio: null,
    card: null,
  };
}
