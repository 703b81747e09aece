import { shortUrl } from '../socialLinks.js';
import { extractDigits } from '../text.js';
import { BLANK_CONNECTION } from './connection.js';

export const normalizeEmail = (email) => email.toLowerCase();

/** Maps a card's fields to the three lists of a Connection. */
export const getCardLists = ({ emails = [], phones = [], website, socialLinks = [] }) => ({
  emails,
  phones,
  urls: [website, ...socialLinks.map(({ url }) => url)].filter(Boolean),
});

function mergeLists(cardValues, savedValues, normalizeValue) {
  const cardKeys = cardValues.map(normalizeValue);
  const extraValues = savedValues.filter((value) => !cardKeys.includes(normalizeValue(value)));
  return [...cardValues, ...extraValues];
}

/** Returns the displayed contact. Fields of `heldCard` take precedence over `connection`. */
export function mergeContactDetails(connection, heldCard) {
  const saved = { ...BLANK_CONNECTION, ...connection };
  saved.name ||= saved.knownAs ?? '';
  if (!heldCard || heldCard.deleted) return saved;

  const cardLists = getCardLists(heldCard);
  return {
    ...saved,
    emails: mergeLists(cardLists.emails, saved.emails, normalizeEmail),
    phones: mergeLists(cardLists.phones, saved.phones, extractDigits),
    urls: mergeLists(cardLists.urls, saved.urls, shortUrl),
    contactUserId: heldCard.id ?? saved.contactUserId,
    name: heldCard.name || saved.name,
    jobTitle: heldCard.jobTitle || saved.jobTitle,
    company: heldCard.company || saved.company,
    photoUrl: heldCard.photoUrl ?? null,
    pronouns: heldCard.pronouns ?? '',
    headline: heldCard.headline ?? '',
  };
}
