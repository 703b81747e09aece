import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter, SearchBar } from '../../../../components';
import { space } from '../../../../theme';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import ContactList from './ContactList';
import FilterBar from './FilterBar';
import SelectAllToggle from './SelectAllToggle';
import { LatestSearchContext } from './TopMatches';

/** Holds the search text, so that a keystroke doesn't render the enclosing `Screen`. */
export default function SearchableContactList({ list, selection, switcher, onAdd }) {
  const [inputText, setInputText] = useState('');
  const search = useContactSearch(list, inputText.trim());
  // A keystroke paints the top matches first. The rows behind the keyboard follow in a later frame.
  const deferredSearch = useValueAfterPaint(search);
  const { allContacts, filters, updateFilters, today } = list;
  const hasContacts = allContacts.length > 0;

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
      <LatestSearchContext value={search}>
        <ContactList list={list} search={deferredSearch} selection={selection} onAdd={onAdd} />
      </LatestSearchContext>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.xs },
});
