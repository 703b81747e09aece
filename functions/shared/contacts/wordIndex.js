import { allowsInfix } from './searchText.js';

// Lower ranks sort first. `NO_MATCH` is the initial value of a typed array.
const NO_MATCH = 0;
export const RANKS = { name: 1, detail: 2, note: 3, infix: 4 };

const PREFIX_KEY_LENGTH = 2;

const createPostings = () => ({ documentIds: [], ranks: [] });

/** Keeps the best `rank` of each document. `documentId` never decreases between calls. */
function addPosting({ documentIds, ranks }, documentId, rank) {
  const lastIndex = documentIds.length - 1;
  if (lastIndex >= 0 && documentIds[lastIndex] === documentId) {
    ranks[lastIndex] = Math.min(ranks[lastIndex], rank);
  } else {
    documentIds.push(documentId);
    ranks.push(rank);
  }
}

/** Lowers `bestRanks` to the ranks of `postings`, but not below `minRank`. */
function applyPostings(bestRanks, { documentIds, ranks }, minRank) {
  for (let index = 0; index < documentIds.length; index += 1) {
    const rank = Math.max(ranks[index], minRank);
    const bestRank = bestRanks[documentIds[index]];
    if (bestRank === NO_MATCH || rank < bestRank) bestRanks[documentIds[index]] = rank;
  }
}

/** Adds `termRanks` to `totalRanks` in place. A document must match in both. */
function sumRanks(totalRanks, termRanks) {
  for (let documentId = 0; documentId < totalRanks.length; documentId += 1) {
    const isMatch = totalRanks[documentId] !== NO_MATCH && termRanks[documentId] !== NO_MATCH;
    totalRanks[documentId] = isMatch ? totalRanks[documentId] + termRanks[documentId] : NO_MATCH;
  }
  return totalRanks;
}

/** An inverted index from normalized words to the ids of the documents that contain them. */
export function createWordIndex() {
  const entriesByWord = new Map();
  const groupsByCharacter = new Map();
  const entriesByPrefix = new Map();
  const entriesBySubstring = new Map();

  /** A group's `postings` answer a one-character term, which matches too many words to merge. */
  function getGroup(character) {
    if (!groupsByCharacter.has(character)) {
      groupsByCharacter.set(character, { entries: [], postings: createPostings() });
    }
    return groupsByCharacter.get(character);
  }

  /** Returns the entries that start with the first `PREFIX_KEY_LENGTH` characters of `text`. */
  function getPrefixCandidates(text) {
    const prefix = text.slice(0, PREFIX_KEY_LENGTH);
    if (!entriesByPrefix.has(prefix)) entriesByPrefix.set(prefix, []);
    return entriesByPrefix.get(prefix);
  }

  function addEntry(word) {
    const characters = [...new Set(word)];
    const entry = {
      word,
      postings: createPostings(),
      prefixGroup: getGroup(characters[0]),
      infixGroups: characters.filter(allowsInfix).map(getGroup),
    };
    entriesByWord.set(word, entry);
    getPrefixCandidates(word).push(entry);
    for (const character of characters) getGroup(character).entries.push(entry);
    entriesBySubstring.clear();
    return entry;
  }

  /** Returns the entries that contain the rarest character of `substring`. */
  function getCandidates(substring) {
    return [...substring]
      .map((character) => getGroup(character).entries)
      .reduce((shortest, entries) => (entries.length < shortest.length ? entries : shortest));
  }

  /** Each keystroke narrows the previous one's entries. */
  function findSubstringEntries(substring) {
    if (!entriesBySubstring.has(substring)) {
      const candidates = entriesBySubstring.get(substring.slice(0, -1)) ?? getCandidates(substring);
      const entries = candidates.filter(({ word }) => word.includes(substring));
      entriesBySubstring.set(substring, entries);
    }
    return entriesBySubstring.get(substring);
  }

  const findPrefixEntries = (prefix) =>
    getPrefixCandidates(prefix).filter(({ word }) => word.startsWith(prefix));

  function rankTerm(term, documentCount) {
    const bestRanks = new Uint16Array(documentCount);
    if (term.text.length === 1) {
      applyPostings(bestRanks, getGroup(term.text).postings, RANKS.name);
      return bestRanks;
    }
    const findEntries = term.allowsInfix ? findSubstringEntries : findPrefixEntries;
    for (const { word, postings } of findEntries(term.text)) {
      applyPostings(bestRanks, postings, word.startsWith(term.text) ? RANKS.name : RANKS.infix);
    }
    return bestRanks;
  }

  return {
    /** `word` must not be empty. */
    addWord(word, documentId, rank) {
      const entry = entriesByWord.get(word) ?? addEntry(word);
      addPosting(entry.postings, documentId, rank);
      addPosting(entry.prefixGroup.postings, documentId, rank);
      for (const { postings } of entry.infixGroups) addPosting(postings, documentId, RANKS.infix);
    },

    /**
     * Returns the sum of the ranks of `terms` for each of `documentCount` documents, by document id.
     * It is 0 for a document that lacks a term.
     */
    rankDocuments(terms, documentCount) {
      if (terms.length === 0) return new Uint16Array(documentCount);
      return terms.map((term) => rankTerm(term, documentCount)).reduce(sumRanks);
    },
  };
}
