import { useMemo } from 'react';
import { useDraft, useToday } from '../../../data';
import { createCollation } from '../services/collation';
import { filterContacts } from '../services/contactFilters';
import { buildSections, flattenSections } from '../services/contactSections';
import { createUserScopedHook } from './createUserScopedHook';
import { useContactFilters } from './useContactFilters';
import { useContacts } from './useContacts';
import { useValueWhileFocused } from './useValueWhileFocused';

const useCollation = createUserScopedHook(createCollation);

/** The contacts sorted, filtered and split into sections, with the state that controls them. */
export function useContactList() {
  // An import changes the contacts many times while its screen covers the list.
  const query = useValueWhileFocused(useContacts());
  const collation = useCollation();
  const today = useToday();
  const [sortOrder, setSortOrder] = useDraft('contacts-sort-order', 'name');
  const [filters, updateFilters] = useContactFilters();

  const allContacts = useMemo(
    () => collation.sortBy(query.data ?? [], ({ name }) => name),
    [collation, query.data],
  );

  const filteredContacts = useMemo(
    () => filterContacts(allContacts, filters, today),
    [allContacts, filters, today],
  );

  return useMemo(
    () => ({
      query,
      today,
      sortOrder,
      setSortOrder,
      filters,
      updateFilters,
      allContacts,
      filteredContacts,
      ...flattenSections(buildSections(filteredContacts, { sortOrder, collation, today })),
    }),
    [
      query,
      today,
      sortOrder,
      setSortOrder,
      filters,
      updateFilters,
      allContacts,
      filteredContacts,
      collation,
    ],
  );
}
