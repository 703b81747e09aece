import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter, SearchBar } from '../../../../components';
import { space } from '../../../../theme';
import { useContactSearch } from '../../hooks/useContactSearch';
import ContactListLayers from './ContactListLayers';
import FilterBar from './FilterBar';
import SelectAllToggle from './SelectAllToggle';

/** Holds the search text, so that a keystroke doesn't render the screen around the list. */
export default function SearchableContactList({ list, selection, switcher, onAdd }) {
  const [inputText, setInputText] = useState('');
  const [isInputFocused, setInputFocused] = useState(false);
  const search = useContactSearch(list, inputText.trim());
  const { allContacts, filters, updateFilters, today } = list;

  return (
    <>
      <Gutter style={styles.controls}>
        {selection.isSelecting ? (
          <SelectAllToggle contacts={search.matches} selection={selection} />
        ) : (
          switcher
        )}
        {allContacts.length > 0 && (
          <>
            <SearchBar
              value={inputText}
              onChange={setInputText}
              onFocus={() => setInputFocused(true)}
              onBlur={() => setInputFocused(false)}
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
      <ContactListLayers
        list={list}
        search={search}
        selection={selection}
        isInputFocused={isInputFocused}
        onAdd={onAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.xs },
});
