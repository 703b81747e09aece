import { getSearchLines } from './searchText.js';

// Lower ranks sort first. `NO_MATCH` is the initial value of a typed array.
const NO_MATCH = 0;
const RANKS = { name: 1, detail: 2, note: 3, infix: 4 };
const MAX_STALE_DOCUMENTS = 5000;

/**
 * An inverted index from words to contacts. Each contact object is one document, so a changed
 * contact is indexed again and its previous document stays, unreachable, until `dropStaleDocuments`.
 */
export function createSearchIndex() {
  const entriesByWord = new Map();
  const entriesByInitial = new Map();
  const entriesByCharacter = new Map();
  const entriesBySubstring = new Map();
  let documentIdsByContact = new WeakMap();
  let documentIdsByList = new WeakMap();
  let documentCount = 0;

  function addPosting(word, documentId, rank) {
    let entry = entriesByWord.get(word);
    if (!entry) {
      entry = { word, documentIds: [], ranks: [] };
      entriesByWord.set(word, entry);
      appendEntry(entriesByInitial, word[0], entry);
      for (const character of new Set(word)) appendEntry(entriesByCharacter, character, entry);
    }
    // Lines arrive in rank order, so the first posting of a document is its best.
    if (entry.documentIds.at(-1) === documentId) return;
    entry.documentIds.push(documentId);
    entry.ranks.push(rank);
  }

  /** Returns the document id of `contact`, indexing it on first use. */
  function addContact(contact) {
    const existingId = documentIdsByContact.get(contact);
    if (existingId !== undefined) return existingId;

    const documentId = documentCount;
    documentCount += 1;
    documentIdsByContact.set(contact, documentId);
    entriesBySubstring.clear();
    for (const { field, keywords } of getSearchLines(contact)) {
      const rank = RANKS[field] ?? RANKS.detail;
      for (const word of keywords.split(' ')) addPosting(word, documentId, rank);
    }
    return documentId;
  }

  /** Cached by the identity of `contacts`, which is the same for every keystroke of a search. */
  function getDocumentIds(contacts) {
    if (!documentIdsByList.has(contacts)) documentIdsByList.set(contacts, contacts.map(addContact));
    return documentIdsByList.get(contacts);
  }

  /** Returns the entries that contain the rarest character of `substring`. */
  function getCandidates(substring) {
    return [...substring]
      .map((character) => entriesByCharacter.get(character) ?? [])
      .reduce((shortest, entries) => (entries.length < shortest.length ? entries : shortest));
  }

  /** Each keystroke narrows the previous one's entries. */
  function findEntries(substring) {
    if (substring.length === 1) return getCandidates(substring);
    if (!entriesBySubstring.has(substring)) {
      const candidates = entriesBySubstring.get(substring.slice(0, -1)) ?? getCandidates(substring);
      const entries = candidates.filter(({ word }) => word.includes(substring));
      entriesBySubstring.set(substring, entries);
    }
    return entriesBySubstring.get(substring);
  }

  /** Returns the best rank of `term` in each document, by document id. */
  function rankDocuments(term) {
    const bestRanks = new Uint8Array(documentCount);
    const entries = term.allowsInfix ? findEntries(term.text) : entriesByInitial.get(term.text[0]);
    for (const { word, documentIds, ranks } of entries ?? []) {
      const isPrefix = word.startsWith(term.text);
      if (!isPrefix && !term.allowsInfix) continue;
      for (let index = 0; index < documentIds.length; index += 1) {
        const rank = isPrefix ? ranks[index] : RANKS.infix;
        const bestRank = bestRanks[documentIds[index]];
        if (bestRank === NO_MATCH || rank < bestRank) bestRanks[documentIds[index]] = rank;
      }
    }
    return bestRanks;
  }

  return {
    addContact,

    /** Returns the `contacts` that match all `terms`, best rank first and otherwise in input order. */
    searchContacts(contacts, terms) {
      const documentIds = getDocumentIds(contacts);
      const ranksByTerm = terms.map(rankDocuments);
      const matchesByRank = Array.from({ length: terms.length * RANKS.infix + 1 }, () => []);
      documentIds.forEach((documentId, index) => {
        const totalRank = sumRanks(ranksByTerm, documentId);
        if (totalRank !== NO_MATCH) matchesByRank[totalRank].push(contacts[index]);
      });
      return [].concat(...matchesByRank);
    },

    /** Empties the index once it holds far more documents than the `contactCount` that exist. */
    dropStaleDocuments(contactCount) {
      if (documentCount - contactCount <= MAX_STALE_DOCUMENTS) return;
      entriesByWord.clear();
      entriesByInitial.clear();
      entriesByCharacter.clear();
      entriesBySubstring.clear();
      documentIdsByContact = new WeakMap();
      documentIdsByList = new WeakMap();
      documentCount = 0;
    },
  };
}

function appendEntry(entriesByKey, key, entry) {
  if (!entriesByKey.has(key)) entriesByKey.set(key, []);
  entriesByKey.get(key).push(entry);
}

function sumRanks(ranksByTerm, documentId) {
  let totalRank = 0;
  for (const ranks of ranksByTerm) {
    if (ranks[documentId] === NO_MATCH) return NO_MATCH;
    totalRank += ranks[documentId];
  }
  return totalRank;
}
