import { createSearchIndex } from '@lapel/functions/shared/contacts/searchIndex';
import { parseSearchTerms } from '@lapel/functions/shared/contacts/searchText';
import { useEffect, useMemo } from 'react';
import { createUserScopedHook } from './createUserScopedHook';

const BATCH_SIZE = 50;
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

/** Returns `{ text, terms, matches }` among `filteredContacts`, all of which match an empty text. */
export function useContactSearch({ allContacts, filteredContacts }, searchText) {
  const searchIndex = useSearchIndex();
  useEffect(() => startIndexing(searchIndex, allContacts), [searchIndex, allContacts]);

  return useMemo(() => {
    if (!searchText) return { text: '', terms: [], matches: filteredContacts };
    const terms = parseSearchTerms(searchText);
    const matches = searchIndex.searchContacts(filteredContacts, terms);
    return { text: searchText, terms, matches };
  }, [searchIndex, filteredContacts, searchText]);
}
