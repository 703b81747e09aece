import { roleLine } from '../profile.js';
import { fold } from '../text.js';
import { extractDigits } from './details.js';

const APOSTROPHE = /['’]/g;
const SEPARATOR = /[^ \p{L}\p{M}\p{N}]/gu;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const MIN_INFIX_LENGTH = 4;

/** Lower ranks sort first. */
const RANKS = { name: 0, detail: 1, note: 2, infix: 3 };

// Contacts are immutable, so an entry stays valid for the lifetime of its contact object.
const entriesByContact = new WeakMap();

/** Folds case and accents, drops apostrophes and replaces other punctuation with spaces. */
export const normalizeText = (text) => fold(text).replace(APOSTROPHE, '').replace(SEPARATOR, ' ');

/**
 * Splits `searchText` into terms. A short Latin term matches only at the start of a word; digits and
 * other scripts, some of which have no word separators, match anywhere.
 */
export function parseSearchTerms(searchText) {
  const words = new Set(normalizeText(searchText).split(' ').filter(Boolean));
  return [...words].map((word) => ({
    text: word,
    wordPrefix: ` ${word}`,
    allowsInfix: word.length >= MIN_INFIX_LENGTH || /[^a-z]/.test(word),
  }));
}

/** An international number is also indexed in national form, with a trunk 0 for its country code. */
function getPhoneKeywords(phone) {
  const digits = extractDigits(phone);
  if (!phone.startsWith('+')) return digits;
  const nationalForms = COUNTRY_CODE_LENGTHS.map((length) => `0${digits.slice(length)}`);
  return [digits, ...nationalForms].join(' ');
}

const createLine = (field, text, keywords = normalizeText(text)) => ({
  field,
  text,
  keywords: ` ${keywords}`,
});

const joinKeywords = (lines) => lines.map((line) => line.keywords).join('');

function buildSearchEntry(contact) {
  const nameLine = createLine('name', contact.name);
  const detailLines = [
    createLine('role', roleLine(contact)),
    createLine('tags', contact.tags.join(', ')),
    createLine('metAt', contact.metAt),
    ...contact.emails.map((email) => createLine('email', email)),
    ...contact.phones.map((phone) => createLine('phone', phone, getPhoneKeywords(phone))),
  ];
  const noteLines = contact.notes.map((note) => createLine('note', note.text));
  const lines = [nameLine, ...detailLines, ...noteLines];
  const nameEnd = nameLine.keywords.length;
  const detailsEnd = nameEnd + joinKeywords(detailLines).length;
  return { lines, keywords: joinKeywords(lines), nameEnd, detailsEnd };
}

/** Returns the cached searchable `lines` of `contact`, name first, and their joined `keywords`. */
export function getSearchEntry(contact) {
  let entry = entriesByContact.get(contact);
  if (!entry) {
    entry = buildSearchEntry(contact);
    entriesByContact.set(contact, entry);
  }
  return entry;
}

/** Returns null when `term` doesn't match. */
function rankTerm({ keywords, nameEnd, detailsEnd }, term) {
  const firstIndex = keywords.indexOf(term.text);
  if (firstIndex < 0) return null;

  const wordIndex = keywords.indexOf(term.wordPrefix, firstIndex - 1);
  if (wordIndex < 0) return term.allowsInfix ? RANKS.infix : null;
  if (wordIndex < nameEnd) return RANKS.name;
  return wordIndex < detailsEnd ? RANKS.detail : RANKS.note;
}

function rankContact(contact, terms) {
  const entry = getSearchEntry(contact);
  let totalRank = 0;
  for (const term of terms) {
    const rank = rankTerm(entry, term);
    if (rank === null) return null;
    totalRank += rank;
  }
  return totalRank;
}

/** Returns the `contacts` that match all `terms`, best rank first and otherwise in input order. */
export function searchContacts(contacts, terms) {
  if (terms.length === 0) return [];
  const matchesByRank = Array.from({ length: terms.length * RANKS.infix + 1 }, () => []);
  for (const contact of contacts) {
    const rank = rankContact(contact, terms);
    if (rank !== null) matchesByRank[rank].push(contact);
  }
  return matchesByRank.flat();
}
