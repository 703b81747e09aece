import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gutter, SearchBar, useValueAfterPaint } from '../../../../components';
import { space, themedStyles } from '../../../../theme';
import { useContactRowProps } from '../../hooks/useContactRowProps';
import { useContactSearch } from '../../hooks/useContactSearch';
import ContactList from './ContactList';
import FilterBar from './FilterBar';
import SearchResultList from './SearchResultList';
import SelectAllToggle from './SelectAllToggle';
import { LatestSearchContext } from './TopMatches';

/**
 * Holds the search text. A keystroke renders only the top matches, which cover the contact list.
 * The rows behind the keyboard follow in the next frame.
 */
export default function SearchableContactList({ list, selection, switcher, onAdd }) {
  const styles = useStyles();
  const [inputText, setInputText] = useState('');
  const [isInputFocused, setInputFocused] = useState(false);
  const search = useContactSearch(list, inputText.trim());
  const deferredSearch = useValueAfterPaint(search);
  const rowProps = useContactRowProps(list, selection);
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
      <View style={styles.lists}>
        {!deferredSearch && <ContactList list={list} rowProps={rowProps} onAdd={onAdd} />}
        {/* Mounted hidden while the keyboard opens, so that the first keystroke only updates rows. */}
        {(isInputFocused || visibleSearch) && (
          <View style={visibleSearch ? styles.results : styles.hidden}>
            <LatestSearchContext value={visibleSearch ?? { terms: [], matches: filteredContacts }}>
              <SearchResultList
                list={list}
                search={deferredSearch}
                rowProps={rowProps}
                onAdd={onAdd}
              />
            </LatestSearchContext>
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { gap: space.sm, paddingVertical: space.xs },
  lists: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  hidden: { display: 'none' },
}));
