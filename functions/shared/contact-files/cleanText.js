const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const LINE_BREAKS = /\r\n|[\r\v\f\u2028\u2029]/g;
const NEEDS_CLEANING = /[^ -~\u00a1-\u02ff]| {2}/;

/** Removes control characters and direction marks, collapses whitespace and composes accents. */
export function cleanLine(text) {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** As `cleanLine`, but keeps inner whitespace and normalizes line breaks to "\n". */
export function cleanMultilineText(text) {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text.replace(INVISIBLE_CHARACTERS, '').replace(LINE_BREAKS, '\n').trim().normalize('NFC');
}

/** Returns at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
