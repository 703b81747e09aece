import { roleLine } from '../profile.js';
import { extractDigits, fold } from '../text.js';

const APOSTROPHE = /['’]/g;
const SEPARATOR = /[^ \p{L}\p{M}\p{N}]/gu;
const NOT_LATIN_LETTER = /[^a-z]/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const MIN_INFIX_LENGTH = 4;

// Contacts are immutable, so their lines stay valid for the lifetime of the object.
const linesByContact = new WeakMap();

/** Folds case and accents, drops apostrophes and replaces other punctuation with spaces. */
export const normalizeText = (text) => fold(text).replace(APOSTROPHE, '').replace(SEPARATOR, ' ');

/**
 * A short Latin term matches only at the start of a word. Digits and other scripts, some of which
 * have no word separators, match anywhere.
 */
export const allowsInfix = (text) => text.length >= MIN_INFIX_LENGTH || NOT_LATIN_LETTER.test(text);

/** Splits `searchText` into distinct `{ text, allowsInfix }` terms. */
export function parseSearchTerms(searchText) {
  const words = new Set(normalizeText(searchText).split(' ').filter(Boolean));
  return [...words].map((word) => ({ text: word, allowsInfix: allowsInfix(word) }));
}

/** An international number is also indexed in national form, with a trunk 0 for its country code. */
function getPhoneKeywords(phone) {
  const digits = extractDigits(phone);
  if (!phone.startsWith('+')) return digits;
  const nationalForms = COUNTRY_CODE_LENGTHS.map((length) => `0${digits.slice(length)}`);
  return [digits, ...nationalForms].join('/');
}

const createLine = (field, text, keywords = normalizeText(text)) => ({ field, text, keywords });

function buildSearchLines(contact) {
  return [
    createLine('name', contact.name),
    createLine('role', roleLine(contact)),
    createLine('tags', contact.tags.join(', ')),
    createLine('metAt', contact.metAt),
    ...contact.emails.map((email) => createLine('email', email)),
    ...contact.phones.map((phone) => createLine('phone', phone, getPhoneKeywords(phone))),
    ...contact.notes.map((note) => createLine('note', note.text)),
  ];
}

/** Returns `{ field, text, keywords }` for the name, the details and the notes, in that order. */
export function getSearchLines(contact) {
  if (!linesByContact.has(contact)) linesByContact.set(contact, buildSearchLines(contact));
  return linesByContact.get(contact);
}
