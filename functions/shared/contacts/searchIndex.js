import { getSearchLines } from './searchText.js';
import { createWordIndex, RANKS } from './wordIndex.js';

const MAX_STALE_DOCUMENTS = 5000;

/**
 * Finds contacts by their words. Each contact object is one document, so a changed contact is
 * indexed again and its previous document stays, unreachable, until `dropStaleDocuments`.
 */
export function createSearchIndex() {
  let wordIndex = createWordIndex();
  let documentIdsByContact = new WeakMap();
  let documentIdsByList = new WeakMap();
  let documentCount = 0;

  /** Returns the document id of `contact`, indexing it on first use. */
  function addContact(contact) {
    const existingId = documentIdsByContact.get(contact);
    if (existingId !== undefined) return existingId;

    const documentId = documentCount;
    documentCount += 1;
    documentIdsByContact.set(contact, documentId);
    for (const { field, keywords } of getSearchLines(contact)) {
      const rank = RANKS[field] ?? RANKS.detail;
      for (const word of keywords.split(' ')) {
        if (word) wordIndex.addWord(word, documentId, rank);
      }
    }
    return documentId;
  }

  /** Cached by the identity of `contacts`, which is the same for every keystroke of a search. */
  function getDocumentIds(contacts) {
    if (!documentIdsByList.has(contacts)) documentIdsByList.set(contacts, contacts.map(addContact));
    return documentIdsByList.get(contacts);
  }

  return {
    addContact,

    /** Returns the `contacts` that match all `terms`, best rank first and otherwise in input order. */
    searchContacts(contacts, terms) {
      const documentIds = getDocumentIds(contacts);
      const ranks = wordIndex.rankDocuments(terms, documentCount);
      const matchesByRank = Array.from({ length: terms.length * RANKS.infix + 1 }, () => []);
      for (let index = 0; index < contacts.length; index += 1) {
        const rank = ranks[documentIds[index]];
        if (rank > 0) matchesByRank[rank].push(contacts[index]);
      }
      return [].concat(...matchesByRank);
    },

    /** Empties the index once it holds far more documents than the `contactCount` that exist. */
    dropStaleDocuments(contactCount) {
      if (documentCount - contactCount <= MAX_STALE_DOCUMENTS) return;
      wordIndex = createWordIndex();
      documentIdsByContact = new WeakMap();
      documentIdsByList = new WeakMap();
      documentCount = 0;
    },
  };
}
