import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter, SearchBar } from '../../../../components';
import { space } from '../../../../theme';
import { useContactSearch } from '../../hooks/useContactSearch';
import { hasActiveFilters, NO_FILTERS } from '../../services/contactFilters';
import ContactList from './ContactList';
import EmptyContactList from './EmptyContactList';
import FilterBar from './FilterBar';
import SelectAllToggle from './SelectAllToggle';

/** Holds the search text, so that a keystroke doesn't render the enclosing `Screen`. */
export default function SearchableContactList({ list, selection, switcher, onAdd }) {
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const search = useContactSearch(list, searchText);
  const { allContacts, filters, updateFilters, sortOrder, today } = list;
  const hasContacts = allContacts.length > 0;

  const emptyState = (
    <EmptyContactList
      hasContacts={hasContacts}
      isFiltered={hasActiveFilters(filters)}
      searchText={searchText}
      onAdd={onAdd}
      onClearFilters={() => updateFilters(NO_FILTERS)}
    />
  );
  return (
    <>
      <Gutter style={styles.controls}>
        {selection.isSelecting ? (
          <SelectAllToggle
            contacts={search?.matches ?? list.filteredContacts}
            selection={selection}
          />
        ) : (
          switcher
        )}
        {hasContacts && (
          <>
            <SearchBar
              value={inputText}
              onChange={setInputText}
              placeholder="Search names, companies and notes"
            />
            <FilterBar
              contacts={allContacts}
              filters={filters}
              today={today}
              onChange={updateFilters}
            />
          </>
        )}
      </Gutter>
      <ContactList
        list={list}
        search={search}
        selection={selection}
        contentKey={JSON.stringify([searchText, sortOrder, filters])}
        empty={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.xs },
});
