import { OWN_CARD_MESSAGE } from '@lapel/functions/shared/cards/card';
import { parseCardLink } from '@lapel/functions/shared/cards/links';
import { linkIn } from '@lapel/functions/shared/links';
import { isVCardText, readMeCard, readVCards } from '@lapel/functions/shared/vcard';

// Far above a QR code's 2,953 bytes; only pasted text can exceed it.
const MAX_TEXT_LENGTH = 200_000;

/** What the scanner says for each `type` that is not someone else's card. */
export const REJECTION_MESSAGES = {
  ownCard: OWN_CARD_MESSAGE,
  ticket: "That's an event ticket. Ask them to open My card instead.",
  membership: "That's a membership card. Ask them to open My card instead.",
  incompleteLink: 'That card link is incomplete. Ask for it again.',
  appLink: "That's a Lapel link, but not to a business card.",
  webLink: "That's a web link with no contact details in it.",
  emptyCard: 'That card has no name or contact details in it.',
  unrelated: "That isn't a business card.",
};

function parseAppLink(link, ownCard) {
  const cardLink = parseCardLink(link);
  if (!cardLink)
    return link.startsWith('/c/') ? { type: 'incompleteLink' } : { type: 'appLink', link };
  const isOwnCard = cardLink.ownerId === ownCard.uid || cardLink.token === ownCard.token;
  return isOwnCard ? { type: 'ownCard' } : { type: 'lapelCard', ...cardLink };
}

function parseContactCode(text) {
  const contact = readMeCard(text) ?? readVCards(text).contacts[0];
  if (!contact) return { type: 'emptyCard' };
  // A code's author must not be able to set the user's tags, stage or follow-up.
  const { name, jobTitle, company, emails, phones, urls, notes } = contact;
  return {
    type: 'contact',
    details: { name, jobTitle, company, emails, phones, urls },
    notes: notes.map((note) => note.text),
  };
}

const normalizeLineBreaks = (text) => text.replaceAll('\r\n', '\n').trim();

/**
 * Classifies scanned or pasted `text` as a 'lapelCard', another app's 'contact', or a key of
 * REJECTION_MESSAGES. `ownCard` is the user's `{ uid, token, vCard }`.
 */
export function parseScannedCode(rawText, { publicUrl, ownCard }) {
  if (rawText.length > MAX_TEXT_LENGTH) return { type: 'unrelated' };
  const text = normalizeLineBreaks(rawText);

  if (isVCardText(text) || /^MECARD:/i.test(text)) {
    return text === normalizeLineBreaks(ownCard.vCard)
      ? { type: 'ownCard' }
      : parseContactCode(text);
  }
  if (text.startsWith('evt:')) return { type: 'ticket' };
  if (text.startsWith('mem:')) return { type: 'membership' };

  // A pasted link often comes with the sentence around it.
  const url = text.match(/(?:https?|lapel):\/\/[^\s<>"]+/i)?.[0];
  if (!url) return { type: 'unrelated' };
  const link = linkIn(url === text ? url : url.replace(/[.,;!?)]{1,3}$/, ''), publicUrl);
  return link ? parseAppLink(link, ownCard) : { type: 'webLink', url };
}
