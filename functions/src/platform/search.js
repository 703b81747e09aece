import { words } from '../../shared/text.js';

const LONGEST_PREFIX = 15;
const MOST_PREFIXES = 2000;
const MOST_SEARCH_WORDS = 8;
const WRITTEN_WITHOUT_SPACES = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function* prefixesOf(word) {
  const letters = [...word];
  const starts = WRITTEN_WITHOUT_SPACES.test(word) ? letters.length : 1;
  for (let start = 0; start < starts; start += 1) {
    let prefix = '';
    for (const letter of letters.slice(start, start + LONGEST_PREFIX)) yield (prefix += letter);
  }
}

/** A search document's `prefixes` field. It is capped, so pass the texts that matter most first. */
export function prefixMap(texts, { max = MOST_PREFIXES } = {}) {
  const prefixes = new Set();
  for (const word of new Set(texts.filter(Boolean).flatMap((text) => words(text)))) {
    for (const prefix of prefixesOf(word)) {
      if (prefixes.size === max) break;
      prefixes.add(prefix);
    }
  }
  return Object.fromEntries([...prefixes].map((prefix) => [prefix, true]));
}

/**
 * The documents in which every word of `text` starts a word, by id. `where` takes only `==` and
 * `in`: deployed, a range or another order would need an index for each prefix.
 */
export async function searchByWords(store, { path, text, where = [], limit = 20, afterId }) {
  const wanted = [...new Set(words(text))].slice(0, MOST_SEARCH_WORDS);
  if (wanted.length === 0) return [];
  const filterFor = (word) => [
    `prefixes.${[...word].slice(0, LONGEST_PREFIX).join('')}`,
    '==',
    true,
  ];
  return store.find({
    path,
    where: [...where, ...wanted.map(filterFor)],
    orderBy: [['__name__', 'asc']],
    startAfter: [afterId],
    limit,
  });
}
