import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter, SearchBar, useValueAfterPaint } from '../../../../components';
import { space } from '../../../../theme';
import { useContactSearch } from '../../hooks/useContactSearch';
import ContactListLayers from './ContactListLayers';
import FilterBar from './FilterBar';
import SelectAllToggle from './SelectAllToggle';
import { LatestSearchContext } from './TopMatches';

/**
 * Holds the search text. A keystroke renders only the top matches, which cover the contact list.
 * The rows behind the keyboard follow in the next frame.
 */
export default function SearchableContactList({ list, selection, switcher, onAdd }) {
  const [inputText, setInputText] = useState('');
  const [isInputFocused, setInputFocused] = useState(false);
  const search = useContactSearch(list, inputText.trim());
  const deferredSearch = useValueAfterPaint(search);
  const { allContacts, filteredContacts, filters, updateFilters, today } = list;
  // After the text is cleared, the results stay for the frame in which the contact list mounts.
  const visibleSearch = search ?? deferredSearch;

  return (
    <>
      <Gutter style={styles.controls}>
        {selection.isSelecting ? (
          <SelectAllToggle contacts={search?.matches ?? filteredContacts} selection={selection} />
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
      <LatestSearchContext value={visibleSearch ?? { terms: [], matches: filteredContacts }}>
        <ContactListLayers
          list={list}
          search={deferredSearch}
          selection={selection}
          isInputFocused={isInputFocused}
          isSearching={visibleSearch !== null}
          onAdd={onAdd}
        />
      </LatestSearchContext>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.xs },
});
