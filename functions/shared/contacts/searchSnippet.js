import { getSearchLines, normalizeText } from './searchText.js';

// In characters. `VISIBLE_LENGTH` is about what a row shows on a narrow phone.
const VISIBLE_LENGTH = 38;
const CONTEXT_LENGTH = 14;
const MAX_SNIPPET_LENGTH = 72;

const normalizedCharacters = new Map();

function normalizeCharacter(character) {
  if (!normalizedCharacters.has(character))
    normalizedCharacters.set(character, normalizeText(character));
  return normalizedCharacters.get(character);
}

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
    const matchCount = remainingTerms.filter((term) => hasTerm(line, term)).length;
    if (matchCount > bestMatchCount) {
      bestLine = line;
      bestMatchCount = matchCount;
    }
  }
  return bestLine;
}

/** Returns one flag per character. Normalizing changes lengths ("ß" is "ss"), hence the index map. */
function flagMatches(characters, terms) {
  let keywords = '';
  const sourceIndexes = [];
  characters.forEach((character, index) => {
    keywords += normalizeCharacter(character);
    while (sourceIndexes.length < keywords.length) sourceIndexes.push(index);
  });

  const flags = characters.map(() => false);
  for (const term of terms) {
    const start = findTerm(keywords, term);
    if (start < 0) continue;
    flags.fill(true, sourceIndexes[start], sourceIndexes[start + term.text.length - 1] + 1);
  }
  return flags;
}

/** Returns a word boundary shortly before `matchIndex`, or earlier if the remaining text fits. */
function findSnippetStart(characters, matchIndex) {
  const contextStart = Math.min(matchIndex - CONTEXT_LENGTH, characters.length - VISIBLE_LENGTH);
  if (contextStart <= 0 || matchIndex < 2 * CONTEXT_LENGTH) return 0;
  const spaceIndex = characters.indexOf(' ', contextStart);
  return spaceIndex >= 0 && spaceIndex < matchIndex ? spaceIndex + 1 : contextStart;
}

/** Splits `text` into `{ text, isMatch }` segments of one line that shows its first match. */
export function buildSnippet(text, terms) {
  // A combining mark stays with its base character, so that a segment boundary can't detach it.
  const characters = text.replace(/\s+/g, ' ').match(/.\p{M}*/gu) ?? [];
  const flags = flagMatches(characters, terms);
  const start = findSnippetStart(characters, flags.indexOf(true));
  const end = Math.min(characters.length, start + MAX_SNIPPET_LENGTH);

  const segments = start > 0 ? [{ text: '…', isMatch: false }] : [];
  for (let index = start; index < end; index += 1) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === flags[index]) lastSegment.text += characters[index];
    else segments.push({ text: characters[index], isMatch: flags[index] });
  }
  return segments;
}
