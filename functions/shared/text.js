// Letters that Unicode doesn't split into a base letter and an accent, and the curly quotes that an
// iPhone's keyboard substitutes for straight ones.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const NOT_ASCII = /[\u0080-\uffff]/;

/** Lower case without accents, so that "Søren" and "soren" compare equal. */
export function fold(text) {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);
}

export const words = (text) => fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** True if each of `prefixes` starts one of `textWords`. Both are results of `words`. */
export const matchesPrefixes = (textWords, prefixes) =>
  prefixes.every((prefix) => textWords.some((word) => word.startsWith(prefix)));

export const extractDigits = (text) => text.replace(/\D/g, '');

export const sameText = (a, b) => fold(a.trim()) === fold(b.trim());

/** Keeps the first spelling of each text. */
export const uniqueTexts = (texts) =>
  texts.filter((text, index) => texts.findIndex((other) => sameText(text, other)) === index);

// On Hermes each `localeCompare` or `toLocaleString` call constructs a native formatter.
const collator = new Intl.Collator();
const countFormatter = new Intl.NumberFormat();

export const compareText = (a, b) => collator.compare(a, b);

export const formatCount = (count) => countFormatter.format(count);

export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const formatPeopleCount = (count) => countOf(count, 'person', 'people');

/** Counts code points, as the security rules do. */
export const countCharacters = (text) => [...text].length;

/** Omits falsy `labels`. */
export const joinLabels = (...labels) => labels.filter(Boolean).join(' · ');

/** Collapses whitespace and cuts `text` to `maxLength` code points, ending with an ellipsis. */
export function truncateLine(text, maxLength) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
