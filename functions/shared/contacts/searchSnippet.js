import { getSearchLines, normalizeText } from './searchText.js';

// A row shows about `VISIBLE_LENGTH` characters on a narrow phone, and `MAX_SNIPPET_LENGTH` on a wide one.
const VISIBLE_LENGTH = 38;
const CONTEXT_LENGTH = 14;
const MAX_SNIPPET_LENGTH = 60;

// Normalizing changes the length of no other character.
const VARIABLE_LENGTH_CHARACTER = /['\u0080-\u{10ffff}]/gu;
// The normalized letters of the scripts that separate words with spaces: Latin to Sinhala, and Hangul.
const WORD_REMAINDER = /^[a-z\u00c0-\u0dff\u1100-\u11ff]*/;
// The low surrogate and the combining marks that belong to the preceding character.
const CHARACTER_REMAINDER = /^[\udc00-\udfff\p{M}]*/u;

/** Returns the index that follows the match of the anchored `pattern` at `index`. */
const skipPattern = (text, index, pattern) => index + text.slice(index).match(pattern)[0].length;

/** Returns the index of `term` in `keywords`, preferring the start of a word, or -1. */
function findTerm(keywords, term) {
  if (keywords.startsWith(term.text)) return 0;
  const wordIndex = keywords.indexOf(` ${term.text}`);
  if (wordIndex >= 0) return wordIndex + 1;
  return term.allowsInfix ? keywords.indexOf(term.text) : -1;
}

const hasTerm = (line, term) => findTerm(line.keywords, term) >= 0;

/**
 * Returns the `{ field, text }` line that matches the most `terms` missing from the name, or null
 * when the name matches all of them.
 */
export function findMatchedLine(contact, terms) {
  const [nameLine, ...otherLines] = getSearchLines(contact);
  const remainingTerms = terms.filter((term) => !hasTerm(nameLine, term));

  let bestLine = null;
  let bestMatchCount = 0;
  for (const line of otherLines) {
    if (bestMatchCount === remainingTerms.length) break;
    const matchCount = remainingTerms.filter((term) => hasTerm(line, term)).length;
    if (matchCount > bestMatchCount) {
      bestLine = line;
      bestMatchCount = matchCount;
    }
  }
  return bestLine;
}

/** Maps an index in `normalizeText(text)`, where "ß" is "ss", to the index in `text`. */
function getTextIndex(text, keywordIndex) {
  let textIndex = keywordIndex;
  for (const match of text.matchAll(VARIABLE_LENGTH_CHARACTER)) {
    if (textIndex < match.index) break;
    const normalizedLength = normalizeText(match[0]).length;
    if (textIndex < match.index + normalizedLength) return match.index;
    textIndex += match[0].length - normalizedLength;
  }
  return textIndex;
}

/**
 * Returns the `[start, end]` in `text` of each of `terms` that it contains, ordered by `start`. A
 * range runs to the end of its word, so it stays the same while that word is typed.
 */
function findMatchRanges(text, terms) {
  const keywords = normalizeText(text);
  const ranges = [];
  for (const term of terms) {
    const start = findTerm(keywords, term);
    if (start < 0) continue;
    const wordEnd = skipPattern(keywords, start + term.text.length, WORD_REMAINDER);
    const end = skipPattern(keywords, wordEnd, CHARACTER_REMAINDER);
    ranges.push([getTextIndex(text, start), getTextIndex(text, end)]);
  }
  return ranges.sort((first, second) => first[0] - second[0]);
}

/** Returns a word boundary shortly before `matchIndex`, or earlier if the remaining text fits. */
function findSnippetStart(text, matchIndex) {
  const contextStart = Math.min(matchIndex - CONTEXT_LENGTH, text.length - VISIBLE_LENGTH);
  if (contextStart <= 0 || matchIndex < 2 * CONTEXT_LENGTH) return 0;
  const spaceIndex = text.indexOf(' ', contextStart);
  if (spaceIndex >= 0 && spaceIndex < matchIndex) return spaceIndex + 1;
  return skipPattern(text, contextStart, CHARACTER_REMAINDER);
}

/**
 * Returns one line of `text` that shows its first match, as string segments. The segments at odd
 * indexes are the matches.
 */
export function buildSnippet(text, terms) {
  const line = text.replace(/\s+/g, ' ');
  const boundaries = findMatchRanges(line, terms).flat();
  const start = findSnippetStart(line, boundaries[0] ?? 0);
  const end = skipPattern(line, start + MAX_SNIPPET_LENGTH, CHARACTER_REMAINDER);

  const segments = [];
  let segmentStart = start;
  for (const boundary of [...boundaries.filter((index) => index < end), end]) {
    // Two terms can match the same word, so a boundary can precede `segmentStart`.
    const segmentEnd = Math.max(segmentStart, boundary);
    segments.push(line.slice(segmentStart, segmentEnd));
    segmentStart = segmentEnd;
  }
  if (start > 0) segments[0] = `…${segments[0]}`;
  return segments;
}
