import { parseSearchTerms, searchContacts } from '@lapel/functions/shared/contacts/search';
import { useMemo } from 'react';
import { createCollation } from '../services/collation';
import { filterContacts } from '../services/contactFilters';
import { buildSections, flattenSections } from '../services/contactSections';
import { createUserScopedHook } from './createUserScopedHook';
import { useContacts } from './useContacts';
import { useSearchIndexing } from './useSearchIndexing';

const NO_JUMP_TARGETS = [];
const useCollation = createUserScopedHook(createCollation);

/** Sorts, filters and searches the contacts. `searchTerms` is null unless `searchText` has text. */
export function useContactList({ filters, sortOrder, searchText, today }) {
  const query = useContacts();
  const collation = useCollation();

  const allContacts = useMemo(
    () => collation.sortBy(query.data ?? [], ({ name }) => name),
    [collation, query.data],
  );
  useSearchIndexing(allContacts);

  const filteredContacts = useMemo(
    () => filterContacts(allContacts, filters, today),
    [allContacts, filters, today],
  );

  const sectionedList = useMemo(() => {
    const sections = buildSections(filteredContacts, { sortOrder, collation, today });
    return { ...flattenSections(sections), visibleContacts: filteredContacts, searchTerms: null };
  }, [filteredContacts, sortOrder, collation, today]);

  const resultList = useMemo(() => {
    if (!searchText.trim()) return null;
    const searchTerms = parseSearchTerms(searchText);
    const matches = searchContacts(filteredContacts, searchTerms);
    return { items: matches, jumpTargets: NO_JUMP_TARGETS, visibleContacts: matches, searchTerms };
  }, [filteredContacts, searchText]);

  return { query, allContacts, ...(resultList ?? sectionedList) };
}
