import { createSearchIndex } from '@lapel/functions/shared/contacts/searchIndex';
import { parseSearchTerms } from '@lapel/functions/shared/contacts/searchText';
import { useEffect, useMemo } from 'react';
import { getAddedAt, sortNewestFirst } from '../services/contactSections';
import { createUserScopedHook } from './createUserScopedHook';

const BATCH_SIZE = 50;
const CLOSED_SEARCH = { text: null, terms: [], matches: [] };

const useSearchIndex = createUserScopedHook(createSearchIndex);

/** Indexes `contacts` in batches ahead of the first keystroke. Returns a function that cancels it. */
function startIndexing(searchIndex, contacts) {
  let timer;

  function indexBatch(start) {
    const end = start + BATCH_SIZE;
    for (const contact of contacts.slice(start, end)) searchIndex.addContact(contact);
    if (end < contacts.length) timer = setTimeout(() => indexBatch(end), 0);
  }

  searchIndex.dropStaleDocuments(contacts.length);
  indexBatch(0);
  return () => clearTimeout(timer);
}

/**
 * Returns `{ text, terms, matches }` among `filteredContacts`. `text` is null while the search is
 * closed. An empty `text` matches every contact, most recently added first.
 */
export function useContactSearch({ allContacts, filteredContacts }, text) {
  const searchIndex = useSearchIndex();
  useEffect(() => startIndexing(searchIndex, allContacts), [searchIndex, allContacts]);

  return useMemo(() => {
    if (text === null) return CLOSED_SEARCH;
    const terms = parseSearchTerms(text);
    const matches = text
      ? searchIndex.searchContacts(filteredContacts, terms)
      : sortNewestFirst(filteredContacts, getAddedAt);
    return { text, terms, matches };
  }, [searchIndex, filteredContacts, text]);
}
